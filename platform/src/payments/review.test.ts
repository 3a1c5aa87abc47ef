import {expect, test} from 'vitest';
import {pixFor} from '../testing/bank';
import {platformSuite} from '../testing/suite';
import {reportPayments} from './record';
import {resolveReview} from './review';

const s = platformSuite();
const report = one =>
  reportPayments(s.platform.context, s.city.ibgeCode, [one]);

test.each([
  ['accepted', 'rejected'],
  ['rejected', 'accepted'],
])(
  'paid twice and refunded once, a slip stays paid: %s, then %s',
  async (...decisions) => {
    const slip = await s.ana.issue(['a', 'b']);
    const [first, second] = [pixFor(slip), pixFor(slip)];
    await report(first);
    await report(second);
    await report({...first, refundedCents: slip.amountCents});
    for (const decision of decisions) {
      const {id} = decision === 'accepted' ? second : first;
      const resolution = {decision, note: 'conferido'};
      await resolveReview(s.platform.context, s.city.ibgeCode, id, resolution);
    }
    expect(await s.ana.list('debts')).toMatchObject([
      {status: 'paid', amountCents: 1999, underReview: false},
      {status: 'paid', amountCents: 3001, underReview: false},
      {status: 'pending'},
    ]);
    expect(await s.ana.list('slips')).toMatchObject([
      {state: 'paid', review: null},
    ]);
  },
);
