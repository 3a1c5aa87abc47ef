import type {Link} from '@guiche/core/api/municipalities';
import {Refusal} from '@guiche/core/contract/problem';
import {sortLinks} from '@guiche/core/municipalities/order';
import type {ServerContext} from '../context';
import {
  describeMunicipality,
  type CityDetails,
} from '../municipalities/details';

export interface LinkRow extends CityDetails, Omit<Link, 'municipality'> {}

/**
 * Gives a user's `LinkRow`s as JSON. A link is behind, and dated, from the
 * first change that could not be pulled, even while its platform answers.
 */
export function linksSql(userId: string): string {
  return `
    select coalesce(json_agg(link order by link.id), '[]') from (
      select l.id, l.municipality_id as "municipalityId", l.favorite,
        l.linked_at as "linkedAt", m.available, m.profile,
        m.reachable and behind.since is null as reachable,
        least(m.reached_at, behind.since) as "reachedAt",
        (select json_object_agg(collection, version order by collection)
          from collections where link_id = l.id) as versions
      from links l
      join municipalities m on m.id = l.municipality_id
      cross join lateral (select min(queued_at) as since from pulls
        where link_id = l.id and failures > 0) behind
      where l.user_id = ${userId}) link`;
}

export function toLinks(rows: LinkRow[]): Link[] {
  return sortLinks(
    rows.map(({available, profile, ...row}) => ({
      ...row,
      municipality: describeMunicipality(row.municipalityId, {
        available,
        profile,
      }),
      linkedAt: new Date(row.linkedAt).toISOString(),
      reachedAt: new Date(row.reachedAt).toISOString(),
    })),
  );
}

export async function linksOf(
  {database}: ServerContext,
  userId: string,
): Promise<Link[]> {
  const [row] = await database.query<{links: LinkRow[]}>(
    `select (${linksSql('$1')}) as links`,
    [userId],
    'links',
  );
  return toLinks(row?.links ?? []);
}

export async function linkOf(
  context: ServerContext,
  userId: string,
  linkId: string,
): Promise<Link> {
  const link = (await linksOf(context, userId)).find(({id}) => id === linkId);
  if (!link) throw new Refusal('not_found');
  return link;
}
