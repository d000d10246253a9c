import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmationSheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  /** Facts above the message. */
  readonly children?: ReactNode;
  readonly message: string;
  /** Why the confirmed action failed. */
  readonly error?: string | null;
  readonly cancelLabel: string;
  readonly confirmLabel: string;
  readonly isBusy?: boolean;
  readonly onCancel: () => void;
  readonly onConfirm: () => void;
}

export function ConfirmationSheet({
  isVisible,
  title,
  children,
  message,
  error,
  cancelLabel,
  confirmLabel,
  isBusy,
  onCancel,
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel}
            disabled={isBusy}
            onPress={onCancel}
          />
          <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        {children ? <View>{children}</View> : null}
        <Text variant={children ? 'caption' : 'body'} color="textSecondary">
          {message}
        </Text>
        {error ? <Notice title={error} /> : null}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
