import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isAwaitingAudio } from '../../repositories/catalogueCheck';
import { useCheckRun, type CheckWithTrack } from '../../state/catalogue';
import { SPACING } from '../../theme';
import { ProgressWaveforms } from '../progress/ProgressWaveforms';
import { ActiveStageRow, InactiveStageRow } from '../progress/StageRows';
import { CATALOGUE_CHECK_TITLE } from './checkDescriptions';
import { PausedCheck } from './PausedCheck';
import { useRestartCheck } from './useRestartCheck';

/** An unfinished check. Leaving lets it continue. */
export function CheckProgress({ check, track }: CheckWithTrack): ReactElement {
  const navigation = useNavigation();
  const { uploadFraction, errorCode } = useCheckRun(check.id);
  const cancellation = useRestartCheck(check.id, track.id);
  const isUploading = isAwaitingAudio(check);
  useAnnouncement(isUploading ? 'Uploading' : 'Searching');

  if (errorCode) {
    return <PausedCheck check={check} errorCode={errorCode} />;
  }
  return (
    <Screen
      header={<Header title={CATALOGUE_CHECK_TITLE} />}
      footerNote={
        isUploading
          ? 'Keep Akin open until the upload ends.'
          : 'If you leave, the results will wait on Home.'
      }
      footer={
        // Once the audio is sent, the search could finish, and be charged, before a cancellation arrived.
        isUploading ? (
          <Button
            variant="secondary"
            label="Cancel"
            ignoresEarlyPress
            disabled={uploadFraction === 1}
            onPress={cancellation.runAction}
          />
        ) : (
          <Button
            variant="secondary"
            label="Close"
            onPress={navigation.goBack}
          />
        )
      }
    >
      <View style={styles.content}>
        <ProgressWaveforms
          accessibilityLabel="Uploaded audio"
          tracks={[track]}
          fraction={isUploading ? uploadFraction : 1}
        />
        <Text role="heading" variant="heading" align="center" numberOfLines={2}>
          {track.title}
        </Text>
        <View>
          <InactiveStageRow label="Cost" resultText="1 check reserved" />
          {isUploading ? (
            <>
              <ActiveStageRow label="Upload" progress={uploadFraction} />
              <InactiveStageRow label="Search" resultText={null} />
            </>
          ) : (
            <>
              <InactiveStageRow
                label="Upload"
                resultText="Sent for one search"
              />
              <ActiveStageRow label="Search" progress="Comparing songs" />
            </>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
