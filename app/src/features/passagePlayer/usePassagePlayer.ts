import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { splitPassages } from '../../services/listening/excerpts';
import {
  createPassagePlayer,
  type PassagePlayer,
  type PassagePlayerState,
} from '../../services/listening/passagePlayer';
import type { FinishedComparison } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { useKeepAwake } from '../../state/useKeepAwake';

export interface PlayerProps {
  readonly player: PassagePlayer;
  readonly state: PassagePlayerState;
}

/** Creates a player that starts when the screen gains focus and stops when it loses it. */
export function usePassagePlayer(
  { comparison, result, trackA, trackB }: FinishedComparison,
  initialPassageIndex: number,
): PlayerProps {
  const { capabilities, spanCache } = useServices();
  const [player] = useState(() =>
    createPassagePlayer(
      capabilities,
      spanCache,
      {
        comparisonId: comparison.id,
        tracks: { A: trackA, B: trackB },
        excerpts: splitPassages(result.passages),
      },
      initialPassageIndex,
    ),
  );
  const state = useSyncExternalStore(player.subscribe, player.getValue);

  // Locking the screen would stop the playback.
  useKeepAwake(state.isPlaying);
  useFocusEffect(
    useCallback(() => {
      player.play();
      return () => player.releaseDevice();
    }, [player]),
  );

  return { player, state };
}
