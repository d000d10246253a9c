import {
  fillBothSlots,
  findScoreRing,
  suspendDecoding,
} from '@akin/test/app/comparisonSteps';
import {
  pressButton,
  renderApp,
  type TestCapabilities,
} from '@akin/test/app/renderApp';
import { listStoredData } from '@akin/test/storage/listStoredData';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '../../services/capabilities/storageFullError';

let phone: TestCapabilities;

beforeEach(async () => {
  phone = await renderApp();
  await fillBothSlots(phone);
});

/** Starts the analysis and holds it in the decode stage. Returns the function that resumes it. */
async function startSuspendedAnalysis() {
  const resumeDecoding = suspendDecoding(phone);
  await pressButton('Compare');
  await screen.findByRole('progressbar', { name: 'Decode' });
  return resumeDecoding;
}

it('omits the cover model stage when the toggle is off', async () => {
  await startSuspendedAnalysis();

  expect(screen.queryByText('Cover model')).toBeNull();
});

it('lists the cover model stage when the toggle is on', async () => {
  await fireEventAsync.press(screen.getByRole('switch'));

  await startSuspendedAnalysis();

  expect(screen.getByLabelText('Cover model: Waiting')).toBeOnTheScreen();
});

it('shows the result of a finished stage while the next one runs', async () => {
  phone.inferenceRuntime.runModel = () => new Promise(() => {});

  await pressButton('Compare');

  await screen.findByRole('progressbar', { name: 'Features' });
  expect(screen.getByLabelText('Decode: 0:12 and 0:11')).toBeOnTheScreen();
});

it('ignores the second tap of a double tap, which lands on the next button', async () => {
  await startSuspendedAnalysis();
  const cancelButton = await screen.findByRole('button', {
    name: 'Cancel',
    disabled: false,
  });
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'],
  });

  await fireEventAsync.press(cancelButton);
  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Start again' }),
  );
  jest.useRealTimers();

  expect(screen.getByText('Comparison cancelled')).toBeOnTheScreen();
});

it('cancels without waiting for the decoder', async () => {
  await startSuspendedAnalysis();

  await pressButton('Cancel');

  expect(await screen.findByText('Comparison cancelled')).toBeOnTheScreen();
});

it('discards a cancelled run when the user leaves', async () => {
  await startSuspendedAnalysis();
  await pressButton('Cancel');

  await pressButton('Back');

  await waitFor(async () => expect(await listStoredData(phone)).toEqual([]));
});

it.each([[['Start again']], [['Change songs', 'Compare']]])(
  'reuses the songs of a cancelled run through %j',
  async buttonNames => {
    const resumeDecoding = await startSuspendedAnalysis();
    await pressButton('Cancel');
    resumeDecoding();

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(await findScoreRing()).toBeOnTheScreen();
  },
);

it('retries after the disk was too full even to record the failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const resumeDecoding = await startSuspendedAnalysis();
  const setItem = jest
    .spyOn(phone.keyValueStore, 'setItem')
    .mockRejectedValue(new StorageFullError());
  resumeDecoding();
  await screen.findByText('This phone is full');
  setItem.mockRestore();
  warn.mockRestore();

  await pressButton('Retry');

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('names the track whose audio is missing', async () => {
  await phone.fileStore.deleteAllFiles();

  await pressButton('Compare');

  expect(
    await screen.findByText(/^“Paper Lanterns” is no longer on this phone/),
  ).toBeOnTheScreen();
});

it('returns to Home after a failed comparison is deleted', async () => {
  await phone.fileStore.deleteAllFiles();
  await pressButton('Compare');

  await pressButton('Delete comparison');
  await fireEventAsync.press(screen.getByLabelText('Delete'));

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
});

it('stops the analysis when the app is unmounted', async () => {
  const resumeDecoding = await startSuspendedAnalysis();
  const runModel = jest.spyOn(phone.inferenceRuntime, 'runModel');

  await screen.unmountAsync();
  resumeDecoding();
  await waitFor(() => expect(phone.keepAwake.isActive).toBe(false));

  expect(runModel).not.toHaveBeenCalled();
});
