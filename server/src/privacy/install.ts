import {exportData, requestDeletion} from '@guiche/core/api/account';
import {checkPassword} from '../accounts/passwords';
import type {Http, ServerContext} from '../context';
import {deleteAccount} from './deletion';
import {serveDeletionPages} from './deletion-pages';
import {ERASE_JOB, eraseRequested} from './erase';
import {exportAccount} from './export';
import {privacyPage} from './privacy-page';
import {checkRewriteGrants, rewriteFiles} from './rewrite';
import {sendPage} from '../pages/layout';

const ERASE_POLL_MS = 10_000;
/** 03:30 in Brasília, 01:30 in Acre. */
const OFF_PEAK = '30 6 * * *';

export async function installPrivacy(
  context: ServerContext,
  {app, serve}: Http,
): Promise<void> {
  const {settings, jobs, database} = context;
  serve(exportData, ({caller}) => exportAccount(context, caller.userId));
  serve(requestDeletion, async ({caller: {userId}, body}) => {
    await checkPassword(context, userId, body.password);
    const {protocol, requestedAt} = await deleteAccount(context, userId);
    return {protocol, deletionRequestedAt: requestedAt.toISOString()};
  });
  app.get('/privacidade', (_, reply) =>
    sendPage(reply, privacyPage(settings.info)),
  );
  await app.register(scope => serveDeletionPages(context, scope));

  jobs.poll(ERASE_JOB, ERASE_POLL_MS, () => eraseRequested(context));
  if (settings.fileRewrite === 'off') return;
  await checkRewriteGrants(database);
  jobs.schedule('rewrite-files', OFF_PEAK, () => rewriteFiles(context));
}
