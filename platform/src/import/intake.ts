import type {CharterService, Charter} from '@guiche/core/charter/schema';
import type {PaymentReport} from '../payments/record';
import type {RegisterKind, RegisterRecord} from '../register/records';
import type {Problems} from './problems';
import type {DateSettings} from './values/dates';

export interface GivenPayment extends Omit<PaymentReport, 'id' | 'paidAt'> {
  /** Null when the file has none, and the row's content must stand for it. */
  id: string | null;
  paidAt: string;
}

/** What every format is read into. */
export type Records = {[K in RegisterKind]: RegisterRecord<K>} & {
  payments: GivenPayment;
  services: CharterService;
  charter: Partial<Pick<Charter, 'commitments' | 'lexicon'>>;
};

export type RecordKind = keyof Records;

/** A file or a sheet, with the header under which it gives each field. */
export interface Origin {
  file: string;
  headers?: Record<string, string>;
}

export interface Intake {
  /** A kind counts as given even when its sheet has no rows. */
  expect(kind: RecordKind): void;
  /** Throws `Unreadable` for a record that breaks a rule. */
  add<K extends RecordKind>(
    kind: K,
    record: Records[K],
    origin: Origin,
    row: number,
  ): void;
  /** Call it between batches; it is what keeps memory flat. */
  drain(): Promise<void>;
}

export interface Reading extends DateSettings {
  intake: Intake;
  problems: Problems;
  notes: string[];
  /** A city's header, as `wordKey` gives it, to ours; empty to ignore it. */
  mapping: Map<string, string>;
}
