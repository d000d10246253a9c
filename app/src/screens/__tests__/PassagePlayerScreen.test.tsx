import { changeAppState } from '@akin/test/app/appState';
import { findScoreRing, suspendDecoding } from '@akin/test/app/comparisonSteps';
import {
  dragSlider,
  openPassage,
  openResults,
  pressControl,
} from '@akin/test/app/listeningSteps';
import { pressButton } from '@akin/test/app/renderApp';
import {
  createPassage,
  HARMONY_PASSAGE,
  MELODY_PASSAGE,
  RHYTHM_PASSAGE,
} from '@akin/test/app/resultFixtures';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

const UNCHANGED = { playbackRate: 1, detuneSemitones: 0 };
const MATCHED_TO_A = { playbackRate: 0.8, detuneSemitones: -2.1 };

describe('content', () => {
  it('states the transposition and the time offset', async () => {
    await openPassage();

    expect(
      screen.getByText('B is 2 semitones higher (+2) and 3.0 s later.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['1 of 2 notes', MELODY_PASSAGE],
    ['1 of 2 chords', HARMONY_PASSAGE],
    ['1 of 4 strokes', RHYTHM_PASSAGE],
    ['25% faster', createPassage({ kind: 'shared_audio' })],
  ])('shows the evidence "%s"', async (expectedText, passage) => {
    await openPassage({ passages: [passage] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('moves to the next passage', async () => {
    await openPassage();

    await pressButton('Next passage');

    expect(screen.getByText('Passage 2 of 2')).toBeOnTheScreen();
  });

  it('disables Next on the last passage', async () => {
    await openPassage({ passages: [MELODY_PASSAGE] });

    expect(screen.getByLabelText('Next passage')).toBeDisabled();
  });

  it('steps through the parts of a long passage', async () => {
    await openPassage({
      passages: [createPassage({ aStartMs: 0, aEndMs: 40_000 })],
    });

    await pressButton('Next part');

    expect(screen.getByText('Part 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('0:20–0:40')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('seeks to the position of a drag', async () => {
    const { audioOutput } = await openPassage();

    await dragSlider('Position', 0.5);

    expect(audioOutput.listPlayingSources()).toMatchObject([
      { ...UNCHANGED, offsetSeconds: expect.closeTo(2.5) },
    ]);
  });

  it('switches to B at the matching position', async () => {
    const { audioOutput } = await openPassage();
    await dragSlider('Position', 0.5);

    await pressControl('radio', 'Hear B');

    // The middle of B, plus the latency of its pitch shifter, during which A plays on.
    expect(audioOutput.listPlayingSources()).toMatchObject([
      { ...MATCHED_TO_A, offsetSeconds: expect.closeTo(2 + 0.06) },
    ]);
  });

  it('overlays B at the pitch and speed of A', async () => {
    const { audioOutput } = await openPassage();

    await pressControl('tab', 'Overlay');

    expect(audioOutput.listPlayingSources()).toMatchObject([
      UNCHANGED,
      MATCHED_TO_A,
    ]);
  });

  it.each([
    ['Match key', { playbackRate: 0.8, detuneSemitones: 0 }],
    ['Match tempo', { playbackRate: 1, detuneSemitones: -2.1 }],
  ])(
    'leaves the other correction on when %s is switched off',
    async (label, expectedOptions) => {
      const { audioOutput } = await openPassage();
      await pressControl('tab', 'Overlay');

      await pressControl('switch', label);

      expect(audioOutput.listPlayingSources()).toMatchObject([
        UNCHANGED,
        expectedOptions,
      ]);
    },
  );

  it('lets a screen reader adjust the balance', async () => {
    await openPassage();
    await pressControl('tab', 'Overlay');

    await fireEventAsync(
      screen.getByLabelText('Balance'),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );

    expect(screen.getByLabelText('Balance')).toHaveAccessibilityValue({
      text: 'A 40%, B 60%',
    });
  });

  it('switches looping on', async () => {
    await openPassage();

    await pressControl('switch', 'Loop');

    expect(screen.getByLabelText('Loop')).toBeChecked();
  });
});

describe('stopping', () => {
  it('pauses', async () => {
    const { audioOutput } = await openPassage();

    await pressButton('Pause passage');

    expect(audioOutput.listPlayingSources()).toEqual([]);
  });

  it('releases the audio device on leaving the screen', async () => {
    const { audioOutput } = await openPassage();

    await pressButton('Back');

    await waitFor(() => expect(audioOutput.openSessionCount).toBe(0));
  });

  it.each(['focus_lost', 'output_lost'] as const)(
    'pauses on %s',
    async cause => {
      const { audioInterruptions, audioOutput } = await openPassage();

      await act(async () => audioInterruptions.emitInterruption(cause));

      expect(audioOutput.listPlayingSources()).toEqual([]);
      expect(screen.getByLabelText('Play passage')).toBeOnTheScreen();
    },
  );

  it('pauses in the background', async () => {
    const { audioOutput } = await openPassage();

    await changeAppState('background');

    expect(audioOutput.listPlayingSources()).toEqual([]);
  });
});

describe('loading', () => {
  it('says that the audio is being prepared', async () => {
    suspendDecoding(await openResults());

    await pressButton(/^Play passage 1:/);

    expect(await screen.findByText('Preparing audio')).toBeOnTheScreen();
  });

  it('tells a screen reader that the audio is being prepared', async () => {
    suspendDecoding(await openResults());

    await pressButton(/^Play passage 1:/);

    expect(await screen.findByLabelText('Position')).toHaveAccessibilityValue({
      text: 'Preparing audio',
    });
  });

  it('does not start when the app goes to the background meanwhile', async () => {
    suspendDecoding(await openResults());
    await pressButton(/^Play passage 1:/);

    await changeAppState('background');

    expect(screen.getByLabelText('Play passage')).toBeOnTheScreen();
  });

  it('decodes nothing when the player is opened again', async () => {
    const { audioDecoder, audioOutput } = await openPassage();
    const decodeFile = jest.spyOn(audioDecoder, 'decodeFile');
    await pressButton('Back');

    await pressButton(/^Play passage 2:/);

    await waitFor(() =>
      expect(audioOutput.listPlayingSources()).toHaveLength(1),
    );
    expect(decodeFile).not.toHaveBeenCalled();
  });

  it('names the song whose audio is missing', async () => {
    const { fileStore } = await openResults();
    await fileStore.deleteAllFiles();

    await pressButton(/^Play passage 1:/);

    expect(
      await screen.findByText(/“Paper Lanterns” is no longer on this phone/),
    ).toBeOnTheScreen();
  });

  it('leaves the result readable when the audio is missing', async () => {
    const { fileStore } = await openResults();
    await fileStore.deleteAllFiles();
    await pressButton(/^Play passage 1:/);
    await screen.findByText('The audio is missing');

    await pressButton('Back');

    expect(await findScoreRing()).toBeOnTheScreen();
  });

  it('plays on a second attempt after the audio device was unavailable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { audioOutput } = await openResults();
    jest
      .spyOn(audioOutput, 'openSession')
      .mockRejectedValueOnce(new Error('A call is active'));
    await pressButton(/^Play passage 1:/);
    await screen.findByText('The sound could not start');

    await pressButton('Play passage');

    await waitFor(() =>
      expect(audioOutput.listPlayingSources()).toHaveLength(1),
    );
  });
});
