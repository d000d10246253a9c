import { createListeningDoubles } from '@akin/test/app/listeningDoubles';
import { createPassage } from '@akin/test/app/resultFixtures';
import { createSilence, toDecodedAudio } from '@akin/test/audio/synthesis';

import { splitPassages } from '../excerpts';
import { createPassagePlayer } from '../passagePlayer';
import { createSpanCache } from '../spanCache';

/** Both sides last 5 seconds at the tempo of A. */
const SHORT_PASSAGE = createPassage();
const TWO_PART_PASSAGE = createPassage({
  aStartMs: 0,
  aEndMs: 40_000,
  bStartMs: 0,
  bEndMs: 32_000,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTestPlayer(passages = [SHORT_PASSAGE]) {
  const capabilities = createListeningDoubles();
  const spanCache = createSpanCache({
    decodeTrack: async (_track, consumeAudio) =>
      consumeAudio(toDecodedAudio(createSilence(40))),
  });
  const tracks = { A: { localUri: 'a.wav' }, B: { localUri: 'b.wav' } };
  const player = createPassagePlayer(
    capabilities,
    spanCache,
    { comparisonId: 'id', tracks, excerpts: splitPassages(passages) },
    0,
  );
  let audioTimeSeconds = 0;

  /** Runs pending commands, then advances both the audio clock and the timers. */
  async function advanceSeconds(durationSeconds: number) {
    await jest.advanceTimersByTimeAsync(0);
    for (let step = 0; step < 10 * durationSeconds; step++) {
      audioTimeSeconds += 0.1;
      capabilities.audioOutput.setCurrentTime(audioTimeSeconds);
      await jest.advanceTimersByTimeAsync(100);
    }
  }

  player.play();
  await advanceSeconds(0);
  return { ...capabilities, advanceSeconds, player };
}

it('plays B after A', async () => {
  const { advanceSeconds, player } = await startTestPlayer();

  await advanceSeconds(6);

  expect(player.getValue().schedule.durationsMs).toEqual({
    A: 0,
    B: expect.closeTo(5000),
  });
});

it('stops at the start of A after both sides have played', async () => {
  const { advanceSeconds, player } = await startTestPlayer();

  await advanceSeconds(11);

  expect(player.getValue()).toMatchObject({
    isPlaying: false,
    settings: { side: 'A' },
    schedule: { startProgress: 0 },
  });
});

it('starts A again after both sides while looping', async () => {
  const { advanceSeconds, player } = await startTestPlayer();
  player.setLooping(true);

  await advanceSeconds(11);

  expect(player.getValue().schedule.durationsMs).toEqual({
    A: expect.closeTo(5000),
    B: 0,
  });
});

it('does not end a side before the audio clock has reached its end', async () => {
  const { player } = await startTestPlayer();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(player.getValue()).toMatchObject({
    isPlaying: true,
    settings: { side: 'A' },
  });
});

it('continues with the next part of a long passage', async () => {
  const { advanceSeconds, player } = await startTestPlayer([TWO_PART_PASSAGE]);
  player.changeSettings({ mode: 'overlay' });

  await advanceSeconds(21);

  expect(player.getValue()).toMatchObject({
    isPlaying: true,
    excerpt: { partIndex: 1 },
  });
});

it('resumes from the paused position', async () => {
  const { advanceSeconds, audioOutput, player } = await startTestPlayer();
  await advanceSeconds(2);
  player.pause();
  await advanceSeconds(10);

  player.play();
  await advanceSeconds(0);

  expect(audioOutput.listPlayingSources()).toMatchObject([
    { offsetSeconds: expect.closeTo(2, 0) },
  ]);
});

it('stays silent when paused while an excerpt is loading', async () => {
  const { advanceSeconds, audioOutput, player } = await startTestPlayer([
    SHORT_PASSAGE,
    TWO_PART_PASSAGE,
  ]);

  player.selectExcerpt(1, 0);
  player.pause();
  await advanceSeconds(1);

  expect(audioOutput.listPlayingSources()).toEqual([]);
});

it('plays only the last of several excerpts selected in quick succession', async () => {
  const { advanceSeconds, player } = await startTestPlayer([
    SHORT_PASSAGE,
    TWO_PART_PASSAGE,
  ]);

  player.selectExcerpt(1, 0);
  player.selectExcerpt(0, 0);
  await advanceSeconds(0);

  expect(player.getValue().schedule.durationsMs.A).toBeCloseTo(5000);
});

it('opens a new audio session after an interruption', async () => {
  const { advanceSeconds, audioInterruptions, audioOutput, player } =
    await startTestPlayer();
  const openSession = jest.spyOn(audioOutput, 'openSession');

  audioInterruptions.emitInterruption('focus_lost');
  player.play();
  await advanceSeconds(1);

  expect(openSession).toHaveBeenCalledTimes(1);
  expect(audioOutput.openSessionCount).toBe(1);
});

it('closes the audio session after an interruption although no timer fires', async () => {
  const { advanceSeconds, audioInterruptions, audioOutput } =
    await startTestPlayer();

  audioInterruptions.emitInterruption('focus_lost');
  await advanceSeconds(0);

  expect(audioOutput.openSessionCount).toBe(0);
});
