import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { MixSettings } from '../../services/listening/mixSettings';
import { LINE_WIDTH, SPACING, useColors, useIsSmallScreen } from '../../theme';
import type { PlayerProps } from './usePassagePlayer';

const OPTIONS: readonly {
  label: string;
  shortLabel?: string;
  changes: Partial<MixSettings>;
}[] = [
  { label: 'A then B', shortLabel: 'A→B', changes: { mode: 'sequence' } },
  { label: 'A', changes: { mode: 'single', side: 'A' } },
  { label: 'B', changes: { mode: 'single', side: 'B' } },
];

/** Chooses between hearing the songs in turn and switching between them at the matching position. */
export function SideSwitch({
  player,
  state: { settings },
}: PlayerProps): ReactElement {
  const colors = useColors();
  const isSmallScreen = useIsSmallScreen();
  const selectedLabel =
    settings.mode === 'single' ? settings.side : OPTIONS[0].label;

  return (
    <View role="radiogroup" style={styles.options}>
      {OPTIONS.map(({ label, shortLabel = label, changes }) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`Hear ${label}`}
            onPress={() => player.changeSettings(changes)}
            style={styles.option}
          >
            <View
              style={[
                styles.segment,
                { borderColor: colors.foreground },
                isSelected && { backgroundColor: colors.foreground },
              ]}
            >
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'background' : 'foreground'}
              >
                {isSmallScreen ? shortLabel : label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  option: { flexGrow: 1, justifyContent: 'center' },
  // Neighbouring segments share a border.
  segment: {
    marginLeft: -LINE_WIDTH,
    paddingVertical: 6,
    paddingHorizontal: SPACING.xs,
    borderWidth: LINE_WIDTH,
  },
});
