import { SAMPLE_RATE_HZ } from '@akin/engine';
import { AudioContext } from 'react-native-audio-api';

import { audioOutput } from '../audioOutput';

jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn() }));

let context;
let sourceNode;

beforeEach(() => {
  context = {
    state: 'suspended',
    resume: async () => void (context.state = 'running'),
    close: async () => void (context.state = 'closed'),
    createBufferSource(options) {
      sourceNode = {
        ...options,
        playbackRate: { value: 1 },
        detune: { value: 0 },
      };
      return sourceNode;
    },
  };
  AudioContext.mockImplementation(options => Object.assign(context, options));
});

async function createSource(options) {
  const session = await audioOutput.openSession();
  return session.createPitchShiftSource({}, options);
}

it('opens a running context at the sample rate of the engine', async () => {
  const session = await audioOutput.openSession();

  expect(session.context).toMatchObject({
    state: 'running',
    sampleRate: SAMPLE_RATE_HZ,
  });
});

it('closes a context that fails to start', async () => {
  context.resume = () =>
    Promise.reject(new Error('Failed to resume audio context.'));

  await expect(audioOutput.openSession()).rejects.toThrow('Failed to resume');
  expect(context.state).toBe('closed');
});

it('sets the speed and the pitch in cents independently', async () => {
  await createSource({ playbackRate: 1.25, detuneSemitones: -2.5 });

  expect(sourceNode).toMatchObject({
    pitchCorrection: true,
    playbackRate: { value: 1.25 },
    detune: { value: -250 },
  });
});

// Delays of tone bursts through the library's WsolaTimeStretcher.cpp at 22.05 kHz.
it.each([
  { playbackRate: 1, detuneSemitones: 0, measuredMs: 69.7 },
  { playbackRate: 1, detuneSemitones: -6, measuredMs: 62 },
  { playbackRate: 1, detuneSemitones: 6, measuredMs: 101 },
  { playbackRate: 0.5, detuneSemitones: 2, measuredMs: 151.8 },
  { playbackRate: 2, detuneSemitones: -2, measuredMs: 44.1 },
])(
  'reports a latency near $measuredMs ms at rate $playbackRate and $detuneSemitones semitones',
  async ({ measuredMs, ...options }) => {
    const { latencySeconds } = await createSource(options);

    expect(Math.abs(latencySeconds * 1000 - measuredMs)).toBeLessThan(5);
  },
);
