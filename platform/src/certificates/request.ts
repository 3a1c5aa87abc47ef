import {randomUUID} from 'node:crypto';
import type {PlatformRecord} from '@guiche/core/connector/records';
import type {requestCertificate} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import type {RouteRequest} from '@guiche/core/contract/route';
import {addDays, daysBetween} from '@guiche/core/dates/day';
import {isOverdue} from '@guiche/core/debts/standing';
import {requireService} from '@guiche/core/municipalities/offered';
import {and, eq, gt, not} from 'drizzle-orm';
import {profileOf} from '../cities/profile';
import type {Acting} from '../connector/acting';
import {readOne} from '../connector/reading';
import {announce} from '../feed/audience';
import {listRelationships} from '../register/lists';
import {registerRecords} from '../register/records';
import {debts, type DebtRow} from '../register/tables';
import {mergeRecords} from '../register/write';
import {listCertificates} from './list';
import {certificatePdf} from './pdf';
import {certificates} from './tables';

type Request = RouteRequest<typeof requestCertificate>['body'];
type Certificate = PlatformRecord<'certificates'>;
type Verdict = Pick<
  Certificate,
  'state' | 'effect' | 'blockingDebtIds' | 'validUntil' | 'fileId'
>;

function requireCertifiable({city, today}: Acting, {type}: Request): void {
  requireService({...city, profile: profileOf(city)}, 'certificates');
  const {certificateTypes, registerMaxAgeDays} = city.settings;
  if (!certificateTypes.includes(type)) {
    throw new Refusal('service_not_offered');
  }
  if (registerMaxAgeDays === null) return;
  const fresh =
    city.fullImportAsOf &&
    daysBetween(city.fullImportAsOf, today) <= registerMaxAgeDays;
  if (!fresh) throw new Refusal('register_stale');
}

function owedOn(
  {tx, city}: Acting,
  relationshipId: string,
): Promise<DebtRow[]> {
  return tx
    .select()
    .from(debts)
    .where(
      and(
        eq(debts.ibgeCode, city.ibgeCode),
        eq(debts.relationshipId, relationshipId),
        eq(debts.status, 'pending'),
        gt(debts.amountCents, 0),
        not(debts.withdrawn),
      ),
    )
    .orderBy(debts.dueDate, debts.id);
}

async function examine(
  acting: Acting,
  id: string,
  {relationshipId, type}: Request,
): Promise<Verdict> {
  const {city, today} = acting;
  const relationship = await readOne(listRelationships, acting, relationshipId);
  const clearance = type === 'clearance';
  const listed = clearance ? await owedOn(acting, relationshipId) : [];
  const blockingDebtIds = listed
    .filter(debt => isOverdue(debt, today) && !debt.suspended)
    .map(debt => debt.id);
  if (blockingDebtIds.length > 0) {
    const nothing = {effect: null, validUntil: null, fileId: null};
    return {state: 'refused', blockingDebtIds, ...nothing};
  }
  const cleared = listed.length ? 'positive_with_negative_effect' : 'negative';
  const effect = clearance ? cleared : null;
  const validUntil = addDays(today, city.settings.certificateValidityDays);
  const content = {id, city, relationship, listed, issuedOn: today, validUntil};
  const file = registerRecords.files.parse({
    id: `certificate-${id}`,
    name: 'certidao.pdf',
    bytes: await certificatePdf({...content, effect}),
  });
  await mergeRecords(acting, 'files', [file], today);
  return {
    state: 'issued',
    effect,
    blockingDebtIds,
    validUntil,
    fileId: file.id,
  };
}

export async function certify(
  acting: Acting,
  request: Request,
): Promise<Certificate> {
  const {tx, viewer, version, now} = acting;
  const {ibgeCode, cpf: document} = viewer;
  const [earlier] = await tx
    .select({id: certificates.id})
    .from(certificates)
    .where(
      and(
        eq(certificates.ibgeCode, ibgeCode),
        eq(certificates.document, document),
        eq(certificates.requestId, request.requestId),
      ),
    );
  if (earlier) return readOne(listCertificates, acting, earlier.id);
  requireCertifiable(acting, request);
  const id = randomUUID();
  await tx.insert(certificates).values({
    ...request,
    ...(await examine(acting, id, request)),
    id,
    ibgeCode,
    document,
    version,
    requestedAt: now,
  });
  await announce(acting, {topics: ['certificates'], urgent: true}, [
    {id, document},
  ]);
  return readOne(listCertificates, acting, id);
}
