import pLimit from 'p-limit';

import {
  isCheckUnfinished,
  type SavedCheck,
} from '../../repositories/catalogueCheck';
import { createRecordId } from '../../repositories/recordStore';
import type { Track } from '../../repositories/track';
import { AudioMissingError, logError } from '../errors';
import { logUnlessRecoverable } from '../recoverableErrors';
import { authoriseCheckRequest } from './authoriseCheckRequest';
import type { CatalogueDependencies } from './catalogueDependencies';
import type { CheckRunner } from './checkRunner';
import type { PreviewService } from './previewService';

export interface CheckService {
  /** Fetches the catalogue's size, and refreshes the balance when signed in. */
  prepareCheck(): Promise<{ songCount: number }>;
  /** Reserves and saves a check, starts its upload, and resolves to its id. */
  startCheck(track: Track, userId: string): Promise<string>;
  /** Continues every unfinished check. */
  resumeChecks(): Promise<void>;
  /** The server refunds an unfinished check at once or, if it cannot be reached, when the check expires. */
  deleteCheck(checkId: string): Promise<void>;
}

export function createCheckService(
  {
    api,
    checks,
    fileStore,
    sessionService,
    storageCleaner,
  }: CatalogueDependencies,
  { runCheck }: CheckRunner,
  previewService: PreviewService,
): CheckService {
  const enqueueStart = pLimit(1);

  async function listChecks(): Promise<SavedCheck[]> {
    return checks.getRecords(await checks.listIds());
  }

  storageCleaner.addTrackReferences(async () =>
    (await listChecks()).map(({ trackId }) => trackId),
  );

  /** The server returns a track's unfinished check again, so a repeated call is not charged. */
  async function reserveAndSave(
    trackId: string,
    userId: string,
  ): Promise<SavedCheck> {
    const { id: serverId, ...fields } = await sessionService.authoriseRequest(
      token => api.createCheck(token, trackId),
    );
    const savedCheck = (await listChecks()).find(
      check => check.serverId === serverId,
    );
    const check = {
      ...fields,
      id: savedCheck?.id ?? createRecordId(),
      serverId,
      userId,
    };
    await checks.saveRecord(check.id, check);
    return check;
  }

  return {
    async prepareCheck() {
      const session = await sessionService.waitForSession();
      const token = session.status === 'signed_in' ? session.token : undefined;
      const [songCount] = await Promise.all([
        api.countSongs(token),
        token && sessionService.refreshAccount().catch(logUnlessRecoverable),
      ]);
      return { songCount };
    },

    async startCheck(track, userId) {
      storageCleaner.retainRecord(track.id);
      try {
        if (!(await fileStore.hasFile(track.localUri))) {
          throw new AudioMissingError(track.localUri);
        }
        const check = await enqueueStart(() =>
          reserveAndSave(track.id, userId),
        );
        void runCheck(check);
        return check.id;
      } finally {
        storageCleaner.releaseRecord(track.id);
        sessionService.refreshAccount().catch(logUnlessRecoverable);
      }
    },

    async resumeChecks() {
      await Promise.all(
        (await listChecks()).filter(isCheckUnfinished).map(runCheck),
      );
    },

    async deleteCheck(checkId) {
      const check = await checks.getRecord(checkId);
      await checks.deleteRecords([checkId]);
      void storageCleaner.removeUnusedData([check?.trackId ?? null]);
      previewService.deleteUnusedPreviews().catch(logError);
      if (check) {
        authoriseCheckRequest(sessionService, check, token =>
          api.deleteCheck(token, check.serverId),
        )
          .then(sessionService.refreshAccount)
          .catch(logUnlessRecoverable);
      }
    },
  };
}
