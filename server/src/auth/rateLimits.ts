import { sql } from 'kysely';

import { addSecondsToNow } from '../database/time';
import type { Dependencies } from '../dependencies';
import { hashWithSecret } from '../hashing';
import { HttpError } from '../http/errors';

interface RateLimit {
  readonly key: string;
  readonly maxRequestCount: number;
  readonly windowSeconds: number;
}

/**
 * Counts a request in a fixed window and throws `rate_limited` above the limit.
 * The counter is in the database, so the limit holds across server instances.
 */
export async function enforceRateLimit(
  { config, database }: Dependencies,
  { key, maxRequestCount, windowSeconds }: RateLimit,
): Promise<void> {
  const isWindowOpen = sql`rate_limits.expires_at > now()`;
  const { requestCount, remainingSeconds } = await database
    .insertInto('rateLimits')
    .values({
      keyHash: hashWithSecret(config.HASH_SECRET, `${key}/${windowSeconds}`),
      requestCount: 1,
      expiresAt: addSecondsToNow(windowSeconds),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limits.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning([
      'requestCount',
      sql<number>`ceil(extract(epoch from expires_at - now()))::integer`.as(
        'remainingSeconds',
      ),
    ])
    .executeTakeFirstOrThrow();

  if (requestCount > maxRequestCount) {
    throw new HttpError(
      'rate_limited',
      `Rate limit exceeded, retry in ${remainingSeconds} seconds`,
      { headers: { 'retry-after': String(remainingSeconds) } },
    );
  }
}
