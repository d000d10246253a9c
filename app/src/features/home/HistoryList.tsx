import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  PlaceholderSectionHeader,
  SectionHeader,
} from '../../components/SectionHeader';
import { sortIdsNewestFirst } from '../../repositories/recordStore';
import { useCheckIds } from '../../state/catalogue';
import { useComparisonIds } from '../../state/comparisons';
import { PAGE_MARGIN } from '../../theme';
import { CheckRow } from './CheckRow';
import { ComparisonRow } from './ComparisonRow';
import { EmptyHistory } from './EmptyHistory';
import { PlaceholderRow } from './HistoryRow';

/** Holds only ids. Each row loads its own records, so launch time does not depend on the row count. */
export function HistoryList(): ReactElement {
  const comparisonIds = useComparisonIds();
  const checkIds = useCheckIds();

  if (!comparisonIds || !checkIds) {
    return (
      <View
        accessible
        aria-busy
        aria-label="Loading comparisons"
        style={styles.content}
      >
        <PlaceholderSectionHeader />
        <PlaceholderRow />
        <PlaceholderRow />
        <PlaceholderRow />
      </View>
    );
  }
  const ids = sortIdsNewestFirst([...comparisonIds, ...checkIds]);
  if (ids.length === 0) {
    return <EmptyHistory />;
  }
  return (
    <FlatList
      data={ids}
      keyExtractor={id => id}
      renderItem={({ item: id }) =>
        checkIds.includes(id) ? (
          <CheckRow checkId={id} />
        ) : (
          <ComparisonRow comparisonId={id} />
        )
      }
      windowSize={7}
      ListHeaderComponent={<SectionHeader title="Recent" count={ids.length} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
});
