import type {CityCharter} from '@guiche/core/api/charter';
import type {CharterService} from '@guiche/core/charter/schema';
import {byTitle} from '@guiche/core/charter/services';
import {useMemo} from 'react';
import {useAppSelector} from '@/hooks/store';
import {selectMarks} from './slice';

/** What the list shows while nothing is typed. */
export type Shelf =
  {kind: 'all'; category: string | null} | {kind: 'saved' | 'recent'};

export const ALL_SERVICES: Shelf = {kind: 'all', category: null};

export function useShelf(
  municipalityId: string,
  charter: CityCharter | undefined,
  shelf: Shelf,
): CharterService[] {
  const marked = useAppSelector(state =>
    shelf.kind === 'all'
      ? null
      : selectMarks(state, municipalityId)[shelf.kind],
  );
  const category = shelf.kind === 'all' ? shelf.category : null;
  const sorted = useMemo(() => byTitle(charter?.services ?? []), [charter]);
  return useMemo(() => {
    if (marked)
      return marked.flatMap(
        id => sorted.find(service => service.id === id) ?? [],
      );
    return category
      ? sorted.filter(service => service.category === category)
      : sorted;
  }, [sorted, marked, category]);
}
