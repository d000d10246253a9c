import { formatCount, type Passage } from '@akin/engine';

/** A smaller tuning difference is within the error of the measurement. */
const MIN_DETUNE_CENTS = 10;
const MIN_OFFSET_MS = 50;

/** Formats a length of time as `4.6 s` or, from a minute, as `3 min 7 s`. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return seconds < 60
    ? `${(durationMs / 1000).toFixed(1)} s`
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

/** States the transposition and the time offset: `B is 2 semitones higher (+2) and 30.0 s later.` */
export function describeRelation({
  kind,
  transposeSemitones,
  aStartMs,
  bStartMs,
}: Passage): string {
  const offsetMs = bStartMs - aStartMs;
  const offset =
    Math.abs(offsetMs) < MIN_OFFSET_MS
      ? 'at the same time'
      : `${formatDuration(Math.abs(offsetMs))} ${offsetMs > 0 ? 'later' : 'earlier'}`;
  if (kind === 'rhythm') {
    return `B plays it ${offset}.`;
  }
  if (transposeSemitones === 0) {
    return `B is at the same pitch and ${offset}.`;
  }
  const distance = Math.abs(transposeSemitones);
  const direction =
    transposeSemitones > 0 ? `higher (+${distance})` : `lower (−${distance})`;
  return `B is ${formatCount(distance, 'semitone')} ${direction} and ${offset}.`;
}

/** Formats a change of pitch as `2 semitones down` or `30 cents up`. Returns null for none. */
export function formatPitchChange(semitones: number): string | null {
  const direction = semitones > 0 ? 'up' : 'down';
  const cents = Math.round(100 * Math.abs(semitones));
  if (cents >= 50) {
    return `${formatCount(Math.round(cents / 100), 'semitone')} ${direction}`;
  }
  return cents >= MIN_DETUNE_CENTS ? `${cents} cents ${direction}` : null;
}

/** Formats a change of speed as `2% faster`. Returns null for none. */
export function formatSpeedChange(speedRatio: number): string | null {
  const percent = Math.round(100 * Math.abs(speedRatio - 1));
  return percent === 0
    ? null
    : `${percent}% ${speedRatio > 1 ? 'faster' : 'slower'}`;
}
