import * as z from 'zod';
import {charterService, commitments, lexicon} from '../charter/schema';
import {day, ibgeCode, typedText} from '../contract/fields';
import {pageOf, pageQuery, route} from '../contract/route';
import {cityContacts} from '../records/city';

export const MAX_QUERY_LENGTH = 200;

/** All that is needed to read and search a city's charter offline. */
export const cityCharter = z.object({
  version: z.string(),
  city: z.object({name: z.string(), state: z.string(), contacts: cityContacts}),
  updatedOn: day.nullable(),
  services: z.array(charterService),
  commitments,
  lexicon,
});

export type CityCharter = z.infer<typeof cityCharter>;

export const listServices = route({
  method: 'GET',
  path: '/charter',
  summary: "A city's services, best first; with no text, by title",
  access: 'public',
  query: pageQuery.extend({
    municipalityId: ibgeCode,
    q: typedText(MAX_QUERY_LENGTH).optional(),
  }),
  response: pageOf(charterService.extend({municipalityId: ibgeCode})),
});

export const getWholeCharter = route({
  method: 'GET',
  path: '/charter/:ibgeCode',
  summary: "A city's whole charter, or null if the version held is current",
  access: 'public',
  params: z.object({ibgeCode}),
  query: z.object({version: typedText(100).optional()}),
  response: z.object({charter: cityCharter.nullable()}),
});
