import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { startWorker } from '@akin/server';
import { sql, type Kysely } from 'kysely';

import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from './testServer';

/** Like `setUpTestServer`, with a job worker. Spies on its catalogue last for one test. */
export function setUpServerWithWorker(
  getOptions: () => TestServerOptions = () => ({}),
) {
  const server = {} as TestServer;
  let worker: Awaited<ReturnType<typeof startWorker>>;
  let catalogueMethods: object;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(getOptions()));
    catalogueMethods = { ...server.dependencies.catalogue };
    worker = await startWorker(server.dependencies);
  });
  afterEach(() => {
    Object.assign(server.dependencies.catalogue, catalogueMethods);
  });
  afterAll(async () => {
    await worker?.stop();
    await server.close?.();
  });
  return server;
}

/** Signs in a new account that has bought a pack of 10 and spent all but `checkBalance`. */
export async function signInWithBalance(
  server: TestServer,
  checkBalance: number,
) {
  const user = await server.signIn();
  await user.buyProduct('pack10');
  await server.reserveChecks(user.userId, 10 - checkBalance);
  return user;
}

/** Holds every search until the returned function is called. */
export function suspendSearches({ dependencies: { catalogue } }: TestServer) {
  const { searchSongs } = catalogue;
  let resumeSearches = () => {};
  const resumption = new Promise<void>(resolve => (resumeSearches = resolve));
  catalogue.searchSongs = audioPath =>
    resumption.then(() => searchSongs(audioPath));
  return resumeSearches;
}

export function listUploadedFiles(server: TestServer) {
  return [...readdirSync(server.dependencies.config.UPLOAD_DIRECTORY)];
}

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  while (!(await isSatisfied())) {
    await delay(20);
  }
}

/** Waits until `queryCount` queries in `database` are waiting for a lock. */
export function waitForBlockedQueries<Tables>(
  database: Kysely<Tables>,
  queryCount: number,
) {
  return waitUntil(async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    return rows.length >= queryCount;
  });
}

/** Reserves a check over HTTP and returns a client of it. */
export async function createCheck(
  server: TestServer,
  user: TestUser,
  trackId: string = randomUUID(),
) {
  const { id } = (
    await user.sendRequest('POST', '/catalogue/checks', { trackId })
  ).body;
  const path = `/catalogue/checks/${id}`;
  const getCheck = async () => (await user.sendRequest('GET', path)).body;

  return {
    id,
    path,
    getCheck,
    uploadAudio: (
      body: BodyInit = Buffer.from('audio'),
      signal?: AbortSignal,
    ) =>
      fetch(`${server.url}${path}/audio`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${user.token}` },
        body,
        duplex: 'half',
        signal,
      }),
    async waitForEnd() {
      await waitUntil(async () =>
        ['done', 'refunded'].includes((await getCheck()).status),
      );
      return getCheck();
    },
    async expireCheck() {
      await server.database
        .updateTable('catalogueChecks')
        .set({ expiresAt: new Date(0) })
        .where('id', '=', id)
        .execute();
    },
  };
}

/** Takes a new check from its reservation to its end, and returns it. */
export async function completeCheck(
  server: TestServer,
  user: TestUser,
  audio?: BodyInit,
) {
  const check = await createCheck(server, user);
  await check.uploadAudio(audio);
  return check.waitForEnd();
}
