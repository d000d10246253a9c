import type { Account } from '@akin/protocol';
import pLimit from 'p-limit';

import type { AccountApi } from '../../api/accountApi';
import { ApiError, isApiError } from '../../api/apiError';
import type {
  SessionRepository,
  StoredSession,
} from '../../repositories/sessionRepository';
import { logError } from '../errors';
import { createObservableValue, type Observable } from '../observableValue';
import { logUnlessRecoverable } from '../recoverableErrors';

export type SessionState =
  | StoredSession
  | { readonly status: 'loading' }
  | { readonly status: 'expired'; readonly email: string };

export interface SessionService {
  readonly session: Observable<SessionState>;
  /** True when the latest authorised request did not reach the server. */
  readonly isOffline: Observable<boolean>;
  /** Resolves to the current state once the stored session has been read. */
  waitForSession(): Promise<SessionState>;
  /** Stores `session` and makes it current. */
  setSession(session: StoredSession): Promise<void>;
  /**
   * Calls `sendRequest` with the session token. Rejects with `invalid_session`
   * when signed out, and marks the session as expired when the server rejects it.
   */
  authoriseRequest<Result>(
    sendRequest: (token: string) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Like `authoriseRequest`, and adopts the account in the response. Calls run
   * one at a time, so an older balance cannot overwrite a newer one.
   */
  updateAccount<Result extends { account: Account }>(
    sendRequest: (token: string) => Promise<Result>,
  ): Promise<Result>;
  /** Fetches the current balance. */
  refreshAccount(): Promise<Account>;
  /** Signs out at once, also offline, and then asks the server to revoke the token. */
  signOut(): Promise<void>;
}

export function createSessionService(
  api: AccountApi,
  repository: SessionRepository,
): SessionService {
  const session = createObservableValue<SessionState>({ status: 'loading' });
  const isOffline = createObservableValue(false);
  const enqueueAccountUpdate = pLimit(1);
  const initialLoad = repository.loadSession().then(session.setValue, error => {
    logError(error);
    session.setValue({ status: 'signed_out' });
  });

  async function waitForSession(): Promise<SessionState> {
    await initialLoad;
    return session.getValue();
  }

  async function setSession(nextSession: StoredSession): Promise<void> {
    await repository.saveSession(nextSession);
    session.setValue(nextSession);
  }

  /** Returns null if the user has signed out or changed account since `token` was read. */
  function getAccountOfToken(token: string): Account | null {
    const state = session.getValue();
    return state.status === 'signed_in' && state.token === token
      ? state.account
      : null;
  }

  async function authoriseRequest<Result>(
    sendRequest: (token: string) => Promise<Result>,
  ): Promise<Result> {
    const state = await waitForSession();
    if (state.status !== 'signed_in') {
      throw new ApiError(
        'invalid_session',
        `The session status is ${state.status}`,
      );
    }
    try {
      const result = await sendRequest(state.token);
      isOffline.setValue(false);
      return result;
    } catch (error) {
      isOffline.setValue(isApiError(error, 'no_connection'));
      if (
        isApiError(error, 'invalid_session') &&
        getAccountOfToken(state.token)
      ) {
        session.setValue({ status: 'expired', email: state.account.email });
        await repository.saveSession({ status: 'signed_out' }).catch(logError);
      }
      throw error;
    }
  }

  function updateAccount<Result extends { account: Account }>(
    sendRequest: (token: string) => Promise<Result>,
  ): Promise<Result> {
    return enqueueAccountUpdate(() =>
      authoriseRequest(async token => {
        const result = await sendRequest(token);
        if (getAccountOfToken(token)) {
          session.setValue({
            status: 'signed_in',
            token,
            account: result.account,
          });
          // The stored copy is only the offline figure, so a full disk must not fail a purchase.
          await repository.saveAccount(result.account).catch(logError);
        }
        return result;
      }),
    );
  }

  return {
    session,
    isOffline,
    waitForSession,
    setSession,
    authoriseRequest,
    updateAccount,

    async refreshAccount() {
      const result = await updateAccount(async token => ({
        account: await api.getAccount(token),
      }));
      return result.account;
    },

    async signOut() {
      const state = await waitForSession();
      if (state.status === 'signed_in') {
        await setSession({ status: 'signed_out' });
        await api.revokeSession(state.token).catch(logUnlessRecoverable);
      }
    },
  };
}
