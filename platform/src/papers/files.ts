import {Refusal} from '@guiche/core/contract/problem';
import type {FileContent} from '@guiche/core/contract/route';
import {and, eq, sql} from 'drizzle-orm';
import type {Reading} from '../connector/reading';
import {documentsOf, heldRelationships} from '../people/viewer';
import {files} from './tables';

/** A file is the viewer's only through one of their records that names it. */
export async function readFile(
  {db, viewer}: Reading,
  id: string,
): Promise<FileContent> {
  const city = sql`ibge_code = ${viewer.ibgeCode}`;
  const theirs = sql`any(${documentsOf(viewer)})`;
  const attached = JSON.stringify([{fileId: id}]);
  const named = sql`exists(
    select from invoices where ${city} and file_id = ${id}
      and (issuer_doc = ${theirs} or taker_doc = ${theirs})
    union all select from signatures
    where ${city} and document = ${theirs} and file_id = ${id}
    union all select from messages where ${city} and document = ${theirs}
      and attachments @> ${attached}::text::jsonb
    union all select from certificates
    where ${city} and document = ${viewer.cpf} and file_id = ${id}
      and relationship_id = any(${heldRelationships(viewer)}))`;
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.ibgeCode, viewer.ibgeCode), eq(files.id, id), named));
  if (!file) throw new Refusal('not_found');
  return {...file, bytes: Buffer.from(file.bytes)};
}
