import pLimit from 'p-limit';

import type { Track } from '../../repositories/track';
import { SIDES, type Pair, type Side } from '../sides';
import type { TrackService } from '../tracks/trackService';
import { cutBlocks, hasSpan, type AudioBlocks } from './audioBlocks';
import { createClip, type Clip } from './clip';
import { addMargins, type Excerpt } from './excerpts';

/** The playable content of one comparison. */
export interface Playlist {
  readonly comparisonId: string;
  readonly tracks: Pair<Pick<Track, 'localUri'>>;
  /** `[passageIndex][partIndex]`. */
  readonly excerpts: readonly (readonly Excerpt[])[];
}

/** Holds the passages of the comparison that was played last. */
export interface SpanCache {
  /**
   * Decodes the track only if `excerpt` is not cached, and then cuts its other
   * excerpts too. Rejects as `TrackService.decodeTrack` does.
   */
  loadClip(playlist: Playlist, excerpt: Excerpt, side: Side): Promise<Clip>;
  evictComparison(comparisonId: string): void;
  /** Empties the cache, unless `localUri` is a track of the cached comparison. */
  evictUnlessTrackMatches(localUri: string): void;
}

export function createSpanCache(
  trackService: Pick<TrackService, 'decodeTrack'>,
): SpanCache {
  const enqueue = pLimit(1);
  let entry: {
    playlist: Playlist;
    blocksBySide: Map<Side, AudioBlocks>;
  } | null = null;

  async function loadClip(
    playlist: Playlist,
    excerpt: Excerpt,
    side: Side,
  ): Promise<Clip> {
    if (entry?.playlist.comparisonId !== playlist.comparisonId) {
      entry = { playlist, blocksBySide: new Map() };
    }
    const { blocksBySide } = entry;
    let blocks = blocksBySide.get(side);
    if (blocks && !hasSpan(blocks, addMargins(excerpt.spans[side]))) {
      // Frees the memory before the decoder needs it.
      blocksBySide.delete(side);
      blocks = undefined;
    }
    blocks ??= await trackService.decodeTrack(playlist.tracks[side], audio =>
      cutBlocks(
        audio,
        sortByPriority(playlist, excerpt).map(({ spans }) =>
          addMargins(spans[side]),
        ),
      ),
    );
    blocksBySide.set(side, blocks);
    return createClip(blocks, excerpt.spans[side]);
  }

  return {
    loadClip: (playlist, excerpt, side) =>
      enqueue(loadClip, playlist, excerpt, side),
    evictComparison(comparisonId) {
      if (entry?.playlist.comparisonId === comparisonId) {
        entry = null;
      }
    },
    evictUnlessTrackMatches(localUri) {
      if (
        SIDES.every(side => entry?.playlist.tracks[side].localUri !== localUri)
      ) {
        entry = null;
      }
    },
  };
}

/** Sorts the excerpts by the number of steps in which a listener reaches them from `current`. */
function sortByPriority({ excerpts }: Playlist, current: Excerpt): Excerpt[] {
  const countSteps = ({ passageIndex, partIndex }: Excerpt): number =>
    passageIndex === current.passageIndex
      ? Math.abs(partIndex - current.partIndex)
      : partIndex + 1;
  return excerpts
    .flat()
    .sort((left, right) => countSteps(left) - countSteps(right));
}
