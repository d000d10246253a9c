import seedrandom from 'seedrandom';

import type { Clip, ClipPair } from '../dataset/clip';
import type { Dataset } from '../dataset/dataset';

/** Every cover recording is longer than the end of these excerpts. `undefined` is the whole recording. */
const EXCERPTS = [
  { startMs: 70_000, durationMs: 12_000 },
  { startMs: 40_000, durationMs: 30_000 },
  { startMs: 15_000, durationMs: 70_000 },
  undefined,
];
const PAIR_COUNT_PER_LENGTHS = 150;

interface WorkClip {
  readonly clip: Clip;
  readonly workId: string;
}

/** Pairs of full mixes of different works, at every combination of lengths. */
export async function listUnrelatedMixPairs(
  dataset: Dataset,
): Promise<ClipPair[]> {
  const clipsByLength = await listMixClipsByLength(dataset);
  return clipsByLength.flatMap((clipsA, index) =>
    clipsByLength.slice(index).flatMap(clipsB => samplePairs(clipsA, clipsB)),
  );
}

/** Pairs of an unaccompanied melody and another melody or a mix of a different work. */
export async function listUnrelatedSoloPairs(
  dataset: Dataset,
): Promise<ClipPair[]> {
  const rows = await dataset.readRows('hum_pairs.csv', [
    'path_a',
    'path_b',
    'is_match',
  ]);
  const soloClips = [...new Set(rows.map(row => row.path_a))].map(path => ({
    clip: dataset.getClip(path),
    workId: path,
  }));
  const clipsByLength = await listMixClipsByLength(dataset);
  return [
    ...rows
      .filter(row => row.is_match === '0')
      .map(row => dataset.getClipPair(row)),
    ...clipsByLength.flatMap(mixClips => samplePairs(soloClips, mixClips)),
  ];
}

async function listMixClipsByLength(dataset: Dataset): Promise<WorkClip[][]> {
  const rows = await dataset.readRows('covers.csv', ['path', 'work_id']);
  return EXCERPTS.map(excerpt =>
    rows.map(row => ({
      clip: { ...dataset.getClip(row.path), excerpt },
      workId: row.work_id,
    })),
  );
}

function samplePairs(
  clipsA: readonly WorkClip[],
  clipsB: readonly WorkClip[],
): ClipPair[] {
  const getRandom = seedrandom(
    JSON.stringify([clipsA[0].clip.excerpt, clipsB[0].clip.excerpt]),
  );
  return clipsA
    .flatMap((a, indexA) =>
      clipsB
        .filter(
          (b, indexB) =>
            a.workId !== b.workId && (clipsA !== clipsB || indexA < indexB),
        )
        .map((b): ClipPair => [a.clip, b.clip]),
    )
    .map(pair => ({ pair, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .slice(0, PAIR_COUNT_PER_LENGTHS)
    .map(({ pair }) => pair);
}
