import { clamp } from '@akin/engine';

/** Peak levels in dBFS. */
const METER_FLOOR_DB = -60;
const QUIET_LEVEL_DB = -42;
const LOUD_LEVEL_DB = -1;
/** A take needs this share of reports above `QUIET_LEVEL_DB`, so that one knock does not count. */
const MIN_AUDIBLE_FRACTION = 0.1;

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

export function isTooQuiet(levelsDb: readonly number[]): boolean {
  return (
    levelsDb.filter(levelDb => levelDb >= QUIET_LEVEL_DB).length <
    MIN_AUDIBLE_FRACTION * levelsDb.length
  );
}
