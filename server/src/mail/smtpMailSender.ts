import { createTransport } from 'nodemailer';

import { HttpError } from '../http/errors';
import type { MailSender } from './mailSender';

/** Nodemailer's defaults are minutes long, and a user is waiting. */
const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpError {
  readonly code?: string;
  readonly command?: string;
  readonly responseCode?: number;
}

/** Drops the original message, which quotes the recipient's address. */
function convertSmtpError({ code, command, responseCode }: SmtpError): Error {
  const isRecipientRejected =
    command === 'RCPT TO' && responseCode !== undefined && responseCode >= 550;
  return new HttpError(
    isRecipientRejected ? 'undeliverable_email' : 'unavailable',
    `SMTP command ${command} failed with ${responseCode ?? code}`,
  );
}

/** Sends through `smtpUrl`, and requires TLS unless that server is on this machine. */
export function createSmtpMailSender(
  smtpUrl: string,
  senderAddress: string,
): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: 'Akin', address: senderAddress },
        });
      } catch (error) {
        throw convertSmtpError(error as SmtpError);
      }
    },
  };
}
