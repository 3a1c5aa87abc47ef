import type {CityCharter} from '@guiche/core/api/charter';
import type {TextStorage} from '@/services/device/storage';
import type {KeptCharter} from './slice';

// Small parts are each quick to decrypt and parse; the total spares the phone.
const PART_CHARACTERS = 250_000;
const ALL_CHARACTERS = 3_000_000;

function keysOf({id, version, parts}: KeptCharter): string[] {
  return Array.from(
    {length: parts},
    (_, at) => `charter/${id}/${version}/${at}`,
  );
}

/** The first part is the charter without its services; the rest are those. */
function partsOf({services, ...head}: CityCharter): string[] {
  const batches: string[][] = [];
  let room = 0;
  for (const service of services) {
    const text = JSON.stringify(service);
    if (room < text.length) {
      batches.push([]);
      room = PART_CHARACTERS;
    }
    batches.at(-1)?.push(text);
    room -= text.length;
  }
  return [JSON.stringify(head), ...batches.map(texts => `[${texts.join()}]`)];
}

/** Null when any part is missing, so that it is downloaded again. */
export async function readKept(
  vault: TextStorage,
  kept: KeptCharter,
): Promise<CityCharter | null> {
  const parts = [];
  for (const key of keysOf(kept)) {
    const text = await vault.getItem(key);
    if (text === null) return null;
    parts.push(JSON.parse(text));
  }
  const [head, ...batches] = parts;
  return {...head, services: batches.flat()};
}

/** Stores a charter, dropping the oldest to make room. Gives the new list. */
export function keep(
  vault: TextStorage,
  before: KeptCharter[],
  id: string,
  charter: CityCharter,
): KeptCharter[] {
  const parts = partsOf(charter);
  const characters = parts.reduce((total, part) => total + part.length, 0);
  const {name, state} = charter.city;
  const newest = {
    id,
    name,
    state,
    version: charter.version,
    parts: parts.length,
    characters,
  };
  const after = [newest];
  let room = ALL_CHARACTERS - characters;
  for (const kept of before) {
    if (kept.id !== id && kept.characters <= room) {
      after.push(kept);
      room -= kept.characters;
    } else {
      for (const key of keysOf(kept)) void vault.removeItem(key);
    }
  }
  keysOf(newest).forEach((key, at) => void vault.setItem(key, parts[at] ?? ''));
  return after;
}
