import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --foreground: #000; --background: #fff; --secondary: #666; }
  @media (prefers-color-scheme: dark) {
    :root { --foreground: #fff; --background: #000; --secondary: #999; }
  }
  * { box-sizing: border-box; }
  body {
    max-width: 36rem; margin: 0 auto; padding: 48px 24px; overflow-wrap: anywhere;
    font: 1.0625rem/1.5 Georgia, serif; color: var(--foreground); background: var(--background);
  }
  h1 { margin: 8px 0 24px; font-size: 2rem; font-weight: normal; line-height: 1.2; }
  header, h2, label, nav {
    font: 0.75rem/1.5 ui-monospace, monospace; letter-spacing: 0.12em;
    text-transform: uppercase; color: var(--secondary);
  }
  h2, label { display: block; margin: 24px 0 4px; }
  p { margin: 0 0 16px; }
  a { color: inherit; }
  input, button {
    width: 100%; min-height: 52px; margin-bottom: 16px; padding: 0 16px; font: inherit;
    border: 1px solid var(--foreground); border-radius: 0; color: inherit; background: none;
  }
  button { color: var(--background); background: var(--foreground); cursor: pointer; }
  [role='alert'] { padding-left: 16px; border-left: 2px solid; }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 48px; border-top: 1px solid; }
  nav a { padding: 16px 0; }
`;

/** Sends an HTML page. The caller escapes the text inside `bodyHtml`. */
export function sendPage(
  reply: FastifyReply,
  title: string,
  bodyHtml: string,
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Akin</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>Akin</header>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    <nav>
      <a href="privacy">Privacy</a>
      <a href="terms">Terms</a>
      <a href="delete-account">Delete account</a>
    </nav>
  </body>
</html>`);
}
