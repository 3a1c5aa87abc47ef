import {readLine} from '@guiche/core/payments/read-line';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';
import {readCode} from './text';

export function readBarcode(cell: Cell): string {
  const reading = readLine(readCode(cell));
  if (reading.ok) return reading.barcode;
  throw new Unreadable(
    reading.fault === 'line_check_digit'
      ? `${quote(cell)} has a wrong check digit.`
      : `${quote(cell)} is not a typed line (47 or 48 digits) or a barcode (44).`,
  );
}

export function readTxid(cell: Cell): string {
  const txid = readCode(cell);
  if (/^[a-z0-9]{1,35}$/i.test(txid)) return txid.toUpperCase();
  throw new Unreadable(`${quote(cell)} is not a Pix txid.`);
}

/** A looser id, such as a row number, could repeat and hide a payment. */
export function readEndToEndId(cell: Cell): string {
  const id = readCode(cell);
  if (/^[a-z0-9]{32}$/i.test(id)) return id;
  throw new Unreadable(`${quote(cell)} is not the 32-character id of a Pix.`);
}
