import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LINE_WIDTH, SPACING, useColors, useIsSmallScreen } from '../theme';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface MessageStateProps {
  /** Without an icon the circle holds a spinner. */
  readonly icon?: IconDefinition;
  readonly title: string;
  readonly message?: string;
  readonly children?: ReactNode;
}

/** An empty, waiting or failed state, centred in the free space of a `Screen`. */
export function MessageState({
  icon,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  const colors = useColors();
  const isSmallScreen = useIsSmallScreen();
  const diameter = isSmallScreen ? 88 : 112;
  const radius = diameter / 2;
  useAnnouncement(title);

  return (
    <FadeIn style={styles.state}>
      <View style={[styles.circle, { width: diameter, height: diameter }]}>
        <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
          <Circle
            cx={radius}
            cy={radius}
            r={radius - LINE_WIDTH}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={LINE_WIDTH}
            strokeDasharray="3 2"
          />
        </Svg>
        {icon ? <Icon icon={icon} size={32} /> : <Spinner />}
      </View>
      <Text
        role="heading"
        variant="title"
        align="center"
        style={isSmallScreen && styles.smallTitle}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  smallTitle: { fontSize: 26, lineHeight: 32 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
  },
});
