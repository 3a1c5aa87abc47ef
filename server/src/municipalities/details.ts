import {getCity} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import {placeOf} from '@guiche/core/municipalities/directory';
import type {CityProfile} from '@guiche/core/records/city';
import type {Call} from '@guiche/kit/http/client';

export interface CityDetails {
  available: boolean;
  profile: CityProfile;
}

export async function fetchDetails(
  call: Call,
  id: string,
): Promise<CityDetails> {
  const {ibgeCode, available, ...profile} = await call(getCity, {});
  if (ibgeCode !== id) {
    const detail = `the key belongs to ${ibgeCode}, not ${id}`;
    throw new Refusal('platform_invalid', {detail});
  }
  return {available, profile};
}

/** The API's municipality: IBGE's entry, with what its platform says of it. */
export function describeMunicipality<Profile extends CityProfile | null>(
  id: string,
  {available, profile}: {available: boolean; profile: Profile},
) {
  const place = placeOf(id);
  if (!place) throw new Error(`IBGE lists no municipality ${id}`);
  return {id, ...place, available, profile};
}
