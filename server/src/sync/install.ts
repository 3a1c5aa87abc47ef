import {announceChanges} from '@guiche/core/api/municipalities';
import {sync} from '@guiche/core/api/sync';
import type {Http, ServerContext} from '../context';
import {checkedByQuery} from '../records/as-citizen';
import {followFeed, followFeeds} from './feed';
import {resumePulls} from './puller';
import {syncAnswer} from './snapshot';
import type {Workers} from './workers';

export function installSync(
  context: ServerContext,
  {serve}: Http,
  workers: Workers,
): void {
  context.jobs.poll('feeds', 10_000, () => followFeeds(context, workers));
  context.jobs.poll('pulls', 2000, () => resumePulls(context, workers));

  serve(announceChanges, async ({caller}) =>
    followFeed(context, workers, caller.municipalityId),
  );

  serve(checkedByQuery(sync), ({query, request}) =>
    syncAnswer(context, request, query.stamp),
  );
}
