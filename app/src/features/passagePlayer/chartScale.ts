import { clamp } from '@akin/engine';

import {
  getDurationMs,
  MARGIN_FRACTION,
  type TimeSpan,
} from '../../services/listening/excerpts';

/** Converts a position in the excerpt to a fraction of the chart, which also shows the margins. */
export function toChartFraction(progress: number): number {
  'worklet';
  return (MARGIN_FRACTION + progress) / (1 + 2 * MARGIN_FRACTION);
}

export function toProgress(chartFraction: number): number {
  return clamp(
    chartFraction * (1 + 2 * MARGIN_FRACTION) - MARGIN_FRACTION,
    0,
    1,
  );
}

/** Returns the `items` that sound within `span`, with their bounds as fractions of it. */
export function positionItems<Item extends TimeSpan>(
  items: readonly Item[],
  span: TimeSpan,
): (Item & { start: number; end: number })[] {
  const toFraction = (timeMs: number): number =>
    clamp((timeMs - span.startMs) / getDurationMs(span), 0, 1);
  return items
    .map(item => ({
      ...item,
      start: toFraction(item.startMs),
      end: toFraction(item.endMs),
    }))
    .filter(({ start, end }) => end > start);
}
