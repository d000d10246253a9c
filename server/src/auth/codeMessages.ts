import type { MailMessage } from '../mail/mailSender';

/** A code works only for the purpose that its message states. */
export type CodePurpose = 'sign_in' | 'delete_account';

const ACTIONS: Record<CodePurpose, string> = {
  sign_in: 'sign in to Akin',
  delete_account: 'delete your Akin account',
};

export function createCodeMessage(
  email: string,
  code: string,
  purpose: CodePurpose,
): MailMessage {
  return {
    to: email,
    subject: `Your code to ${ACTIONS[purpose]}`,
    text: [
      `Enter this code to ${ACTIONS[purpose]}:`,
      code,
      'It works once, for ten minutes. If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
