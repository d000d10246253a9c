import { codeSchema, emailSchema, type ErrorCode } from '@akin/protocol';
import formBody from '@fastify/formbody';
import escapeHtml from 'escape-html';
import { z } from 'zod';

import { deleteAccount } from '../account/accounts';
import { consumeCode, sendCode } from '../auth/oneTimeCodes';
import { HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/routePlugin';
import { sendPage } from './sendPage';

const TITLE = 'Delete your account';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  undeliverable_email: 'We could not send email to that address.',
  invalid_code: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one.',
  rate_limited: 'Too many requests. Try again later.',
};

const formSchema = z.object({
  email: z.string(),
  code: z.string().optional(),
});

const CONFIRMATION_HTML = `
  <p>Akin no longer holds an account or a purchase history for that address.</p>
  <p>If you had a plan, cancel it in the App Store or Google Play. To remove your
  songs and comparisons, choose “Delete my data” in the app or uninstall it.</p>`;

function renderAlert(message?: string): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : '';
}

function renderEmailForm(email: string, errorMessage?: string): string {
  return `
    <p>This deletes your Akin account, its purchase history and any unused checks.
    It cannot be undone. We keep only an anonymous marker for each receipt.</p>
    <p>A Creator or Studio plan keeps billing until you cancel it in the store.</p>
    <form method="post">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="email" required
        value="${escapeHtml(email)}">
      ${renderAlert(errorMessage)}
      <button>Send a code</button>
    </form>`;
}

function renderCodeForm(email: string, errorMessage?: string): string {
  return `
    <p>We sent six digits to ${escapeHtml(email)}. They work for ten minutes.</p>
    <form method="post">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
      ${renderAlert(errorMessage)}
      <button>Delete my account</button>
    </form>
    <p><a href="delete-account">Ask for a new code</a></p>`;
}

/** Account deletion without the app, which Google Play requires. */
export const deletionPageRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(formBody);

  server.get('/delete-account', { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, TITLE, renderEmailForm('')),
  );

  server.post(
    '/delete-account',
    { schema: { hide: true, body: formSchema } },
    async ({ body, ip, log }, reply) => {
      const { data: email } = emailSchema.safeParse(body.email);
      if (!email) {
        const form = renderEmailForm(
          body.email,
          'Enter a valid email address.',
        );
        return sendPage(reply.code(400), TITLE, form);
      }
      const { data: code } = codeSchema.safeParse(body.code);
      if (body.code !== undefined && !code) {
        const form = renderCodeForm(email, 'Enter the six digits.');
        return sendPage(reply.code(400), TITLE, form);
      }

      const request = {
        email,
        purpose: 'delete_account',
        clientIp: ip,
      } as const;
      try {
        if (!code) {
          await sendCode(dependencies, request);
          return sendPage(reply, TITLE, renderCodeForm(email));
        }
        await consumeCode(dependencies, request, code);
        await deleteAccount(dependencies, { email });
        return sendPage(reply, 'Account deleted', CONFIRMATION_HTML);
      } catch (error) {
        const renderForm = code ? renderCodeForm : renderEmailForm;
        if (error instanceof HttpError && error.code in ERROR_MESSAGES) {
          const form = renderForm(email, ERROR_MESSAGES[error.code]);
          return sendPage(reply.code(error.statusCode), TITLE, form);
        }
        log.error({ err: error }, 'Deletion request failed');
        const form = renderForm(email, 'Something went wrong. Try again soon.');
        return sendPage(reply.code(503), TITLE, form);
      }
    },
  );
};
