import { MAX_TRACK_DURATION_MS, type Passage } from '@akin/engine';
import { createPassage } from '@akin/test/app/resultFixtures';
import { createSilence, toDecodedAudio } from '@akin/test/audio/synthesis';

import { splitPassages } from '../excerpts';
import { createSpanCache } from '../spanCache';

const CHANNEL = createSilence(MAX_TRACK_DURATION_MS / 1000);
const EARLY_PASSAGE = createPassage();
const LATE_PASSAGE = createPassage({ aStartMs: 800_000, aEndMs: 810_000 });
const WHOLE_TRACK_PASSAGE = createPassage({
  aStartMs: 0,
  aEndMs: MAX_TRACK_DURATION_MS,
});

function createTestCache(passages: Passage[]) {
  const decodeTrack = jest.fn(async (_track, consumeAudio) =>
    consumeAudio(toDecodedAudio(CHANNEL, CHANNEL)),
  );
  const cache = createSpanCache({ decodeTrack });
  const excerpts = splitPassages(passages);
  const tracks = { A: { localUri: 'a.wav' }, B: { localUri: 'b.wav' } };
  const loadClip = (
    passageIndex: number,
    partIndex = 0,
    comparisonId = 'first',
  ) =>
    cache.loadClip(
      { comparisonId, tracks, excerpts },
      excerpts[passageIndex][partIndex],
      'A',
    );
  return { cache, decodeTrack, loadClip };
}

it('decodes a track once for all its passages', async () => {
  const { decodeTrack, loadClip } = createTestCache([
    EARLY_PASSAGE,
    LATE_PASSAGE,
  ]);

  await Promise.all([loadClip(0), loadClip(1), loadClip(0)]);

  expect(decodeTrack).toHaveBeenCalledTimes(1);
});

it('caches the other passages before the late parts of a very long one', async () => {
  const { decodeTrack, loadClip } = createTestCache([
    WHOLE_TRACK_PASSAGE,
    LATE_PASSAGE,
  ]);

  await loadClip(0);
  await loadClip(1);

  expect(decodeTrack).toHaveBeenCalledTimes(1);
});

it('decodes again for a part that did not fit in the cache', async () => {
  const { decodeTrack, loadClip } = createTestCache([WHOLE_TRACK_PASSAGE]);

  await loadClip(0, 0);
  await loadClip(0, 29);

  expect(decodeTrack).toHaveBeenCalledTimes(2);
});

it('does not return the audio of another comparison', async () => {
  const { decodeTrack, loadClip } = createTestCache([EARLY_PASSAGE]);

  await loadClip(0, 0, 'first');
  await loadClip(0, 0, 'second');

  expect(decodeTrack).toHaveBeenCalledTimes(2);
});

it('drops the audio of an evicted comparison', async () => {
  const { cache, decodeTrack, loadClip } = createTestCache([EARLY_PASSAGE]);
  await loadClip(0);

  cache.evictComparison('first');
  await loadClip(0);

  expect(decodeTrack).toHaveBeenCalledTimes(2);
});

it('does not cache a failure', async () => {
  const { decodeTrack, loadClip } = createTestCache([EARLY_PASSAGE]);
  decodeTrack.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(loadClip(0)).rejects.toThrow('Out of memory');
  await expect(loadClip(0)).resolves.toHaveProperty('channelCount', 2);
});
