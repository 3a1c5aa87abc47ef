import type {CityCharter} from '@guiche/core/api/charter';
import {
  type CharterSearch,
  type Findings,
  startSearch,
} from '@guiche/core/charter/search/search';
import {useEffect, useMemo, useState} from 'react';

/** One index per downloaded version, shared by every screen that shows it. */
const searches = new WeakMap<CityCharter, CharterSearch>();

function searchOf(charter: CityCharter): CharterSearch {
  const search = searches.get(charter) ?? startSearch(charter);
  searches.set(charter, search);
  return search;
}

/** No findings while nothing is typed. They are redone when indexing ends. */
export function useFindings(
  charter: CityCharter,
  query: string,
): {findings?: Findings; indexing: boolean} {
  const [indexed, setIndexed] = useState<CityCharter>();
  useEffect(() => {
    let wanted = true;
    void searchOf(charter).ready.then(() => wanted && setIndexed(charter));
    return () => {
      wanted = false;
    };
  }, [charter]);

  const indexing = indexed !== charter;
  return useMemo(
    () => ({
      indexing,
      findings: query ? searchOf(charter).find(query) : undefined,
    }),
    [charter, query, indexing],
  );
}
