import { PASSAGE_KIND_LABELS } from '@akin/engine';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listAudibleSides } from '../../services/listening/mixSettings';
import type { PlayerFailure } from '../../services/listening/passagePlayer';
import type { Pair } from '../../services/sides';
import type { FinishedComparison } from '../../state/comparisons';
import { SPACING, useIsSmallScreen } from '../../theme';
import { describeError } from '../errors/describeError';
import { MixControls } from './MixControls';
import { PartStepper } from './PartStepper';
import { describeRelation } from './passageDescriptions';
import { PassageEvidence } from './PassageEvidence';
import { PassageWaveforms } from './PassageWaveforms';
import { TransportControls } from './TransportControls';
import { usePassagePlayer } from './usePassagePlayer';
import { usePlayheads } from './usePlayheads';

interface PassagePlayerViewProps {
  readonly records: FinishedComparison;
  readonly initialPassageIndex: number;
}

export function PassagePlayerView({
  records,
  initialPassageIndex,
}: PassagePlayerViewProps): ReactElement {
  const { player, state } = usePassagePlayer(records, initialPassageIndex);
  const { excerpt, failure, isLooping, schedule, settings } = state;
  const { passage } = excerpt;
  const playheads = usePlayheads(schedule);
  const isSmallScreen = useIsSmallScreen();
  const passageCount = records.result.passages.length;
  const titles = { A: records.trackA.title, B: records.trackB.title };

  return (
    <Screen
      header={
        <Header
          title={`Passage ${excerpt.passageIndex + 1} of ${passageCount}`}
          actions={
            <IconButton
              icon={faRepeat}
              accessibilityLabel="Loop"
              isOn={isLooping}
              onPress={() => player.setLooping(!isLooping)}
            />
          }
        />
      }
      footer={
        <>
          {failure && <FailureNotice failure={failure} titles={titles} />}
          <TransportControls
            player={player}
            state={state}
            passageCount={passageCount}
          />
        </>
      }
    >
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {PASSAGE_KIND_LABELS[passage.kind]}
        </Text>
        <Text
          variant="title"
          color="accent"
          aria-label={`Similarity ${passage.similarity} out of 100`}
        >
          {passage.similarity}
        </Text>
      </View>
      <Text variant={isSmallScreen ? 'caption' : 'body'} color="textSecondary">
        {describeRelation(passage)}
      </Text>
      <View style={styles.parts}>
        {excerpt.partCount > 1 && <PartStepper player={player} state={state} />}
      </View>
      <PassageWaveforms
        player={player}
        state={state}
        titles={titles}
        playheads={playheads}
      />
      <PassageEvidence
        evidence={passage.evidence}
        excerpt={excerpt}
        progress={playheads[listAudibleSides(settings)[0]]}
      />
      <MixControls player={player} state={state} />
    </Screen>
  );
}

function FailureNotice({
  failure,
  titles,
}: {
  readonly failure: PlayerFailure;
  readonly titles: Pair<string>;
}): ReactElement {
  return failure.source === 'output' ? (
    <Notice
      title="The sound could not start"
      message="End any call, then press play again."
    />
  ) : (
    <Notice {...describeError(failure.errorCode, titles[failure.source])} />
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  parts: { minHeight: 12 },
});
