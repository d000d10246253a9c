import path from 'node:path';

import { startDevelopmentServer } from './server/startDevelopmentServer';

const API_PORT = 8787;

async function startDevelopment(): Promise<void> {
  await startDevelopmentServer({ port: API_PORT });

  // A static import would be compiled to CommonJS, which Vite does not support.
  const { createServer } = await import('vite');
  const previewServer = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: {
      // The API sends no CORS headers, because a phone needs none.
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${API_PORT}`,
          rewrite: url => url.slice('/api'.length),
        },
      },
    },
  });
  await previewServer.listen();
  console.log(`Preview: ${previewServer.resolvedUrls?.local[0]}`);
}

void startDevelopment();
