import {Refusal} from '@guiche/core/contract/problem';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Connector} from '../municipalities/connectors';
import {links} from './tables';

export interface LinkKey {
  id: string;
  userId: string;
  municipalityId: string;
  personId: string;
}

/** A link, with what it takes to call its platform. */
export interface HeldLink extends LinkKey {
  city: Connector;
}

export async function heldLink(
  {db, connectors}: ServerContext,
  linkId: string,
): Promise<HeldLink> {
  const [link] = await db.select().from(links).where(eq(links.id, linkId));
  if (!link) throw new Refusal('not_found');
  return {...link, city: await connectors.get(link.municipalityId)};
}
