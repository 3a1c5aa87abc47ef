export type Check =
  | 'link'
  | 'slip'
  | 'payment'
  | 'receipt'
  | 'signature'
  | 'deletion'
  | 'privacy'
  | 'convergence'
  | 'process'
  | 'answer';

export interface SlipEntry {
  city: string;
  pixCode: string;
  amountCents: number;
  /** Descriptions, which unlike the server's ids outlast relinking. */
  debts: string[];
  state: 'issued' | 'paid' | 'expired';
  /** The bank's id of its payment. */
  paymentId?: string;
}

/** What one citizen was told had happened. */
export interface Account {
  userId?: string;
  /** Link ids by city. */
  links: Map<string, string>;
  unlinked: string[];
  slips: SlipEntry[];
  /** The time of opening, by the message's subject. */
  receipts: Map<string, string>;
  /** The decision and its time, by the request's title. */
  decisions: Map<string, string>;
  protocol?: string;
}

export function newAccount(): Account {
  return {
    links: new Map(),
    unlinked: [],
    slips: [],
    receipts: new Map(),
    decisions: new Map(),
  };
}

export type Tally = Record<string, number>;

export function count(tally: Tally, kind: string): void {
  tally[kind] = (tally[kind] ?? 0) + 1;
}

export function totalOf(tally: Tally): number {
  return Object.values(tally).reduce((sum, times) => sum + times, 0);
}

export class Ledger {
  /** Only those that struck work under way. */
  readonly faults: Tally = {};
  readonly acts: Tally = {};
  /** Attempts that failed and were made again, by what the caller saw. */
  readonly retries: Tally = {};
  readonly violations = new Set<string>();

  violate(check: Check, what: string): void {
    this.violations.add(`${check}: ${what}`);
  }

  /** Order does not matter; a repeat does. */
  requireSame(
    check: Check,
    what: string,
    due: string[],
    found: string[],
  ): void {
    const difference = differenceOf(due, found);
    if (difference) this.violate(check, `${what}: ${difference}`);
  }
}

export function differenceOf(due: string[], found: string[]): string | null {
  const extra = [...found];
  const missing = due.filter(one => {
    const at = extra.indexOf(one);
    return at < 0 || !extra.splice(at, 1);
  });
  if (missing.length + extra.length === 0) return null;
  return `missing [${missing.join('; ')}], unexpected [${extra.join('; ')}]`;
}
