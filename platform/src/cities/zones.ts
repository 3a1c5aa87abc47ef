import {BRASILIA} from '@guiche/core/dates/day';

const ZONES_BY_STATE: Record<string, string[]> = {
  AC: ['America/Rio_Branco'],
  AM: ['America/Manaus', 'America/Eirunepe'],
  MS: ['America/Campo_Grande'],
  MT: ['America/Cuiaba'],
  RO: ['America/Porto_Velho'],
  RR: ['America/Boa_Vista'],
};

const FERNANDO_DE_NORONHA = '2605459';

/** The zones that a place may be in. Only Amazonas has two. */
export function zonesOf(place: {ibgeCode: string; state: string}): string[] {
  if (place.ibgeCode === FERNANDO_DE_NORONHA) return ['America/Noronha'];
  return ZONES_BY_STATE[place.state] ?? [BRASILIA];
}

/** Whether two zones show the same time, as Recife's and São Paulo's do. */
export function sameOffset(one: string, other: string, at: Date): boolean {
  const shown = (timeZone: string): string =>
    at.toLocaleString('en-US', {timeZone});
  return shown(one) === shown(other);
}
