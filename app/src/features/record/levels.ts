import { clamp } from '@akin/engine';

/** Peak levels in dBFS. */
const METER_FLOOR_DB = -60;
const QUIET_LEVEL_DB = -42;
const LOUD_LEVEL_DB = -1;

/** Maps a level to the range of a meter, from 0 to 1. */
export function toMeterFraction(levelDb: number): number {
  return clamp(1 - levelDb / METER_FLOOR_DB, 0, 1);
}

/** Maps a level to the height of a waveform bar, from 0 to 100. Squaring flattens the room noise. */
export function toWaveformLevel(levelDb: number): number {
  return 100 * toMeterFraction(levelDb) ** 2;
}

export function describeLevel(levelDb: number): 'Quiet' | 'Good' | 'Loud' {
  if (levelDb < QUIET_LEVEL_DB) {
    return 'Quiet';
  }
  return levelDb > LOUD_LEVEL_DB ? 'Loud' : 'Good';
}

/** Returns the level that the loudest tenth of a take reaches, so that one knock does not count. */
export function computeTakeLevelDb(levelsDb: readonly number[]): number {
  const sortedLevelsDb = Float64Array.from(levelsDb).sort();
  return sortedLevelsDb[Math.floor(0.9 * levelsDb.length)] ?? METER_FLOOR_DB;
}
