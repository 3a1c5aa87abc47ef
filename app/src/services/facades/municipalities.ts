import {
  createLink,
  deleteLink,
  searchMunicipalities,
  updateLink,
} from '@guiche/core/api/municipalities';
import type {Call} from '../transport';

const SEARCH_RESULTS = 30;

export const municipalitiesFacade = (call: Call) => ({
  search: (q: string) =>
    call(searchMunicipalities, {
      query: q ? {q, limit: SEARCH_RESULTS} : {},
    }),
  link: (municipalityId: string, code?: string) =>
    call(createLink, {body: {municipalityId, code}}),
  setFavorite: (id: string, favorite: boolean) =>
    call(updateLink, {params: {id}, body: {favorite}}),
  unlink: (id: string) => call(deleteLink, {params: {id}}),
});
