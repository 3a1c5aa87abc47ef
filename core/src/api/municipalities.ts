import * as z from 'zod';
import {codeField, ibgeCode, instant, typedText} from '../contract/fields';
import {pageOf, pageQuery, route} from '../contract/route';
import {cityProfile} from '../records/city';
import {COLLECTIONS} from '../records/collections';

export const municipality = z.object({
  /** The IBGE code. */
  id: ibgeCode,
  ibgeCode,
  name: z.string(),
  state: z.string().length(2),
  available: z.boolean(),
  /** Null for a municipality that is not on the platform. */
  profile: cityProfile.nullable(),
});

export const link = z.object({
  id: z.uuid(),
  municipalityId: ibgeCode,
  municipality: municipality.extend({profile: cityProfile}),
  favorite: z.boolean(),
  linkedAt: instant,
  /** Rises whenever a collection changes; 0 until it has first been pulled. */
  versions: z.record(z.enum(COLLECTIONS), z.int()),
  /** False while the city's system is not answering, so its records are old. */
  reachable: z.boolean(),
  reachedAt: instant,
});

export type Municipality = z.infer<typeof municipality>;
export type Link = z.infer<typeof link>;

const linkParams = z.object({id: z.uuid()});

export const searchMunicipalities = route({
  method: 'GET',
  path: '/municipalities',
  summary: 'Search the directory, best first; with no text, the available ones',
  access: 'public',
  query: pageQuery.extend({q: typedText(100).optional()}),
  response: pageOf(municipality),
});

export const listLinks = route({
  method: 'GET',
  path: '/links',
  summary: 'Linked municipalities, favourites first',
  access: 'device',
  query: pageQuery,
  response: pageOf(link),
});

export const createLink = route({
  method: 'POST',
  path: '/links',
  summary: 'Link a municipality, answering once its debts can be read',
  access: 'device',
  body: z.object({municipalityId: ibgeCode, code: codeField.optional()}),
  response: link,
});

export const updateLink = route({
  method: 'PATCH',
  path: '/links/:id',
  summary: 'Star or unstar a municipality',
  access: 'device',
  params: linkParams,
  body: z.object({favorite: z.boolean()}),
  response: link,
});

export const deleteLink = route({
  method: 'DELETE',
  path: '/links/:id',
  summary: 'Unlink a municipality and drop its records',
  access: 'device',
  params: linkParams,
});

export const announceChanges = route({
  method: 'POST',
  path: '/municipalities/:ibgeCode/changes',
  summary: "A platform's call to say that its change feed has news",
  access: 'key',
  params: z.object({ibgeCode}),
});
