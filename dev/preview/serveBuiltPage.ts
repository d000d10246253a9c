import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const CONFIG_PATH = path.join(__dirname, '../vite.config.mts');

const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_LOCK_TIMEOUT_MS = 90_000;
const BUILD_LOCK_POLL_INTERVAL_MS = 3000;

/** Vite allows one build of a project at a time, so this waits while another is running. */
async function buildPage(
  pageDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const deadlineMs = Date.now() + BUILD_LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      // Vite is an ES module, which Jest cannot load, so it runs as a command.
      await promisify(execFile)(
        'npx',
        [
          'vite',
          'build',
          pageDirectory,
          `--config=${CONFIG_PATH}`,
          `--outDir=${outputDirectory}`,
          '--logLevel=error',
        ],
        { env: { ...process.env, NODE_ENV: 'production' } },
      );
      return;
    } catch (error) {
      if (
        !String(error).includes(BUILD_LOCK_MESSAGE) ||
        Date.now() > deadlineMs
      ) {
        throw error;
      }
      await setTimeout(BUILD_LOCK_POLL_INTERVAL_MS);
    }
  }
}

/** Builds the `index.html` at `htmlPath` in production mode and serves it on a free port. */
export async function serveBuiltPage(
  htmlPath: string,
): Promise<{ url: string; close(): Promise<void> }> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'akin-preview-'));
  await buildPage(path.dirname(htmlPath), outputDirectory);

  const server = fastify({ forceCloseConnections: true }).register(
    fastifyStatic,
    { root: outputDirectory },
  );
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
