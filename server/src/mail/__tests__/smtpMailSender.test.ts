import { startSmtpServer } from '../../../../test/server/smtpServer';
import { createCodeMessage } from '../../auth/codeMessages';
import { createSmtpMailSender } from '../smtpMailSender';

let smtpServer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
});
afterEach(() => smtpServer.close());

function sendCodeMessage(smtpUrl: string, email: string) {
  return createSmtpMailSender(smtpUrl, 'sign-in@example.com').sendMail(
    createCodeMessage(email, '012345', 'sign_in'),
  );
}

it('delivers a code through an SMTP server', async () => {
  await sendCodeMessage(smtpServer.url, 'ada@example.com');

  expect(smtpServer.messages).toEqual([
    {
      sender: 'sign-in@example.com',
      recipients: ['ada@example.com'],
      text: expect.stringMatching(/^012345\r$/m),
    },
  ]);
});

it('reports a rejected recipient without quoting the address', async () => {
  await expect(
    sendCodeMessage(smtpServer.url, 'unknown@example.com'),
  ).rejects.toMatchObject({
    code: 'undeliverable_email',
    message: 'SMTP command RCPT TO failed with 550',
  });
});

it('reports rejected credentials as unavailable', async () => {
  const smtpUrl = smtpServer.url.replace(':password@', ':wrong@');

  await expect(
    sendCodeMessage(smtpUrl, 'ada@example.com'),
  ).rejects.toMatchObject({ code: 'unavailable' });
});
