import { statSync } from 'node:fs';

import {
  createAnalysisContext,
  SAMPLE_RATE_HZ,
  type Dimension,
  type TrackFeatures,
} from '@akin/engine';
import { createNodeInferenceRuntime, decodeAudioFile } from '@akin/engine-node';
import { extractHarmony } from '@akin/engine/src/harmony';
import { extractMelody } from '@akin/engine/src/melody';
import { matchDimension } from '@akin/engine/src/pipeline/matchDimension';
import type { FeatureGroups } from '@akin/engine/src/pipeline/trackFeatures';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';
import { extractRhythm } from '@akin/engine/src/rhythm';
import { extractSharedAudio } from '@akin/engine/src/sharedAudio';
import { prepareSignal } from '@akin/engine/src/signal/prepareSignal';
import type { Signal } from '@akin/engine/src/signal/signal';
import { extractSound } from '@akin/engine/src/sound';

import { getOrCompute, getStepVersion, type EngineStep } from './cache';
import type { Clip, ClipPair } from './clip';

export type FeatureGroup = keyof FeatureGroups;

const SIGNAL_STEP: EngineStep = {
  modulePath: 'signal/prepareSignal',
  functionName: 'prepareSignal',
};

const EXTRACTORS = {
  harmony: extractHarmony,
  melody: extractMelody,
  rhythm: extractRhythm,
  sound: extractSound,
  sharedAudio: extractSharedAudio,
};

const MATCH_STEPS: Readonly<
  Record<Dimension, EngineStep & { group: FeatureGroup }>
> = {
  harmony: {
    modulePath: 'harmony',
    functionName: 'matchHarmony',
    group: 'harmony',
  },
  melody: {
    modulePath: 'melody',
    functionName: 'matchMelody',
    group: 'melody',
  },
  rhythm: {
    modulePath: 'rhythm',
    functionName: 'matchRhythm',
    group: 'rhythm',
  },
  sound: { modulePath: 'sound', functionName: 'matchSound', group: 'sound' },
  shared_audio: {
    modulePath: 'sharedAudio',
    functionName: 'matchSharedAudio',
    group: 'sharedAudio',
  },
  other_version: {
    modulePath: 'otherVersion',
    functionName: 'matchOtherVersion',
    group: 'harmony',
  },
};

const context = createAnalysisContext({
  runtime: createNodeInferenceRuntime(),
});

/** Returns features in which only `group` and the track-level fields are present. */
export function extractGroup({
  group,
  clip,
}: {
  group: FeatureGroup;
  clip: Clip;
}): Promise<Partial<TrackFeatures>> {
  return getOrCompute(
    getExtractionStep(group),
    getSignalKey(clip),
    async () => {
      const signal = await loadSignal(clip);
      const { durationMs, rmsLevel } = signal;
      return {
        durationMs,
        rmsLevel,
        [group]: await EXTRACTORS[group](signal, context),
      };
    },
  );
}

export async function extractAllGroups(clip: Clip): Promise<TrackFeatures> {
  const features = {};
  for (const group of Object.keys(EXTRACTORS) as FeatureGroup[]) {
    Object.assign(features, await extractGroup({ group, clip }));
  }
  return features as TrackFeatures;
}

export async function matchPair({
  dimension,
  pair,
}: {
  dimension: Dimension;
  pair: ClipPair;
}): Promise<DimensionMatch | null> {
  const { group, ...step } = MATCH_STEPS[dimension];
  const key = [
    getStepVersion(getExtractionStep(group)),
    pair.map(getSignalKey),
  ];
  const { match } = await getOrCompute(step, key, async () => {
    const features = await Promise.all(
      pair.map(clip => extractGroup({ group, clip })),
    );
    const [featuresA, featuresB] = features as TrackFeatures[];
    return {
      match: await matchDimension(dimension, featuresA, featuresB, context),
    };
  });
  return match;
}

export function loadSignal(clip: Clip): Promise<Signal> {
  return getOrCompute(SIGNAL_STEP, getSignalKey(clip), async () => {
    const { channels } = await decodeAudioFile(clip.path);
    const { startMs, durationMs } = clip.excerpt ?? {
      startMs: 0,
      durationMs: Infinity,
    };
    const [start, end] = [startMs, startMs + durationMs].map(
      timeMs => (timeMs * SAMPLE_RATE_HZ) / 1000,
    );
    return prepareSignal(
      { channels: channels.map(channel => channel.subarray(start, end)) },
      context,
    );
  });
}

function getExtractionStep(group: FeatureGroup): EngineStep {
  return { modulePath: group, functionName: EXTRACTORS[group].name };
}

function getSignalKey({ path, excerpt }: Clip): unknown {
  const { size, mtimeMs } = statSync(path);
  return [getStepVersion(SIGNAL_STEP), path, size, mtimeMs, excerpt];
}
