import {
  fillBothSlots,
  findScoreRing,
  suspendDecoding,
} from '@akin/test/app/comparisonSteps';
import {
  createTestCapabilities,
  pressButton,
  renderApp,
} from '@akin/test/app/renderApp';
import { storeComparison } from '@akin/test/app/storedComparisons';
import { screen } from '@testing-library/react-native';

import type { Comparison } from '../../repositories/comparison';
import { createRecordId } from '../../repositories/recordStore';
import { StorageFullError } from '../../services/capabilities/storageFullError';

const UNFINISHED = {
  status: 'analysing',
  resultId: null,
  score: null,
  band: null,
} as const;

/** Returns a phone with one comparison per entry of `fieldLists`, oldest first. */
async function createPhoneWith(...fieldLists: Partial<Comparison>[]) {
  const phone = createTestCapabilities();
  const { services, comparison } = await storeComparison(phone);
  await services.repositories.comparisons.deleteRecords([comparison.id]);
  for (const fields of fieldLists) {
    const id = createRecordId();
    await services.repositories.comparisons.saveRecord(id, {
      ...comparison,
      id,
      ...fields,
    });
  }
  return phone;
}

function createPhoneWithPendingStorage() {
  const phone = createTestCapabilities();
  phone.keyValueStore.getAllKeys = () => new Promise(() => {});
  return phone;
}

it('shows a loading state until storage answers', async () => {
  await renderApp(createPhoneWithPendingStorage());

  expect(screen.getByLabelText('Loading comparisons')).toBeOnTheScreen();
});

it('shows no Recent heading until storage answers', async () => {
  await renderApp(createPhoneWithPendingStorage());

  expect(screen.queryByText('Recent')).not.toBeOnTheScreen();
});

it('lists stored comparisons newest first, with titles, score and date', async () => {
  await renderApp(
    await createPhoneWith(
      { score: 14, band: 'Low', createdAt: new Date(2020, 0, 8).toISOString() },
      {
        score: 71,
        band: 'High',
        createdAt: new Date(2020, 0, 9).toISOString(),
      },
    ),
  );

  const [firstRow, secondRow] = await screen.findAllByRole('button', {
    name: /^Paper Lanterns/,
  });

  expect(firstRow).toHaveAccessibleName(
    'Paper Lanterns and Night Ferry, score 71, High, 9 Jan 2020',
  );
  expect(secondRow).toHaveAccessibleName(
    'Paper Lanterns and Night Ferry, score 14, Low, 8 Jan 2020',
  );
});

it('opens Results from a row', async () => {
  await renderApp(await createPhoneWith({}));

  await pressButton(/^Paper Lanterns/);

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('reads only the first rows of 1,000 comparisons, and no result or file', async () => {
  const phone = await createPhoneWith(...Array(1000).fill({}));
  const getMany = jest.spyOn(phone.keyValueStore, 'getMany');
  const readFile = jest.spyOn(phone.fileStore, 'readFile');
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'],
  });

  await renderApp(phone);
  jest.useRealTimers();

  const readKeys = getMany.mock.calls
    .flat(2)
    .filter(key => /^(comparison|result)\//.test(key));
  expect(screen.getAllByText('Paper Lanterns')).toHaveLength(10);
  expect(readKeys).toHaveLength(10);
  expect(readFile).not.toHaveBeenCalled();
});

it('retries a comparison that was running when the app was killed', async () => {
  await renderApp(await createPhoneWith(UNFINISHED));

  await pressButton(/Interrupted – retry/);

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('updates a running row when its analysis finishes', async () => {
  const phone = await renderApp();
  await fillBothSlots(phone);
  const resumeDecoding = suspendDecoding(phone);
  await pressButton('Compare');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton('Back');
  await screen.findByText(/^Analysing – \d+%$/);

  resumeDecoding();

  expect(
    await screen.findByRole('button', { name: /score \d+/ }),
  ).toBeOnTheScreen();
});

it('opens the cause from a failed row', async () => {
  await renderApp(
    await createPhoneWith({
      ...UNFINISHED,
      status: 'failed',
      errorCode: 'storage_full',
    }),
  );

  await pressButton(/Failed – see why/);

  expect(await screen.findByText('This phone is full')).toBeOnTheScreen();
});

it('lists the other comparisons beside a damaged one', async () => {
  const phone = await createPhoneWith({});
  await phone.keyValueStore.setItem(`comparison/${createRecordId()}`, '{"vers');

  await renderApp(phone);

  expect(await screen.findByText('Paper Lanterns')).toBeOnTheScreen();
});

it('deletes a damaged comparison after confirmation', async () => {
  const phone = createTestCapabilities();
  await phone.keyValueStore.setItem(`comparison/${createRecordId()}`, '{"vers');
  await renderApp(phone);

  await pressButton('Unreadable comparison');
  await pressButton('Delete');

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
});

it('analyses the example pair', async () => {
  await renderApp();

  await pressButton('Try an example pair');

  expect(await findScoreRing()).toBeOnTheScreen();
});

it('says so when the example pair does not fit on the disk', async () => {
  const phone = await renderApp();
  jest
    .spyOn(phone.fileStore, 'importFile')
    .mockRejectedValue(new StorageFullError());

  await pressButton('Try an example pair');

  expect(await screen.findByText('This phone is full')).toBeOnTheScreen();
});

it('returns to Home from the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = createTestCapabilities();
  const getAllKeys = jest
    .spyOn(phone.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('I/O error'));
  await renderApp(phone);
  await screen.findByText('Something went wrong');
  getAllKeys.mockRestore();

  await pressButton('Back to Home');

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
});
