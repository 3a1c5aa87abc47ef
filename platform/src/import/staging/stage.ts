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
import {
  createStaged,
  encoderFor,
  type Encoder,
  type StagedKind,
} from './layout';
import type {Session} from './session';

// Small, so that a batch's text dies young instead of loading the collector.
const CHARACTERS_PER_COPY = 100_000;

/** A staged row's place, as SQL gives it. */
export interface StagedPlace {
  origin: number;
  file_row: number;
}

interface Pile {
  encode: Encoder;
  text: string;
  rows: number;
  created: boolean;
}

interface CityTime {
  timeZone: string;
  now: Date;
}

/** Holds an import's rows in temporary tables, before the city is locked. */
export class Stage implements Intake {
  readonly charter = new GivenCharter();
  private readonly piles = new Map<StagedKind, Pile>();
  private readonly origins: Origin[] = [];
  private copying: Promise<void> = Promise.resolve();

  constructor(
    private readonly session: Session,
    private readonly time: CityTime,
  ) {}

  private pileOf(kind: StagedKind): Pile {
    let pile = this.piles.get(kind);
    if (!pile) {
      pile = {encode: encoderFor(kind), text: '', rows: 0, created: false};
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
    if (kind === 'payments') this.checkPayment(record as GivenPayment);
    if (this.origins.at(-1) !== origin) this.origins.push(origin);
    const pile = this.pileOf(kind);
    pile.text += pile.encode(record, this.origins.length - 1, row);
    pile.rows += 1;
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

  /** PostgreSQL takes one batch while the next is being read. */
  async drain(atLeast = CHARACTERS_PER_COPY): Promise<void> {
    for (const [kind, pile] of this.piles) {
      const {text} = pile;
      if (text.length < atLeast) continue;
      pile.text = '';
      await this.copied();
      if (!pile.created) await this.session.db.execute(createStaged(kind));
      pile.created = true;
      this.copying = this.session.copy(`staged_${kind}`, text).catch(error => {
        throw this.explain(error, text);
      });
      // It is awaited by the next batch, or by `finish`.
      this.copying.catch(() => {});
    }
  }

  private copied(): Promise<void> {
    const {copying} = this;
    this.copying = Promise.resolve();
    return copying;
  }

  async finish(): Promise<void> {
    await this.drain(0);
    await this.copied();
  }
}
