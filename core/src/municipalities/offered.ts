import {Refusal} from '../contract/problem';
import type {CityProfile, CityService} from '../records/city';

export function requireService(
  city: {available: boolean; profile: CityProfile},
  service: CityService,
): void {
  if (!city.available) throw new Refusal('municipality_unavailable');
  if (!city.profile.services.includes(service)) {
    throw new Refusal('service_not_offered');
  }
}
