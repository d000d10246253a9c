import { rename, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';

import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { addSecondsToNow } from '../database/time';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { finishCheck, type CheckKey } from './checks';
import {
  appendToPartialUpload,
  createPartialUpload,
  getUploadPath,
} from './uploadFiles';

/** For a response that leaves the rest of the body unread. */
const CLOSE_CONNECTION = { headers: { connection: 'close' } };

/**
 * Streams `body` to disk and queues the search. Does nothing if the check already
 * has its audio or is finished. A repeated upload replaces one that is incomplete.
 */
export async function receiveUpload(
  dependencies: Dependencies,
  check: CheckKey,
  body: IncomingMessage,
): Promise<void> {
  const { config, database } = dependencies;
  const isAwaitingAudio = await advanceCheck(
    database,
    check.id,
    'uploading',
    config.UPLOAD_TIMEOUT_SECONDS,
  );
  if (!isAwaitingAudio) {
    return;
  }

  const partialPath = await createPartialUpload(config, check.id);
  try {
    for await (const chunk of readLimitedBody(body, config.MAX_UPLOAD_BYTES)) {
      await appendToPartialUpload(partialPath, chunk);
    }
    await queueSearch(dependencies, check.id, partialPath);
  } catch (error) {
    const { code } = error as HttpError | NodeJS.ErrnoException;
    if (code === 'upload_too_large') {
      await finishCheck(dependencies, check, { refundReason: code });
    }
    if (code === 'ENOENT' || error === body.errored) {
      throw new HttpError(
        'invalid_request',
        `The upload of check ${check.id} was interrupted, cancelled or replaced`,
        CLOSE_CONNECTION,
      );
    }
    throw error;
  } finally {
    await rm(partialPath, { force: true });
  }
}

function queueSearch(
  { config, database }: Dependencies,
  checkId: string,
  partialPath: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const isAwaitingAudio = await advanceCheck(
      transaction,
      checkId,
      'searching',
      config.SEARCH_TIMEOUT_SECONDS,
    );
    if (isAwaitingAudio) {
      await rename(partialPath, getUploadPath(config, checkId));
      // Priority 1 runs after the scheduled jobs, so a queue of searches cannot delay refunds.
      await sql`
        select graphile_worker.add_job('search_catalogue', ${JSON.stringify({ checkId })}::json, priority => 1)
      `.execute(transaction);
    }
  });
}

/** Returns false, and changes nothing, unless the check is waiting for its audio. */
async function advanceCheck(
  database: Database,
  checkId: string,
  status: 'uploading' | 'searching',
  timeoutSeconds: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('catalogueChecks')
    .set({ status, expiresAt: addSecondsToNow(timeoutSeconds) })
    .where('id', '=', checkId)
    .where('status', 'in', ['pending', 'uploading'])
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function* readLimitedBody(
  body: IncomingMessage,
  maxByteCount: number,
): AsyncGenerator<Buffer> {
  function validateSize(byteCount: number): void {
    if (byteCount > maxByteCount) {
      throw new HttpError(
        'upload_too_large',
        `The audio must be at most ${maxByteCount} bytes`,
        CLOSE_CONNECTION,
      );
    }
  }

  validateSize(Number(body.headers['content-length'] ?? 0));
  let receivedByteCount = 0;
  // Destroying the request would close its socket before the error response.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    receivedByteCount += chunk.length;
    validateSize(receivedByteCount);
    yield chunk;
  }
}
