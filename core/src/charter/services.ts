import type {CityContacts} from '../records/city';
import {fold} from '../text/fold';
import {
  COMMITMENTS,
  type Channel,
  type CharterService,
  type Commitments,
} from './schema';

interface CityWide {
  commitments: Commitments;
  updatedOn: string | null;
}

/** A service with the city's commitments and date wherever it has none. */
export function withCityDefaults(
  service: CharterService,
  city: CityWide,
): CharterService {
  const whole = {...service, updatedOn: service.updatedOn ?? city.updatedOn};
  for (const name of COMMITMENTS) whole[name] ??= city.commitments[name];
  return whole;
}

function sortedBy<Item>(items: Item[], textOf: (item: Item) => string): Item[] {
  return items
    .map(item => ({item, key: fold(textOf(item))}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({item}) => item);
}

export function byTitle(services: CharterService[]): CharterService[] {
  return sortedBy(services, ({title}) => title);
}

export interface Category {
  name: string;
  count: number;
}

export function categoriesOf(services: CharterService[]): Category[] {
  const counts = new Map<string, number>();
  for (const {category} of services) {
    if (category) counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  const categories = [...counts].map(([name, count]) => ({name, count}));
  return sortedBy(categories, ({name}) => name);
}

/** The city hall's own contacts, to offer when a search finds nothing. */
export function contactChannels(contacts: CityContacts): Channel[] {
  const channels: Channel[] = [
    {kind: 'phone', value: contacts.phone, label: null, hours: null},
    {kind: 'email', value: contacts.email, label: null, hours: null},
    {kind: 'web', value: contacts.site, label: null, hours: null},
    {
      kind: 'counter',
      value: contacts.address,
      label: null,
      hours: contacts.hours,
    },
  ];
  return channels.filter(({value}) => value);
}
