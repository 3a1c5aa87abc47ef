import {randomUUID} from 'node:crypto';
import type {PlatformRecord} from '@guiche/core/connector/records';
import * as routes from '@guiche/core/connector/routes';
import type {Day} from '@guiche/core/dates/day';
import {slipObstacleOf} from '@guiche/core/debts/standing';
import {
  demandSoundSlip,
  UNKNOWN_ID,
  type Held,
  type PersonProbe,
} from './check-records';
import {check, demand, demandRefusal, skip} from './probe';

type Slip = PlatformRecord<'slips'>;

export const SLIP_CHECK = 'issuing and withdrawing a slip';

/** Leaves the citizen's own slips alone, and withdraws each one it makes. */
export async function checkIssuing(
  probe: PersonProbe,
  {debts = [], slips = []}: Held,
  today: Day,
): Promise<void> {
  const {call, personId} = probe;
  const taken = slips.flatMap(s => (s.state === 'issued' ? s.debtIds : []));
  const [debt, other] = debts.filter(
    one => !slipObstacleOf(one, today) && !taken.includes(one.id),
  );
  if (!debt) return skip(probe, SLIP_CHECK, 'no payable debt is free of slips');

  const made = new Set<string>();
  const issue = async (ids: string[], request?: string): Promise<Slip> => {
    const body = {requestId: request ?? randomUUID(), debtIds: ids};
    const slip = await call(routes.issueSlip, {params: {personId}, body});
    if (!slips.some(({id}) => id === slip.id)) made.add(slip.id);
    return slip;
  };
  const withdraw = (id: string): Promise<Slip> =>
    call(routes.withdrawSlip, {params: {personId, id}});

  await check(probe, SLIP_CHECK, async () => {
    const {nextCursor: cursor} = await call(routes.listChanges, {query: {}});
    const requestId = randomUUID();
    try {
      await demandRefusal(issue([UNKNOWN_ID]), 'not_found');
      const slip = await issue([debt.id], requestId);
      demandSoundSlip(slip);
      demand(slip.amountCents === debt.amountCents, "not the debt's amount");
      const same = await issue([debt.id]);
      demand(same.id === slip.id, 'the same selection gave a second slip');
      if (other) {
        await demandRefusal(issue([debt.id, other.id]), 'slip_overlap');
      }
      const ended = await withdraw(slip.id);
      demand(ended.state === 'expired', 'a withdrawn slip is not expired');
      demand(ended.version > slip.version, 'its version did not rise');
      const repeated = await issue([debt.id], requestId);
      demand(repeated.id === slip.id, 'a repeated request gave a second slip');
    } finally {
      for (const id of made) await withdraw(id);
    }
    const {items} = await call(routes.listChanges, {
      query: {cursor, limit: 1000},
    });
    demand(
      items.some(
        c => c.topic === 'slips' && (c.personId ?? personId) === personId,
      ),
      'the change feed does not mention the slip',
    );
  });
}
