import * as account from '@guiche/core/api/account';
import {createLink, updateLink} from '@guiche/core/api/municipalities';
import * as papers from '@guiche/core/api/papers';
import type {Slip} from '@guiche/core/api/records';
import {issueSlip} from '@guiche/core/api/slips';
import {isRefusal} from '@guiche/core/contract/problem';
import type {Call} from '@guiche/kit/http/client';
import {sha256Hex} from '@guiche/kit/secrets';
import {issueCodes} from '@guiche/platform/people/codes';
import {ANA, BRUNO, CARLA} from '@guiche/platform/testing/records';
import {newHandset} from '@guiche/server/accounts/testing/handset';
import {PASSWORD} from '@guiche/server/sync/testing/phone';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import {reportPix} from '@guiche/platform/testing/bank';
import type {System} from '../system';
import {recordsOf} from '../views';
import {WEBHOOK_KEYS} from './cities';

export type Handset = ReturnType<typeof newHandset>;

async function signUp(system: System, cpf: string, email: string) {
  const phone = newHandset(system);
  await phone.register(cpf, email);
  await phone.bind(email);
  return phone;
}

async function linkCode(system: System, city: string, cpf: string) {
  const [issued] = await issueCodes(system.platform.context, city, 'link', [
    cpf,
  ]);
  return issued!.code;
}

/** Ana has changed phones, chosen her settings and linked both cities. */
export async function settleAna(
  system: System,
): Promise<{phone: Handset; replaced: Handset}> {
  const replaced = await signUp(system, ANA, 'ana@example.com');
  const phone = newHandset(system);
  await phone.logIn(ANA);
  await phone.bind('ana@example.com', {name: 'Celular', pushToken: 'push'});
  const {call} = phone;
  const prefs = {alertLeadDays: 7, notifySignatures: false} as const;
  await call(account.savePrefs, {body: prefs});
  const params = await call(createLink, {body: {municipalityId: ACRE}});
  await call(updateLink, {params, body: {favorite: true}});
  const code = await linkCode(system, CAMPINAS, ANA);
  await call(createLink, {body: {municipalityId: CAMPINAS, code}});
  return {phone, replaced};
}

/** Leaves a slip in each state, with both kinds of line. */
export async function issueSlips(system: System, call: Call): Promise<void> {
  const {debts, offers} = await recordsOf(call);
  function issue(...names: string[]): Promise<Slip> {
    const debtIds = debts
      .filter(debt => names.some(name => debt.description === `IPTU ${name}`))
      .map(({id}) => id);
    return call(issueSlip, {body: {debtIds, replace: true}});
  }
  await issue('a');
  await issue('a', 'b', 'overdue');
  await issue('boleto');
  for (const {id: offerId, debtIds} of offers) {
    await call(issueSlip, {body: {debtIds, offerId}});
  }
  const key = WEBHOOK_KEYS[ACRE] ?? '';
  await reportPix(system, key, await issue('paid'));
  await reportPix(system, key, {...(await issue('short')), amountCents: 7006});
}

export async function openMessage(call: Call, subject: string): Promise<void> {
  const {messages} = await recordsOf(call);
  const params = messages.find(message => message.subject === subject)!;
  await call(papers.readMessage, {params});
}

export async function handlePapers(call: Call): Promise<void> {
  const {signatures, relationships} = await recordsOf(call);
  const idOf = (title: string): string =>
    signatures.find(request => request.title === title)!.id;
  const params = {id: idOf('Assinado')};
  const {bytes} = await call(papers.getSignatureDocument, {params});
  const {challenge} = await call(papers.startSignature, {params, body: {}});
  const documentSha256 = sha256Hex(bytes);
  await call(papers.decideSignature, {
    body: {...params, decision: 'sign', challenge, documentSha256},
  });
  await call(papers.decideSignature, {
    body: {id: idOf('Recusado'), decision: 'decline', reason: 'Valor errado'},
  });
  for (const {id: relationshipId, municipalityId} of relationships) {
    if (municipalityId !== ACRE) continue;
    const body = {relationshipId, type: 'clearance'} as const;
    await call(papers.requestCertificate, {body});
  }
  await openMessage(call, 'Aviso');
}

/** Bruno was asked for proof, and holds a code that he has yet to type. */
export async function leaveBrunoLinking(
  system: System,
): Promise<{phone: Handset; code: string}> {
  const phone = await signUp(system, BRUNO, 'bruno@example.com');
  await phone.call(createLink, {body: {municipalityId: ACRE}}).catch(error => {
    if (!isRefusal(error, 'proof_required')) throw error;
  });
  return {phone, code: await linkCode(system, ACRE, BRUNO)};
}

/** Carla deleted her account, and has begun another. */
export async function restartCarla(system: System): Promise<Handset> {
  const {call} = await signUp(system, CARLA, 'carla@example.com');
  const code = await linkCode(system, ACRE, CARLA);
  await call(createLink, {body: {municipalityId: ACRE, code}});
  await call(account.requestDeletion, {body: {password: PASSWORD}});
  await system.server.context.jobs.run('erase-accounts');
  await system.server.context.jobs.run('send-mail');
  const phone = newHandset(system);
  await phone.register(CARLA, 'carla@example.com');
  await phone.call(account.sendDeviceCode, {});
  return phone;
}
