import type {Shelf} from './slice';

interface Packed extends Omit<Shelf, 'items'> {
  linkId: string;
  fields: string[];
  rows: unknown[][];
}

/** Field names are written once, which more than halves what is stored. */
export function pack({items, ...rest}: Shelf, linkId: string): string {
  const fields = Object.keys(items[0] ?? {});
  const rows = items.map(item =>
    fields.map(field => (item as Record<string, unknown>)[field]),
  );
  return JSON.stringify({...rest, linkId, fields, rows} satisfies Packed);
}

/** Null for text that is not a packed shelf. */
export function unpack(text: string): {shelf: Shelf; linkId: string} | null {
  try {
    const {linkId, fields, rows, ...rest} = JSON.parse(text) as Packed;
    // Copies of one blank share its shape, which engines fill much faster.
    const blank = Object.fromEntries(fields.map(field => [field, null]));
    const items = rows.map(row => {
      const item: Record<string, unknown> = {...blank};
      for (let at = 0; at < fields.length; at++) item[fields[at]!] = row[at];
      return item;
    });
    return {linkId, shelf: {...rest, items} as unknown as Shelf};
  } catch {
    return null;
  }
}
