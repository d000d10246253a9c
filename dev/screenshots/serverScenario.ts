import { createTemporaryDatabase, startWorker } from '@akin/server';

import { startLocalServer, type LocalServer } from '../server/startLocalServer';
import type { Scenario, ScenarioContext } from './scenario';

export const SCENARIO_EMAIL = 'you@example.com';

export interface ServerScenarioContext extends ScenarioContext {
  readonly server: LocalServer;
  setOnline(isOnline: boolean): void;
  getLatestCode(): string;
  /** Completes the open Sign in screen. */
  completeSignIn(): Promise<void>;
}

/** Creates a scenario whose app talks to the real server, on a temporary database. */
export function createServerScenario(
  name: string,
  runSteps: (context: ServerScenarioContext) => Promise<void>,
): Scenario {
  return {
    name,
    async run(context) {
      const { page, pressButton, waitForText } = context;
      let isOnline = true;
      let latestCode = '';
      const database = await createTemporaryDatabase();
      const server = await startLocalServer(
        { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'warn' },
        {
          mailSender: {
            async sendMail({ text }) {
              latestCode = String(text.match(/\d{6}/));
            },
          },
        },
      );
      const worker = await startWorker(server.dependencies);
      await page.route('**/api/**', route =>
        isOnline
          ? route.continue({
              url: route
                .request()
                .url()
                .replace(/^.*?\/api/, server.url),
            })
          : route.abort('aborted'),
      );

      try {
        await runSteps({
          ...context,
          server,
          setOnline: value => (isOnline = value),
          getLatestCode: () => latestCode,
          async completeSignIn() {
            await page
              .getByLabel('Email', { exact: true })
              .fill(SCENARIO_EMAIL);
            await pressButton('Send code');
            await waitForText('Enter your code');
            await page.getByLabel('Six-digit code').fill(latestCode);
            await pressButton('Sign in');
            await page
              .getByLabel('Six-digit code')
              .waitFor({ state: 'detached' });
          },
        });
      } finally {
        await worker.stop();
        await server.close();
        await database.drop();
      }
    },
  };
}
