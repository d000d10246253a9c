import { setUpTestServer } from '../../../../test/server/testServer';

const server = setUpTestServer();
const EMPTY_FINGERPRINT = 'AQ==';

it('counts the songs', async () => {
  expect((await server.sendRequest('GET', '/catalogue')).body).toEqual({
    songCount: 7,
  });
});

it('names a song without a session', async () => {
  const { body } = await server.sendRequest('POST', '/identify', {
    fingerprint: EMPTY_FINGERPRINT,
    durationMs: 10_000,
  });

  expect(body).toEqual({
    status: 'matched',
    title: 'Harbour Air',
    artist: 'Akin',
    recordingId: 'fixed-0',
  });
});

it.each([
  ['text that is not base64', { fingerprint: '???' }],
  ['bytes that are no fingerprint', { fingerprint: 'AAAA' }],
  ['an oversized fingerprint', { fingerprint: 'A'.repeat(20_004) }],
  ['any further field', { title: 'Paper Lanterns' }],
])('returns status 400 for %s', async (_, fields) => {
  const { status } = await server.sendRequest('POST', '/identify', {
    fingerprint: EMPTY_FINGERPRINT,
    durationMs: 10_000,
    ...fields,
  });

  expect(status).toBe(400);
});
