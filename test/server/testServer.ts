import { randomUUID } from 'node:crypto';

import type { ProductId, PurchaseRequest } from '@akin/protocol';
import { createTemporaryDatabase, type Dependencies } from '@akin/server';

import { startLocalServer } from '../../dev/server/startLocalServer';
import { reserveCheck } from '../../server/src/ledger/ledger';
import { createFakeMailSender } from './fakeMailSender';
import { createReceipt } from './receipts';

export interface TestServerOptions {
  /** Environment variables. */
  variables?: Record<string, string>;
  overrides?: Partial<Dependencies>;
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a function that sends JSON to the server at `url`. */
export function createRequestSender(
  url: string,
  headers: Record<string, string> = {},
) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...headers,
        ...(body ? { 'content-type': 'application/json' } : {}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
}

/** Starts the real server on a free port and a new database, with fake mail and store. */
export async function startTestServer({
  variables,
  overrides,
}: TestServerOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const mailSender = createFakeMailSender();
  const server = await startLocalServer(
    {
      DATABASE_URL: temporaryDatabase.url,
      PORT: '0',
      LOG_LEVEL: 'silent',
      CLIENT_REQUESTS_PER_MINUTE: '1000000',
      CLIENT_CODES_PER_HOUR: '1000000',
      ...variables,
    },
    { mailSender, ...overrides },
  );
  const { database } = server.dependencies;
  const sendRequest = createRequestSender(server.url);

  /** Signs in over HTTP and returns a client of that account. */
  async function signIn(email = createUniqueEmail()) {
    await sendRequest('POST', '/auth/request', { email });
    const { body } = await sendRequest('POST', '/auth/verify', {
      email,
      code: mailSender.getLatestCode(email),
    });
    const token: string = body.token;
    const userId: string = body.account.userId;
    const sendAsUser = createRequestSender(server.url, {
      authorization: `Bearer ${token}`,
    });
    const submitReceipt = async (receipt: PurchaseRequest) =>
      (await sendAsUser('POST', '/purchases', receipt)).body;
    return {
      email,
      userId,
      token,
      sendRequest: sendAsUser,
      getAccount: async () => (await sendAsUser('GET', '/account')).body,
      submitReceipt,
      /** Pays in the fake store and returns the granted receipt. */
      async buyProduct(productId: ProductId) {
        const receipt = createReceipt(productId, { userId });
        await submitReceipt(receipt);
        return receipt;
      },
    };
  }

  return {
    url: server.url,
    dependencies: server.dependencies,
    database,
    mailSender,
    sendRequest,
    signIn,
    async expireSessions(userId: string) {
      await database
        .updateTable('sessions')
        .set({ expiresAt: new Date(0) })
        .where('accountId', '=', userId)
        .execute();
    },
    /** Spends checks through the ledger and returns the reservation ids. */
    reserveChecks: (userId: string, checkCount: number) =>
      Promise.all(
        Array.from({ length: checkCount }, () =>
          database
            .transaction()
            .execute(transaction => reserveCheck(transaction, userId)),
        ),
      ),
    async close() {
      await server.close();
      await temporaryDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/**
 * Runs one server for the enclosing suite. The returned object is filled in by
 * `beforeAll`, which also calls `getOptions`. Tests stay independent by using
 * separate accounts.
 */
export function setUpTestServer(
  getOptions: () => TestServerOptions = () => ({}),
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(getOptions()));
  });
  afterAll(() => server.close?.());
  return server;
}
