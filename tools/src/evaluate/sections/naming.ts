import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createAnalysisContext,
  SAMPLE_RATE_HZ,
  type DecodedAudio,
} from '@akin/engine';
import {
  createNodeInferenceRuntime,
  decodeAudioFile,
  getInputArguments,
  runFfmpegProgram,
  trackProgress,
} from '@akin/engine-node';
import {
  createFingerprint,
  decodeFingerprint,
  extractIndexLandmarks,
  isSameRecording,
  rankRecordings,
  type Posting,
} from '@akin/engine/src/fingerprint';
import {
  extractSharedAudio,
  type SharedAudioFeatures,
} from '@akin/engine/src/sharedAudio';
import { prepareSignal } from '@akin/engine/src/signal/prepareSignal';
import { INT16_FULL_SCALE } from '@akin/engine/src/signal/signal';
import pLimit from 'p-limit';
import seedrandom from 'seedrandom';

import type { Clip } from '../../dataset/clip';
import type { Dataset } from '../../dataset/dataset';
import { loadSignal } from '../../dataset/tasks';
import { computeFraction, type Metric } from '../metrics';
import { simulateMicrophoneTake, type Room } from '../simulateMicrophoneTake';

const UNKNOWN_CLIP_COUNT = 200;
const EXCERPT_SAMPLE_COUNT = 10 * SAMPLE_RATE_HZ;
const ENCODER_ARGUMENTS = '-vn -ac 1 -ar 22050 -b:a 32k'.split(' ');
/** Each recording gives one excerpt per room. */
const ROOMS: readonly Room[] = [
  { decaySeconds: 0.3, directToReverberantDb: 3 },
  { decaySeconds: 0.5, directToReverberantDb: 0 },
  { decaySeconds: 0.7, directToReverberantDb: -3 },
];

/** What a catalogue of store previews would hold of each recording. */
const INDEXED_EXCERPT = { startMs: 45_000, durationMs: 30_000 };

interface Recording {
  readonly path: string;
  readonly durationMs: number;
}

/** Postings by hash. */
type PostingIndex = ReadonlyMap<number, readonly Posting<Recording>[]>;

const context = createAnalysisContext({
  runtime: createNodeInferenceRuntime(),
});

/** Indexes the full recordings, and names copies of them, excerpts of them, and other clips. */
export async function evaluateNaming(dataset: Dataset): Promise<Metric[]> {
  const recordings = await listClips(dataset, ['covers.csv', 'songs.csv']);
  const index = await buildIndex(dataset, recordings);

  const otherClips = await listClips(dataset, ['key_tempo.csv', 'melody.csv']);
  const unknownFeatures = await dataset.getFeatures(
    'sharedAudio',
    otherClips.slice(0, UNKNOWN_CLIP_COUNT),
  );
  const unknownNames = await Promise.all(
    unknownFeatures.map(features => identifyTrack(index, features)),
  );

  return [
    {
      name: 'Named correctly: re-encoded files',
      value: await measureAccuracy(index, recordings, createReencodedCopies),
      target: { min: 0.99 },
    },
    {
      name: 'Named correctly: 10 s with reverberation and noise',
      value: await measureAccuracy(index, recordings, createMicrophoneTakes),
      target: { min: 0.9 },
    },
    {
      name: 'Named correctly: full songs from an indexed 30 s',
      value: await measureExcerptIndex(dataset),
    },
    {
      name: `Named wrongly: ${unknownNames.length} unknown clips`,
      value: computeFraction(unknownNames, name => name !== null),
      target: { max: 0 },
    },
  ];
}

async function listClips(
  dataset: Dataset,
  csvPaths: readonly string[],
): Promise<Clip[]> {
  const tables = await Promise.all(
    csvPaths.map(csvPath => dataset.readRows(csvPath, ['path'])),
  );
  return tables.flat().map(row => dataset.getClip(row.path));
}

async function buildIndex(
  dataset: Dataset,
  recordings: readonly Clip[],
): Promise<PostingIndex> {
  const features = await dataset.getFeatures('sharedAudio', recordings);
  const index = new Map<number, Posting<Recording>[]>();
  for (const [recordingIndex, recording] of recordings.entries()) {
    const landmarks = await extractIndexLandmarks(
      features[recordingIndex],
      context,
    );
    const { durationMs } = await loadSignal(recording);
    const recordingId = { path: recording.path, durationMs };
    for (const { hash, timeIndex } of landmarks) {
      index.set(hash, [
        ...(index.get(hash) ?? []),
        { hash, timeIndex, recordingId },
      ]);
    }
  }
  return index;
}

async function identifyTrack(
  index: PostingIndex,
  features: SharedAudioFeatures,
): Promise<string | null> {
  const query = decodeFingerprint(await createFingerprint(features, context));
  const hashes = new Set(query.map(({ hash }) => hash));
  const postings = [...hashes].flatMap(hash => index.get(hash) ?? []);
  const bestMatch = rankRecordings(query, postings).find(match =>
    isSameRecording(match, match.recordingId.durationMs),
  );
  return bestMatch?.recordingId.path ?? null;
}

/** Returns the fraction of the tracks from `createTracks` that are named as their recording. */
async function measureAccuracy(
  index: PostingIndex,
  recordings: readonly Clip[],
  createTracks: (recording: Clip) => Promise<DecodedAudio[]>,
): Promise<number> {
  async function checkRecording(recording: Clip): Promise<boolean[]> {
    const tracks = await createTracks(recording);
    return Promise.all(
      tracks.map(async audio => {
        const features = await extractSharedAudio(
          await prepareSignal(audio, context),
          context,
        );
        return (await identifyTrack(index, features)) === recording.path;
      }),
    );
  }

  const runInTurn = pLimit(1);
  const outcomes = await trackProgress(
    'Naming',
    recordings.map(recording => runInTurn(checkRecording, recording)),
  );
  return computeFraction(outcomes.flat(), isCorrect => isCorrect);
}

/** Indexes one excerpt of each song, and returns the fraction of full songs that are named. */
async function measureExcerptIndex(dataset: Dataset): Promise<number> {
  const songs = await listClips(dataset, ['covers.csv']);
  const index = await buildIndex(
    dataset,
    songs.map(song => ({ ...song, excerpt: INDEXED_EXCERPT })),
  );
  const songFeatures = await dataset.getFeatures('sharedAudio', songs);
  const names = await Promise.all(
    songFeatures.map(features => identifyTrack(index, features)),
  );
  return computeFraction(
    names,
    (name, songIndex) => name === songs[songIndex].path,
  );
}

async function createReencodedCopies(recording: Clip): Promise<DecodedAudio[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'akin-naming-'));
  try {
    const copyPath = path.join(directory, 'copy.mp3');
    await runFfmpegProgram('ffmpeg', [
      ...getInputArguments(recording.path),
      ...ENCODER_ARGUMENTS,
      copyPath,
    ]);
    return [await decodeAudioFile(copyPath)];
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function createMicrophoneTakes(recording: Clip): Promise<DecodedAudio[]> {
  const { samples } = await loadSignal(recording);
  const getRandom = seedrandom(path.basename(recording.path));
  return ROOMS.map(room => {
    const startIndex = Math.floor(
      getRandom() * (samples.length - EXCERPT_SAMPLE_COUNT),
    );
    const excerpt = Float32Array.from(
      samples.subarray(startIndex, startIndex + EXCERPT_SAMPLE_COUNT),
      sample => sample / INT16_FULL_SCALE,
    );
    return { channels: [simulateMicrophoneTake(excerpt, room, getRandom)] };
  });
}
