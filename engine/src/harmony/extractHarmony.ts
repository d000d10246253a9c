import {
  scopeProgress,
  type AnalysisContext,
} from '../inference/analysisContext';
import { computeMean, findMaxIndex } from '../math/statistics';
import type { Signal } from '../signal/signal';
import { decodeChords } from './decodeChords';
import { findProgression } from './findProgression';
import type { HarmonyFeatures } from './harmonyFeatures';
import {
  formatChord,
  formatKey,
  formatNumeral,
  getTriad,
  NO_CHORD,
  TRIAD_COUNT,
} from './notation';
import { FRAME_DURATION_MS } from './parameters';
import { transcribe } from './transcribe';
import { computeTunedSpectrum } from './tunedSpectrum';

export async function extractHarmony(
  signal: Signal,
  context: AnalysisContext,
): Promise<HarmonyFeatures> {
  const { levels, tuningSemitones } = await computeTunedSpectrum(
    signal,
    scopeProgress(context, 0, 0.5),
  );
  const { activations, chordLogProbabilities, keyLogProbabilities } =
    await transcribe(levels, scopeProgress(context, 0.5, 1));
  const runs = await decodeChords(chordLogProbabilities, context);
  const keyScores = keyLogProbabilities[0].map((_, index) =>
    computeMean(keyLogProbabilities.map(chunk => chunk[index])),
  );
  const key = getTriad(findMaxIndex(keyScores));
  const hasChords =
    key !== null && runs.some(run => run.classIndex < TRIAD_COUNT);
  return {
    key: key && formatKey(key),
    keyConfidence: key ? Math.exp(Math.max(...keyScores)) : 0,
    chords: hasChords
      ? runs.map(run => {
          const triad = getTriad(run.classIndex);
          return {
            startMs: Math.max(
              0,
              Math.round((run.startFrame - 0.5) * FRAME_DURATION_MS),
            ),
            chord: triad ? formatChord(triad, key) : NO_CHORD,
          };
        })
      : [],
    progression: hasChords
      ? findProgression(runs).map(triad => ({
          chord: formatChord(triad, key),
          numeral: formatNumeral(triad, key),
        }))
      : [],
    tuningSemitones,
    activations,
    activationStartMs: 0,
  };
}
