import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import {
  createCheck,
  listUploadedFiles,
  signInWithBalance,
  waitUntil,
} from '../../../../test/server/checkServer';
import {
  setUpTestServer,
  type TestUser,
} from '../../../../test/server/testServer';
import { startWorker } from '../../jobs/startWorker';
import { runSearch } from '../runSearch';
import { deleteOrphanedUploadFiles, getUploadPath } from '../uploadFiles';

const MAX_UPLOAD_BYTES = 200_000;

// It has no worker, so an uploaded check stays in the searching status.
const server = setUpTestServer(() => ({
  variables: { MAX_UPLOAD_BYTES: String(MAX_UPLOAD_BYTES) },
}));
let user: TestUser;
let check: Awaited<ReturnType<typeof createCheck>>;

beforeEach(async () => {
  user = await signInWithBalance(server, 1);
  check = await createCheck(server, user);
});
afterEach(() => {
  for (const fileName of listUploadedFiles(server)) {
    rmSync(path.join(server.dependencies.config.UPLOAD_DIRECTORY, fileName));
  }
});

/** A chunked body that sends `byteCount` bytes and never ends. */
function createStalledBody(byteCount: number) {
  return new ReadableStream({
    start: controller => controller.enqueue(randomBytes(byteCount)),
  });
}

/** Sends no body, because writing to the connection that the server closes could hide its response. */
async function sendUploadHeaders(contentLength: number) {
  const upload = request(`${server.url}${check.path}/audio`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-length': contentLength,
    },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  await text(response);
  return { status: response.statusCode };
}

function waitForUploadedBytes(byteCount: number) {
  const { UPLOAD_DIRECTORY } = server.dependencies.config;
  return waitUntil(() =>
    listUploadedFiles(server).some(
      fileName =>
        statSync(path.join(UPLOAD_DIRECTORY, fileName)).size === byteCount,
    ),
  );
}

async function interruptUpload() {
  const controller = new AbortController();
  const upload = check.uploadAudio(createStalledBody(1000), controller.signal);
  await waitForUploadedBytes(1000);
  controller.abort();
  await expect(upload).rejects.toThrow();
  await waitUntil(() => listUploadedFiles(server).length === 0);
}

function readUpload() {
  return readFileSync(getUploadPath(server.dependencies.config, check.id));
}

it('stores a body of the maximum size unchanged', async () => {
  const audio = randomBytes(MAX_UPLOAD_BYTES);

  await check.uploadAudio(audio);

  expect(readUpload().equals(audio)).toBe(true);
});

it('keeps the first audio when an upload is repeated', async () => {
  await check.uploadAudio('first');

  await check.uploadAudio('second');

  expect(readUpload().toString()).toBe('first');
});

it.each([
  ['declared', () => sendUploadHeaders(MAX_UPLOAD_BYTES + 1)],
  ['chunked', () => check.uploadAudio(createStalledBody(MAX_UPLOAD_BYTES + 1))],
])('refunds an oversized %s body with status 413', async (_, sendUpload) => {
  const { status } = await sendUpload();

  expect(status).toBe(413);
  expect(await check.getCheck()).toMatchObject({
    refundReason: 'upload_too_large',
  });
  expect(listUploadedFiles(server)).toEqual([]);
});

it.each([
  ['its check is deleted', () => user.sendRequest('DELETE', check.path)],
  ['its account is deleted', () => user.sendRequest('DELETE', '/account')],
  ['its check expires', () => check.expireCheck().then(check.getCheck)],
  ['a retry replaces it', () => check.uploadAudio()],
])('stops a running upload when %s', async (_, cancelUpload) => {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const upload = check.uploadAudio(readable);
  await writer.write(randomBytes(1000));
  await waitForUploadedBytes(1000);
  await cancelUpload();

  await writer.write(randomBytes(1000));

  expect((await upload).status).toBe(400);
});

it('accepts the audio after an interrupted upload', async () => {
  await interruptUpload();

  const response = await check.uploadAudio();

  expect(await response.json()).toMatchObject({ status: 'searching' });
});

it('refunds an interrupted upload when it expires', async () => {
  await interruptUpload();

  await check.expireCheck();

  expect(await check.getCheck()).toMatchObject({
    refundReason: 'upload_incomplete',
  });
});

it('reports a failed search, not unreadable audio, when the worker cannot find the upload', async () => {
  await check.uploadAudio();
  rmSync(getUploadPath(server.dependencies.config, check.id));

  await runSearch(server.dependencies, check.id);

  expect(await check.getCheck()).toMatchObject({
    refundReason: 'search_failed',
  });
});

it('discards results that arrive after the timeout was refunded', async () => {
  const { catalogue } = server.dependencies;
  const matches = await catalogue.searchSongs('');
  jest.spyOn(catalogue, 'searchSongs').mockImplementationOnce(async () => {
    await check.expireCheck();
    await check.waitForEnd();
    return matches;
  });
  await check.uploadAudio();

  await runSearch(server.dependencies, check.id);

  expect(await check.getCheck()).toMatchObject({
    refundReason: 'search_timeout',
    results: [],
  });
});

it('refunds the check and deletes the audio after the worker is killed during the search', async () => {
  const { DATABASE_URL, UPLOAD_DIRECTORY } = server.dependencies.config;
  await server.database
    .deleteFrom('catalogueChecks')
    .where('id', '!=', check.id)
    .execute();
  await check.uploadAudio();
  const child = spawn(
    process.execPath,
    [
      '--import',
      'tsx',
      require.resolve('../../../../test/server/hangingWorker'),
    ],
    {
      env: { ...process.env, DATABASE_URL, UPLOAD_DIRECTORY },
    },
  );
  await once(child.stdout, 'data');
  child.kill('SIGKILL');
  await once(child, 'exit');

  await check.expireCheck();
  const worker = await startWorker(server.dependencies);
  await worker.addJob('refund_expired_checks');
  await waitUntil(async () => (await user.getAccount()).checkBalance === 1);
  await worker.stop();

  expect(listUploadedFiles(server)).toEqual([]);
  expect(await check.getCheck()).toMatchObject({
    status: 'refunded',
    refundReason: 'search_timeout',
  });
});

it('deletes the check and its audio with the account', async () => {
  await check.uploadAudio();

  await user.sendRequest('DELETE', '/account');

  expect(listUploadedFiles(server)).toEqual([]);
  expect(
    await server.database.selectFrom('catalogueChecks').select('id').execute(),
  ).not.toContainEqual({ id: check.id });
});

it('deletes only the uploads that no unfinished check owns', async () => {
  const { config } = server.dependencies;
  await check.uploadAudio();
  writeFileSync(getUploadPath(config, 'deleted-check'), 'audio');
  writeFileSync(path.join(config.UPLOAD_DIRECTORY, 'notes.txt'), 'text');

  await deleteOrphanedUploadFiles(server.dependencies);

  expect(listUploadedFiles(server)).toEqual([
    `${check.id}.akin-upload`,
    'notes.txt',
  ]);
});
