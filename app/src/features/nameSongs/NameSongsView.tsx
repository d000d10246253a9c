import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SIDES } from '../../services/sides';
import { useIdentification } from '../../state/catalogue';
import type { FinishedComparison } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { useRequestAction } from '../../state/useRequestAction';
import { SPACING } from '../../theme';
import { describeRequestError } from '../errors/describeRequestError';
import { SongNameRow, type NamingStep } from './SongNameRow';

export const NAME_SONGS_TITLE = 'Name songs';

/** By the number of songs that were identified. */
const RESULT_TITLES = [
  'Neither song named',
  'One song named',
  'Both songs named',
];

function describeStep(
  step: NamingStep,
  matchCount: number,
): { title: string; description: string } {
  const sentData = 'Only a short fingerprint and the length of each song';
  switch (step) {
    case 'consent':
      return {
        title: 'Name these songs?',
        description: `${sentData} will leave this phone. Your audio stays here.`,
      };
    case 'working':
      return {
        title: 'Looking them up',
        description: `${sentData} are leaving this phone. Your audio stays here.`,
      };
    case 'finished':
      return {
        title: RESULT_TITLES[matchCount],
        description: `${sentData} left this phone.`,
      };
  }
}

export function NameSongsView({
  records,
}: {
  readonly records: FinishedComparison;
}): ReactElement {
  const navigation = useNavigation();
  const { identifyTrack } = useServices();
  const identifications = {
    A: useIdentification(records.trackA.id),
    B: useIdentification(records.trackB.id),
  };
  const unnamedSides = SIDES.filter(
    side => identifications[side]?.status !== 'matched',
  );
  const [isAnswered, setIsAnswered] = useState(false);
  const naming = useRequestAction(async () => {
    await Promise.all(
      unnamedSides.map(side => identifyTrack(records[`track${side}`])),
    );
    setIsAnswered(true);
  });

  const pendingStep = naming.isRunning ? 'working' : 'consent';
  const step =
    isAnswered || unnamedSides.length === 0 ? 'finished' : pendingStep;
  const heading = describeStep(step, SIDES.length - unnamedSides.length);
  useAnnouncement(isAnswered ? heading.title : null);

  if (naming.errorCode === 'no_connection') {
    return (
      <NeedsConnection
        headerTitle={NAME_SONGS_TITLE}
        message={
          'Naming a song needs the internet.\nComparing and listening still work.'
        }
        isRetrying={naming.isRunning}
        onRetry={naming.runAction}
      />
    );
  }
  return (
    <Screen
      header={<Header title={NAME_SONGS_TITLE} />}
      footerNote={
        step === 'finished'
          ? undefined
          : 'Free, and not linked to your account.'
      }
      footer={
        step === 'finished' ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <>
            {naming.errorCode && (
              <Notice {...describeRequestError(naming.errorCode)} />
            )}
            <Button
              label="Send the fingerprints"
              isBusy={naming.isRunning}
              onPress={naming.runAction}
            />
          </>
        )
      }
    >
      <PageTitle {...heading} />
      <View style={styles.songs}>
        {SIDES.map(side => (
          <SongNameRow
            key={side}
            label={`Song ${side}`}
            track={records[`track${side}`]}
            isSoloMelody={records.result[`track${side}`].isSoloMelody}
            identification={identifications[side]}
            step={step}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  songs: { gap: SPACING.lg },
});
