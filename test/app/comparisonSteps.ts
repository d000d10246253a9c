import { getSlotLabel } from '@akin/app/src/features/songSlot/slotLabels';
import type { SlotName } from '@akin/app/src/state/songSlots';
import { screen } from '@testing-library/react-native';

import { pressButton, type TestCapabilities } from './renderApp';
import { SONG_A_PATH, SONG_B_PATH } from './storedComparisons';

/** On New comparison, picks a file and waits until the slot shows it. */
export async function chooseSongFile(
  { filePicker }: TestCapabilities,
  slot: SlotName,
  filePath: string,
  title: string,
) {
  filePicker.queueFile(filePath, `${title}.wav`);
  await pressButton(`Choose file for ${getSlotLabel(slot)}`);
  await screen.findByRole('button', { name: `Play ${title}` });
}

/** From Home, opens New comparison and fills both slots. */
export async function fillBothSlots(capabilities: TestCapabilities) {
  await pressButton('New comparison');
  await chooseSongFile(capabilities, 'A', SONG_A_PATH, 'Paper Lanterns');
  await chooseSongFile(capabilities, 'B', SONG_B_PATH, 'Night Ferry');
}

/** Holds every decoder call until the returned function is called. */
export function suspendDecoding({ audioDecoder }: TestCapabilities) {
  const { decodeFile } = audioDecoder;
  let resumeDecoding = () => {};
  const resumption = new Promise<void>(resolve => (resumeDecoding = resolve));
  audioDecoder.decodeFile = (uri, sampleRateHz) =>
    resumption.then(() => decodeFile(uri, sampleRateHz));
  return resumeDecoding;
}

/** Waits for Results to show a score from 0 to 100. */
export function findScoreRing() {
  return screen.findByLabelText(/^Similarity score (100|\d\d?) out of 100/);
}
