import { isApiError } from '../../api/apiError';
import {
  isAwaitingAudio,
  type SavedCheck,
} from '../../repositories/catalogueCheck';
import { createObservableValue, type Observable } from '../observableValue';
import { logUnlessRecoverable } from '../recoverableErrors';
import { classifyRequestError, type RequestErrorCode } from '../requestErrors';
import { authoriseCheckRequest } from './authoriseCheckRequest';
import type { CatalogueDependencies } from './catalogueDependencies';

const POLL_INTERVAL_MS = 1000;

export interface CheckRun {
  /** From 0 to 1. */
  readonly uploadFraction: number;
  /** Why the run stopped before the check was finished. */
  readonly errorCode: RequestErrorCode | null;
}

export const INITIAL_CHECK_RUN: CheckRun = {
  uploadFraction: 0,
  errorCode: null,
};

/** Takes a reserved check from whatever status the server has to its end. */
export interface CheckRunner {
  /** By check id. */
  readonly runs: Observable<Readonly<Partial<Record<string, CheckRun>>>>;
  /** Does nothing if the check is running. Deleting its record stops it. Never rejects. */
  runCheck(check: SavedCheck): Promise<void>;
}

export function createCheckRunner({
  api,
  checks,
  fileStore,
  repositories,
  sessionService,
  wakeLock,
}: CatalogueDependencies): CheckRunner {
  const runs = createObservableValue<Partial<Record<string, CheckRun>>>({});
  const controllers = new Map<string, AbortController>();
  checks.subscribe(changes =>
    changes.forEach((check, id) => check ?? controllers.get(id)?.abort()),
  );

  function setRun(checkId: string, fields: Partial<CheckRun>): void {
    runs.setValue({
      ...runs.getValue(),
      [checkId]: { ...INITIAL_CHECK_RUN, ...fields },
    });
  }

  /** Saves and returns the server's state of the check. */
  async function refreshCheck(
    check: SavedCheck,
  ): Promise<Pick<SavedCheck, 'status'>> {
    const fields = await authoriseCheckRequest(sessionService, check, token =>
      api.getCheck(token, check.serverId),
    ).then(
      ({ status, refundReason, results, chanceSimilarity }) => ({
        status,
        refundReason,
        results,
        chanceSimilarity,
      }),
      error => {
        if (isApiError(error, 'not_found')) {
          return { status: 'failed' as const };
        }
        throw error;
      },
    );
    if (fields.status === 'refunded') {
      await sessionService.refreshAccount().catch(logUnlessRecoverable);
    }
    await checks.updateRecord(check.id, fields);
    return fields;
  }

  async function uploadTrack(
    check: SavedCheck,
    signal: AbortSignal,
  ): Promise<void> {
    const track = await repositories.tracks.getRecord(check.trackId);
    if (!track) {
      throw new Error(
        `The track record of check ${check.id} is missing or damaged`,
      );
    }
    await authoriseCheckRequest(sessionService, check, token =>
      api.uploadAudio(token, check.serverId, {
        fileUri: fileStore.getUri(track.localUri),
        signal,
        onProgress: uploadFraction => setRun(check.id, { uploadFraction }),
      }),
    ).finally(wakeLock.acquire());
  }

  async function completeCheck(
    check: SavedCheck,
    signal: AbortSignal,
  ): Promise<void> {
    if (isAwaitingAudio(await refreshCheck(check)) && !signal.aborted) {
      try {
        await uploadTrack(check, signal);
      } catch (error) {
        // The server may have received the audio, or refunded the check, despite the error.
        if (signal.aborted || isAwaitingAudio(await refreshCheck(check))) {
          throw error;
        }
      }
    }
    while (
      !signal.aborted &&
      (await refreshCheck(check)).status === 'searching'
    ) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  return {
    runs,
    async runCheck(check) {
      if (controllers.has(check.id)) {
        return;
      }
      const controller = new AbortController();
      controllers.set(check.id, controller);
      setRun(check.id, INITIAL_CHECK_RUN);
      try {
        await completeCheck(check, controller.signal);
      } catch (error) {
        setRun(check.id, { errorCode: classifyRequestError(error) });
      } finally {
        controllers.delete(check.id);
      }
    },
  };
}
