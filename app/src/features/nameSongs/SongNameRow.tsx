import type { Identification } from '@akin/protocol';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FactRow } from '../../components/FactRow';
import { FadeIn } from '../../components/FadeIn';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { Track } from '../../repositories/track';
import { normaliseTitle } from '../../services/tracks/trackTitle';
import type { Loaded } from '../../state/recordState';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { SPACING } from '../../theme';
import { describeError } from '../errors/describeError';
import { describeTrack } from '../songSlot/slotLabels';

export type NamingStep = 'consent' | 'working' | 'finished';

const HUMMED_TAKE_NOTE =
  'This sounds hummed. Naming recognises recordings, not humming.';

interface SongNameRowProps {
  readonly label: string;
  readonly track: Track;
  readonly isSoloMelody: boolean;
  readonly identification: Loaded<Identification>;
  readonly step: NamingStep;
}

export function SongNameRow({
  label,
  track,
  isSoloMelody,
  identification,
  step,
}: SongNameRowProps): ReactElement {
  if (identification?.status === 'matched') {
    return (
      <FactRow label={label}>
        <MatchedName
          track={track}
          title={identification.title}
          artist={identification.artist}
        />
      </FactRow>
    );
  }
  const isFinished = step === 'finished';
  const detail = isFinished
    ? `Nothing in the catalogue matches “${track.title}”.`
    : describeTrack(track);
  return (
    <FactRow label={label} trailing={step === 'working' && <Spinner />}>
      <Text
        variant="heading"
        color={isFinished ? 'textSecondary' : 'foreground'}
        numberOfLines={2}
      >
        {isFinished ? 'Not identified' : track.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {isSoloMelody ? HUMMED_TAKE_NOTE : detail}
      </Text>
    </FactRow>
  );
}

function MatchedName({
  track,
  title,
  artist,
}: {
  readonly track: Track;
  readonly title: string;
  readonly artist: string;
}): ReactElement {
  const { trackService } = useServices();
  const renaming = useAsyncAction(() =>
    trackService.renameTrack(track.id, title),
  );

  return (
    <FadeIn>
      <Text variant="heading">{title}</Text>
      <Text color="textSecondary">{artist}</Text>
      <View style={styles.action}>
        {track.title === normaliseTitle(title) ? (
          <Notice icon={faCheck} title="Using this title" />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label="Use this title"
            accessibilityLabel={`Use this title for ${track.title}`}
            onPress={renaming.runAction}
          />
        )}
        {renaming.errorCode && (
          <Notice {...describeError(renaming.errorCode)} />
        )}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  action: { gap: SPACING.sm, marginTop: 12 },
});
