import { setUpTestServer } from '../../../test/server/testServer';
import { createLogger } from '../logger';

const logLines: string[] = [];
const server = setUpTestServer(() => ({
  overrides: {
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  },
}));

function failNextMail(email: string) {
  const error = Object.assign(new Error(`Cannot send to ${email}`), {
    detail: email,
  });
  jest.spyOn(server.mailSender, 'sendMail').mockRejectedValueOnce(error);
  return server.sendRequest('POST', '/auth/request', { email });
}

it('reports its health', async () => {
  expect(await server.sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

it('generates the OpenAPI document from the protocol schemas', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');

  expect(body.paths['/purchases'].post).toMatchObject({
    security: [{ session: [] }],
    requestBody: {
      content: {
        'application/json': { schema: { required: ['productId', 'token'] } },
      },
    },
    responses: { 200: expect.anything(), default: expect.anything() },
  });
});

it('returns status 413 for an oversized body', async () => {
  const response = await server.sendRequest('POST', '/auth/request', {
    email: 'a'.repeat(70_000),
  });

  expect(response).toMatchObject({
    status: 413,
    body: { code: 'invalid_request' },
  });
});

it('returns status 404 for an unknown route', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('hides the message of an unexpected error', async () => {
  const { body } = await failNextMail('ada@example.com');

  expect(body).toEqual({
    code: 'internal_error',
    message: 'Internal server error',
  });
});

it('logs no address, code or token', async () => {
  const user = await server.signIn();
  const code = server.mailSender.getLatestCode(user.email);
  const receipt = await user.buyProduct('pack10');
  await user.sendRequest('GET', `/unknown/${user.token}?email=${user.email}`);
  await failNextMail(user.email);

  const log = logLines.join('');

  expect(log).toContain('Cannot send to [email]');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [user.email, user.token, receipt.transactionId]) {
    expect(log).not.toContain(secret);
  }
});
