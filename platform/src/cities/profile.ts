import type {CityProfile, CityService} from '@guiche/core/records/city';
import type {City} from './tables';

export function servicesOf({settings}: City): CityService[] {
  return settings.services.filter(
    service => service !== 'certificates' || settings.registerComplete,
  );
}

export function profileOf(city: City): CityProfile {
  const {timeZone, contacts, confirmation, certificateTypes} = city.settings;
  const services = servicesOf(city);
  return {
    timeZone,
    services,
    certificateTypes: services.includes('certificates') ? certificateTypes : [],
    contacts,
    dataAsOf: city.dataAsOf,
    confirmation,
  };
}
