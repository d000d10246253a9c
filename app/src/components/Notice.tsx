import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  readonly title: string;
  readonly message?: string;
  /** Defaults to a warning sign. */
  readonly icon?: IconDefinition;
}

/** An error or remark among other content. Screen readers speak it when it appears. */
export function Notice({
  title,
  message,
  icon = faTriangleExclamation,
}: NoticeProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View accessible role="alert" style={styles.notice}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} />
      </View>
      <View style={styles.text}>
        <Text>{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: SPACING.xs },
  text: { flex: 1 },
});
