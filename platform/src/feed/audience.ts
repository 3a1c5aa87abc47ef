import type {Change} from '@guiche/core/connector/routes';
import {sql, type SQL} from 'drizzle-orm';
import type {CityWrite} from '../cities/write';
import {appendChanges, everything} from './append';

/** Past this many records, one entry for anyone replaces the personal ones. */
export const MAX_NAMED_RECORDS = 1000;

/** A changed record, and the relationship or the taxpayer that it belongs to. */
export interface Touched {
  id: string;
  relationshipId?: string;
  document?: string;
}

interface Announcement {
  topics: readonly Change['topic'][];
  urgent?: boolean;
  /** The ids are not those of the topics' records, which are all read again. */
  whole?: boolean;
}

/** (person_id, id) for each citizen who holds a touched record. */
function audienceOf(ibgeCode: string, touched: Touched[]): SQL {
  return sql`
    with touched as (
      select * from jsonb_to_recordset(${JSON.stringify(touched)}::text::jsonb)
        as touched(id text, "relationshipId" text, document text)
    ), holders as (
      select id, document from touched where document is not null
      union
      select id, owner.document from touched, lateral (
        select document from ownerships
        where ibge_code = ${ibgeCode} and not withdrawn
          and relationship_id = touched."relationshipId" offset 0) owner
    ), citizens as (
      select id, document from holders where length(document) = 11
      union
      select id, representative.cpf from holders, lateral (
        select cpf from representations
        where ibge_code = ${ibgeCode} and not withdrawn
          and cnpj = holders.document offset 0) representative
    )
    select id, (
      select person_id from people
      where ibge_code = ${ibgeCode} and document = citizens.document
    ) as person_id from citizens`;
}

/** Adds a feed entry for each owner, co-owner and representative. */
export async function announce(
  {tx, city: {ibgeCode}}: CityWrite,
  {topics, urgent = false, whole = false}: Announcement,
  touched: Touched[],
): Promise<void> {
  if (touched.length === 0 || topics.length === 0) return;
  if (!urgent && touched.length > MAX_NAMED_RECORDS) {
    return appendChanges(tx, ibgeCode, everything(topics));
  }
  await tx.execute(sql`
    insert into changes (ibge_code, topic, person_id, urgent, ids)
    select ${ibgeCode}, topic, person_id, ${urgent}::boolean,
      ${whole ? sql`null` : sql`array_agg(distinct id)`}
    from (${audienceOf(ibgeCode, touched)}) audience,
      unnest(${sql.param(topics)}::text[]) topic
    where person_id is not null
    group by topic, person_id`);
}
