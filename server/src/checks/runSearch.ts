import { access, constants } from 'node:fs/promises';

import { TrackError } from '@akin/engine';

import type { Dependencies } from '../dependencies';
import { finishCheck, type CheckOutcome } from './checks';
import { getUploadPath } from './uploadFiles';

/** Searches with the uploaded audio and finishes the check. If this hangs or crashes, the check expires. */
export async function runSearch(
  dependencies: Dependencies,
  checkId: string,
): Promise<void> {
  const check = await dependencies.database
    .selectFrom('catalogueChecks')
    .select(['id', 'accountId', 'status'])
    .where('id', '=', checkId)
    .executeTakeFirst();
  if (check?.status === 'searching') {
    await finishCheck(
      dependencies,
      check,
      await searchUpload(dependencies, checkId),
    );
  }
}

async function searchUpload(
  { catalogue, config, logger }: Dependencies,
  checkId: string,
): Promise<CheckOutcome> {
  try {
    if ((await catalogue.countSongs()) === 0) {
      return { refundReason: 'empty_catalogue' };
    }
    const audioPath = getUploadPath(config, checkId);
    // A missing file is the server's fault, which ffmpeg would report as unreadable audio.
    await access(audioPath, constants.R_OK);
    const matches = await catalogue.searchSongs(audioPath);
    return matches.length > 0 ? { matches } : { refundReason: 'no_music' };
  } catch (error) {
    if (error instanceof TrackError) {
      logger.info({ err: error, checkId }, 'The upload was rejected');
      return { refundReason: 'unreadable_audio' };
    }
    logger.error({ err: error, checkId }, 'The catalogue search failed');
    return { refundReason: 'search_failed' };
  }
}
