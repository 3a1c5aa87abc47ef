import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {CityCharter} from '@guiche/core/api/charter';
import type {CharterService} from '@guiche/core/charter/schema';
import {
  startSearch,
  type CharterSearch,
  type Findings,
} from '@guiche/core/charter/search/search';
import {byTitle, withCityDefaults} from '@guiche/core/charter/services';
import {Refusal} from '@guiche/core/contract/problem';
import {placeOf} from '@guiche/core/municipalities/directory';
import {requireService} from '@guiche/core/municipalities/offered';
import {sha256Hex} from '@guiche/kit/secrets';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {type Connector} from '../municipalities/connectors';
import {catchUp} from './mirror';
import {charters} from './tables';

/** One version of a city's charter, with what is worked out from it once. */
export interface Edition {
  charter: CityCharter;
  /** By title, with the city's defaults applied. */
  services: CharterService[];
  find(text: string): Promise<Findings>;
  /** The answer of `getWholeCharter`, compressed. */
  gzipped(): Promise<Buffer>;
}

export type OpenCharter = (ibgeCode: string) => Promise<Edition>;

const MAX_CITIES_IN_MEMORY = 50;

function editionOf(charter: CityCharter): Edition {
  const services = byTitle(charter.services).map(service =>
    withCityDefaults(service, charter),
  );
  let search: CharterSearch | undefined;
  let gzipped: Promise<Buffer> | undefined;
  return {
    charter,
    services,
    async find(text) {
      search ??= startSearch({services, lexicon: charter.lexicon});
      await search.ready;
      return search.find(text);
    },
    gzipped: () => (gzipped ??= promisify(gzip)(JSON.stringify({charter}))),
  };
}

function versionOf(digest: string, {profile}: Connector): string {
  return sha256Hex(digest + JSON.stringify(profile.contacts)).slice(0, 16);
}

/** Serves from the mirror, so a reader waits for a city only the first time. */
export function createShelf(context: ServerContext): OpenCharter {
  const {db, connectors} = context;
  const shelf = new Map<string, {version: string; edition: Promise<Edition>}>();

  async function load(city: Connector): Promise<Edition> {
    const [row] = await db
      .select()
      .from(charters)
      .where(eq(charters.municipalityId, city.id));
    const place = placeOf(city.id);
    if (!row || !place) throw new Refusal('not_found');
    return editionOf({
      ...row.content,
      version: versionOf(row.digest, city),
      city: {
        name: place.name,
        state: place.state,
        contacts: city.profile.contacts,
      },
    });
  }

  async function digestOf(ibgeCode: string): Promise<string> {
    const [row] = await db
      .select({digest: charters.digest})
      .from(charters)
      .where(eq(charters.municipalityId, ibgeCode));
    if (row) return row.digest;
    await catchUp(context, ibgeCode);
    return digestOf(ibgeCode);
  }

  return async ibgeCode => {
    const city = await connectors.get(ibgeCode);
    requireService(city, 'charter');
    const version = versionOf(await digestOf(ibgeCode), city);
    const held = shelf.get(ibgeCode);
    const current =
      held?.version === version ? held : {version, edition: load(city)};
    // A Map keeps its keys in order, so the first is the least recently read.
    shelf.delete(ibgeCode);
    shelf.set(ibgeCode, current);
    const [oldest] = shelf.keys();
    if (oldest && shelf.size > MAX_CITIES_IN_MEMORY) shelf.delete(oldest);
    return current.edition.catch(error => {
      shelf.delete(ibgeCode);
      throw error;
    });
  };
}
