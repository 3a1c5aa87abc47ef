import {hash} from 'node:crypto';
import * as api from '@guiche/core/api/papers';
import type {SignatureRequest} from '@guiche/core/api/records';
import {isRefusal} from '@guiche/core/contract/problem';
import {
  acknowledge,
  enterInRegister,
  perhapsTwice,
  type Citizen,
} from './citizen';
import {insist, NoAnswer} from './insist';
import {papersOf} from './person';

/** The city adds debts and papers, which must reach the server by the feed. */
export async function getNews(citizen: Citizen): Promise<void> {
  const {dice, account} = citizen;
  const city = dice.pick([...account.links.keys()]) ?? '';
  const batch = `${city}-${dice.between(1, 1e9)}`;
  await enterInRegister(citizen, city, papersOf(citizen, batch));
}

export async function read(citizen: Citizen): Promise<void> {
  const {phone, account, dice, ledger, marker} = citizen;
  const message = dice.pick(
    (await phone.list('messages')).filter(
      ({subject}) => !account.receipts.has(subject),
    ),
  );
  if (!message) return;
  const [{readAt}, ...repeats] = await perhapsTwice(citizen, () =>
    phone.call(api.readMessage, {params: {id: message.id}}),
  );
  if (repeats.some(repeat => repeat.readAt !== readAt)) {
    ledger.violate('receipt', `${marker} was told two times of one opening`);
  }
  account.receipts.set(message.subject, readAt ?? 'never');
  acknowledge(citizen, 'receipt');
}

async function sign(citizen: Citizen, id: string): Promise<SignatureRequest> {
  const {phone, ledger} = citizen;
  const params = {id};
  const {bytes} = await phone.call(api.getSignatureDocument, {params});
  const {challenge} = await phone.call(api.startSignature, {params, body: {}});
  const documentSha256 = hash('sha256', bytes);
  const body = {id, decision: 'sign' as const, challenge, documentSha256};
  const [signed, ...repeats] = await perhapsTwice(citizen, () =>
    phone.call(api.decideSignature, {body}),
  );
  if (repeats.some(({actedAt}) => actedAt !== signed.actedAt)) {
    ledger.violate('signature', `${signed.title} was signed at two times`);
  }
  return signed;
}

/** A document that the platform cut short is refused, and read again. */
function signWhole(citizen: Citizen, id: string): Promise<SignatureRequest> {
  return insist(citizen.ledger, () =>
    sign(citizen, id).catch((cause: unknown) => {
      if (!isRefusal(cause, 'document_changed')) throw cause;
      throw new NoAnswer('the document', {cause});
    }),
  );
}

export async function decide(citizen: Citizen): Promise<void> {
  const {phone, account, dice} = citizen;
  const request = dice.pick(
    (await phone.list('signatures')).filter(
      ({title}) => !account.decisions.has(title),
    ),
  );
  if (!request) return;
  const {id, title} = request;
  const {state, actedAt} = dice.chance(0.8)
    ? await signWhole(citizen, id)
    : await phone.call(api.decideSignature, {
        body: {id, decision: 'decline', reason: title},
      });
  account.decisions.set(title, `${state} ${actedAt}`);
  acknowledge(citizen, 'signature');
}

/** Asks for a neighbour's document, as with a link passed on by mistake. */
export async function pry(citizen: Citizen, neighbour: Citizen): Promise<void> {
  const listing = neighbour.phone.list('signatures');
  const [request] = await listing.catch(() => []);
  if (!request || neighbour === citizen) return;
  await citizen.phone.call(api.getSignatureDocument, {params: request}).then(
    () => citizen.ledger.violate('privacy', "another's document was served"),
    (error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
      acknowledge(citizen, "another's id refused");
    },
  );
}
