import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getSlotLabel } from '@akin/app/src/features/songSlot/slotLabels';
import type { SlotName } from '@akin/app/src/state/songSlots';
import type { FileChooser } from 'playwright-core';

import type { ScenarioContext } from '../scenario';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export function readExampleFile(side: 'a' | 'b', name: string): ChosenFile {
  const buffer = readFileSync(
    path.join(__dirname, `../../../app/assets/examples/${side}.mp3`),
  );
  return { name, mimeType: 'audio/mpeg', buffer };
}

export async function chooseFile(
  { page, pressButton }: ScenarioContext,
  slot: SlotName,
  file: ChosenFile,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(`Choose file for ${getSlotLabel(slot)}`),
  ]);
  await chooser.setFiles(file);
}

/** Makes decoding wait forever, which holds an import or analysis at its start. */
export function suspendDecoding({ page }: ScenarioContext): Promise<void> {
  return page.evaluate(() => {
    window.akin.capabilities.audioDecoder.decodeFile = () =>
      new Promise(() => {});
  });
}
