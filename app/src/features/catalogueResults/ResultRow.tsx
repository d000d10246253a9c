import { getBand } from '@akin/engine';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FadeIn } from '../../components/FadeIn';
import { ListRow } from '../../components/ListRow';
import { MeterBar } from '../../components/MeterBar';
import { Notice } from '../../components/Notice';
import { RoundIcon } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import type { SavedCheck } from '../../repositories/catalogueCheck';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';
import { useRequestAction } from '../../state/useRequestAction';
import { SPACING, useIsLargeText, useIsSmallScreen } from '../../theme';
import { describeRequestError } from '../errors/describeRequestError';
import { PreviewProgress } from './PreviewProgress';
import { usePreviewPlayer, type PreviewPlayer } from './usePreviewPlayer';

const PLAY_ICON_DIAMETER = 44;

interface ResultProps {
  readonly check: SavedCheck;
  readonly resultIndex: number;
}

interface ResultRowProps extends ResultProps {
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function ResultRow({
  check,
  resultIndex,
  isSelected,
  onSelect,
}: ResultRowProps): ReactElement {
  const { title, artist, similarity } = check.results[resultIndex];
  const player = usePreviewPlayer(check, resultIndex, isSelected);
  const isLargeText = useIsLargeText();
  const meterWidth = useIsSmallScreen() ? 28 : 54;

  return (
    <View>
      <ListRow
        title={title}
        subtitle={artist}
        subtitleVariant="body"
        isTruncated={!isSelected}
        leading={
          <RoundIcon
            icon={player.isPlaying ? faPause : faPlay}
            diameter={PLAY_ICON_DIAMETER}
            isFilled={player.isPlaying}
            isBusy={player.isLoading}
          />
        }
        trailing={
          <View style={styles.similarity}>
            {!isLargeText && (
              <View style={{ width: meterWidth }}>
                <MeterBar fraction={similarity / 100} />
              </View>
            )}
            <Text variant="figure" align="right" style={styles.figure}>
              {similarity}
            </Text>
          </View>
        }
        accessibilityLabel={`${player.isPlaying ? 'Pause' : 'Play'} ${title} by ${artist}, similarity ${similarity}, ${getBand(similarity)}`}
        onPress={isSelected ? player.togglePlayback : onSelect}
      />
      {isSelected && (
        <FadeIn style={[styles.details, !isLargeText && styles.indented]}>
          <ResultDetails
            check={check}
            resultIndex={resultIndex}
            player={player}
          />
        </FadeIn>
      )}
    </View>
  );
}

function ResultDetails({
  check,
  resultIndex,
  player,
}: ResultProps & { readonly player: PreviewPlayer }): ReactElement {
  const navigation = useNavigation();
  const { previewService } = useServices();
  const account = useAccount();
  const { title } = check.results[resultIndex];
  const comparison = useRequestAction(async () => {
    const comparisonId = await previewService.comparePreview(
      check,
      resultIndex,
    );
    if (navigation.isFocused()) {
      navigation.navigate('Analysing', { comparisonId });
    }
  });

  if (player.errorCode) {
    const needsSignIn = player.errorCode === 'invalid_session' && !account;
    return (
      <>
        <Notice {...describeRequestError(player.errorCode, title)} />
        <Button
          variant="secondary"
          size="small"
          label={needsSignIn ? 'Sign in' : 'Retry'}
          onPress={
            needsSignIn
              ? () => navigation.navigate('SignIn')
              : player.togglePlayback
          }
        />
      </>
    );
  }
  return (
    <>
      <PreviewProgress player={player} />
      <Button
        variant="secondary"
        size="small"
        label={comparison.isRunning ? 'Downloading…' : 'Compare closely'}
        isBusy={comparison.isRunning}
        onPress={comparison.runAction}
      />
      {comparison.errorCode && (
        <Notice {...describeRequestError(comparison.errorCode, title)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  similarity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figure: { minWidth: SPACING.lg },
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
  indented: { marginLeft: PLAY_ICON_DIAMETER + SPACING.md },
});
