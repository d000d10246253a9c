import { dragSlider, openPassage, pressControl } from '../app/listeningSteps';
import { createPassage } from '../app/resultFixtures';
import { createAudioFile } from '../app/storedComparisons';
import { measureAmplitude, sliceSeconds } from '../audio/measurements';
import { createSine } from '../audio/synthesis';

const FREQUENCY_A_HZ = 440;
const FREQUENCY_B_HZ = 700;
const LOUD_TONE_PATH = createAudioFile(createSine(12, FREQUENCY_A_HZ, 0.8));
const QUIET_TONE_PATH = createAudioFile(createSine(11, FREQUENCY_B_HZ, 0.05));

it.each([
  { balance: 0.1, expectedDifferenceDb: -16 },
  { balance: 0.3, expectedDifferenceDb: -5.9 },
  { balance: 0.5, expectedDifferenceDb: 0 },
  { balance: 0.9, expectedDifferenceDb: 16 },
])(
  'acceptance check 7: Overlay plays both spans together, with B at $expectedDifferenceDb dB for balance $balance',
  async ({ balance, expectedDifferenceDb }) => {
    const passage = createPassage({
      pitchShiftSemitones: 0,
      transposeSemitones: 0,
      speedRatio: 1,
    });
    const { audioOutput } = await openPassage(
      { passages: [passage] },
      LOUD_TONE_PATH,
      QUIET_TONE_PATH,
    );

    await pressControl('tab', 'Overlay');
    await dragSlider('Balance', balance);

    const output = sliceSeconds(await audioOutput.renderAudio(), 1, 2);
    const amplitudeA = measureAmplitude(output, FREQUENCY_A_HZ);
    const amplitudeB = measureAmplitude(output, FREQUENCY_B_HZ);
    expect(Math.min(amplitudeA, amplitudeB)).toBeGreaterThan(0.02);
    expect(20 * Math.log10(amplitudeB / amplitudeA)).toBeCloseTo(
      expectedDifferenceDb,
      0,
    );
  },
);
