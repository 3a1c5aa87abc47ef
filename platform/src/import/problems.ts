import {SetupError} from '@guiche/kit/config/setup-error';

export const MAX_PROBLEMS = 50;

export interface Place {
  file: string;
  row?: number;
  column?: string;
}

/** A value or a row that cannot be read. Whoever catches it knows its place. */
export class Unreadable extends Error {
  constructor(
    message: string,
    /** The field at fault, when a rule spans several. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export class ImportRefused extends SetupError {
  constructor(readonly problems: string[]) {
    super(['Nothing was imported.', ...problems].join('\n  '));
  }
}

function textOf(value: unknown): string {
  if (value instanceof Date) return String(value.toJSON());
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** A file's text, shortened and with no power over the terminal. */
export function quote(value: unknown): string {
  const text = textOf(value);
  const short = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return `"${short}"`;
}

export function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function describeProblem(place: Place, message: string): string {
  const parts = [place.file];
  if (place.row !== undefined) parts.push(`row ${place.row}`);
  if (place.column !== undefined) parts.push(`column ${quote(place.column)}`);
  return printable(`${parts.join(', ')}: ${message}`);
}

/** For a fault past which the file cannot be followed. */
export function refusal(place: Place, message: string): ImportRefused {
  return new ImportRefused([describeProblem(place, message)]);
}

/** Gathers problems, so that one run names many. */
export class Problems {
  private readonly found: string[] = [];

  add(place: Place, message: string): void {
    this.found.push(describeProblem(place, message));
    if (this.found.length < MAX_PROBLEMS) return;
    const stop = `Stopped at ${MAX_PROBLEMS} problems; there may be more.`;
    throw new ImportRefused([...this.found, stop]);
  }

  /** A file that cannot be followed does not keep the next from being read. */
  absorb(error: unknown): void {
    const full = this.found.length >= MAX_PROBLEMS;
    if (full || !(error instanceof ImportRefused)) throw error;
    this.found.push(...error.problems);
  }

  refuseIfAny(): void {
    if (this.found.length > 0) throw new ImportRefused(this.found);
  }
}
