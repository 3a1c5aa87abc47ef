import {formatBoleto} from '@brazilian-utils/brazilian-utils/format-boleto';

/** The line's groups as printed on paper: four of 48 digits, five of 47. */
export function lineGroups(line: string): string[] {
  return formatBoleto(line).split(' ');
}

/** Spaced so that a screen reader says digits, pausing between the groups. */
export function spokenLine(line: string): string {
  return lineGroups(line)
    .map(group => group.match(/\d/g)?.join(' '))
    .join(', ');
}
