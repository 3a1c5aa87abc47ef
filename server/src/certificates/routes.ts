import {randomUUID} from 'node:crypto';
import {getCertificatePdf, requestCertificate} from '@guiche/core/api/papers';
import type {Certificate} from '@guiche/core/api/records';
import * as connector from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import {requireService} from '@guiche/core/municipalities/offered';
import type {CertificateType} from '@guiche/core/records/city';
import type {Http, ServerContext} from '../context';
import {fetchPdf} from '../records/files';
import {findRecord, type Found} from '../records/find';
import {derivedId} from '../records/ids';
import {storeAnswer} from '../sync/pull';

async function certify(
  context: ServerContext,
  {link, platformId: relationshipId}: Found<'relationships'>,
  type: CertificateType,
  idempotencyKey: string,
): Promise<Certificate> {
  const {city, personId} = link;
  requireService(city, 'certificates');
  if (!city.profile.certificateTypes.includes(type)) {
    throw new Refusal('service_not_offered');
  }
  const requestId = derivedId(link.id, relationshipId, type, idempotencyKey);
  return storeAnswer(context, link, 'certificates', async () => {
    const answer = await city.call(connector.requestCertificate, {
      params: {personId},
      body: {requestId, relationshipId, type},
    });
    const asked =
      answer.relationshipId === relationshipId && answer.type === type;
    const whole = (answer.state === 'issued') === (answer.fileId !== null);
    if (asked && whole) return answer;
    const detail = 'the answer is not the certificate that was asked for';
    throw new Refusal('platform_invalid', {detail});
  });
}

export function serveCertificates(context: ServerContext, {serve}: Http): void {
  serve(requestCertificate, async ({caller: {userId}, body, request}) => {
    const {relationshipId, type} = body;
    const found = await findRecord(
      context,
      userId,
      'relationships',
      relationshipId,
    );
    const key = request.headers['idempotency-key'] || randomUUID();
    return certify(context, found, type, String(key));
  });

  serve(getCertificatePdf, async ({caller: {userId}, params: {id}}) => {
    const {link, hidden} = await findRecord(
      context,
      userId,
      'certificates',
      id,
    );
    if (!hidden.fileId) throw new Refusal('not_found');
    return fetchPdf(link, hidden.fileId, 'certidao');
  });
}
