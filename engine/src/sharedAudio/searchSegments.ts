import type { AnalysisContext } from '../inference/analysisContext';
import type { Alignment, ScoredAlignment } from './alignSegment';
import {
  BLOCK_HOP_FRAME_COUNT,
  BLOCK_MARGIN_FRAME_COUNT,
  COMBINED_TRANSFORMS,
  MATCHES_PER_TRANSFORM,
  SEGMENT_FRAME_COUNT,
  SINGLE_TRANSFORMS,
  type Transform,
} from './parameters';
import {
  FRAME_DURATION_MS,
  getFrameCount,
  readFrames,
  type SpectrogramPair,
} from './spectrogram';

const MAX_RESULT_COUNT = 512;
/** These bound the time and memory of one graph run. */
const MAX_TILE_SEGMENT_COUNT = 64;
const MAX_TILE_BLOCK_COUNT = 48;
/** A run needs at least `MATCHES_PER_TRANSFORM` pairs of a segment and a block. */
const MIN_TILE_LENGTH = Math.ceil(Math.sqrt(MATCHES_PER_TRANSFORM));
/** Combined transforms double the quadratic cost, so they are searched up to the size of two 6-minute tracks. */
const MAX_COMBINED_SEARCH_CELL_COUNT = (360_000 / FRAME_DURATION_MS) ** 2;

interface SearchGraph {
  readonly modelName: string;
  readonly transforms: readonly Transform[];
}

const SINGLE_SEARCH: SearchGraph = {
  modelName: 'shared_audio_single_search',
  transforms: SINGLE_TRANSFORMS,
};
const COMBINED_SEARCH: SearchGraph = {
  modelName: 'shared_audio_combined_search',
  transforms: COMBINED_TRANSFORMS,
};

/** Consecutive segments of A or blocks of B. */
interface Tile {
  readonly startFrame: number;
  readonly frameCount: number;
}

interface SearchRun extends SearchGraph {
  readonly tileA: Tile;
  readonly tileB: Tile;
}

/**
 * Correlates every segment of A with all of B under every transform, at a
 * reduced resolution. Returns the closest alignments, best first.
 */
export async function searchSegments(
  pair: SpectrogramPair,
  context: AnalysisContext,
): Promise<Alignment[]> {
  const runs = listSearchRuns(getFrameCount(pair.a), getFrameCount(pair.b));
  let alignments: ScoredAlignment[] = [];
  for (const [index, run] of runs.entries()) {
    alignments = alignments
      .concat(await runSearchGraph(pair, run, context))
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_RESULT_COUNT);
    context.reportProgress((index + 1) / runs.length);
  }
  return alignments;
}

function listSearchRuns(frameCountA: number, frameCountB: number): SearchRun[] {
  const graphs =
    frameCountA * frameCountB <= MAX_COMBINED_SEARCH_CELL_COUNT
      ? [SINGLE_SEARCH, COMBINED_SEARCH]
      : [SINGLE_SEARCH];
  const tilesA = listTiles(
    frameCountA,
    SEGMENT_FRAME_COUNT,
    MAX_TILE_SEGMENT_COUNT,
  );
  const tilesB = listTiles(
    frameCountB,
    BLOCK_HOP_FRAME_COUNT,
    MAX_TILE_BLOCK_COUNT,
  );
  return graphs.flatMap(graph =>
    tilesA.flatMap(tileA => tilesB.map(tileB => ({ ...graph, tileA, tileB }))),
  );
}

/** Covers a track with equal tiles, each of at most `maxHopCount` hops. */
function listTiles(
  trackFrameCount: number,
  hopFrameCount: number,
  maxHopCount: number,
): Tile[] {
  const hopCount = trackFrameCount / hopFrameCount;
  const tileCount = Math.ceil(hopCount / maxHopCount);
  const frameCount =
    Math.max(MIN_TILE_LENGTH, Math.ceil(hopCount / tileCount)) * hopFrameCount;
  return Array.from({ length: tileCount }, (_, index) => ({
    startFrame: index * frameCount,
    frameCount,
  }));
}

async function runSearchGraph(
  pair: SpectrogramPair,
  { modelName, transforms, tileA, tileB }: SearchRun,
  context: AnalysisContext,
): Promise<ScoredAlignment[]> {
  const { scores, cells, frameOffsets } = await context.runModel(modelName, {
    framesA: readFrames(pair.a, tileA.startFrame, tileA.frameCount),
    framesB: readFrames(
      pair.b,
      tileB.startFrame - BLOCK_MARGIN_FRAME_COUNT,
      tileB.frameCount + BLOCK_HOP_FRAME_COUNT,
    ),
  });
  const segmentCount = tileA.frameCount / SEGMENT_FRAME_COUNT;
  return Array.from(scores.data, (score, index) => {
    const { pitchShiftSemitones, speedRatio } =
      transforms[Math.floor(index / MATCHES_PER_TRANSFORM)];
    const segmentIndex = cells.data[index] % segmentCount;
    const blockIndex = Math.floor(cells.data[index] / segmentCount);
    return {
      centreFrameA:
        tileA.startFrame + (segmentIndex + 0.5) * SEGMENT_FRAME_COUNT,
      centreFrameB:
        tileB.startFrame +
        blockIndex * BLOCK_HOP_FRAME_COUNT +
        frameOffsets.data[index],
      pitchShiftSemitones,
      speedRatio,
      score,
    };
  });
}
