import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme';

interface ExplanationSheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly description: string;
  /** `FactRow`s. */
  readonly children: ReactNode;
  readonly onClose: () => void;
}

export function ExplanationSheet({
  description,
  children,
  ...sheetProps
}: ExplanationSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button variant="secondary" label="Done" onPress={sheetProps.onClose} />
      }
    >
      <Text color="textSecondary">{description}</Text>
      <View style={styles.facts}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: SPACING.md },
});
