import type {Incoming} from '../records/translate';
import {visitInTurns} from '../turns';

/** What a platform said of a collection, or of some records of it. */
export interface Listing {
  rows: Incoming[];
  /** The server's ids of the records asked for; null when all were. */
  asked: string[] | null;
  /** The collection's turn before the platform was asked. */
  startedTurn: number;
}

export interface Known {
  id: string;
  platformId: string;
  version: number;
  digest: string;
  status: string | null;
  addedTurn: number;
}

export interface Merge {
  added: Incoming[];
  updated: Incoming[];
  removed: Known[];
  /** Unlisted, but stored after the listing began: to be asked about again. */
  doubtful: Known[];
  /** The listing says that something is not the citizen's. */
  sweeps: boolean;
}

/** A record that changed between two pages may be listed twice. */
async function newestById(rows: Incoming[]): Promise<Map<string, Incoming>> {
  const newest = new Map<string, Incoming>();
  await visitInTurns(rows, row => {
    const twin = newest.get(row.id);
    if (!twin || twin.version <= row.version) newest.set(row.id, row);
  });
  return newest;
}

function supersedes({version, digest}: Incoming, old: Known): boolean {
  return version === old.version
    ? digest !== old.digest
    : version > old.version;
}

/** Weighs a listing against the stored records that it covers. */
export async function mergeListing(
  {rows, asked, startedTurn}: Listing,
  known: Known[],
): Promise<Merge> {
  const listed = await newestById(rows);
  const sweeps = asked?.some(id => !listed.has(id)) ?? true;
  const updated: Incoming[] = [];
  const removed: Known[] = [];
  const doubtful: Known[] = [];
  await visitInTurns(known, old => {
    const row = listed.get(old.id);
    listed.delete(old.id);
    if (!row) (old.addedTurn > startedTurn ? doubtful : removed).push(old);
    else if (supersedes(row, old)) updated.push(row);
  });
  return {added: [...listed.values()], updated, removed, doubtful, sweeps};
}
