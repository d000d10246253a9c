import type { AnalysisContext } from '../inference/analysisContext';
import type { Alignment, ScoredAlignment } from './alignment';
import {
  BLOCK_HOP_FRAME_COUNT,
  BLOCK_MARGIN_FRAME_COUNT,
  MATCHES_PER_GROUP,
  SEGMENT_FRAME_COUNT,
  TRANSFORM_GROUPS,
} from './parameters';
import { getFrameCount, readFrames, type SpectrogramPair } from './spectrogram';

const MAX_RESULT_COUNT = 512;
/** Unchanged audio is the likeliest of the transforms, so it ranks above their chance matches. */
const UNCHANGED_SCORE_GAIN = 1.2;
/** These bound the time and memory of one graph run. */
const MAX_TILE_SEGMENT_COUNT = 32;
const MAX_TILE_BLOCK_COUNT = 48;
/** A run needs at least `MATCHES_PER_GROUP` pairs of a segment and a block. */
const MIN_TILE_LENGTH = Math.ceil(Math.sqrt(MATCHES_PER_GROUP));

/** Consecutive segments of A or blocks of B. */
interface Tile {
  readonly startFrame: number;
  readonly frameCount: number;
}

interface SearchRun {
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
  return tilesA.flatMap(tileA => tilesB.map(tileB => ({ tileA, tileB })));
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
  { tileA, tileB }: SearchRun,
  context: AnalysisContext,
): Promise<ScoredAlignment[]> {
  const { scores, cells, frameOffsets } = await context.runModel(
    'shared_audio_search',
    {
      framesA: readFrames(pair.a, tileA.startFrame, tileA.frameCount),
      framesB: readFrames(
        pair.b,
        tileB.startFrame - BLOCK_MARGIN_FRAME_COUNT,
        tileB.frameCount + BLOCK_HOP_FRAME_COUNT,
      ),
    },
  );
  const segmentCount = tileA.frameCount / SEGMENT_FRAME_COUNT;
  const blockCount = tileB.frameCount / BLOCK_HOP_FRAME_COUNT;
  return Array.from(scores.data, (score, index) => {
    const { pitchShiftsSemitones, speedRatio } =
      TRANSFORM_GROUPS[Math.floor(index / MATCHES_PER_GROUP)];
    const segmentIndex = cells.data[index] % segmentCount;
    const row = Math.floor(cells.data[index] / segmentCount);
    const blockIndex = row % blockCount;
    const pitchShiftSemitones =
      pitchShiftsSemitones[Math.floor(row / blockCount)];
    const isUnchanged = pitchShiftSemitones === 0 && speedRatio === 1;
    return {
      centreFrameA:
        tileA.startFrame + (segmentIndex + 0.5) * SEGMENT_FRAME_COUNT,
      centreFrameB:
        tileB.startFrame +
        blockIndex * BLOCK_HOP_FRAME_COUNT +
        frameOffsets.data[index],
      pitchShiftSemitones,
      speedRatio,
      score: isUnchanged ? UNCHANGED_SCORE_GAIN * score : score,
    };
  });
}
