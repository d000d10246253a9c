import { randomUUID } from 'node:crypto';
import { appendFile, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

import type { Config } from '../config';
import type { Dependencies } from '../dependencies';

const EXTENSION = 'akin-upload';

export function getUploadPath(config: Config, checkId: string): string {
  return path.join(config.UPLOAD_DIRECTORY, `${checkId}.${EXTENSION}`);
}

/** Creates the empty file of one upload attempt, and deletes those of the check's other attempts. */
export async function createPartialUpload(
  config: Config,
  checkId: string,
): Promise<string> {
  const partialPath = getUploadPath(config, `${checkId}.${randomUUID()}`);
  await mkdir(config.UPLOAD_DIRECTORY, { recursive: true, mode: 0o700 });
  await writeFile(partialPath, '', { mode: 0o600 });
  await deleteUploadFiles(config, checkId, [
    partialPath,
    getUploadPath(config, checkId),
  ]);
  return partialPath;
}

/**
 * Rejects with `ENOENT` once any process has deleted the file. An open file would
 * instead keep growing, and keep the audio on disk, for as long as the client sends.
 */
export function appendToPartialUpload(
  partialPath: string,
  chunk: Buffer,
): Promise<void> {
  return appendFile(partialPath, chunk, {
    flag: constants.O_WRONLY | constants.O_APPEND,
  });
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
  keptPaths: readonly string[] = [],
): Promise<void> {
  for (const file of await listUploadFiles(config)) {
    if (file.checkId === checkId && !keptPaths.includes(file.filePath)) {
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
