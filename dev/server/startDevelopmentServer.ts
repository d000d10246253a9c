import {
  createDatabaseIfMissing,
  DatabaseUnavailableError,
  getLocalDatabaseUrl,
  startWorker,
  type MailSender,
} from '@akin/server';

import { openDevelopmentCatalogue } from './openDevelopmentCatalogue';
import { startLocalServer, type LocalServer } from './startLocalServer';

const consoleMailSender: MailSender = {
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}. ${subject}: ${text.match(/\d{6}/)}`);
  },
};

/**
 * Starts the API and its worker on the local database, which it creates if need
 * be. When PostgreSQL is unreachable it prints one line and resolves to null.
 */
export async function startDevelopmentServer({
  port = 8787,
} = {}): Promise<LocalServer | null> {
  const databaseUrl = getLocalDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) {
      throw error;
    }
    console.warn(`${error.message} Comparing songs works without it.`);
    return null;
  }

  const server = await startLocalServer(
    { DATABASE_URL: databaseUrl, PORT: String(port), LOG_LEVEL: 'warn' },
    {
      mailSender: consoleMailSender,
      catalogue: await openDevelopmentCatalogue(),
    },
  );
  const worker = await startWorker(server.dependencies);
  console.log(`API: ${server.url} (sign-in codes are printed here)`);
  return {
    ...server,
    async close() {
      await worker.stop();
      await server.close();
    },
  };
}
