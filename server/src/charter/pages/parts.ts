import type {CityCharter} from '@guiche/core/api/charter';
import {channelLink, webMapLink} from '@guiche/core/charter/links';
import {
  parseRichText,
  type Block,
  type Span,
} from '@guiche/core/charter/rich-text';
import type {Channel} from '@guiche/core/charter/schema';
import {CHARTER_WORDS} from '@guiche/core/charter/wording';
import {formatDay} from '@guiche/core/dates/day';
import {html, Html, type Content} from '../../pages/html';

export const CHARTER_STYLES = new Html(`<style>
.text{white-space:pre-line}
.plain{padding:0;list-style:none}
.plain>li+li{margin-top:12px;padding-top:12px;border-top:1px solid var(--line)}
.plain p{margin:0}
.plain li>a{display:inline-block;padding:2px 0;font-size:min(1rem,9vw);font-weight:600}
.plain h3{margin:0}
ol>li>p,ul>li>p{margin:0 0 4px}
ol{padding-left:28px}
nav{display:flex;flex-wrap:wrap;gap:8px;margin-bottom:16px}
nav a{display:inline-flex;align-items:center;min-height:44px;padding:0 12px;border:1px solid var(--muted);border-radius:6px;background:var(--card);color:var(--text);font-size:.875rem;text-decoration:none}
nav a[aria-current]{background:var(--button);color:var(--on-button);font-weight:600}
mark{background:var(--tile);color:inherit;font-weight:700}
dd:last-child,dd>:last-child{margin-bottom:0}
@media print{nav,.brand{display:none}li,dd{break-inside:avoid}h2,dt{break-after:avoid}.text a[href^=http]::after{content:" (" attr(href) ")"}}
</style>`);

function anchor(link: string | null | undefined, content: Content): Content {
  return link ? html`<a href="${link}" rel="nofollow">${content}</a>` : content;
}

function spanOf({text, strong, link}: Span): Content {
  return anchor(link, strong ? html`<strong>${text}</strong>` : text);
}

function blockOf(block: Block): Html {
  if (block.kind === 'paragraph') {
    return html`<p class="text">${block.spans.map(spanOf)}</p>`;
  }
  const items = block.items.map(item => html`<li>${item.map(blockOf)}</li>`);
  if (block.start === null)
    return html`<ul>
      ${items}
    </ul>`;
  return html`<ol start="${block.start}">
    ${items}
  </ol>`;
}

export function richText(text: string): Content {
  return parseRichText(text).map(blockOf);
}

export function card(title: string, content: Content): Html {
  return html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function channelItem(channel: Channel, city: string): Html {
  const {kind, label, value, hours} = channel;
  const link =
    kind === 'counter' && value
      ? webMapLink(`${value}, ${city}`)
      : channelLink(channel);
  return html`<li>
    <h3>${CHARTER_WORDS.channels[kind]}</h3>
    ${label && html`<p>${label}</p>`}
    ${value && html`<p>${anchor(link, value)}</p>`}
    ${hours && html`<p class="muted">${hours}</p>`}
  </li>`;
}

export function channelList(channels: Channel[], {city}: CityCharter): Html {
  return html`<ul class="plain">
    ${channels.map(channel => channelItem(channel, city.name))}
  </ul>`;
}

export function updatedNote(day: string | null): Content {
  return (
    day && html`<p class="muted">Última atualização: ${formatDay(day)}.</p>`
  );
}

export function cityName({city}: CityCharter): string {
  return `${city.name}/${city.state}`;
}
