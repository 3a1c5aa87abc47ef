import {MAX_QUERY_LENGTH} from '@guiche/core/api/charter';
import {charterPath} from '@guiche/core/charter/links';
import {summaryOf} from '@guiche/core/charter/rich-text';
import type {CharterService} from '@guiche/core/charter/schema';
import type {Findings} from '@guiche/core/charter/search/search';
import {categoriesOf, contactChannels} from '@guiche/core/charter/services';
import {html, type Content, type Html} from '../../pages/html';
import type {Page} from '../../pages/layout';
import type {Edition} from '../shelf';
import {
  card,
  channelList,
  CHARTER_STYLES,
  cityName,
  updatedNote,
} from './parts';

export interface Listing {
  ibgeCode: string;
  q: string;
  assunto: string;
  pagina: number;
}

const PAGE_SIZE = 100;

function addressOf({ibgeCode, q, assunto, pagina}: Listing): string {
  const given = Object.entries({
    q,
    assunto,
    pagina: pagina > 1 ? String(pagina) : '',
  });
  const query = new URLSearchParams(given.filter(([, value]) => value));
  return charterPath(ibgeCode) + (query.size > 0 ? `?${query}` : '');
}

function searchForm({ibgeCode, q}: Listing): Html {
  return html`<form
    class="card"
    role="search"
    action="${charterPath(ibgeCode)}">
    <label for="q">Do que você precisa?</label>
    <input
      id="q"
      name="q"
      type="search"
      value="${q}"
      maxlength="${MAX_QUERY_LENGTH}" />
    <button>Buscar</button>
  </form>`;
}

function categoryLinks(listing: Listing, services: CharterService[]): Content {
  const names = categoriesOf(services).map(({name}) => name);
  if (names.length === 0 && !listing.q) return null;
  const links = ['', ...names].map(assunto => {
    const address = addressOf({...listing, q: '', assunto, pagina: 1});
    const current =
      !listing.q && assunto === listing.assunto && html`aria-current="page"`;
    return html`<a href="${address}" ${current}>${assunto || 'Todos'}</a>`;
  });
  return html`<nav aria-label="Assuntos">${links}</nav>`;
}

function serviceList(
  services: CharterService[],
  {ibgeCode}: Listing,
  findings?: Findings,
): Html {
  const marked = (text: string): Content =>
    findings
      ?.highlight(text)
      .map(piece =>
        piece.matched ? html`<mark>${piece.text}</mark>` : piece.text,
      ) ?? text;
  const items = services.map(
    ({id, title, description}) =>
      html`<li>
        <a href="${charterPath(ibgeCode, id)}">${marked(title)}</a>
        <p class="muted">${marked(summaryOf(description))}</p>
      </li>`,
  );
  return html`<ul class="plain">
    ${items}
  </ul>`;
}

function pager(listing: Listing, pages: number): Content {
  const link = (pagina: number, text: string): Content =>
    pagina >= 1 &&
    pagina <= pages &&
    html`<a href="${addressOf({...listing, pagina})}">${text}</a>`;
  const links = [
    link(listing.pagina - 1, 'Página anterior'),
    link(listing.pagina + 1, 'Próxima página'),
  ];
  return pages > 1 && html`<nav aria-label="Páginas">${links}</nav>`;
}

function results(
  services: CharterService[],
  listing: Listing,
  findings?: Findings,
): Content {
  const pages = Math.ceil(services.length / PAGE_SIZE);
  const pagina = Math.min(listing.pagina, pages);
  const shown = services.slice((pagina - 1) * PAGE_SIZE, pagina * PAGE_SIZE);
  const count =
    services.length === 1 ? '1 serviço' : `${services.length} serviços`;
  const heading = pages > 1 ? `${count}, página ${pagina} de ${pages}` : count;
  return [
    card(heading, serviceList(shown, listing, findings)),
    pager({...listing, pagina}, pages),
  ];
}

function nothing(
  listing: Listing,
  suggestions: CharterService[] = [],
): Content {
  return [
    card(
      'Nenhum serviço encontrado',
      html`<p>Tente outras palavras ou fale com a prefeitura.</p>`,
    ),
    suggestions.length > 0 &&
      card('Talvez você procure', serviceList(suggestions, listing)),
  ];
}

export async function listPage(
  edition: Edition,
  listing: Listing,
): Promise<Page> {
  const {charter} = edition;
  const findings = listing.q ? await edition.find(listing.q) : undefined;
  const services =
    findings?.services ??
    edition.services.filter(
      ({category}) => !listing.assunto || category === listing.assunto,
    );
  const contacts = contactChannels(charter.city.contacts);
  const categories = categoryLinks(listing, edition.services);
  return {
    title: `Carta de Serviços de ${cityName(charter)}`,
    lead: 'O que a prefeitura oferece, como pedir e em quanto tempo.',
    head: CHARTER_STYLES,
    body: [
      searchForm(listing),
      !findings && categories,
      services.length > 0
        ? results(services, listing, findings)
        : nothing(listing, findings?.suggestions),
      findings && categories,
      contacts.length > 0 &&
        card('Fale com a prefeitura', channelList(contacts, charter)),
      updatedNote(charter.updatedOn),
    ],
  };
}
