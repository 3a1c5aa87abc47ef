import {Refusal} from '@guiche/core/contract/problem';
import type {Taxpayer} from '@guiche/core/records/taxes';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {people} from '../register/tables';

/** A citizen, with the companies that they represent right now. */
export interface Viewer {
  ibgeCode: string;
  personId: string;
  cpf: string;
  /** The citizen first. */
  taxpayers: Taxpayer[];
  documents: string[];
  /** Rises with their names and representations, which records show. */
  version: number;
}

export async function findViewer(
  db: Db,
  ibgeCode: string,
  personId: string,
): Promise<Viewer | undefined> {
  if (!z.uuid().safeParse(personId).success) return undefined;
  const [person] = await db
    .select()
    .from(people)
    .where(and(eq(people.personId, personId), eq(people.ibgeCode, ibgeCode)));
  if (!person) return undefined;
  const companies = await rowsOf<Taxpayer & {ended: boolean; version: number}>(
    db,
    sql`
      select cnpj as document, coalesce(name, cnpj) as name, withdrawn as ended,
        greatest(held.version, company.version)::float8 as version
      from representations held left join people company
        on (company.ibge_code, company.document) = (held.ibge_code, held.cnpj)
      where held.ibge_code = ${ibgeCode} and cpf = ${person.document}
      order by cnpj`,
  );
  const taxpayers = [person, ...companies.filter(({ended}) => !ended)].map(
    ({document, name}) => ({document, name}),
  );
  return {
    ibgeCode,
    personId,
    cpf: person.document,
    taxpayers,
    documents: taxpayers.map(({document}) => document),
    version: Math.max(person.version, ...companies.map(row => row.version)),
  };
}

export async function viewerOf(
  db: Db,
  ibgeCode: string,
  personId: string,
): Promise<Viewer> {
  const viewer = await findViewer(db, ibgeCode, personId);
  if (!viewer) throw new Refusal('not_found');
  return viewer;
}

export function documentsOf({documents}: Viewer): SQL {
  return sql`${sql.param(documents)}::text[]`;
}

/** An array of the ids of the relationships that the viewer may see. */
export function heldRelationships(viewer: Viewer): SQL {
  return sql`array(
    select relationship_id from ownerships
    where ibge_code = ${viewer.ibgeCode} and not withdrawn
      and document = any(${documentsOf(viewer)}))`;
}

/** Of a record's holders, the one through whom the viewer sees it. */
export function taxpayerAmong(viewer: Viewer, holders: string[]): Taxpayer {
  const found = viewer.taxpayers.find(({document}) =>
    holders.includes(document),
  );
  if (!found) throw new Refusal('not_found');
  return found;
}
