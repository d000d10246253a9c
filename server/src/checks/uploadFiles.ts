import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

import type { Config } from '../config';
import type { Dependencies } from '../dependencies';

const EXTENSION = 'akin-upload';

export function getUploadPath(config: Config, checkId: string): string {
  return path.join(config.UPLOAD_DIRECTORY, `${checkId}.${EXTENSION}`);
}

/** Each attempt has its own file, because a retry can overlap a stalled attempt. */
export function createPartialUploadPath(
  config: Config,
  checkId: string,
): string {
  return getUploadPath(config, `${checkId}.${randomUUID()}`);
}

async function listUploadFiles(
  config: Config,
): Promise<{ filePath: string; checkId: string }[]> {
  const fileNames = await glob(`*.${EXTENSION}`, {
    cwd: config.UPLOAD_DIRECTORY,
  });
  return fileNames.map(fileName => ({
    filePath: path.join(config.UPLOAD_DIRECTORY, fileName),
    checkId: fileName.split('.')[0],
  }));
}

export async function deleteUploadFiles(
  config: Config,
  checkId: string,
): Promise<void> {
  for (const file of await listUploadFiles(config)) {
    if (file.checkId === checkId) {
      await rm(file.filePath, { force: true });
    }
  }
}

/** Deletes the audio of every check that is finished or deleted. */
export async function deleteOrphanedUploadFiles({
  config,
  database,
}: Dependencies): Promise<void> {
  // Files are listed before checks, so an upload that starts in between is kept.
  const files = await listUploadFiles(config);
  const unfinishedChecks = await database
    .selectFrom('catalogueChecks')
    .select('id')
    .where('expiresAt', 'is not', null)
    .execute();
  const unfinishedIds = new Set(unfinishedChecks.map(({ id }) => id));
  for (const file of files) {
    if (!unfinishedIds.has(file.checkId)) {
      await rm(file.filePath, { force: true });
    }
  }
}
