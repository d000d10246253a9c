import type { PassageKind } from '@akin/engine';
import { scoreDimensions } from '@akin/engine/src/pipeline/buildResult';
import type { DimensionMatches } from '@akin/engine/src/pipeline/scoreDimension';
import { isSoloMelody } from '@akin/engine/src/pipeline/trackFeatures';
import { computeScore } from '@akin/engine/src/result/score';

import type { CatalogueMatch } from '../catalogue';
import type { CompactFeatures } from '../compactFeatures';
import { getPreviewStartMs } from '../previewAudio';

/** A drum pattern runs through a whole song, so it does not locate a preview. */
const PREVIEW_KINDS: readonly PassageKind[] = [
  'shared_audio',
  'melody',
  'harmony',
];

/** `matches` compares `query`, as track A, with `song`, as track B. */
export function scoreSong(
  query: CompactFeatures,
  song: CompactFeatures,
  matches: DimensionMatches,
): Pick<CatalogueMatch, 'similarity' | 'previewStartMs'> {
  const dimensions = scoreDimensions(
    matches,
    isSoloMelody(query) || isSoloMelody(song),
  );
  const closestPassage = PREVIEW_KINDS.flatMap(kind =>
    (matches[kind]?.candidates ?? []).map(passage => ({
      ...passage,
      dimensionValue: dimensions[kind]?.value ?? 0,
    })),
  )
    .sort(
      (left, right) =>
        right.dimensionValue - left.dimensionValue ||
        right.statistic - left.statistic,
    )
    .at(0);
  const { bStartMs, bEndMs } = closestPassage ?? {
    bStartMs: 0,
    bEndMs: song.durationMs,
  };
  return {
    similarity: computeScore(dimensions),
    previewStartMs: getPreviewStartMs((bStartMs + bEndMs) / 2, song.durationMs),
  };
}
