import {Refusal} from '@guiche/core/contract/problem';
import type {Page} from '@guiche/core/contract/route';

const POSITION = /^([ -~]*)([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

function badCursor(): Refusal {
  return new Refusal('invalid_request', {fields: {cursor: 'invalid'}});
}

/** A position is a record's sort key followed by its id. */
export function cursorAt(position: string): string {
  return Buffer.from(position).toString('base64url');
}

export function positionOf(cursor: string): string[] {
  const match = POSITION.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw badCursor();
  return match.slice(1);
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
