import { formatTime } from '@akin/engine';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Notation } from '../../components/Notation';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Side } from '../../services/sides';
import type { FinishedComparison } from '../../state/comparisons';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { SideTabs } from '../comparison/SideTabs';
import { describeTempo } from '../comparison/trackDescriptions';
import { PlaybackFailure } from '../playback/PlaybackFailure';
import { useTrackPlayback } from '../playback/useTrackPlayback';
import { ChordChart } from './ChordChart';
import { SongTransport } from './SongTransport';

export function SongChordsView({
  records,
}: {
  readonly records: FinishedComparison;
}): ReactElement {
  const [side, setSide] = useState<Side>(
    records.result.trackA.progression.length > 0 ? 'A' : 'B',
  );
  const track = records[`track${side}`];
  const profile = records.result[`track${side}`];
  const playback = useTrackPlayback(track);
  const facts = [
    profile.key,
    describeTempo(profile).value,
    formatTime(track.durationMs),
  ];

  return (
    <Screen
      header={<Header title="Whole-song chords" />}
      isScrollable={false}
      footer={
        <>
          {playback.status === 'failed' && <PlaybackFailure />}
          <SongTransport track={track} playback={playback} />
        </>
      }
    >
      <View style={styles.heading}>
        <SideTabs value={side} onValueChange={setSide} />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {track.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Notation text={facts.filter(Boolean).join(' · ')} />
        </Text>
      </View>
      {profile.progression.length > 0 ? (
        <ChordChart
          key={side}
          chords={profile.chords}
          durationMs={track.durationMs}
          playback={playback}
        />
      ) : (
        <MessageState icon={faMusic} title="No chords heard" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.md },
});
