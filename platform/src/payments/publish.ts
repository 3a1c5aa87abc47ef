import {rowsOf} from '@guiche/kit/database/types';
import {sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {announce, type Touched} from '../feed/audience';
import type {Payment} from './tables';

function anyOf(ids: (string | null | undefined)[]): SQL {
  return sql`any(${sql.param([...new Set(ids)].filter(Boolean))}::text[])`;
}

/** After payments took a step: marks what is under review, and tells the feed. */
export async function publish(
  write: CityWrite,
  stepped: Payment[],
): Promise<void> {
  if (stepped.length === 0) return;
  const {tx, city, version} = write;
  const debtIds = anyOf(stepped.flatMap(payment => payment.debtIds));
  const debts = await rowsOf<Touched>(
    tx,
    sql`
      update debts set version = ${version}, under_review = id in (
        select unnest(debt_ids) from payments
        where ibge_code = ${city.ibgeCode} and state = 'review')
      where ibge_code = ${city.ibgeCode} and id = ${debtIds}
      returning id, relationship_id as "relationshipId"`,
  );
  const slips = await rowsOf<Touched>(
    tx,
    sql`
      update slips set version = ${version}
      where id = ${anyOf(stepped.map(payment => payment.slipId))}
      returning id, document`,
  );
  const offers = await rowsOf<Touched>(
    tx,
    sql`
      select id, relationship_id as "relationshipId" from offers
      where ibge_code = ${city.ibgeCode}
        and relationship_id = ${anyOf(debts.map(debt => debt.relationshipId))}`,
  );
  await announce(write, {topics: ['slips'], urgent: true}, slips);
  await announce(write, {topics: ['debts'], urgent: true}, debts);
  await announce(write, {topics: ['offers'], urgent: true}, offers);
}
