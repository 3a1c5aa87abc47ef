import {startTransition, useEffect, useState} from 'react';

const PAUSE_MS = 400;
/** What fits above a keyboard. */
const ROWS_WHILE_TYPING = 5;
const PAGE_ROWS = 10;

interface RowLimit {
  limit: number;
  typing: boolean;
  showMore(): void;
}

/** How many results to draw: few while typing, then a page at a time. */
export function useRowLimit(query: string): RowLimit {
  const [shown, setShown] = useState({query, limit: PAGE_ROWS});
  const typing = shown.query !== query;
  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(
      () => startTransition(() => setShown({query, limit: PAGE_ROWS})),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [query, typing]);
  return {
    limit: typing ? ROWS_WHILE_TYPING : shown.limit,
    typing,
    showMore: () =>
      startTransition(() => setShown({query, limit: shown.limit + PAGE_ROWS})),
  };
}
