import { computeQuantile } from '../math/statistics';
import type { DrumPattern } from '../result/schemas';
import { createRecord } from './createRecord';
import { DRUMS } from './parameters';
import type { RhythmFeatures } from './rhythmFeatures';
import { convertToSteps, type StepGrid } from './stepGrid';

/** A bar with fewer strokes than this share of a busy bar belongs to an intro or a break. */
const MIN_RELATIVE_STROKE_COUNT = 0.6;
const BUSY_BAR_QUANTILE = 0.85;
/** A step belongs to the pattern when it is struck in more than this share of the other bars. */
const MIN_BAR_SHARE = 0.45;

/** Returns the strokes that recur in the bars at `barStartSteps`, which must ascend. */
export function findDrumPattern(
  drumOnsets: RhythmFeatures['drumOnsets'],
  grid: StepGrid,
  barStartSteps: readonly number[],
  stepsPerBar: number,
): DrumPattern {
  const offsetsByBar = createRecord(DRUMS, drum =>
    groupByBar(
      convertToSteps(grid, drumOnsets[drum]),
      barStartSteps,
      stepsPerBar,
    ),
  );
  const strokeCounts = barStartSteps.map(
    (_, bar) => DRUMS.flatMap(drum => offsetsByBar[drum][bar]).length,
  );
  const busyStrokeCount = computeQuantile(
    strokeCounts.filter(count => count > 0),
    BUSY_BAR_QUANTILE,
  );
  return createRecord(DRUMS, drum => {
    const bars = offsetsByBar[drum].filter(
      (_, bar) =>
        strokeCounts[bar] >= MIN_RELATIVE_STROKE_COUNT * busyStrokeCount,
    );
    return Array.from(
      { length: stepsPerBar },
      (_, offset) =>
        bars.filter(offsets => offsets.includes(offset)).length >
        MIN_BAR_SHARE * bars.length,
    );
  });
}

/** Returns, for each bar, the nearest step of each position, counted from the start of the bar. */
function groupByBar(
  positions: readonly number[],
  barStartSteps: readonly number[],
  stepsPerBar: number,
): number[][] {
  const offsetsByBar = barStartSteps.map((): number[] => []);
  let bar = -1;
  for (const step of positions.map(Math.round)) {
    while (bar + 1 < barStartSteps.length && barStartSteps[bar + 1] <= step) {
      bar++;
    }
    if (bar >= 0 && step < barStartSteps[bar] + stepsPerBar) {
      offsetsByBar[bar].push(step - barStartSteps[bar]);
    }
  }
  return offsetsByBar;
}
