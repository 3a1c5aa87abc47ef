import {Refusal} from '@guiche/core/contract/problem';
import {rowsOf, type Db} from '@guiche/kit/database/types';
import {sql} from 'drizzle-orm';

interface Found {
  personId: string;
  email: string | null;
}

/** An address on file for several CPFs, as an accountant's is, proves nothing. */
export async function lookUp(
  db: Db,
  ibgeCode: string,
  cpf: string,
): Promise<Found> {
  const [found] = await rowsOf<Found>(
    db,
    sql`
      select person_id as "personId", case when not exists(
          select from people other
          where (other.ibge_code, other.email) = (person.ibge_code, person.email)
            and other.document <> person.document
            and length(other.document) = 11
        ) then email end as email
      from people person where ibge_code = ${ibgeCode} and document = ${cpf}`,
  );
  if (!found) throw new Refusal('no_record');
  return found;
}
