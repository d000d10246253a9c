import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback. It has no mailbox for unknown@example.com. */
export async function startSmtpServer() {
  const messages: { sender: string; recipients: string[]; text: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'password'
        ? callback(null, { user: username })
        : callback(new Error('Invalid password')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address === 'unknown@example.com'
          ? new Error(`No mailbox ${address}`)
          : null,
      ),
    async onData(stream, { envelope }, callback) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://akin:password@127.0.0.1:${listener.address().port}`,
    listener,
    messages,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
