import type { ComparisonResult } from '@akin/engine';
import { useMemo, useState } from 'react';
import { atomFamily, useRecoilValue } from 'recoil';

import type { Comparison } from '../repositories/comparison';
import type { Track } from '../repositories/track';
import {
  getStoredRun,
  type AnalysisRun,
} from '../services/comparisons/analysisRuns';
import { createRecordHooks, type Loaded } from './recordState';
import { createServiceEffect } from './services';
import { useTrack } from './tracks';

export interface ComparisonWithTracks {
  readonly comparison: Comparison;
  readonly trackA: Track;
  readonly trackB: Track;
}

export interface FinishedComparison extends ComparisonWithTracks {
  readonly result: ComparisonResult;
}

const { useRecord: useComparison, useRecordIds: useComparisonIds } =
  createRecordHooks(
    'comparison',
    services => services.repositories.comparisons,
  );
const { useRecord: useResult } = createRecordHooks(
  'result',
  services => services.repositories.results,
);

export { useComparisonIds };

const analysisRunState = atomFamily<AnalysisRun | null, string>({
  key: 'analysisRun',
  default: null,
  effects: comparisonId => [
    createServiceEffect(({ analysisRuns }, setRun) => {
      setRun(analysisRuns.getRun(comparisonId));
      return analysisRuns.subscribe(
        (id, run) => id === comparisonId && setRun(run),
      );
    }),
  ],
});

export function useComparisonWithTracks(
  comparisonId: string,
): Loaded<ComparisonWithTracks> {
  const comparison = useComparison(comparisonId);
  const trackA = useTrack(comparison?.trackAId);
  const trackB = useTrack(comparison?.trackBId);
  return useMemo(
    () => comparison && trackA && trackB && { comparison, trackA, trackB },
    [comparison, trackA, trackB],
  );
}

/** Also loads the large result record. A replaced result stays until its successor has loaded. */
export function useFinishedComparison(
  comparisonId: string,
): Loaded<FinishedComparison> {
  const records = useComparisonWithTracks(comparisonId);
  const result = useLastLoadedValue(
    useResult(records?.comparison.resultId),
    comparisonId,
  );
  return useMemo(
    () => records && result && { ...records, result },
    [records, result],
  );
}

/** The current status and progress. Use it in place of the stored `status`, which may be stale. */
export function useAnalysisRun(comparison: Comparison): AnalysisRun {
  return (
    useRecoilValue(analysisRunState(comparison.id)) ?? getStoredRun(comparison)
  );
}

/** While `value` is loading, returns the value that was last loaded for the same `key`. */
function useLastLoadedValue<Value>(
  value: Loaded<Value>,
  key: string,
): Loaded<Value> {
  const [last, setLast] = useState({ key, value });
  if (key !== last.key || (value !== undefined && value !== last.value)) {
    setLast({ key, value });
    return value;
  }
  return last.value;
}
