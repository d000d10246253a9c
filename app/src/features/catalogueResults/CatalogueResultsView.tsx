import { DISCLAIMER, formatCount, getBand } from '@akin/engine';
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
import { ResultRow } from './ResultRow';

export const CATALOGUE_RESULTS_TITLE = 'Catalogue results';

function describeResults(
  closeCount: number,
  trackTitle: string,
): { title: string; description: string } {
  return closeCount > 0
    ? {
        title: `${formatCount(closeCount, 'song')} like\n${trackTitle}`,
        description:
          'Scored from 0 to 100, as in a comparison.\nPlay a song to compare it closely.',
      }
    : {
        title: 'Nothing close found',
        description: `Even the nearest songs that the search found for “${trackTitle}” score Low.`,
      };
}

export function CatalogueResultsView({
  check,
  track,
}: CheckWithTrack): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const closeCount = check.results.filter(
    ({ similarity }) => getBand(similarity) !== 'Low',
  ).length;
  const heading = describeResults(closeCount, track.title);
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
            {index > 0 && index === closeCount && (
              <SectionHeader title="Low similarity" />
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
