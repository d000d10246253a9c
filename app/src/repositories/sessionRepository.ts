import { accountSchema, type Account } from '@akin/protocol';
import { z } from 'zod';

import type { TokenStore } from '../services/capabilities/tokenStore';
import { parseRecord, serialiseRecord } from './recordFormat';
import type { RecordStore } from './recordStore';

const ACCOUNT_ID = 'current';

/** A pending deletion is kept beside the token, so that it outlives the erased records. */
const credentialsDefinition = {
  name: 'credentials',
  schema: z.object({
    token: z.string(),
    pendingDeletion: z.object({ isLocalDataErased: z.boolean() }).optional(),
  }),
};

export type StoredSession =
  | { readonly status: 'signed_out' }
  | {
      readonly status: 'signed_in';
      readonly token: string;
      readonly account: Account;
    }
  /** The token is kept only to delete the account. */
  | {
      readonly status: 'deletion_pending';
      readonly token: string;
      readonly isLocalDataErased: boolean;
    };

/** Keeps the token in the keychain and the last known account in a record. */
export interface SessionRepository {
  loadSession(): Promise<StoredSession>;
  saveSession(session: StoredSession): Promise<void>;
  saveAccount(account: Account): Promise<void>;
}

export function createSessionRepository(
  tokenStore: TokenStore,
  recordStore: RecordStore,
): SessionRepository {
  const accounts = recordStore.openRepository({
    name: 'account',
    schema: accountSchema,
  });

  function saveAccount(account: Account): Promise<void> {
    return accounts.saveRecord(ACCOUNT_ID, account);
  }

  function saveCredentials(
    credentials: z.infer<typeof credentialsDefinition.schema>,
  ): Promise<void> {
    return tokenStore.setToken(
      serialiseRecord(credentialsDefinition, credentials),
    );
  }

  return {
    saveAccount,

    async loadSession() {
      const text = await tokenStore.getToken();
      const credentials = text && parseRecord(credentialsDefinition, text);
      if (!credentials) {
        return { status: 'signed_out' };
      }
      const { token, pendingDeletion } = credentials;
      if (pendingDeletion) {
        return { status: 'deletion_pending', token, ...pendingDeletion };
      }
      const account = await accounts.getRecord(ACCOUNT_ID);
      if (!account) {
        // The iOS keychain survives uninstalling, but a new install starts signed out.
        await tokenStore.deleteToken();
        return { status: 'signed_out' };
      }
      return { status: 'signed_in', token, account };
    },

    async saveSession(session) {
      switch (session.status) {
        case 'signed_in':
          await saveAccount(session.account);
          return saveCredentials({ token: session.token });
        case 'deletion_pending':
          return saveCredentials({
            token: session.token,
            pendingDeletion: { isLocalDataErased: session.isLocalDataErased },
          });
        case 'signed_out':
          await tokenStore.deleteToken();
          return accounts.deleteRecords([ACCOUNT_ID]);
      }
    },
  };
}
