import type { Database } from '../database/schema';
import { NOW } from '../database/time';

/** Deletes expired sessions and codes, and the rate limit counters that guard them. */
export async function deleteExpiredCredentials(
  database: Database,
): Promise<void> {
  for (const table of ['sessions', 'oneTimeCodes', 'rateLimits'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', NOW).execute();
  }
}
