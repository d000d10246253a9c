import { createOfflineAudioOutput } from '@akin/test/app/offlineAudioOutput';
import { createBurst, toClip } from '@akin/test/audio/clips';
import {
  measureAmplitude,
  measureCentroidMs,
  measureMaxStep,
  sliceSeconds,
} from '@akin/test/audio/measurements';
import { createSilence, createSine } from '@akin/test/audio/synthesis';

import { createMixer } from '../mixer';
import {
  DEFAULT_MIX_SETTINGS,
  listVoices,
  type MixSettings,
} from '../mixSettings';

/** Gives B a longer latency than A. */
const PASSAGE = { pitchShiftSemitones: -6, speedRatio: 1 };
/** A constant signal turns every abrupt change of gain into a step. */
const CONSTANT_SIGNAL = createSilence(2).fill(0.16);
const MAX_INAUDIBLE_STEP = 0.002;

async function createTestMixer(samplesA: Float32Array, samplesB: Float32Array) {
  const output = createOfflineAudioOutput();
  const mixer = createMixer(await output.openSession());
  const clips = { A: toClip(samplesA), B: toClip(samplesB) };
  const playMix = (
    settings: Partial<MixSettings>,
    progress: number | null = 0,
  ) =>
    mixer.playVoices(
      listVoices(clips, PASSAGE, { ...DEFAULT_MIX_SETTINGS, ...settings }),
      progress,
    );
  return { mixer, output, playMix };
}

async function renderOverlay(
  samplesA: Float32Array,
  samplesB: Float32Array,
  balance: number,
  progress = 0,
) {
  const { output, playMix } = await createTestMixer(samplesA, samplesB);
  await playMix({ mode: 'overlay', balance }, progress);
  return output.renderAudio();
}

async function measureOverlayAmplitudes(balance: number) {
  const output = sliceSeconds(
    await renderOverlay(
      createSine(3, 440, 0.9),
      createSine(3, 700, 0.02),
      balance,
    ),
    1,
    2,
  );
  return [measureAmplitude(output, 440), measureAmplitude(output, 700)];
}

describe('levels', () => {
  it('plays a loud and a quiet clip equally loud', async () => {
    const [amplitudeA, amplitudeB] = await measureOverlayAmplitudes(0.5);

    expect(amplitudeB / amplitudeA).toBeCloseTo(1, 1);
  });

  it.each([0, 0.25, 0.5, 0.75, 1])(
    'keeps the total level at −16 dBFS for balance %d',
    async balance => {
      const amplitudes = await measureOverlayAmplitudes(balance);

      expect(
        20 * Math.log10(Math.hypot(...amplitudes) / Math.SQRT2),
      ).toBeCloseTo(-16, 0);
    },
  );

  it.each([
    { balance: 0, silentIndex: 1 },
    { balance: 1, silentIndex: 0 },
  ])(
    'silences one side at balance $balance',
    async ({ balance, silentIndex }) => {
      const amplitudes = await measureOverlayAmplitudes(balance);

      expect(amplitudes[silentIndex]).toBeLessThan(1e-4);
    },
  );

  it('does not clip when the peaks of two sparse clips coincide', async () => {
    const output = await renderOverlay(
      createBurst(3, 0.5),
      createBurst(3, 0.5),
      0.5,
    );

    expect(output.filter(sample => Math.abs(sample) > 1)).toHaveLength(0);
  });

  it('plays one side when the other is silent', async () => {
    const output = await renderOverlay(
      createSine(3, 440),
      createSilence(3),
      0.5,
    );

    expect(measureAmplitude(sliceSeconds(output, 1, 2), 440)).toBeCloseTo(0.16);
  });
});

describe('timing', () => {
  it.each([0, 0.3])(
    'aligns sources of different latencies when started at progress %d',
    async progress => {
      const burst = createBurst(3, 0.5);

      const timeAMs = measureCentroidMs(
        await renderOverlay(burst, burst, 0, progress),
      );
      const timeBMs = measureCentroidMs(
        await renderOverlay(burst, burst, 1, progress),
      );

      expect(Math.abs(timeAMs - timeBMs)).toBeLessThan(1);
    },
  );

  it('switches to the other side at the matching position', async () => {
    const { output, playMix } = await createTestMixer(
      createSilence(3),
      createBurst(3, 0.5),
    );
    const { delayMs } = await playMix({ side: 'A' });

    output.setCurrentTime(1);
    await playMix({ side: 'B' }, null);

    expect(measureCentroidMs(await output.renderAudio())).toBeCloseTo(
      delayMs + 1500,
      0,
    );
  });

  it('is silent after a stop', async () => {
    const { mixer, output, playMix } = await createTestMixer(
      CONSTANT_SIGNAL,
      CONSTANT_SIGNAL,
    );
    await playMix({ mode: 'overlay' });

    output.setCurrentTime(1);
    mixer.stopVoices();

    expect(
      Math.max(...sliceSeconds(await output.renderAudio(), 1.1, 2)),
    ).toBeLessThan(1e-4);
  });
});

describe('clicks', () => {
  type TestMixer = Awaited<ReturnType<typeof createTestMixer>>;

  it.each<[string, (testMixer: TestMixer) => unknown]>([
    ['the edges of a span', () => {}],
    ['a stop', ({ mixer }) => mixer.stopVoices()],
    ['a seek', ({ playMix }) => playMix({ side: 'A' }, 0.2)],
    ['a switch of sides', ({ playMix }) => playMix({ side: 'B' }, null)],
    ['a change of gain', ({ mixer }) => mixer.setGains({ A: 0, B: 1 })],
  ])('makes none at %s', async (_, applyChange) => {
    const testMixer = await createTestMixer(
      CONSTANT_SIGNAL,
      CONSTANT_SIGNAL.map(sample => -sample),
    );
    await testMixer.playMix({ side: 'A' });

    testMixer.output.setCurrentTime(1);
    await applyChange(testMixer);

    const output = await testMixer.output.renderAudio();
    expect(sliceSeconds(output, 0.5, 1)[0]).toBeCloseTo(0.16);
    expect(measureMaxStep(output)).toBeLessThan(MAX_INAUDIBLE_STEP);
  });
});
