import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import type { SavedCheck } from '../../repositories/catalogueCheck';
import type { RequestErrorCode } from '../../services/requestErrors';
import { useServices } from '../../state/services';
import { useAsyncValue } from '../../state/useAsyncValue';
import { usePlayback, type Playback } from '../playback/usePlayback';

export interface PreviewPlayer extends Pick<
  Playback,
  'durationMs' | 'isPlaying' | 'progress' | 'togglePlayback'
> {
  readonly isLoading: boolean;
  readonly errorCode?: RequestErrorCode;
}

/** Downloads and plays a preview when its result is selected, and stops it when another is. */
export function usePreviewPlayer(
  check: SavedCheck,
  resultIndex: number,
  isSelected: boolean,
): PreviewPlayer {
  const navigation = useNavigation();
  const { previewService } = useServices();
  const download = useAsyncValue(
    useCallback(
      async () =>
        isSelected ? previewService.loadPreview(check, resultIndex) : undefined,
      [check, isSelected, previewService, resultIndex],
    ),
  );
  const playback = usePlayback(download.value ?? '');

  const startPlayback = useEffectEvent(() => {
    if (navigation.isFocused()) {
      playback.playFrom(0);
    }
  });
  useEffect(() => {
    if (download.value) {
      startPlayback();
    }
  }, [download.value]);

  const isLoading = isSelected && download.isLoading;
  const errorCode =
    playback.status === 'failed' ? 'unexpected' : download.errorCode;
  return {
    ...playback,
    isLoading,
    errorCode: isLoading ? undefined : errorCode,
    togglePlayback: download.value ? playback.togglePlayback : download.retry,
  };
}
