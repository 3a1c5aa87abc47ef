import type {Incoming} from '../records/translate';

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

/** Weighs a listing against the stored records that it covers. */
export function mergeListing(listing: Listing, known: Known[]): Merge {
  // A record that changed between two pages may be listed twice.
  const listed = new Map<string, Incoming>();
  for (const row of listing.rows) {
    const twin = listed.get(row.id);
    if (!twin || twin.version <= row.version) listed.set(row.id, row);
  }
  const stored = new Map(known.map(row => [row.id, row]));
  const rows = [...listed.values()];
  const unlisted = known.filter(({id}) => !listed.has(id));
  return {
    added: rows.filter(({id}) => !stored.has(id)),
    updated: rows.filter(({id, version, digest}) => {
      const old = stored.get(id);
      if (!old || version < old.version) return false;
      return version > old.version || digest !== old.digest;
    }),
    removed: unlisted.filter(row => row.addedTurn <= listing.startedTurn),
    doubtful: unlisted.filter(row => row.addedTurn > listing.startedTurn),
    sweeps: listing.asked?.some(id => !listed.has(id)) ?? true,
  };
}
