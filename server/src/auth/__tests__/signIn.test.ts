import { sql } from 'kysely';

import { dumpDatabase } from '../../../../test/server/dumpDatabase';
import { createWrongCode } from '../../../../test/server/fakeMailSender';
import {
  createUniqueEmail,
  setUpTestServer,
} from '../../../../test/server/testServer';

const server = setUpTestServer();

async function requestCode(email = createUniqueEmail()) {
  await server.sendRequest('POST', '/auth/request', { email });
  return { email, code: server.mailSender.getLatestCode(email) };
}

function verifyCode(email: string, code: string) {
  return server.sendRequest('POST', '/auth/verify', { email, code });
}

function sendWrongCodes(email: string, code: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      verifyCode(email, createWrongCode(code)),
    ),
  );
}

async function advanceCodeAge(minutes: number) {
  await sql`update one_time_codes set expires_at = expires_at - make_interval(mins => ${minutes})`.execute(
    server.database,
  );
}

describe('codes', () => {
  it('creates an empty account at the first sign-in', async () => {
    const { email, code } = await requestCode();

    const { body } = await verifyCode(email, code);

    expect(body.account).toMatchObject({
      email,
      plan: 'none',
      checkBalance: 0,
    });
  });

  it('ignores letter case and spaces in the address and the code', async () => {
    const { userId } = await server.signIn('ada@example.com');
    await server.sendRequest('POST', '/auth/request', {
      email: ' Ada@Example.com ',
    });
    const code = server.mailSender.getLatestCode('ada@example.com');

    const { body } = await verifyCode(
      'ADA@example.com\n',
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(body.account.userId).toBe(userId);
  });

  it('returns status 400 for an invalid address', async () => {
    const response = await server.sendRequest('POST', '/auth/request', {
      email: 'ada',
    });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  it('returns status 401 for a wrong code', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode(email, createWrongCode(code));

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it.each([
    [9, 200],
    [10, 401],
  ])(
    'answers a code that is %i minutes old with status %i',
    async (minutes, expectedStatus) => {
      const { email, code } = await requestCode();
      await advanceCodeAge(minutes);

      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('accepts a code once, even from concurrent requests', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode(email, code)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it('rejects the code of another address', async () => {
    const { code } = await requestCode();

    expect((await verifyCode(createUniqueEmail(), code)).status).toBe(401);
  });

  it('accepts the right code at the fifth attempt', async () => {
    const { email, code } = await requestCode();
    await sendWrongCodes(email, code, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('rejects the right code after five wrong ones', async () => {
    const { email, code } = await requestCode();
    await sendWrongCodes(email, code, 5);

    expect((await verifyCode(email, code)).body.code).toBe('too_many_attempts');
  });

  it('counts every one of 50 concurrent wrong codes', async () => {
    const { email, code } = await requestCode();

    const responses = await sendWrongCodes(email, code, 50);

    // The fifth attempt and all later ones report the lock.
    const lockedResponses = responses.filter(
      ({ body }) => body.code === 'too_many_attempts',
    );
    expect(lockedResponses).toHaveLength(46);
  });

  it('allows new attempts with a new code', async () => {
    const { email, code: lockedCode } = await requestCode();
    await sendWrongCodes(email, lockedCode, 5);

    const { code } = await requestCode(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('responds alike whether or not an account exists', async () => {
    async function getResponses(email: string) {
      const withoutCode = await verifyCode(email, '123456');
      const request = await server.sendRequest('POST', '/auth/request', {
        email,
      });
      const [wrongCode] = await sendWrongCodes(
        email,
        server.mailSender.getLatestCode(email),
        1,
      );
      return [withoutCode, request, wrongCode].map(({ status, body }) => [
        status,
        body,
      ]);
    }
    const { email } = await server.signIn();

    expect(await getResponses(email)).toEqual(
      await getResponses(createUniqueEmail()),
    );
  });

  it('stores a code only as a hash', async () => {
    const { code } = await requestCode();

    expect(await dumpDatabase(server.database, 'one_time_codes')).not.toContain(
      code,
    );
  });
});

describe('sessions', () => {
  it.each([
    ['GET', '/account'],
    ['DELETE', '/account'],
    ['POST', '/purchases'],
    ['POST', '/purchases/restore'],
  ])('returns status 401 for %s %s without a token', async (method, path) => {
    expect(await server.sendRequest(method, path)).toMatchObject({
      status: 401,
      body: { code: 'invalid_session' },
    });
  });

  it('stores a token only as a hash', async () => {
    const { token } = await server.signIn();

    expect(await dumpDatabase(server.database)).not.toContain(token);
  });

  it('revokes only the session that signs out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);

    await phone.sendRequest('DELETE', '/auth/session');

    expect((await phone.sendRequest('GET', '/account')).status).toBe(401);
    expect((await tablet.sendRequest('GET', '/account')).status).toBe(200);
  });

  it('returns status 401 for an expired session', async () => {
    const user = await server.signIn();
    await server.expireSessions(user.userId);

    expect((await user.sendRequest('GET', '/account')).status).toBe(401);
  });
});
