import { context, prepareTestSignal } from '@akin/test/audio/engine';

import {
  extractSharedAudio,
  matchSharedAudio,
  SHARED_AUDIO_CALIBRATION,
} from '..';
import { scoreMatch } from '../../calibration/scoreMatch';

export async function scoreAudio(
  samplesA: Float32Array,
  samplesB: Float32Array,
) {
  const match = await matchSharedAudio(
    await extractSharedAudio(await prepareTestSignal(samplesA), context),
    await extractSharedAudio(await prepareTestSignal(samplesB), context),
    context,
  );
  return match && scoreMatch(match, SHARED_AUDIO_CALIBRATION);
}

/** Matches a span whose four bounds are within 500 ms of the given ones, which are in seconds. */
export function matchBounds(
  [aStart, aEnd]: number[],
  [bStart, bEnd]: number[],
) {
  const matchTime = (seconds: number) => expect.closeTo(1000 * seconds, -3);
  return expect.objectContaining({
    aStartMs: matchTime(aStart),
    aEndMs: matchTime(aEnd),
    bStartMs: matchTime(bStart),
    bEndMs: matchTime(bEnd),
  });
}
