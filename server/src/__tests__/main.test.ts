import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { createReceipt } from '../../../test/server/receipts';
import { startSmtpServer } from '../../../test/server/smtpServer';
import { createRequestSender } from '../../../test/server/testServer';
import { spawnServer, waitForServerUrl } from '../../benchmark/serverProcess';
import { createTemporaryDatabase } from '../database/provisioning';

it('exits with status 1 and names a missing variable', async () => {
  const child = spawnServer({ DATABASE_URL: '' });

  const [errorOutput, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect(errorOutput).toContain('DATABASE_URL: Required');
  expect(exitCode).toBe(1);
});

describe('with a database and an SMTP server', () => {
  let database;
  let smtpServer;
  let child;
  let url;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    smtpServer = await startSmtpServer();
    child = spawnServer({
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
    });
    url = await waitForServerUrl(child);
  });
  afterEach(async () => {
    child?.kill('SIGKILL');
    await smtpServer?.close();
    await database?.drop();
  });

  it("grants nothing for the fake store's receipts", async () => {
    const email = 'ada@example.com';
    await createRequestSender(url)('POST', '/auth/request', { email });
    const [code] = smtpServer.messages[0].text.match(/^\d{6}/m);
    const { body } = await createRequestSender(url)('POST', '/auth/verify', {
      email,
      code,
    });
    const sendRequest = createRequestSender(url, {
      authorization: `Bearer ${body.token}`,
    });

    await sendRequest('POST', '/purchases', createReceipt('pack10'));

    expect((await sendRequest('GET', '/account')).body).toMatchObject({
      email,
      checkBalance: 0,
    });
  });

  it('finishes a running request on SIGTERM and exits with status 0', async () => {
    const exitEvent = once(child, 'exit');
    smtpServer.listener.once('connection', () => child.kill('SIGTERM'));

    const response = await createRequestSender(url)('POST', '/auth/request', {
      email: 'ada@example.com',
    });

    expect(response.status).toBe(204);
    expect(await exitEvent).toEqual([0, null]);
  });
});
