import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';

import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { addSecondsToNow } from '../database/time';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { finishCheck } from './checks';
import { createPartialUploadPath, getUploadPath } from './uploadFiles';

/**
 * Streams `body` to disk and queues the search. Does nothing if the check already
 * has its audio or is finished. After a broken connection the upload can be repeated.
 */
export async function receiveUpload(
  dependencies: Dependencies,
  checkId: string,
  body: IncomingMessage,
): Promise<void> {
  const { config, database } = dependencies;
  if (
    !(await advanceCheck(
      database,
      checkId,
      'uploading',
      config.UPLOAD_TIMEOUT_SECONDS,
    ))
  ) {
    return;
  }

  const partialPath = createPartialUploadPath(config, checkId);
  try {
    await mkdir(config.UPLOAD_DIRECTORY, { recursive: true, mode: 0o700 });
    await writeFile(
      partialPath,
      readLimitedBody(body, config.MAX_UPLOAD_BYTES),
      { mode: 0o600 },
    );
    await database.transaction().execute(async transaction => {
      if (
        await advanceCheck(
          transaction,
          checkId,
          'searching',
          config.SEARCH_TIMEOUT_SECONDS,
        )
      ) {
        await rename(partialPath, getUploadPath(config, checkId));
        // Priority 1 runs after the scheduled jobs, so a queue of searches cannot delay refunds.
        await sql`
          select graphile_worker.add_job('search_catalogue', ${JSON.stringify({ checkId })}::json, priority => 1)
        `.execute(transaction);
      }
    });
  } catch (error) {
    if (error instanceof HttpError && error.code === 'upload_too_large') {
      await finishCheck(dependencies, checkId, { refundReason: error.code });
    }
    throw error === body.errored
      ? new HttpError(
          'invalid_request',
          'The connection closed during the upload',
        )
      : error;
  } finally {
    await rm(partialPath, { force: true });
  }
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
        {
          headers: { connection: 'close' },
        },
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
