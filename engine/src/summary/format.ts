/** Formats a position or duration as `m:ss`. */
export function formatTime(timeMs: number): string {
  const totalSeconds = Math.round(timeMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatTimeRange(startMs: number, endMs: number): string {
  return `${formatTime(startMs)}–${formatTime(endMs)}`;
}

/** Formats a count with its noun: `1 semitone`, `2 semitones`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats a non-zero transposition: `up 2 semitones`. */
export function formatTransposition(semitones: number): string {
  return `${semitones > 0 ? 'up' : 'down'} ${formatCount(Math.abs(semitones), 'semitone')}`;
}

/** Formats items as `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(
  items: readonly string[],
  conjunction = 'and',
): string {
  return items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}
