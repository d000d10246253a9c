import { DISCLAIMER } from '@akin/engine';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CheckWithTrack } from '../../state/catalogue';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { DeleteCheckButton } from '../catalogueCheck/DeleteCheckButton';
import { describeResults, listSectionTitles } from './resultDescriptions';
import { ResultRow } from './ResultRow';

export const CATALOGUE_RESULTS_TITLE = 'Catalogue results';

export function CatalogueResultsView({
  check,
  track,
}: CheckWithTrack): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const sectionTitles = listSectionTitles(check);
  const heading = describeResults(check, track.title);
  useAnnouncement(heading.title);

  return (
    <Screen
      header={
        <Header
          title={CATALOGUE_RESULTS_TITLE}
          actions={<DeleteCheckButton checkId={check.id} />}
        />
      }
      isScrollable={false}
    >
      <FlatList
        data={check.results}
        extraData={selectedIndex}
        keyExtractor={({ externalId }) => externalId}
        renderItem={({ index }) => (
          <>
            {sectionTitles[index] && (
              <SectionHeader title={sectionTitles[index]} />
            )}
            <ResultRow
              check={check}
              resultIndex={index}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          </>
        )}
        ListHeaderComponent={<PageTitle {...heading} />}
        ListFooterComponent={
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.disclaimer}
          >
            {DISCLAIMER}
          </Text>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
  disclaimer: { paddingVertical: SPACING.lg },
});
