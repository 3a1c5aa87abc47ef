import type {Citizen} from '../citizens/citizen';
import type {Check} from '../ledger';

const inUtc = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The platform's notices about the citizen whose CPF is $1. */
export const OWN_NOTICES = `notices n join people p
  on p.person_id::text = n.person_id and p.document = $1`;

/** Sets the ledger's lines against the rows of the platform's own tables. */
export async function requireRows(
  {system, ledger, cpf, marker}: Citizen,
  check: Check,
  due: string[],
  columns: string,
  source: string,
): Promise<void> {
  const rows = await system.clerk.database.query<{line: string}>(
    `select concat_ws(' ', ${columns}) as line from ${source}`,
    [cpf],
  );
  const found = rows.map(({line}) => line);
  ledger.requireSame(check, `${marker} at the platform`, due, found);
}

async function checkMoney(citizen: Citizen): Promise<void> {
  const {slips} = citizen.account;
  const paid = slips.filter(({state}) => state === 'paid');
  await requireRows(
    citizen,
    'slip',
    slips.map(slip => `${slip.pixCode} ${slip.amountCents} ${slip.state}`),
    'pix_code, amount_cents, state',
    'slips where document = $1',
  );
  await requireRows(
    citizen,
    'payment',
    paid.map(slip => `${slip.paymentId} ${slip.amountCents} settled`),
    'p.id, p.amount_cents, p.state',
    'payments p join slips s using (txid) where s.document = $1',
  );
  await requireRows(
    citizen,
    'payment',
    paid.flatMap(({debts}) => debts),
    'description',
    `debts join ownerships using (ibge_code, relationship_id)
      where document = $1 and status = 'paid'`,
  );
}

async function checkPapers(citizen: Citizen): Promise<void> {
  const {receipts, decisions} = citizen.account;
  const opened = [...receipts].map(entry => entry.join(' '));
  await requireRows(
    citizen,
    'receipt',
    opened,
    `message_id, ${inUtc('at')}`,
    `${OWN_NOTICES} where kind = 'read_receipt'`,
  );
  await requireRows(
    citizen,
    'receipt',
    opened,
    `subject, ${inUtc('read_at')}`,
    'messages where document = $1 and read_at is not null',
  );
  await requireRows(
    citizen,
    'signature',
    [...decisions].map(entry => `${entry.join(' ')} ${citizen.cpf}`),
    `title, state, ${inUtc('acted_at')}, acted_by`,
    "signatures where document = $1 and state <> 'pending'",
  );
}

/** The platform holds each acknowledged act once, and no other. */
export async function checkActs(citizen: Citizen): Promise<void> {
  await checkMoney(citizen);
  await checkPapers(citizen);
  await requireRows(
    citizen,
    'link',
    citizen.account.unlinked,
    'n.ibge_code',
    `${OWN_NOTICES} where kind = 'unlink'`,
  );
}
