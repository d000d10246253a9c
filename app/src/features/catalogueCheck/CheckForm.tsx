import { formatCount } from '@akin/engine';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { FactRow } from '../../components/FactRow';
import { Header } from '../../components/Header';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import type { Track } from '../../repositories/track';
import { useAccount } from '../../state/account';
import type { Loaded } from '../../state/recordState';
import { useServices } from '../../state/services';
import { useAsyncValue } from '../../state/useAsyncValue';
import { SPACING, useIsSmallScreen } from '../../theme';
import { useSignInOnExpiry } from '../account/useSignInOnExpiry';
import { CATALOGUE_CHECK_TITLE } from './checkDescriptions';
import { CheckFormAction } from './CheckFormAction';

interface CheckFormProps {
  readonly track: Loaded<Track>;
  /** Undefined until `track` has been analysed. */
  readonly isSoloMelody: boolean | undefined;
  /** Keeps `children` mounted when offline, because unmounting a slot discards its song. */
  readonly hasUnsavedSong?: boolean;
  /** The controls that choose `track`. */
  readonly children: ReactNode;
}

function formatSongCount(songCount: number): string {
  return `${songCount.toLocaleString('en-GB')} ${songCount === 1 ? 'song' : 'songs'}`;
}

export function CheckForm({
  track,
  isSoloMelody,
  hasUnsavedSong,
  children,
}: CheckFormProps): ReactElement {
  const account = useAccount();
  const catalogue = useAsyncValue(useServices().checkService.prepareCheck);
  const isSmallScreen = useIsSmallScreen();
  // Consent is given for one song, so choosing another withdraws it.
  const [consentedTrackId, setConsentedTrackId] = useState<string | null>(null);
  const hasConsent = consentedTrackId === track?.id;
  const canPay = account !== null && account.checkBalance > 0;
  useSignInOnExpiry();

  function describeNextStep(): string | undefined {
    if (!track) {
      return 'Add the song that you want to check.';
    }
    if (!hasConsent) {
      return 'Tick the box to allow the upload.';
    }
    return isSoloMelody === undefined
      ? 'Listening to the song on this phone…'
      : undefined;
  }

  if (catalogue.errorCode === 'no_connection' && !hasUnsavedSong) {
    return (
      <NeedsConnection
        headerTitle={CATALOGUE_CHECK_TITLE}
        message={
          'A catalogue check needs the internet.\nComparing and listening still work.'
        }
        isRetrying={catalogue.isLoading}
        onRetry={catalogue.retry}
      />
    );
  }
  return (
    <Screen
      header={<Header title={CATALOGUE_CHECK_TITLE} />}
      footer={
        <CheckFormAction
          track={track}
          catalogue={catalogue}
          nextStep={describeNextStep()}
        />
      }
    >
      {/* A small phone needs the space to show the consent box. */}
      {!isSmallScreen && (
        <PageTitle title={'Find released songs\nthat sound like yours'} />
      )}
      <View style={styles.form}>
        {children}
        {isSoloMelody && (
          <Notice
            icon={faMicrophone}
            title="This sounds hummed"
            message="The search is made for full recordings and can easily miss a hummed tune. It still costs a check."
          />
        )}
        <View>
          <FactRow
            label="Searches"
            value={
              catalogue.value ? formatSongCount(catalogue.value.songCount) : '…'
            }
          />
          <FactRow
            label="Cost"
            value="1 check"
            detail="Returned if the search fails."
          />
          <FactRow
            label="Balance"
            value={
              account
                ? formatCount(account.checkBalance, 'check')
                : 'Not signed in'
            }
          />
        </View>
        {track && (canPay || hasConsent) && (
          <Checkbox
            label="Upload this song for one search."
            detail="It is deleted as soon as the search ends."
            value={hasConsent}
            onValueChange={isChecked =>
              setConsentedTrackId(isChecked ? track.id : null)
            }
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
