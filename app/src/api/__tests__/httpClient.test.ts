import { startHttpServer } from '@akin/test/server/httpServer';
import { z } from 'zod';

import { createHttpClient, emptyResponseSchema } from '../httpClient';

let server;

afterEach(() => server.close());

async function sendRequest(handleRequest, request = {}, timeoutMs?: number) {
  server = await startHttpServer(handleRequest);
  return createHttpClient(server.url, timeoutMs).sendRequest({
    method: 'GET',
    path: '/',
    responseSchema: emptyResponseSchema,
    ...request,
  });
}

it('sends the token as a bearer header', async () => {
  const body = await sendRequest(
    (request, response) => response.end(request.headers.authorization),
    {
      token: 'abc',
      responseSchema: z.string(),
    },
  );

  expect(body).toBe('Bearer abc');
});

it("rejects with the server's error code and retry delay", async () => {
  const result = sendRequest((_request, response) =>
    response
      .writeHead(429, { 'retry-after': 90 })
      .end('{"code":"rate_limited","message":""}'),
  );

  await expect(result).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

it('rejects with no_connection after the timeout', async () => {
  await expect(sendRequest(() => {}, {}, 50)).rejects.toMatchObject({
    code: 'no_connection',
  });
});

it.each([
  ['a failing server', 503, '{"code":"unavailable","message":""}'],
  ["a proxy's error page", 401, '<h1>Unauthorised</h1>'],
  ['a Wi-Fi login page', 200, '<h1>Welcome</h1>'],
])('rejects with no_connection for %s', async (_description, status, body) => {
  const result = sendRequest((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(result).rejects.toMatchObject({ code: 'no_connection' });
});
