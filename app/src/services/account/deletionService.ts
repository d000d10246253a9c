import pLimit from 'p-limit';

import type { AccountApi } from '../../api/accountApi';
import { isApiError } from '../../api/apiError';
import { createObservableValue, type Observable } from '../observableValue';
import { logUnlessRecoverable } from '../recoverableErrors';
import type { SessionService } from './sessionService';

/** `phone_only` means that there was no valid session with which to delete an account. */
export type DeletionResult = 'complete' | 'phone_only';

export interface DeletionService {
  /** The result of the latest deletion, until it is dismissed. */
  readonly result: Observable<DeletionResult | null>;
  dismissResult(): void;
  /** Erases the phone, then deletes the account. Offline, the session stays `deletion_pending`. */
  deleteAllData(): Promise<void>;
  /** Does nothing unless a deletion is pending. Rejects with `ApiError` if it stays pending. */
  completePendingDeletion(): Promise<void>;
}

export function createDeletionService(
  api: AccountApi,
  sessionService: SessionService,
  eraseLocalData: () => Promise<void>,
): DeletionService {
  const result = createObservableValue<DeletionResult | null>(null);
  // A concurrent second request would get status 401 and report that no account was deleted.
  const enqueueDeletion = pLimit(1);

  async function deleteAccount(token: string): Promise<DeletionResult> {
    try {
      await api.deleteAccount(token);
      return 'complete';
    } catch (error) {
      if (isApiError(error, 'invalid_session')) {
        return 'phone_only';
      }
      throw error;
    }
  }

  /** Records each step, so that the next launch finishes the deletion after a crash. */
  async function startDeletion(token: string): Promise<void> {
    const session = { status: 'deletion_pending', token } as const;
    await sessionService.setSession({ ...session, isLocalDataErased: false });
    await eraseLocalData();
    await sessionService.setSession({ ...session, isLocalDataErased: true });
  }

  async function completePendingDeletion(): Promise<void> {
    const session = await sessionService.waitForSession();
    if (session.status === 'deletion_pending') {
      if (!session.isLocalDataErased) {
        await startDeletion(session.token);
      }
      result.setValue(await deleteAccount(session.token));
      await sessionService.setSession({ status: 'signed_out' });
    }
  }

  async function deleteAllData(): Promise<void> {
    const session = await sessionService.waitForSession();
    if ('token' in session) {
      await startDeletion(session.token);
      await completePendingDeletion().catch(logUnlessRecoverable);
    } else {
      await sessionService.setSession({ status: 'signed_out' });
      await eraseLocalData();
      result.setValue('phone_only');
    }
  }

  return {
    result,
    dismissResult: () => result.setValue(null),
    deleteAllData: () => enqueueDeletion(deleteAllData),
    completePendingDeletion: () => enqueueDeletion(completePendingDeletion),
  };
}
