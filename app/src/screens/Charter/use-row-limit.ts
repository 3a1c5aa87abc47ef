import {startTransition, useEffect, useState} from 'react';

const PAUSE_MS = 400;
/** What fits above a keyboard. */
const ROWS_WHILE_TYPING = 5;
const PAGE_ROWS = 10;

interface Shown {
  query: string;
  limit: number;
}

interface RowLimit {
  limit: number;
  /** The place of the first row that `showMore` last added. */
  firstAdded?: number;
  typing: boolean;
  showMore(): void;
}

/** How many results to draw: few while typing, then a page at a time. */
export function useRowLimit(query: string): RowLimit {
  const [shown, setShown] = useState<Shown | null>(null);
  // Typing back to the same words must not bring back their pages and focus.
  if (shown && shown.query !== query) setShown(null);
  const typing = shown?.query !== query;
  const limit = shown && !typing ? shown.limit : ROWS_WHILE_TYPING;
  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(
      () => startTransition(() => setShown({query, limit: PAGE_ROWS})),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [query, typing]);
  return {
    limit,
    firstAdded: limit > PAGE_ROWS ? limit - PAGE_ROWS : undefined,
    typing,
    showMore: () =>
      startTransition(() => setShown({query, limit: limit + PAGE_ROWS})),
  };
}
