import {fold} from '../text/fold';

interface Named {
  name: string;
  state?: string;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Portuguese order, without `Intl.Collator`, which varies between phones. */
export function compareNames(a: Named, b: Named): number {
  return (
    compareText(fold(a.name), fold(b.name)) ||
    compareText(a.state ?? '', b.state ?? '')
  );
}

/** Favourites first, then by name. */
export function sortLinks<
  Link extends {favorite: boolean; municipality: Named},
>(links: readonly Link[]): Link[] {
  return [...links].sort(
    (a, b) =>
      Number(b.favorite) - Number(a.favorite) ||
      compareNames(a.municipality, b.municipality),
  );
}
