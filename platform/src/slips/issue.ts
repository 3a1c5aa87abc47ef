import {randomUUID} from 'node:crypto';
import type {PlatformRecord} from '@guiche/core/connector/records';
import {Refusal} from '@guiche/core/contract/problem';
import {requireService} from '@guiche/core/municipalities/offered';
import {sameIds} from '@guiche/core/payments/same-ids';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {profileOf} from '../cities/profile';
import type {Acting} from '../connector/acting';
import {readOne} from '../connector/reading';
import {announce} from '../feed/audience';
import {composeCodes} from './codes';
import {listSlips, ownSlips} from './list';
import {liveSlipsOf} from './live';
import {price, type Priced, type Selection} from './price';
import {DEBT_TERMS, retireSlipsOf} from './retire';
import {slipRequests, slips} from './tables';

type Slip = PlatformRecord<'slips'>;

interface SlipRequest extends Selection {
  requestId: string;
  replace: boolean;
}

async function create(acting: Acting, priced: Priced): Promise<string> {
  const {tx, city, viewer, version, now} = acting;
  const {ibgeCode} = city;
  const slip = {id: randomUUID(), document: viewer.cpf};
  await tx.insert(slips).values({
    ...slip,
    ...priced,
    ...composeCodes(city.settings, priced),
    ibgeCode,
    version,
    state: 'issued',
    issuedAt: now,
  });
  await tx.execute(sql`
    insert into slip_debts (slip_id, ibge_code, debt_id, terms, live)
    select ${slip.id}, ibge_code, id, ${DEBT_TERMS}, true from debts
    where ibge_code = ${ibgeCode}
      and id = any(${sql.param(priced.debtIds)}::text[])`);
  await announce(acting, {topics: ['slips'], urgent: true}, [slip]);
  return slip.id;
}

async function findOrCreate(
  acting: Acting,
  request: SlipRequest,
): Promise<string> {
  const {tx, viewer, today} = acting;
  const priced = await price(acting, request);
  const inTheWay = (await liveSlipsOf(acting, priced.debtIds))
    .filter(slip => slip.dueDate >= today)
    .map(slip => slip.id);
  const own = await tx
    .select()
    .from(slips)
    .where(and(inArray(slips.id, inTheWay), ownSlips(viewer)));
  const same = own.find(
    slip =>
      slip.offerId === priced.offerId && sameIds(slip.debtIds, priced.debtIds),
  );
  if (same) return same.id;
  if (inTheWay.length > 0 && !request.replace) {
    throw new Refusal('slip_overlap', {
      slipIds: own.map(slip => slip.id),
      heldByOther: own.length < inTheWay.length,
    });
  }
  await retireSlipsOf(acting, priced.debtIds, 'replaced');
  return create(acting, priced);
}

export async function issue(
  acting: Acting,
  request: SlipRequest,
): Promise<Slip> {
  const {tx, city, viewer} = acting;
  const {personId} = viewer;
  const {requestId} = request;
  const [earlier] = await tx
    .select()
    .from(slipRequests)
    .where(
      and(
        eq(slipRequests.personId, personId),
        eq(slipRequests.requestId, requestId),
      ),
    );
  if (earlier) return readOne(listSlips, acting, earlier.slipId);
  requireService({...city, profile: profileOf(city)}, 'slips');
  const slipId = await findOrCreate(acting, request);
  await tx.insert(slipRequests).values({personId, requestId, slipId});
  return readOne(listSlips, acting, slipId);
}

export async function withdraw(acting: Acting, id: string): Promise<Slip> {
  const slip = await readOne(listSlips, acting, id);
  if (slip.state !== 'issued') return slip;
  await retireSlipsOf(acting, slip.debtIds, 'withdrawn');
  return readOne(listSlips, acting, id);
}
