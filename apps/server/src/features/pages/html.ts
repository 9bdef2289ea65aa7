import type { Language } from '@hiking/domain/locale';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

/** HTML in which all text is escaped. */
export interface Markup {
  source: string;
}

const STYLE_SHEET: Markup = {
  source: `
    :root { color-scheme: light dark; --page: #faf9f5; --text: #17211b; --brand: #1f4d36;
      --danger: #c62828; --field: #868f88 }
    @media (prefers-color-scheme: dark) {
      :root { --page: #0f1512; --text: #f1f4ef; --brand: #c9f26b; --danger: #ff7a70 }
    }
    * { box-sizing: border-box }
    body { max-width: 40rem; margin: auto; padding: 2rem 1.25rem; background: var(--page);
      color: var(--text); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere }
    :lang(ko) { word-break: keep-all }
    header, a { color: var(--brand); font-weight: 700 }
    h1 { margin: 0.5rem 0 1rem; font-size: 1.75rem; line-height: 1.25 }
    h2 { margin: 2rem 0 0; font-size: 1.2rem }
    label { display: block; margin-top: 1.5rem; font-weight: 600 }
    input, button { display: block; width: 100%; min-height: 3.25rem; font: inherit }
    input { margin: 0.25rem 0 1rem; padding: 0 1rem; border: 1px solid var(--field);
      border-radius: 12px; font-weight: 400 }
    button { border: 0; border-radius: 2rem; background: var(--brand); color: var(--page);
      font-weight: 700; cursor: pointer }
    button.danger { background: var(--danger) }
    [role='alert'] { color: var(--danger); font-weight: 600 }`,
};

function toSource(value: string | Markup | Markup[]): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(toSource).join('') : value.source;
}

/** A template tag that escapes each interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: (string | Markup | Markup[])[]
): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(toSource)) };
}

export function renderParagraphs(texts: string[]): Markup[] {
  return texts.map((text) => html`<p>${text}</p>`);
}

export function sendPage(reply: FastifyReply, language: Language, title: string, content: Markup) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Hiking Map GPS</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header>Hiking Map GPS</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('cache-control', 'no-store')
    .send(page.source);
}
