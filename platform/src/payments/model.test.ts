import {addDays, dayIn} from '@guiche/core/dates/day';
import {onPostgres} from '@guiche/kit/testing/database';
import {millisecondsInDay} from 'date-fns/constants';
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {pixFor} from '../testing/bank';
import {TEST_START} from '../testing/platform';
import {aDebt, ANA, BRUNO, RIO_BRANCO} from '../testing/records';
import {platformSuite} from '../testing/suite';
import {reportPayments} from './record';
import {resolveReview} from './review';
import {payments} from './tables';

const s = platformSuite();
const IDS = ['a', 'b', 'c', 'd', 'e'];
const step = fc.record({
  kind: fc.constantFrom(
    ...'issue issue issue pay pay deliver deliver deliver wait resolve'.split(
      ' ',
    ),
  ),
  debtIds: fc.subarray(IDS, {minLength: 1, maxLength: 3}),
  pick: fc.nat(1000),
  flag: fc.boolean(),
  error: fc.constantFrom(0, 0, 0, -1, 1),
});

/** The rules again, in memory, beside the platform that must agree with them. */
async function startWorld() {
  const {context, clock} = s.platform;
  clock.set(TEST_START);
  const city = await s.platform.addCity();
  const owners = [await city.person(ANA), await city.person(BRUNO)];
  const today = () => dayIn(RIO_BRANCO.timeZone, clock());
  const debts = IDS.map((id, n) =>
    aDebt(id, {
      amountCents: 1001 * (n + 1),
      dueDate: addDays(today(), 1 + 2 * n),
    }),
  );
  await city.write({debts});
  const slips = [];
  const made = [];
  const paidBy = new Map();
  const meets = (slip, ids) => slip.debtIds.some(id => ids.includes(id));
  const live = ids =>
    slips.filter(slip => slip.state === 'issued' && meets(slip, ids));
  const retire = ids => live(ids).forEach(slip => (slip.state = 'expired'));
  const open = () => made.filter(payment => payment.state === 'review');
  const blocked = ids => open().some(({slip}) => meets(slip, ids));
  const outdated = id => debts.find(debt => debt.id === id).dueDate < today();

  function settle({slip, report}) {
    retire(slip.debtIds);
    slip.state = 'paid';
    for (const id of slip.debtIds) paidBy.set(id, paidBy.get(id) ?? report.id);
  }

  const act = {
    async issue({debtIds, pick, flag: replace}) {
      const owner = pick % 2;
      const answer = await owners[owner]
        .issue(debtIds, {replace})
        .catch(error => error);
      const same = live(debtIds).find(
        slip => slip.owner === owner && `${slip.debtIds}` === `${debtIds}`,
      );
      if (
        blocked(debtIds) ||
        debtIds.some(id => paidBy.has(id) || outdated(id))
      ) {
        expect(answer.code).toMatch(
          /^(payment_under_review|debt_not_payable|amount_outdated)$/,
        );
      } else if (same) {
        expect(answer.id).toBe(same.id);
      } else if (live(debtIds).length > 0 && !replace) {
        expect(answer.code).toBe('slip_overlap');
      } else {
        expect(answer).toMatchObject({state: 'issued', debtIds});
        retire(debtIds);
        slips.push({...answer, owner});
      }
    },
    pay({pick, error}) {
      const slip = slips[pick % slips.length];
      if (!slip) return;
      const report = pixFor(slip, {
        amountCents: slip.amountCents + error,
        paidAt: clock(),
      });
      made.push({slip, report, sound: error === 0 && today() <= slip.dueDate});
    },
    async deliver({pick}) {
      const payment = made[pick % made.length];
      if (!payment) return;
      const [outcome] = await reportPayments(context, city.ibgeCode, [
        payment.report,
      ]);
      if (payment.state) return expect(outcome).toBe('repeat');
      const first = !payment.slip.debtIds.some(id => paidBy.has(id));
      payment.state = payment.sound && first ? 'settled' : 'review';
      expect(outcome).toBe(payment.state);
      if (payment.state === 'settled') settle(payment);
      else retire(payment.slip.debtIds);
    },
    wait() {
      clock.advance(millisecondsInDay);
      for (const slip of live(IDS)) {
        if (slip.dueDate < today()) slip.state = 'expired';
      }
    },
    async resolve({pick, flag}) {
      const payment = open()[pick % open().length];
      if (!payment) return;
      payment.state = flag ? 'accepted' : 'rejected';
      await resolveReview(context, city.ibgeCode, payment.report.id, {
        decision: payment.state,
        note: '',
      });
      if (flag) settle(payment);
    },
  };

  async function compare() {
    const byId = (rows, valueOf) =>
      Object.fromEntries(rows.map(row => [row.id, valueOf(row)]));
    const stateOf = row => `${row.state} ${row.amountCents}`;
    const listed = await Promise.all(owners.map(owner => owner.list('slips')));
    expect(byId(listed.flat(), stateOf)).toEqual(byId(slips, stateOf));
    expect(await owners[0].list('debts')).toMatchObject(
      IDS.map(id => ({
        status: paidBy.has(id) ? 'paid' : 'pending',
        underReview: blocked([id]),
      })),
    );
    const ledger = await context.db
      .select()
      .from(payments)
      .where(eq(payments.ibgeCode, city.ibgeCode));
    const delivered = made.flatMap(({report, state}) =>
      state ? {...report, state} : [],
    );
    expect(byId(ledger, stateOf)).toEqual(byId(delivered, stateOf));
    const settled = ledger.flatMap(row =>
      row.state === 'settled' ? row.debtIds : [],
    );
    expect(new Set(settled).size).toBe(settled.length);
    return ledger.map(row => row.reason ?? row.state);
  }

  return {act, made, compare};
}

test.runIf(onPostgres)(
  'issuing, expiring, replacing, paying and repeating never lose or double a payment',
  async () => {
    const seen = new Set();
    const steps = fc.array(step, {minLength: 25, maxLength: 35});
    await fc.assert(
      fc.asyncProperty(steps, async run => {
        const {act, made, compare} = await startWorld();
        for (const next of run) {
          await act[next.kind](next);
          await compare();
        }
        for (const pick of made.keys()) await act.deliver({pick});
        for (const outcome of await compare()) seen.add(outcome);
      }),
      {seed: 20270120, numRuns: 15, endOnFailure: true},
    );
    expect([...seen].sort()).toEqual([
      'duplicate',
      'excess',
      'late',
      'settled',
      'short',
    ]);
  },
);
