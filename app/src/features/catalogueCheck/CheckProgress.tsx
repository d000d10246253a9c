import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  isAwaitingAudio,
  type SavedCheck,
} from '../../repositories/catalogueCheck';
import type { RequestErrorCode } from '../../services/catalogue/requestErrors';
import { useCheckRun, type CheckWithTrack } from '../../state/catalogue';
import { useServices } from '../../state/services';
import { SPACING } from '../../theme';
import { ProgressWaveforms } from '../analysing/ProgressWaveforms';
import { ActiveStageRow, InactiveStageRow } from '../analysing/StageRows';
import { describeRequestError } from '../errors/describeRequestError';
import { CATALOGUE_CHECK_TITLE } from './checkDescriptions';
import { DeleteCheckButton } from './DeleteCheckButton';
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

function PausedCheck({
  check,
  errorCode,
}: {
  readonly check: SavedCheck;
  readonly errorCode: RequestErrorCode;
}): ReactElement {
  const navigation = useNavigation();
  const { checkRunner } = useServices();
  const description = describeRequestError(errorCode);
  const needsSignIn = errorCode === 'invalid_session';

  return (
    <Screen
      header={
        <Header
          title={CATALOGUE_CHECK_TITLE}
          actions={<DeleteCheckButton checkId={check.id} />}
        />
      }
      footer={
        needsSignIn ? (
          <Button
            label="Open Account"
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <Button
            label="Retry"
            onPress={() => void checkRunner.runCheck(check)}
          />
        )
      }
    >
      {errorCode === 'no_connection' ? (
        <MessageState
          icon={faWifi}
          title={description.title}
          message="Retry to carry on at no extra cost. If the search cannot finish, your check is returned."
        />
      ) : (
        <MessageState
          icon={needsSignIn ? faUser : faTriangleExclamation}
          {...description}
        />
      )}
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
