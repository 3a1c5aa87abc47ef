import {badCursor} from '@guiche/core/contract/paging';

const POSITION = /^([ -~]*)([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** A position is a record's sort key followed by its id. */
export function cursorAt(position: string): string {
  return Buffer.from(position).toString('base64url');
}

export function positionOf(cursor: string): string[] {
  const match = POSITION.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw badCursor();
  return match.slice(1);
}
