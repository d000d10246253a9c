import { getAudioPath } from '@akin/app/src/repositories/filePaths';
import { createRecordId } from '@akin/app/src/repositories/recordStore';
import { createCoreServices } from '@akin/app/src/services/createCoreServices';
import type { ComparisonResult } from '@akin/engine';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { findScoreRing } from './comparisonSteps';
import { createTemporaryCopy } from './coreDoubles';
import {
  createTestCapabilities,
  pressButton,
  renderApp,
  type TestCapabilities,
} from './renderApp';
import { createResult } from './resultFixtures';
import { SONG_A_PATH, SONG_B_PATH } from './storedComparisons';

const CHART_WIDTH = 300;

/** Returns a phone that holds one comparison with the given result, without running the analysis. */
export async function createPhoneWithResult(
  fields: Partial<ComparisonResult> = {},
  pathA = SONG_A_PATH,
  pathB = SONG_B_PATH,
) {
  const phone = createTestCapabilities();
  const { comparisons, results, tracks } =
    createCoreServices(phone).repositories;
  const result = createResult(fields);
  const createdAt = new Date().toISOString();

  async function storeTrack(
    filePath: string,
    title: string,
    durationMs: number,
  ) {
    await phone.fileStore.importFile(
      createTemporaryCopy(filePath),
      'import.wav',
    );
    const file = {
      id: createRecordId(),
      sha256: await phone.fileStore.computeSha256('import.wav'),
      format: 'wav',
    } as const;
    const localUri = getAudioPath(file);
    await phone.fileStore.moveFile('import.wav', localUri);
    await tracks.saveRecord(file.id, {
      ...file,
      source: 'file',
      title,
      durationMs,
      localUri,
      waveform: [100],
      createdAt,
    });
    return file.id;
  }

  const id = createRecordId();
  const resultId = createRecordId();
  await results.saveRecord(resultId, result);
  await comparisons.saveRecord(id, {
    id,
    trackAId: await storeTrack(
      pathA,
      'Paper Lanterns',
      result.trackA.durationMs,
    ),
    trackBId: await storeTrack(pathB, 'Night Ferry', result.trackB.durationMs),
    status: 'done',
    coverCheck: result.coverCheckStatus !== 'off',
    resultId,
    score: result.score,
    band: result.band,
    errorCode: null,
    failedTrackId: null,
    createdAt,
  });
  return phone;
}

/** Launches the app on such a phone, and opens Results. */
export async function openResults(
  ...phoneArguments: Parameters<typeof createPhoneWithResult>
) {
  const phone = await renderApp(await createPhoneWithResult(...phoneArguments));
  await pressButton(/^Paper Lanterns/);
  await findScoreRing();
  return phone;
}

/** Also opens the first passage, and waits until it plays. */
export async function openPassage(
  ...phoneArguments: Parameters<typeof createPhoneWithResult>
) {
  const phone = await openResults(...phoneArguments);
  await pressButton(/^Play passage 1:/);
  await waitFor(() =>
    expect(phone.audioOutput.listPlayingSources()).toHaveLength(1),
  );
  return phone;
}

export async function pressControl(
  role: 'tab' | 'radio' | 'switch' | 'link',
  name: string | RegExp,
) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Drags or taps a chart at `fraction` of its width. */
export async function touchChart(
  label: string | RegExp,
  gestureTestId: string,
  fraction: number,
) {
  await fireEventAsync(screen.getByLabelText(label), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  const point = { x: fraction * CHART_WIDTH, y: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [point, point]),
  );
}

export function dragSlider(label: 'Balance' | 'Position', fraction: number) {
  return touchChart(label, label, fraction);
}

export async function openRecordScreen(phone = createTestCapabilities()) {
  await renderApp(phone);
  await pressButton('New comparison');
  await pressButton('Record song A');
  return phone;
}

/** On Record, starts a take and lets it run to `durationMs`. */
export async function startRecording(
  { audioRecorder }: TestCapabilities,
  durationMs: number,
  levelDb?: number,
) {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  await act(async () => audioRecorder.reportProgress(durationMs, levelDb));
}

/** Keeps a 12-second take, and waits until Record has closed and the slot shows it. */
export async function keepTake() {
  await pressButton('Keep');
  await screen.findByText('0:12 · Recording');
  // The navigator runs further effects after the render that removes a screen.
  await act(async () => {});
}

export async function listStoredTracks(phone: TestCapabilities) {
  const { tracks } = createCoreServices(phone).repositories;
  return tracks.getRecords(await tracks.listIds());
}
