import type {PlatformRecord} from '@guiche/core/connector/records';
import type {decideSignature} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import type {RouteRequest} from '@guiche/core/contract/route';
import {and, eq} from 'drizzle-orm';
import type {Acting} from '../connector/acting';
import {readOne} from '../connector/reading';
import {announce} from '../feed/audience';
import {listSignatures} from './lists';
import {signatures} from './tables';

type Decision = RouteRequest<typeof decideSignature>['body'];
type Request = PlatformRecord<'signatures'>;

function requireOpen(request: Request, act: Decision): void {
  if (request.state === 'signed' || request.state === 'declined') {
    throw new Refusal('already_decided');
  }
  const tooLate =
    request.expiresAt !== null &&
    Date.parse(act.at) > Date.parse(request.expiresAt);
  if (tooLate || request.state === 'expired') {
    throw new Refusal('request_expired');
  }
  if (
    act.decision === 'sign' &&
    act.documentSha256 !== request.documentSha256
  ) {
    throw new Refusal('document_changed');
  }
}

export async function decide(
  acting: Acting,
  id: string,
  act: Decision,
): Promise<Request> {
  const {tx, viewer, version} = acting;
  const request = await readOne(listSignatures, acting, id);
  const thisRow = and(
    eq(signatures.ibgeCode, viewer.ibgeCode),
    eq(signatures.id, id),
  );
  const repeated = and(thisRow, eq(signatures.requestId, act.requestId));
  if (await tx.$count(signatures, repeated)) return request;
  requireOpen(request, act);
  await tx
    .update(signatures)
    .set({
      state: act.decision === 'sign' ? 'signed' : 'declined',
      declineReason: act.decision === 'sign' ? null : act.reason,
      actedAt: new Date(act.at),
      actedBy: viewer.cpf,
      actedSha256: request.documentSha256,
      requestId: act.requestId,
      version,
    })
    .where(thisRow);
  await announce(acting, {topics: ['signatures'], urgent: true}, [
    {id, document: request.taxpayer.document},
  ]);
  return readOne(listSignatures, acting, id);
}
