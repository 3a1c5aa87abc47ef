import {onPostgres} from '@guiche/kit/testing/database';
import {beforeEach, expect, test} from 'vitest';
import {CityHall, REGISTER_SAMPLES} from './testing/city-hall';

// Three batches of new debts, of which the first two can take the shortcut.
const COUNT = 6000;
const ODD = [
  '\\',
  '\\N',
  '\\.',
  '\t',
  '\n\\.\n',
  '\r\n',
  '"{,}"',
  '😀',
  '\x7f',
];
const debt = (n, rest = {}) => ({
  type: 'debt',
  id: `D${ODD[n % ODD.length]}${n}`,
  relationshipId: 'M-20451',
  taxType: 'ISS',
  description: `${'–'.repeat(480)}${ODD[n % 7]}.`,
  amountCents: 99_999_999_999 - n,
  fineCents: n,
  dueDate: '2027-01-31',
  ...(n % 5 === 0 && {status: 'paid', paidAt: '2027-01-02T23:59:59-05:00'}),
  ...rest,
});
const MANY = Array.from({length: COUNT}, (_, n) => debt(n));

const hall = new CityHall();
beforeEach(async () => {
  await hall.load(REGISTER_SAMPLES);
});

async function load(records, options?) {
  const text = records.map(record => JSON.stringify(record)).join('\n');
  return hall.load(await hall.file('d.jsonl', text), options);
}

/** Debts that took the shortcut have a lower version than those merged after. */
async function versionsOfNewDebts() {
  const debts = await hall.rows('debts');
  const fresh = debts.filter(
    ({id, as_of}) => as_of === '2027-01-11' && id[0] === 'D',
  );
  return new Set(fresh.map(({version}) => version)).size;
}

test('a file gives the same register and counts wherever the shortcut ends', async () => {
  const stored = debt(1, {id: 'IPTU-2027-2'});
  const payment = {
    type: 'payment',
    debtId: MANY[1].id,
    amountCents: MANY[1].amountCents,
    paidAt: '2027-01-09T12:00:00Z',
  };
  const outcomes = [];
  for (const [at, versions] of [
    [0, 1],
    [COUNT / 2, 2],
    [COUNT, 2],
  ]) {
    await hall.nextCity();
    await hall.load(REGISTER_SAMPLES);
    const records = [...MANY.toSpliced(at, 0, stored), MANY[2], MANY[4000]];
    const options = {asOf: '2027-01-11', full: true, confirmWithdrawal: 5};
    const {kinds} = await load(records, options);
    expect(await versionsOfNewDebts()).toBe(versions);
    await load([payment]);
    outcomes.push({kinds, register: await hall.register()});
  }
  const [{kinds, register}] = outcomes;
  expect(kinds.debts).toMatchObject({changed: COUNT + 1, withdrawn: 5});
  const byId = new Map(register.debts.map(row => [row.id, row]));
  for (const {id, description, amountCents} of MANY) {
    expect(byId.get(id)).toMatchObject({
      description,
      amount_cents: amountCents,
    });
  }
  expect(byId.get(payment.debtId).status).toBe('paid');
  expect(outcomes[1]).toEqual(outcomes[0]);
  expect(outcomes[2]).toEqual(outcomes[0]);
});

test.each([
  ['a NUL', {description: 'a\0b'}, 'description'],
  ['half a cent', {amountCents: 0.5}, 'amountCents'],
  [
    'a date that only the database refuses',
    {dueDate: '0000-01-01', year: 2027},
    'dueDate',
  ],
])(
  '%s after the first batch is named, and nothing stays',
  async (_, fault, field) => {
    const before = await hall.register();
    const records = MANY.with(4000, debt(4000, fault));
    expect(await hall.problemsOf(load(records))).toEqual([
      expect.stringContaining(`row 4001, column "${field}"`),
    ]);
    expect(await hall.register()).toEqual(before);
  },
);

test.runIf(onPostgres)(
  'an import that loses its connection inside a copy leaves nothing, and can be run again',
  async () => {
    const {database} = hall.context;
    const before = await hall.register();
    // An uncommitted debt with the same id stops the second batch midway.
    const rival = await database.pool.connect();
    await rival.query('begin');
    await rival.query(
      `insert into debts select (jsonb_populate_record(debts, $2)).*
       from debts where ibge_code = $1 limit 1`,
      [hall.ibgeCode, {id: MANY[4000].id}],
    );
    const importing = load(MANY).catch(error => error);
    await expect
      .poll(() =>
        database.query(
          `select pg_terminate_backend(pid) from pg_stat_activity
           where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      )
      .toHaveLength(1);
    expect(await importing).toBeInstanceOf(Error);
    await rival.query('rollback');
    rival.release();
    expect(await hall.register()).toEqual(before);
    expect((await load(MANY)).kinds.debts.changed).toBe(COUNT);
  },
);
