import type {Debt} from '../api/records';
import {MAX_DEBTS_PER_SLIP} from '../records/taxes';
import {type Calendar, isPayable} from './calendar';
import {slipObstacleOf} from './standing';

export type SelectionObstacle =
  | NonNullable<ReturnType<typeof slipObstacleOf>>
  | 'mixed_municipalities'
  | 'too_many';

/** Why a debt cannot join those already selected, or null when it can. */
export function selectionObstacleOf(
  debt: Debt,
  selected: readonly Debt[],
  calendar: Calendar,
): SelectionObstacle | null {
  const today = calendar[debt.municipalityId];
  const own = today ? slipObstacleOf(debt, today) : 'debt_not_payable';
  if (own) return own;
  const city = selected[0]?.municipalityId ?? debt.municipalityId;
  if (city !== debt.municipalityId) return 'mixed_municipalities';
  return selected.length < MAX_DEBTS_PER_SLIP ? null : 'too_many';
}

/** Adds those that can join, and says why the first of the others cannot. */
export function extendSelection(
  selected: readonly Debt[],
  candidates: readonly Debt[],
  calendar: Calendar,
): {selected: Debt[]; obstacle: SelectionObstacle | null} {
  const extended = [...selected];
  const ids = new Set(selected.map(debt => debt.id));
  let first: SelectionObstacle | null = null;
  for (const debt of candidates) {
    if (ids.has(debt.id)) continue;
    const obstacle = selectionObstacleOf(debt, extended, calendar);
    first ??= obstacle;
    if (obstacle) continue;
    extended.push(debt);
    ids.add(debt.id);
  }
  return {selected: extended, obstacle: first};
}

/** The chosen debts at today's amounts, less any since paid, canceled or gone. */
export function currentSelection(
  ids: readonly string[],
  debts: ReadonlyMap<string, Debt>,
  calendar: Calendar,
): Debt[] {
  return ids
    .flatMap(id => debts.get(id) ?? [])
    .filter(debt => isPayable(debt, calendar));
}
