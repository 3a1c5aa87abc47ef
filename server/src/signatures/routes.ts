import {
  decideSignature,
  getSignatureDocument,
  startSignature,
} from '@guiche/core/api/papers';
import {Refusal} from '@guiche/core/contract/problem';
import {boundDeviceOf} from '../accounts/accounts';
import {checkPassword} from '../accounts/passwords';
import type {Http, ServerContext} from '../context';
import {fetchPdf} from '../records/files';
import {findRecord} from '../records/find';
import {issueChallenge} from './challenge';
import {decide, requireUndecided} from './decide';

export function serveSignatures(context: ServerContext, {serve}: Http): void {
  serve(getSignatureDocument, async ({caller: {userId}, params: {id}}) => {
    const {link, hidden} = await findRecord(context, userId, 'signatures', id);
    return fetchPdf(link, hidden.fileId, 'documento');
  });

  serve(startSignature, async ({caller, params: {id}, body: {password}}) => {
    const {userId} = caller;
    const found = await findRecord(context, userId, 'signatures', id);
    requireUndecided(found);
    // A browser has no lock of its own, so the password stands in for one.
    if (password !== undefined) {
      await checkPassword(context, userId, password);
    } else if ((await boundDeviceOf(context.db, userId))?.platform === 'web') {
      throw new Refusal('invalid_request', {fields: {password: 'required'}});
    }
    return issueChallenge(context, caller, found.record.id);
  });

  serve(decideSignature, ({caller, body}) => decide(context, caller, body));
}
