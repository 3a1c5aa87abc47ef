import {instant as instantSchema} from '@guiche/core/contract/fields';
import type {Day} from '@guiche/core/dates/day';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';
import {type DateOrder, readWrittenDay, type WrittenDay} from './calendar';
import {instantIn} from './zoned';

export interface DateSettings {
  timeZone: string;
  dateOrder?: DateOrder;
}

interface Moment extends WrittenDay {
  /** `HH:mm:ss`. */
  time?: string;
  offset?: string;
}

interface Sighting {
  row: number;
  text: string;
}

const TIME =
  /(?:T|,? (?:às )?)(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(Z|[+-]\d\d:?\d\d)?$/;
const REMEMBERED = 20_000;

function textOf(cell: Cell): string {
  if (!(cell instanceof Date)) return String(cell).replace(/\s+/g, ' ');
  // A workbook's date has no zone, and its fraction of a day is inexact.
  const rounded = new Date(Math.round(cell.getTime() / 1000) * 1000);
  return rounded.toJSON()?.slice(0, -5) ?? '';
}

function readMoment(text: string, order?: DateOrder): Moment {
  const match = TIME.exec(text);
  if (!match || Number(match[1]) > 23) return readWrittenDay(text, order);
  const [, hours = '', minutes, seconds = '00', offset] = match;
  return {
    ...readWrittenDay(text.slice(0, match.index), order),
    time: `${hours.padStart(2, '0')}:${minutes}:${seconds}`,
    offset: offset?.replace(/(\d\d)(\d\d)/, '$1:$2'),
  };
}

/** Reads one column's dates, and gathers what they show about their order. */
export class DateReader {
  private readonly moments = new Map<string, Moment>();
  private readonly forms = new Map<Moment['form'], Sighting>();
  /** Of the cells that a workbook holds as dates. */
  private swappable: Sighting | undefined;
  private hasDayAbove12 = false;

  constructor(private readonly settings: DateSettings) {}

  private noteWorkbookDate(day: Day, sighting: Sighting): void {
    const [month, date] = [day.slice(5, 7), day.slice(8)];
    if (date > '12') this.hasDayAbove12 = true;
    else if (date !== month) this.swappable ??= sighting;
  }

  private momentOf(cell: Cell, row: number): Moment {
    const known = typeof cell === 'string' && this.moments.get(cell);
    if (known) return known;
    const text = textOf(cell);
    const moment = readMoment(text, this.settings.dateOrder);
    if (!this.forms.has(moment.form)) this.forms.set(moment.form, {row, text});
    if (cell instanceof Date) this.noteWorkbookDate(moment.day, {row, text});
    if (this.moments.size >= REMEMBERED) this.moments.clear();
    this.moments.set(text, moment);
    return moment;
  }

  day(cell: Cell, row: number): Day {
    return this.momentOf(cell, row).day;
  }

  /** With no time of day it is noon, which is the same day all over Brazil. */
  instant(cell: Cell, row: number): string {
    const {day, time, offset} = this.momentOf(cell, row);
    if (!offset) {
      const local = !time || time === '00:00:00' ? '12:00:00' : time;
      return instantIn(this.settings.timeZone, day, local).toISOString();
    }
    const {data} = instantSchema.safeParse(`${day}T${time}${offset}`);
    if (data) return new Date(data).toISOString();
    throw new Unreadable(`${quote(cell)} has an impossible time zone.`);
  }

  /**
   * Opened by a spreadsheet that expects the other order, `01/02/2027` becomes
   * the wrong date and `13/02/2027` stays text.
   */
  swapped(): Sighting | undefined {
    const marked = this.forms.has('proof') && !this.hasDayAbove12;
    return marked ? this.swappable : undefined;
  }

  /**
   * Brazil writes the day first. `1/2/2027`, or `01/02/2027` among dates of
   * another form, is the mark of a spreadsheet set to English, so it stands
   * only if some day above 12 in the column settles the order.
   */
  doubt(): Sighting | undefined {
    const {forms, settings} = this;
    if (settings.dateOrder || forms.has('proof')) return undefined;
    const mixed = forms.has('plain') ? forms.get('padded') : undefined;
    return forms.get('unpadded') ?? mixed;
  }
}
