import { context } from '@akin/test/audio/engine';
import { createRecord } from '../createRecord';
import { FRAME_DURATION_MS, ONSET_KINDS } from '../parameters';
import { trackBeats } from '../trackBeats';

function createPulse(beatTimesMs: readonly number[]) {
  const frames = beatTimesMs.map(timeMs =>
    Math.round(timeMs / FRAME_DURATION_MS),
  );
  const activation = new Float32Array(Math.max(...frames) + 10);
  frames.forEach(frame => activation.fill(1, frame, frame + 1));
  const activations = createRecord(
    [...ONSET_KINDS, 'beat', 'downbeat'],
    name =>
      ['note', 'beat'].includes(name)
        ? activation
        : new Float32Array(activation.length),
  );
  return { frames, activations };
}

it.each([56, 104, 110, 140, 190])(
  'does not halve an even pulse of %d BPM',
  async bpm => {
    const { activations } = createPulse(
      Array.from({ length: 400 }, (_, beat) => (beat * 60_000) / bpm),
    );

    expect((await trackBeats(activations, context)).bpm).toBeCloseTo(bpm, 0);
  },
);

it('follows a gradual change from 113 to 128 BPM', async () => {
  const { frames, activations } = createPulse(
    Array.from({ length: 120 }, (_, beat) => 530 * beat - 0.25 * beat ** 2),
  );

  expect((await trackBeats(activations, context)).frames).toEqual(frames);
});

it('finds no tempo in four beats', async () => {
  const { activations } = createPulse([0, 500, 1000, 1500]);

  expect((await trackBeats(activations, context)).bpm).toBeNull();
});
