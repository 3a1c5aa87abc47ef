import {getInvoicePdf} from '@guiche/core/api/papers';
import {serveCertificates} from '../certificates/routes';
import type {Http, ServerContext} from '../context';
import {serveInbox} from '../inbox/routes';
import {serveLinks} from '../links/routes';
import {serveDirectory} from '../municipalities/routes';
import {deliverNotices} from '../notices/deliver';
import {installNotifications} from '../notifications/install';
import {installRealtime} from '../realtime/install';
import {serveSignatures} from '../signatures/routes';
import {installSync} from '../sync/install';
import {createWorkers} from '../sync/workers';
import {fetchPdf} from './files';
import {findRecord} from './find';
import {serveLists} from './lists';

/** The server's mirror of the platforms, and the citizen's acts upon it. */
export async function installRecords(
  context: ServerContext,
  http: Http,
): Promise<void> {
  const workers = createWorkers(context.log);
  http.app.addHook('onClose', workers.stop);
  context.jobs.poll('notices', 2000, () => deliverNotices(context, workers));

  serveDirectory(context, http);
  serveLinks(context, http, workers);
  serveLists(context, http);
  serveInbox(context, http);
  serveSignatures(context, http);
  serveCertificates(context, http);
  installSync(context, http, workers);
  installRealtime(context, http);
  installNotifications(context, http);

  http.serve(getInvoicePdf, async ({caller: {userId}, params: {id}}) => {
    const found = await findRecord(context, userId, 'invoices', id);
    const title = `nfse-${found.record.number}`;
    return fetchPdf(found.link, found.hidden.fileId, title);
  });
}
