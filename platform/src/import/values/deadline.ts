import type {Deadline, DeadlineUnit} from '@guiche/core/charter/deadline';
import {fold} from '@guiche/core/text/fold';
import type {Cell} from '../files/table';
import {quote, Unreadable} from '../problems';
import {oneOf} from './text';

const SPAN =
  /^(ate |em ate |em media |de |entre )?(?:(\d{1,5}) ?(?:a|e|ate|-|–) ?)?(\d{1,5}) ?([a-z ]*)$/;

const readUnit = oneOf<DeadlineUnit>({
  days: ['dias', 'dia', 'dias corridos', 'dia corrido'],
  businessDays: ['dias úteis', 'dia útil'],
  hours: ['horas', 'hora', 'h'],
  minutes: ['minutos', 'minuto', 'min'],
  months: ['meses', 'mês'],
});

export function readDeadline(cell: Cell): Deadline {
  const text = fold(String(cell)).replace(/\s+/g, ' ').replace(/\.$/, '');
  if (/^(imediat[oa]|na hora)$/.test(text)) return {kind: 'immediate'};
  if (/^(nao informado|indeterminado|variavel)$/.test(text)) {
    return {kind: 'unknown'};
  }
  const [, lead, min, max, unitName] = SPAN.exec(text) ?? [];
  if (!max) {
    throw new Unreadable(
      `${quote(cell)} is not a deadline such as "imediato", "até 10 dias úteis" or "5 a 10 dias".`,
    );
  }
  const span = {max: Number(max), unit: readUnit(unitName || 'dias')};
  if (min) return {kind: 'between', min: Number(min), ...span};
  return {kind: lead === 'em media ' ? 'average' : 'upTo', ...span};
}
