import {searchMunicipalities} from '@guiche/core/api/municipalities';
import {pageFrom} from '@guiche/core/contract/paging';
import {PLACES, type Place} from '@guiche/core/municipalities/directory';
import {compareNames} from '@guiche/core/municipalities/order';
import {createPlaceSearch} from '@guiche/core/municipalities/search';
import type {Http, ServerContext} from '../context';
import {describeMunicipality} from './details';
import {municipalities} from './tables';

const OFF_PLATFORM = {available: false, profile: null};

export function serveDirectory({db}: ServerContext, {serve}: Http): void {
  const search = createPlaceSearch(PLACES);

  serve(searchMunicipalities, async ({query}) => {
    const {id, available, profile} = municipalities;
    const rows = await db.select({id, available, profile}).from(municipalities);
    const served = new Map(rows.map(row => [row.id, row]));
    const isAvailable = ({ibgeCode}: Place): boolean =>
      served.get(ibgeCode)?.available ?? false;
    const found = query.q
      ? search(query.q, isAvailable)
      : PLACES.filter(isAvailable).sort(compareNames);
    const {items, nextCursor} = pageFrom(found, query);
    return {
      items: items.map(({ibgeCode}) =>
        describeMunicipality(ibgeCode, served.get(ibgeCode) ?? OFF_PLATFORM),
      ),
      nextCursor,
    };
  });
}
