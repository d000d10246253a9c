import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { LINE_WIDTH, SPACING, TIMING, useColors } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value extends string> {
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
  }[];
  readonly value: Value;
  readonly onValueChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onValueChange,
}: TabsProps<Value>): ReactElement {
  const colors = useColors();
  const widthPercent = 100 / options.length;
  const leftPercent =
    widthPercent * options.findIndex(option => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, TIMING.fast),
  }));

  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.divider }]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onValueChange(option.value)}
          style={styles.tab}
        >
          <Text
            variant="label"
            align="center"
            color={option.value === value ? 'foreground' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
      <Animated.View
        style={[
          styles.indicator,
          { width: `${widthPercent}%`, backgroundColor: colors.foreground },
          indicatorStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: LINE_WIDTH },
  tab: { flex: 1, justifyContent: 'center', padding: SPACING.xs },
  indicator: {
    position: 'absolute',
    bottom: -LINE_WIDTH,
    height: 2 * LINE_WIDTH,
  },
});
