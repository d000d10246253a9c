import type { DrumPattern } from '../result/schemas';
import { createRecord } from './createRecord';
import { DRUMS } from './parameters';
import type { RhythmFeatures } from './rhythmFeatures';
import { convertToSteps, type StepGrid } from './stepGrid';

/** A step belongs to the pattern when it is struck in more than this share of the bars with drums. */
const MIN_BAR_SHARE = 0.4;

/** Returns the strokes that recur in the bars at `barStartSteps`, which must ascend. */
export function findDrumPattern(
  drumOnsets: RhythmFeatures['drumOnsets'],
  grid: StepGrid,
  barStartSteps: readonly number[],
  stepsPerBar: number,
): DrumPattern {
  const barsWithDrums = new Set<number>();
  const strokeCounts = createRecord(DRUMS, drum => {
    const counts = new Array<number>(stepsPerBar).fill(0);
    let bar = 0;
    convertToSteps(grid, drumOnsets[drum]).forEach(position => {
      const step = Math.round(position);
      while (bar + 1 < barStartSteps.length && barStartSteps[bar + 1] <= step) {
        bar++;
      }
      const offset = step - barStartSteps[bar];
      if (offset >= 0 && offset < stepsPerBar) {
        counts[offset]++;
        barsWithDrums.add(bar);
      }
    });
    return counts;
  });
  return createRecord(DRUMS, drum =>
    strokeCounts[drum].map(count => count > MIN_BAR_SHARE * barsWithDrums.size),
  );
}
