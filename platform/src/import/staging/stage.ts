import {dayIn} from '@guiche/core/dates/day';
import {toCamelCase} from 'drizzle-orm/casing';
import {GivenCharter} from './charter';
import type {
  GivenPayment,
  Intake,
  Origin,
  RecordKind,
  Records,
} from '../intake';
import {refusal, Unreadable, type Place} from '../problems';
import {createStaged, type StagedKind} from './layout';
import {Pile} from './pile';
import type {Session} from './session';
import type {Shortcut} from './shortcut';

// Large, as PostgreSQL idles between batches until the reader yields.
const BYTES_PER_COPY = 4_000_000;

/** A staged row's place, as SQL gives it. */
export interface StagedPlace {
  origin: number;
  file_row: number;
}

interface CityTime {
  timeZone: string;
  now: Date;
}

function checkDebt({paidAt, status}: Records['debts']): void {
  if (!paidAt || status === 'paid') return;
  throw new Unreadable('is filled in, but the debt is not paid.', 'paidAt');
}

/** Holds an import's rows in temporary tables, before anything is locked. */
export class Stage implements Intake {
  readonly charter = new GivenCharter();
  private readonly piles = new Map<StagedKind, Pile>();
  private readonly origins: Origin[] = [];
  private copying: Promise<void> = Promise.resolve();
  private aborted = false;

  constructor(
    private readonly session: Session,
    readonly shortcut: Shortcut,
    private readonly time: CityTime,
  ) {}

  private pileOf(kind: StagedKind): Pile {
    let pile = this.piles.get(kind);
    if (!pile) {
      pile = new Pile(kind);
      this.piles.set(kind, pile);
      // So a full import of relationships with no owner withdraws the former.
      if (kind === 'relationships') this.pileOf('ownerships');
    }
    return pile;
  }

  has(kind: StagedKind): boolean {
    return this.piles.has(kind);
  }

  rowsOf(kind: StagedKind): number {
    return this.piles.get(kind)?.rows ?? 0;
  }

  /** Those that did not take the shortcut. */
  unsavedOf(kind: StagedKind): number {
    return this.rowsOf(kind) - (kind === 'debts' ? this.shortcut.saved : 0);
  }

  placeOf({origin, file_row: row}: StagedPlace, column?: string): Place {
    const {file = '', headers} = this.origins[origin] ?? {};
    const field = column && toCamelCase(column);
    if (!field || !headers) return {file, row, column: field};
    return {file, row, column: headers[field] ?? headers.registration};
  }

  expect(kind: RecordKind): void {
    if (kind === 'services') this.charter.hasServices = true;
    else if (kind !== 'charter') this.pileOf(kind);
  }

  private checkPayment(payment: GivenPayment): void {
    const {timeZone, now} = this.time;
    if (!payment.txid && !payment.barcode && !payment.debtId) {
      throw new Unreadable('needs a txid, a typed line or a debt id.');
    }
    if (payment.amountCents === 0) {
      throw new Unreadable('is zero.', 'amountCents');
    }
    const paidAt = new Date(payment.paidAt);
    if (paidAt > now && dayIn(timeZone, paidAt) > dayIn(timeZone, now)) {
      throw new Unreadable('is a payment on a future day.', 'paidAt');
    }
  }

  add(kind: RecordKind, record: object, origin: Origin, row: number): void {
    if (kind === 'services')
      return this.charter.addService(record as Records['services']);
    if (kind === 'charter') return this.charter.addRest(record);
    if (kind === 'debts') checkDebt(record as Records['debts']);
    if (kind === 'payments') this.checkPayment(record as GivenPayment);
    if (this.origins.at(-1) !== origin) this.origins.push(origin);
    this.pileOf(kind).add(record, this.origins.length - 1, row);
    if (kind !== 'relationships') return;
    const {id: relationshipId, owners} = record as Records['relationships'];
    for (const document of owners) {
      this.add(
        'ownerships',
        {document, relationshipId, withdrawn: false},
        origin,
        row,
      );
    }
  }

  /** PostgreSQL refuses a few values that pass the schemas, such as year 0. */
  private explain(error: unknown, text: string): unknown {
    const {code = '', where = ''} = error as {code?: string; where?: string};
    const [, line, column] = /line (\d+), column (\w+)/.exec(where) ?? [];
    if (!code.startsWith('22') || !line) return error;
    const row = text.split('\n')[Number(line) - 1] ?? '';
    const [origin = 0, file_row = 0] = row.split('\t', 2).map(Number);
    const place = this.placeOf({origin, file_row}, column);
    return refusal(place, 'holds a value that cannot be stored.');
  }

  private async copy(kind: StagedKind, rows: Buffer): Promise<void> {
    await this.session.copy(`staged_${kind}`, rows).catch(error => {
      // The transaction is lost, but the files may have more problems to name.
      this.aborted = true;
      throw this.explain(error, rows.toString());
    });
  }

  private async send(kind: StagedKind, pile: Pile): Promise<void> {
    const {shortcut} = this;
    const many = pile.created || pile.bytes >= BYTES_PER_COPY;
    const batch = pile.take();
    const direct = kind === 'debts' && many && shortcut.open;
    const save = direct ? shortcut.prepare(batch) : undefined;
    await this.copied();
    if (this.aborted) return;
    if (!pile.created) await this.session.db.execute(createStaged(kind));
    pile.created = true;
    this.copying = Promise.resolve(save?.()).then(saved =>
      saved ? undefined : this.copy(kind, batch.rows),
    );
    // It is awaited by the next batch, or by `finish`.
    this.copying.catch(() => {});
  }

  /** PostgreSQL takes one batch while the next is being read. */
  async drain(atLeast = BYTES_PER_COPY): Promise<void> {
    for (const [kind, pile] of this.piles) {
      if (pile.bytes >= atLeast) await this.send(kind, pile);
    }
  }

  /** Waits for the batch that is on its way. */
  copied(): Promise<void> {
    const {copying} = this;
    this.copying = Promise.resolve();
    return copying;
  }

  async finish(): Promise<void> {
    await this.drain(0);
    await this.copied();
  }
}
