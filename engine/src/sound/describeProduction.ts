import { computeMean } from '../math/statistics';
import type { Production } from '../result/schemas';

/** The limits of the middle class. Those in decibels are near the quartiles of released songs. */
const TREBLE_LIMITS_DB = [-12, -7] as const;
const BASS_LIMITS_DB = [-6, 0.5] as const;
const LEVEL_DEVIATION_LIMITS_DB = [2, 3.7] as const;
const STEREO_WIDTH_LIMITS = [0.03, 0.3] as const;

/** `rangePowers` follow `FREQUENCY_RANGES_HZ`, and `levelsDb` are the levels of the audible rows. */
export function describeProduction(
  [bassPower, middlePower, treblePower]: readonly number[],
  levelsDb: ArrayLike<number>,
  stereoWidth: number,
): Production {
  const meanLevelDb = computeMean(levelsDb);
  const levelDeviationDb = computeMean(
    new Float32Array(levelsDb).map(levelDb => Math.abs(levelDb - meanLevelDb)),
  );
  const trebleDb = 10 * Math.log10(treblePower / middlePower);
  const bassDb = 10 * Math.log10(bassPower / middlePower);
  return {
    brightness: classifyValue(trebleDb, TREBLE_LIMITS_DB, [
      'warm',
      'balanced',
      'bright',
    ]),
    bassWeight: classifyValue(bassDb, BASS_LIMITS_DB, [
      'light',
      'balanced',
      'heavy',
    ]),
    dynamics: classifyValue(levelDeviationDb, LEVEL_DEVIATION_LIMITS_DB, [
      'dense',
      'balanced',
      'open',
    ]),
    stereoWidth: classifyValue(stereoWidth, STEREO_WIDTH_LIMITS, [
      'mono',
      'narrow',
      'wide',
    ]),
  };
}

function classifyValue<Name extends string>(
  value: number,
  [lowerLimit, upperLimit]: readonly [number, number],
  [lowName, middleName, highName]: readonly [Name, Name, Name],
): Name {
  if (value < lowerLimit) {
    return lowName;
  }
  return value > upperLimit ? highName : middleName;
}
