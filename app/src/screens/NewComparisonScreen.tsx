import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { Notice } from '../components/Notice';
import { PageTitle } from '../components/PageTitle';
import { Screen } from '../components/Screen';
import { describeError } from '../features/errors/describeError';
import { CoverCheckToggle } from '../features/newComparison/CoverCheckToggle';
import { useNewComparison } from '../features/newComparison/useNewComparison';
import { LeaveConfirmation } from '../features/songSlot/LeaveConfirmation';
import { SongSlot } from '../features/songSlot/SongSlot';
import { SPACING } from '../theme';

type NewComparisonScreenProps = StaticScreenProps<
  { trackAId?: string; trackBId?: string } | undefined
>;

export function NewComparisonScreen({
  route,
}: NewComparisonScreenProps): ReactElement {
  const {
    hint,
    isReady,
    areTracksIdentical,
    coverCheck,
    setCoverCheck,
    start,
  } = useNewComparison();

  return (
    <Screen
      header={<Header title="New comparison" />}
      footerNote={areTracksIdentical || start.errorCode ? undefined : hint}
      footer={
        <>
          {areTracksIdentical && (
            <Notice icon={faEquals} title="These tracks are identical" />
          )}
          {start.errorCode && <Notice {...describeError(start.errorCode)} />}
          <Button
            label="Compare"
            disabled={!isReady}
            isBusy={start.isRunning}
            onPress={start.runAction}
          />
        </>
      }
    >
      <PageTitle title="Choose two songs" />
      <View style={styles.form}>
        <SongSlot slot="A" initialTrackId={route.params?.trackAId} />
        <SongSlot slot="B" initialTrackId={route.params?.trackBId} />
        <CoverCheckToggle value={coverCheck} onValueChange={setCoverCheck} />
      </View>
      <LeaveConfirmation />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
