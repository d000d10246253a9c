import { randomBytes } from 'node:crypto';

import type { Database } from '../database/schema';
import { addSecondsToNow, DAY_SECONDS, NOW } from '../database/time';
import { hashText } from '../hashing';

const SESSION_LIFETIME_SECONDS = 180 * DAY_SECONDS;
const TOKEN_BYTE_COUNT = 32;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashText(token),
      accountId,
      expiresAt: addSecondsToNow(SESSION_LIFETIME_SECONDS),
    })
    .execute();
  return token;
}

/** Returns null for an unknown, revoked or expired token. */
export async function findSessionAccountId(
  database: Database,
  token: string,
): Promise<string | null> {
  const session = await database
    .selectFrom('sessions')
    .select('accountId')
    .where('tokenHash', '=', hashText(token))
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
  return session?.accountId ?? null;
}

export async function revokeSession(
  database: Database,
  token: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashText(token))
    .execute();
}
