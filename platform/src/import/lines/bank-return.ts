import {formatCents} from '@guiche/core/money/cents';
import {readLines, type TextFile} from '../files/text';
import type {GivenPayment, Reading} from '../intake';
import {quote, refusal, Unreadable} from '../problems';
import {DateReader} from '../values/dates';
import {readBarcode} from '../values/payment';

// FEBRABAN's arrecadação return file. Positions count from 1, as in its layout.

const LINE_LENGTH = 150;

interface Tally {
  /** Bank, agreement, date and sequence number, which together name a file. */
  fileId?: string;
  records: number;
  cents: number;
  ended: boolean;
}

function field<Value>(
  text: string,
  from: number,
  to: number,
  read: (digits: string) => Value,
): Value {
  const digits = text.slice(from - 1, to);
  try {
    if (digits.length > to - from && /^\d+$/.test(digits)) return read(digits);
    throw new Unreadable(`${quote(digits)} should be ${to - from + 1} digits.`);
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    throw new Unreadable(error.message, `${from}-${to}`);
  }
}

function fileIdOf(text: string): string {
  if (!text.startsWith('A2')) {
    throw new Unreadable('is not the header ("A2") of a return file.');
  }
  const agreement = text.slice(2, 22).replace(/\W/g, '');
  const bank = field(text, 43, 45, String);
  return [bank, agreement, field(text, 66, 79, String)].join('-');
}

function paymentOf(
  text: string,
  tally: Tally,
  dates: DateReader,
): GivenPayment {
  const amountCents = field(text, 82, 93, Number);
  tally.cents += amountCents;
  const barcode = field(text, 38, 81, readBarcode);
  const paidAt = field(text, 22, 29, digits =>
    dates.instant(digits.replace(/(....)(..)/, '$1-$2-'), 0),
  );
  // The barcode is there for a bank that gives two files the same number.
  const id = `${tally.fileId}-${field(text, 101, 108, Number)}-${barcode}`;
  return {id, source: 'bank_file', barcode, amountCents, paidAt};
}

function checkTrailer(text: string, tally: Tally): void {
  tally.ended = true;
  const records = field(text, 2, 7, Number);
  const cents = field(text, 8, 24, Number);
  if (records === tally.records && cents === tally.cents) return;
  throw new Unreadable(
    `states ${records} records and ${formatCents(cents)}, but the file has ${tally.records} and ${formatCents(tally.cents)}.`,
  );
}

function readRecord(
  text: string,
  tally: Tally,
  dates: DateReader,
): GivenPayment | undefined {
  tally.records += 1;
  if (tally.ended) throw new Unreadable('comes after the trailer ("Z").');
  if (text.trimEnd().length > LINE_LENGTH) {
    throw new Unreadable(`is longer than ${LINE_LENGTH} characters.`);
  }
  if (tally.records === 1) tally.fileId = fileIdOf(text);
  else if (text.startsWith('G')) return paymentOf(text, tally, dates);
  else if (text.startsWith('Z')) checkTrailer(text, tally);
  else throw new Unreadable('is not a payment ("G") or the trailer ("Z").');
  return undefined;
}

export async function readBankReturn(
  file: TextFile,
  reading: Reading,
): Promise<void> {
  const origin = {file: file.path};
  const tally: Tally = {records: 0, cents: 0, ended: false};
  const dates = new DateReader(reading);
  reading.intake.expect('payments');
  for await (const lines of readLines(file)) {
    for (const {text, row} of lines) {
      try {
        const payment = readRecord(text, tally, dates);
        if (payment) reading.intake.add('payments', payment, origin, row);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        const place = {...origin, row, column: error.field};
        if (!tally.fileId) throw refusal(place, error.message);
        reading.problems.add(place, error.message);
      }
    }
    await reading.intake.drain();
  }
  if (!tally.ended) {
    throw refusal(origin, 'has no trailer ("Z"), so it is incomplete.');
  }
}
