import { ANALYSIS_STAGES, formatTime, type AnalysisStage } from '@akin/engine';

import type { Track } from '../../repositories/track';
import type { AnalysisProgress } from '../../services/comparisons/analysePair';

/** `weight` is the stage's approximate percentage of the running time. */
export const STAGE_DETAILS: Readonly<
  Record<AnalysisStage, { label: string; weight: number }>
> = {
  decode: { label: 'Decode', weight: 5 },
  features: { label: 'Features', weight: 60 },
  harmony: { label: 'Harmony', weight: 5 },
  melody: { label: 'Melody', weight: 10 },
  rhythm: { label: 'Rhythm', weight: 3 },
  timbre: { label: 'Timbre', weight: 2 },
  shared_audio: { label: 'Shared audio', weight: 10 },
  cover_model: { label: 'Cover model', weight: 5 },
};

export function listStages(coverCheck: boolean): AnalysisStage[] {
  return ANALYSIS_STAGES.filter(stage => coverCheck || stage !== 'cover_model');
}

function sumWeights(stages: readonly AnalysisStage[]): number {
  return stages.reduce((sum, stage) => sum + STAGE_DETAILS[stage].weight, 0);
}

/** Returns the completed part of the whole analysis, from 0 to 1. */
export function getOverallFraction(
  { stage, fraction }: AnalysisProgress,
  coverCheck: boolean,
): number {
  const stages = listStages(coverCheck);
  const finishedWeight = sumWeights(stages.slice(0, stages.indexOf(stage)));
  return (
    (finishedWeight + fraction * STAGE_DETAILS[stage].weight) /
    sumWeights(stages)
  );
}

/** Describes what a finished stage found in `tracks`, A then B. */
export function describeStageResult(
  stage: AnalysisStage,
  { profiles, stageValues }: AnalysisProgress,
  tracks: readonly Track[],
): string {
  if (stage === 'decode') {
    return tracks.map(track => formatTime(track.durationMs)).join(' and ');
  }
  if (stage === 'features') {
    return describeTempi(profiles.map(({ bpm }) => bpm && Math.round(bpm)));
  }
  if (stage === 'harmony' && profiles.every(({ key }) => key !== null)) {
    // A no-break space keeps each key on one line.
    return profiles.map(({ key }) => key?.replace(' ', '\u00a0')).join(' and ');
  }
  const value = stageValues[stage] ?? null;
  if (value === null) {
    return 'Not measured';
  }
  return stage === 'shared_audio' && value === 0
    ? 'None found'
    : `${value} out of 100`;
}

function describeTempi(bpms: readonly (number | null)[]): string {
  if (bpms.every(bpm => bpm === null)) {
    return 'No steady beat';
  }
  return bpms.includes(null)
    ? bpms.map(bpm => (bpm ? `${bpm} BPM` : 'no beat')).join(' and ')
    : `${bpms.join(' and ')} BPM`;
}
