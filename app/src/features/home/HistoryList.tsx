import type { ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useComparisonIds } from '../../state/comparisons';
import { PAGE_MARGIN } from '../../theme';
import { ComparisonRow } from './ComparisonRow';
import { EmptyHistory } from './EmptyHistory';
import { PlaceholderRow } from './HistoryRow';

function renderRow({ item }: ListRenderItemInfo<string>): ReactElement {
  return <ComparisonRow comparisonId={item} />;
}

/** Holds only ids. Each row loads its own records, so launch time does not depend on the row count. */
export function HistoryList(): ReactElement {
  const comparisonIds = useComparisonIds();

  if (!comparisonIds) {
    return (
      <View
        accessible
        aria-busy
        aria-label="Loading comparisons"
        style={styles.content}
      >
        <SectionHeader title="Recent" />
        <PlaceholderRow />
        <PlaceholderRow />
        <PlaceholderRow />
      </View>
    );
  }
  if (comparisonIds.length === 0) {
    return <EmptyHistory />;
  }
  return (
    <FlatList
      data={comparisonIds}
      keyExtractor={id => id}
      renderItem={renderRow}
      windowSize={7}
      ListHeaderComponent={
        <SectionHeader title="Recent" count={comparisonIds.length} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
});
