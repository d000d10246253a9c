import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { SPACING, useIsSmallScreen } from '../../theme';
import { BalanceSlider } from './BalanceSlider';
import { formatPitchChange, formatSpeedChange } from './passageDescriptions';
import { SideSwitch } from './SideSwitch';
import type { PlayerProps } from './usePassagePlayer';

const MODE_OPTIONS = [
  { value: 'sequence', label: 'Side by side' },
  { value: 'overlay', label: 'Overlay' },
] as const;

export function MixControls({ player, state }: PlayerProps): ReactElement {
  const {
    excerpt: { passage },
    settings,
  } = state;
  const isOverlay = settings.mode === 'overlay';

  return (
    <View style={styles.controls}>
      <Tabs
        options={MODE_OPTIONS}
        value={isOverlay ? 'overlay' : 'sequence'}
        onValueChange={mode => player.changeSettings({ mode })}
      />
      <View>
        <FactRow label={isOverlay ? 'Balance' : 'Hear'} isCentred>
          {isOverlay ? (
            <BalanceSlider player={player} state={state} />
          ) : (
            <SideSwitch player={player} state={state} />
          )}
        </FactRow>
        <MatchRow
          label="Match key"
          correction={formatPitchChange(-passage.pitchShiftSemitones)}
          isOn={settings.isKeyMatched}
          onChange={isKeyMatched => player.changeSettings({ isKeyMatched })}
        />
        <MatchRow
          label="Match tempo"
          correction={formatSpeedChange(1 / passage.speedRatio)}
          isOn={settings.isTempoMatched}
          onChange={isTempoMatched => player.changeSettings({ isTempoMatched })}
        />
      </View>
    </View>
  );
}

interface MatchRowProps {
  readonly label: string;
  /** What the switch does to B, or null if B already matches. */
  readonly correction: string | null;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

function MatchRow({
  label,
  correction,
  isOn,
  onChange,
}: MatchRowProps): ReactElement {
  const isNeeded = correction !== null;
  return (
    <FactRow
      label={label}
      isCentred
      trailing={
        <Toggle
          accessibilityLabel={label}
          value={isOn && isNeeded}
          disabled={!isNeeded}
          onValueChange={onChange}
        />
      }
    >
      <Text
        variant={useIsSmallScreen() ? 'caption' : 'body'}
        color="textSecondary"
      >
        {isNeeded ? `B ${correction}` : 'Not needed'}
      </Text>
    </FactRow>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, marginTop: SPACING.sm },
});
