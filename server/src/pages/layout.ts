import type {FastifyReply} from 'fastify';
import {html, Html, type Content} from './html';
import {STYLES} from './styles';

export interface Page {
  /** The window's title and the only h1. */
  title: string;
  /** A line under the title, also given to search engines. */
  lead?: string;
  /** More for the head, such as the page's own styles. */
  head?: Html;
  body: Content;
}

const styles = new Html(`<style>${STYLES}</style>`);

function renderPage({title, lead, head, body}: Page): string {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Guichê</title>
        ${lead && html`<meta name="description" content="${lead}" />`} ${styles}
        ${head}
      </head>
      <body>
        <header>
          <div>
            <a class="brand" href="/">Guichê</a>
            <h1>${title}</h1>
            ${lead && html`<p>${lead}</p>`}
          </div>
        </header>
        <main>${body}</main>
        <footer>
          <a href="/privacidade">Privacidade</a>
          <a href="/excluir-conta">Excluir conta</a>
        </footer>
      </body>
    </html>`.markup;
}

/** Set the status, and any cache-control but no-store, before calling. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  if (!reply.hasHeader('cache-control')) {
    reply.header('cache-control', 'no-store');
  }
  return reply.type('text/html; charset=utf-8').send(renderPage(page));
}
