import {digitsOf} from '../text/fold';
import type {Channel} from './schema';

const SAFE_LINK = /^(?:https?:\/\/[^\s/\\]|mailto:|tel:)\S+$/i;
const BARE_SITE = /^[\w-]+(?:\.[\w-]+)+(?:\/\S*)?$/;
const EMAIL = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/;
/** In order: with an area code, toll-free, local, and short such as 156. */
const PHONE =
  /(?:\+55 ?)?\(?\b[1-9]\d\)? ?9? ?\d{4}[ .-]?\d{4}\b|\b0[38]00[ .-]?\d{2,3}[ .-]?\d{4}\b|\b9?\d{4}[ .-]?\d{4}\b|\b1\d{2,3}\b/;

/** Only https, http, mailto and tel may be opened from a city's text. */
export function safeLink(address: string): string | null {
  return SAFE_LINK.test(address) ? address : null;
}

function siteLink(value: string): string | null {
  if (BARE_SITE.test(value)) return `https://${value}`;
  return /^http/i.test(value) ? safeLink(value) : null;
}

/** The first number of a text such as "(11) 5555-0100, ramal 2". */
function phoneLink(value: string): string | null {
  const number = PHONE.exec(value)?.[0];
  if (!number) return null;
  return `tel:${number.startsWith('+') ? '+' : ''}${digitsOf(number)}`;
}

/** What pressing a channel opens. A counter opens a map, so it has no link. */
export function channelLink({
  kind,
  value,
}: Pick<Channel, 'kind' | 'value'>): string | null {
  if (!value || kind === 'counter' || kind === 'post') return null;
  if (kind === 'phone') return phoneLink(value);
  if (kind !== 'email') return siteLink(value);
  const address = EMAIL.exec(value)?.[0];
  return address ? `mailto:${address}` : null;
}

export function webMapLink(address: string): string {
  return `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`;
}

/** The public page of a city's charter, or of one of its services. */
export function charterPath(ibgeCode: string, serviceId?: string): string {
  const city = `/carta/${ibgeCode}`;
  return serviceId ? `${city}/${encodeURIComponent(serviceId)}` : city;
}
