import { startLocalServer } from '../../../../dev/server/startLocalServer';
import {
  createRequestSender,
  createUniqueEmail,
  setUpTestServer,
} from '../../../../test/server/testServer';

function requestCode(
  url: string,
  forwardedFor: string,
  email = createUniqueEmail(),
) {
  const sendRequest = createRequestSender(url, {
    'x-forwarded-for': forwardedFor,
  });
  return sendRequest('POST', '/auth/request', { email });
}

async function getStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

describe('behind a trusted proxy', () => {
  const variables = {
    TRUSTED_PROXIES: 'loopback',
    CLIENT_CODES_PER_HOUR: '2',
    CLIENT_REQUESTS_PER_MINUTE: '20',
  };
  const server = setUpTestServer(() => ({ variables }));

  beforeEach(() => server.database.deleteFrom('rateLimits').execute());

  it('limits the codes of one address across clients', async () => {
    const email = createUniqueEmail();

    const statuses = await getStatuses(6, index =>
      requestCode(server.url, `192.0.2.${index}`, email),
    );

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('limits the codes of one client across addresses', async () => {
    const statuses = await getStatuses(3, () =>
      requestCode(server.url, '192.0.2.10'),
    );

    expect(statuses).toEqual([204, 204, 429]);
  });

  it('ignores addresses that the client prepends to X-Forwarded-For', async () => {
    const statuses = await getStatuses(3, index =>
      requestCode(server.url, `198.51.100.${index}, 192.0.2.11`),
    );

    expect(statuses).toEqual([204, 204, 429]);
  });

  it('treats an IPv6 /64 network as one client', async () => {
    const statuses = await getStatuses(3, index =>
      requestCode(server.url, `2001:db8::${index}`),
    );

    expect(statuses).toEqual([204, 204, 429]);
  });

  it('limits the code attempts of one client across addresses', async () => {
    const sendRequest = createRequestSender(server.url, {
      'x-forwarded-for': '192.0.2.12',
    });

    const statuses = await getStatuses(11, () =>
      sendRequest('POST', '/auth/verify', {
        email: createUniqueEmail(),
        code: '123456',
      }),
    );

    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  it('limits unauthenticated requests to a protected route', async () => {
    const sendRequest = createRequestSender(server.url, {
      'x-forwarded-for': '192.0.2.13',
    });

    const statuses = await getStatuses(21, () =>
      sendRequest('GET', '/account'),
    );

    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  it('states when to retry', async () => {
    await getStatuses(2, () => requestCode(server.url, '192.0.2.14'));

    const { headers } = await requestCode(server.url, '192.0.2.14');

    expect(Number(headers.get('retry-after'))).toBeCloseTo(3600, -3);
  });

  it('allows requests again once the window has ended', async () => {
    await getStatuses(3, () => requestCode(server.url, '192.0.2.15'));
    await server.database
      .updateTable('rateLimits')
      .set({ expiresAt: new Date(0) })
      .execute();

    expect((await requestCode(server.url, '192.0.2.15')).status).toBe(204);
  });

  it('shares code limits between server instances', async () => {
    const { DATABASE_URL } = server.dependencies.config;
    const secondInstance = await startLocalServer(
      { ...variables, DATABASE_URL, PORT: '0', LOG_LEVEL: 'silent' },
      { mailSender: server.mailSender },
    );
    await getStatuses(2, () => requestCode(server.url, '192.0.2.16'));

    const { status } = await requestCode(secondInstance.url, '192.0.2.16');
    await secondInstance.close();

    expect(status).toBe(429);
  });
});

describe('without a trusted proxy', () => {
  const server = setUpTestServer(() => ({
    variables: { CLIENT_CODES_PER_HOUR: '2' },
  }));

  it('ignores X-Forwarded-For', async () => {
    const statuses = await getStatuses(3, index =>
      requestCode(server.url, `192.0.2.${index}`),
    );

    expect(statuses).toEqual([204, 204, 429]);
  });
});
