import {TextDecoder} from 'node:util';
import type {Day} from '@guiche/core/dates/day';
import {readWrittenDay} from '@guiche/platform/import/values/calendar';
import {InvalidArgumentError} from 'commander';

export function dayArgument(text: string): Day {
  try {
    return readWrittenDay(text).day;
  } catch {
    throw new InvalidArgumentError('Give a day as 31/01/2027 or 2027-01-31.');
  }
}

export function encodingArgument(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Try utf-8, windows-1252 or utf-16le.');
  }
}

export function countArgument(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number.');
}
