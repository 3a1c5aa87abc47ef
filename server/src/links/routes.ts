import {randomUUID} from 'node:crypto';
import {
  createLink,
  deleteLink,
  listLinks,
  updateLink,
} from '@guiche/core/api/municipalities';
import {pageFrom} from '@guiche/core/contract/paging';
import {Refusal} from '@guiche/core/contract/problem';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Http, ServerContext} from '../context';
import {askerOf} from '../limits/asker';
import {enqueueNotice} from '../notices/outbox';
import type {Workers} from '../sync/workers';
import {linkMunicipality} from './create';
import {linkOf, linksOf} from './describe';
import {links} from './tables';

function owned(userId: string, linkId: string): SQL | undefined {
  return and(eq(links.id, linkId), eq(links.userId, userId));
}

async function unlink(
  {db, clock, jobs, realtime}: ServerContext,
  userId: string,
  linkId: string,
): Promise<void> {
  await db.transaction(async tx => {
    const [link] = await tx
      .delete(links)
      .where(owned(userId, linkId))
      .returning();
    if (!link) throw new Refusal('not_found');
    await enqueueNotice(tx, link.municipalityId, {
      kind: 'unlink',
      id: randomUUID(),
      personId: link.personId,
      at: clock().toISOString(),
    });
  });
  realtime.emit(userId, 'changed', {linkId});
  jobs.nudge('notices');
}

export function serveLinks(
  context: ServerContext,
  {serve}: Http,
  workers: Workers,
): void {
  serve(listLinks, async ({caller, query}) =>
    pageFrom(await linksOf(context, caller.userId), query),
  );

  serve(createLink, ({caller: {userId}, body, request}) =>
    linkMunicipality(context, workers, {
      ...body,
      userId,
      asker: askerOf(request),
    }),
  );

  serve(updateLink, async ({caller: {userId}, params, body}) => {
    await context.db.update(links).set(body).where(owned(userId, params.id));
    return linkOf(context, userId, params.id.toLowerCase());
  });

  serve(deleteLink, ({caller, params}) =>
    unlink(context, caller.userId, params.id),
  );
}
