import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import type { Dependencies } from '../dependencies';
import { getQueueOptions } from '../jobs/queueOptions';
import * as accounts from './migrations/001_accounts';
import * as catalogueChecks from './migrations/002_catalogue_checks';

/** Applied in the order of their keys. Never edit a released migration; add one. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_catalogue_checks': catalogueChecks,
};

/** Brings Akin's tables and the job queue up to date, one instance at a time. */
export async function migrateDatabase(
  dependencies: Pick<Dependencies, 'config' | 'database' | 'logger'>,
): Promise<void> {
  const { database } = dependencies;
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  await database.transaction().execute(async lockTransaction => {
    await sql`select pg_advisory_xact_lock(hashtext('akin.migrations'))`.execute(
      lockTransaction,
    );
    await runMigrations(getQueueOptions(dependencies));
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
