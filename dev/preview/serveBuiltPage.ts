import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const CONFIG_PATH = path.join(__dirname, '../vite.config.mts');

/** Builds the `index.html` at `htmlPath` in production mode and serves it on a free port. */
export async function serveBuiltPage(
  htmlPath: string,
): Promise<{ url: string; close(): Promise<void> }> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'akin-preview-'));
  // Vite is an ES module, which Jest cannot load, so it runs as a command.
  await promisify(execFile)(
    'npx',
    [
      'vite',
      'build',
      path.dirname(htmlPath),
      '--config',
      CONFIG_PATH,
      '--outDir',
      outputDirectory,
    ],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );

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
