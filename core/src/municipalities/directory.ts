import {getMunicipalities} from '@brazilian-utils/brazilian-utils/get-municipalities';

// IBGE's whole list. The phone app must not import it: it asks the server.

export interface Place {
  ibgeCode: string;
  name: string;
  state: string;
}

export const PLACES: readonly Place[] = getMunicipalities().map(
  ({code, name, stateCode}) => ({ibgeCode: code, name, state: stateCode}),
);

const byCode = new Map(PLACES.map(place => [place.ibgeCode, place]));

export function placeOf(ibgeCode: string): Place | undefined {
  return byCode.get(ibgeCode);
}
