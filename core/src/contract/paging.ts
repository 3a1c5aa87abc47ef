import {Refusal} from './problem';
import type {Page} from './route';

export function badCursor(): Refusal {
  return new Refusal('invalid_request', {fields: {cursor: 'invalid'}});
}

export function numberIn(cursor: string | undefined): number {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw badCursor();
  return Number(cursor ?? 0);
}

/** Pages a list that is already in memory. */
export function pageFrom<Item>(
  all: Item[],
  {cursor, limit}: {cursor?: string; limit: number},
): Page<Item> {
  const start = numberIn(cursor);
  const end = start + limit;
  const nextCursor = end < all.length ? String(end) : null;
  return {items: all.slice(start, end), nextCursor};
}
