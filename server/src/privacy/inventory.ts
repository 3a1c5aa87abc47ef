import type {Database} from '@guiche/kit/database/types';

// Every table is erased with its account or is named here; a test sees to it.

/** What may stay after an erasure, and why. Each is purged in its own time. */
export const OUTLIVE_THE_ACCOUNT: Record<string, string> = {
  'public.erasures': 'A protocol, its dates and the random user id',
  'public.notices': "Undelivered notices: the platform's ids and times",
  'public.mail_outbox': 'Undelivered mail, encrypted, for at most 7 days',
  'public.rate_counts': 'Keyed hashes, for at most a day',
  'legal.access_records': 'Six months of times and addresses, by law',
};

/** A name that ends in `.*` stands for a library's whole schema. */
export const FREE_OF_PERSONAL_DATA: Record<string, string> = {
  'public.municipalities': 'Cities and their platforms',
  'public.charters': "Each city's public service charter",
  'public.socket_io_attachments': 'Events carry only kinds and random ids',
  'drizzle.*': 'Applied migrations',
  'pgboss.*': 'Jobs carry no data; they only say when to look',
};

/** `users` and every table that a delete from it cascades to. */
export async function erasedTables({query}: Database): Promise<string[]> {
  const tables = await query<{name: string}>(`
    with recursive erased (id) as (
      select 'public.users'::regclass::oid
      union
      select conrelid from pg_constraint join erased on confrelid = erased.id
      where contype = 'f' and confdeltype = 'c'
    )
    select format('%s.%I', relnamespace::regnamespace, relname) as name
    from erased join pg_class on pg_class.oid = erased.id order by name`);
  return tables.map(({name}) => name);
}
