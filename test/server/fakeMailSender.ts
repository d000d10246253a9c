import type { MailMessage } from '@akin/server';

/** Records messages instead of sending them. */
export function createFakeMailSender() {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message: MailMessage) {
      messages.push(message);
    },
    /** Returns the code in the latest message to `email`. */
    getLatestCode(email: string) {
      const message = messages.findLast(({ to }) => to === email);
      const code = message?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) {
        throw new Error(`No code was sent to ${email}`);
      }
      return code;
    },
  };
}

/** Returns a well-formed code that differs from `code`. */
export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
