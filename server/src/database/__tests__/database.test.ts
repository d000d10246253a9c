import { startHttpServer } from '../../../../test/server/httpServer';
import { createLogger } from '../../logger';
import { connectDatabase } from '../connection';
import { migrateDatabase } from '../migrateDatabase';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
} from '../provisioning';

it('migrates an empty database from several instances at once', async () => {
  const { url, drop } = await createTemporaryDatabase();
  const logger = createLogger('silent');
  const databases = [1, 2, 3].map(() => connectDatabase(url, logger));

  const results = await Promise.allSettled(
    databases.map(database =>
      migrateDatabase({ config: { DATABASE_URL: url }, database, logger }),
    ),
  );
  await Promise.all(databases.map(database => database.destroy()));
  await drop();

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

it('creates a missing database once', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await createDatabaseIfMissing(url);
  await createDatabaseIfMissing(url);

  await expect(drop()).resolves.toBeUndefined();
});

it('says in one line that PostgreSQL is not available', async () => {
  const otherServer = await startHttpServer(() => {});

  const result = createTemporaryDatabase(
    `${otherServer.url.replace('http', 'postgres')}/akin`,
  );

  await expect(result).rejects.toThrow(
    /^PostgreSQL is not available at 127\.0\.0\.1:\d+ .* set DATABASE_URL\.$/,
  );
  otherServer.close();
});
