import { randomUUID } from 'node:crypto';

import { TrackError } from '@akin/engine';
import { sql } from 'kysely';

import {
  createFixedCatalogue,
  FIXED_MATCHES,
} from '../../../../dev/server/fixedCatalogue';
import {
  completeCheck,
  createCheck,
  listUploadedFiles,
  setUpServerWithWorker,
  signInWithBalance,
  waitForBlockedQueries,
} from '../../../../test/server/checkServer';

const server = setUpServerWithWorker();

function replaceCatalogueMethods(methods: object) {
  Object.assign(server.dependencies.catalogue, methods);
}

it('takes one check before the upload', async () => {
  const user = await signInWithBalance(server, 3);

  await createCheck(server, user);

  expect(await user.getAccount()).toMatchObject({ checkBalance: 2 });
});

it('reserves one of 20 concurrent checks with a balance of 1', async () => {
  const user = await signInWithBalance(server, 1);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () =>
      user.sendRequest('POST', '/catalogue/checks', { trackId: randomUUID() }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(19).fill(402),
  ]);
});

it('charges concurrent retries for one track once', async () => {
  const user = await signInWithBalance(server, 5);

  const checks = await Promise.all(
    [1, 2, 3].map(() => createCheck(server, user, 'track')),
  );

  expect(new Set(checks.map(({ id }) => id)).size).toBe(1);
  expect(await user.getAccount()).toMatchObject({ checkBalance: 4 });
});

it('returns the results of a search and keeps the charge', async () => {
  const user = await signInWithBalance(server, 1);

  const { status, results } = await completeCheck(server, user);

  expect(status).toBe('done');
  expect(results).toHaveLength(FIXED_MATCHES.length);
  expect(results[0]).toEqual({
    title: 'Harbour Air',
    artist: 'Akin',
    similarity: 78,
    externalId: 'fixed-0',
    previewUrl: expect.stringMatching(/^\/catalogue\//),
  });
  expect(await user.getAccount()).toMatchObject({ checkBalance: 0 });
});

it('deletes the audio after a successful search', async () => {
  await completeCheck(server, await signInWithBalance(server, 1));

  expect(listUploadedFiles(server)).toEqual([]);
});

it.each([
  ['search_failed', createFixedCatalogue({ isFailing: true })],
  ['empty_catalogue', { countSongs: async () => 0 }],
  ['no_music', { searchSongs: async () => [] }],
  [
    'unreadable_audio',
    {
      searchSongs: () =>
        Promise.reject(new TrackError('unreadable', 'Not audio')),
    },
  ],
])(
  'refunds the check and deletes the audio for %s',
  async (refundReason, methods) => {
    replaceCatalogueMethods(methods);
    const user = await signInWithBalance(server, 1);

    const check = await completeCheck(server, user);

    expect(check).toMatchObject({
      status: 'refunded',
      refundReason,
      results: [],
    });
    expect(await user.getAccount()).toMatchObject({ checkBalance: 1 });
    expect(listUploadedFiles(server)).toEqual([]);
  },
);

it('spends the allowance before pack checks', async () => {
  const user = await signInWithBalance(server, 10);
  await user.buyProduct('creator');

  await completeCheck(server, user);

  expect(await user.getAccount()).toMatchObject({
    allowanceUsed: 1,
    checkBalance: 39,
  });
});

it('refunds a pack check to the pack after a plan has started', async () => {
  replaceCatalogueMethods(createFixedCatalogue({ isFailing: true }));
  const user = await signInWithBalance(server, 1);
  const check = await createCheck(server, user);
  await user.buyProduct('creator');
  await server.reserveChecks(user.userId, 1);

  await check.uploadAudio();
  await check.waitForEnd();

  expect(await user.getAccount()).toMatchObject({
    allowanceUsed: 1,
    checkBalance: 30,
  });
});

it('refunds an abandoned check once, however many requests find it expired', async () => {
  const user = await signInWithBalance(server, 1);
  const check = await createCheck(server, user);
  await check.expireCheck();

  const [expiredCheck] = await Promise.all([1, 2, 3, 4, 5].map(check.getCheck));

  expect(expiredCheck).toMatchObject({
    status: 'refunded',
    refundReason: 'upload_incomplete',
  });
  expect(await user.getAccount()).toMatchObject({ checkBalance: 1 });
});

it('spends the check of an expired reservation that no worker has refunded', async () => {
  const user = await signInWithBalance(server, 1);
  await (await createCheck(server, user)).expireCheck();

  const { status } = await user.sendRequest('POST', '/catalogue/checks', {
    trackId: randomUUID(),
  });

  expect(status).toBe(200);
});

it('does not deadlock when the account is deleted during a refund', async () => {
  const user = await signInWithBalance(server, 1);
  const check = await createCheck(server, user);
  const blockingTransaction = await server.database
    .startTransaction()
    .execute();
  await sql`select from catalogue_checks where id = ${check.id} for update`.execute(
    blockingTransaction,
  );

  const refund = user.sendRequest('DELETE', check.path);
  await waitForBlockedQueries(server.database, 1);
  const deletion = user.sendRequest('DELETE', '/account');
  await waitForBlockedQueries(server.database, 2);
  await blockingTransaction.commit().execute();

  expect([(await refund).status, (await deletion).status]).toEqual([204, 204]);
});

describe('deleting a check', () => {
  it('refunds an unfinished check', async () => {
    const user = await signInWithBalance(server, 1);
    const { path } = await createCheck(server, user);

    await user.sendRequest('DELETE', path);

    expect(await user.getAccount()).toMatchObject({ checkBalance: 1 });
  });

  it.each([
    { status: 'done', isFailing: false, checkBalance: 0 },
    { status: 'refunded', isFailing: true, checkBalance: 1 },
  ])(
    'leaves the balance of a $status check',
    async ({ isFailing, checkBalance }) => {
      replaceCatalogueMethods(createFixedCatalogue({ isFailing }));
      const user = await signInWithBalance(server, 1);
      const { id } = await completeCheck(server, user);

      await user.sendRequest('DELETE', `/catalogue/checks/${id}`);

      expect(await user.getAccount()).toMatchObject({ checkBalance });
    },
  );

  it('ignores the check of another account', async () => {
    const check = await createCheck(server, await signInWithBalance(server, 1));

    await (await server.signIn()).sendRequest('DELETE', check.path);

    expect(await check.getCheck()).toMatchObject({ status: 'pending' });
  });
});

it.each([
  ['GET', ''],
  ['GET', '/previews/0'],
  ['PUT', '/audio'],
])(
  'returns status 404 to another account for %s /catalogue/checks/:id%s',
  async (method, suffix) => {
    const { id } = await completeCheck(
      server,
      await signInWithBalance(server, 1),
    );
    const otherUser = await server.signIn();

    const { status } = await otherUser.sendRequest(
      method,
      `/catalogue/checks/${id}${suffix}`,
    );

    expect(status).toBe(404);
  },
);
