import { DISCLAIMER } from '@akin/engine';
import {
  PRIVACY_CLAUSES,
  TERMS_CLAUSES,
  type LegalClause,
} from '@akin/protocol';
import escapeHtml from 'escape-html';

import type { RoutePlugin } from '../http/routePlugin';
import { sendPage } from './sendPage';

function renderClauses(clauses: readonly LegalClause[]): string {
  return clauses
    .map(
      ({ topic, text }) =>
        `<h2>${escapeHtml(topic)}</h2><p>${escapeHtml(text)}</p>`,
    )
    .join('');
}

/** The privacy policy and terms that the store listings link to. */
export const legalPageRoutes: RoutePlugin = async (server, { config }) => {
  const contactClause = {
    topic: 'Contact',
    text: `Write to ${config.SUPPORT_EMAIL} with any question or request.`,
  };
  const scoreClause = { topic: 'The score', text: DISCLAIMER };

  server.get('/privacy', { schema: { hide: true } }, (_request, reply) =>
    sendPage(
      reply,
      'Privacy policy',
      renderClauses([...PRIVACY_CLAUSES, contactClause]),
    ),
  );

  server.get('/terms', { schema: { hide: true } }, (_request, reply) =>
    sendPage(
      reply,
      'Terms of use',
      renderClauses([scoreClause, ...TERMS_CLAUSES, contactClause]),
    ),
  );
};
