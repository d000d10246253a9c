import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';

/** A section header that sits directly under the waveforms. */
export function EvidenceHeader({
  title,
  legend,
}: {
  readonly title: string;
  readonly legend?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <SectionHeader title={title} trailing={legend} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.md },
});
