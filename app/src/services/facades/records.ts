import {listRoutes} from '@guiche/core/api/lists';
import type {CitizenRecord} from '@guiche/core/api/records';
import type {Page} from '@guiche/core/contract/route';
import type {Collection} from '@guiche/core/records/collections';
import type {Result} from '../result';
import type {Call} from '../transport';

interface PageQuery {
  municipalityId: string;
  cursor?: string;
  limit?: number;
}

export const recordsFacade = (call: Call) => ({
  page<C extends Collection>(collection: C, query: PageQuery) {
    const route = listRoutes[collection as Collection];
    return call(route, {query}) as Promise<Result<Page<CitizenRecord<C>>>>;
  },
});
