import {lookUpPerson, redeemCode} from '@guiche/core/connector/routes';
import {emailField} from '@guiche/core/contract/fields';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import {cityLabel} from '@guiche/core/municipalities/label';
import {millisecondsInHour} from 'date-fns/constants';
import {and, eq, type SQL} from 'drizzle-orm';
import {mailCode, takeCode, type CodeSlot} from '../accounts/codes';
import type {Account} from '../accounts/tables';
import type {ServerContext} from '../context';
import type {Asker} from '../limits/asker';
import {countingFailures} from '../limits/limiter';
import {wrongCodes} from '../limits/policy';
import type {Connector} from '../municipalities/connectors';
import {describeMunicipality} from '../municipalities/details';
import {derivedId} from '../records/ids';
import {linkAttempts} from './tables';

export interface Claim {
  account: Account;
  city: Connector;
  asker: Asker;
  code?: string;
}

interface Person {
  personId: string;
  email: string | undefined;
}

export function attemptOf({account, city}: Claim): SQL | undefined {
  return and(
    eq(linkAttempts.userId, account.id),
    eq(linkAttempts.municipalityId, city.id),
  );
}

function slotOf({account, city, asker}: Claim): CodeSlot {
  return {purpose: 'link', target: `${account.cpf}:${city.id}`, asker};
}

async function offerCode(
  context: ServerContext,
  claim: Claim,
  {email}: Person,
): Promise<boolean> {
  if (!email) return false;
  const place = cityLabel(describeMunicipality(claim.city.id, claim.city));
  const recipient = {userId: claim.account.id, to: email};
  try {
    await mailCode(context, slotOf(claim), recipient, place);
    return true;
  } catch (error) {
    // The city's own code still works, so the citizen must reach its field.
    if (isRefusal(error, 'rate_limited', 'mail_unavailable')) return false;
    throw error;
  }
}

function spendCode(
  context: ServerContext,
  claim: Claim,
  {personId, email}: Person,
  {code, nonce}: {code: string; nonce: string},
): Promise<void> {
  const slot = slotOf(claim);
  const quotas = wrongCodes(`link:${slot.target}`, claim.asker);
  return countingFailures(context, quotas, async () => {
    const mailed = await takeCode(context, slot, code);
    if (mailed?.userId === claim.account.id && mailed.to === email) return;
    // The same id on a retry, so a lost answer does not waste the code.
    const requestId = derivedId(nonce, code);
    await claim.city.call(redeemCode, {
      params: {personId},
      body: {requestId, purpose: 'link', code},
    });
  });
}

async function checkCode(
  context: ServerContext,
  claim: Claim,
  person: Person,
): Promise<void> {
  const {db, clock} = context;
  const {account, city, code} = claim;
  await db
    .insert(linkAttempts)
    .values({userId: account.id, municipalityId: city.id})
    .onConflictDoNothing();
  const [attempt] = await db
    .select()
    .from(linkAttempts)
    .where(attemptOf(claim));
  const age = +clock() - +(attempt?.provenAt ?? 0);
  const {personId} = person;
  if (attempt?.provenPersonId === personId && age < millisecondsInHour) return;
  if (!code || !attempt) {
    const codeSent = await offerCode(context, claim, person);
    throw new Refusal('proof_required', {codeSent});
  }
  await spendCode(context, claim, person, {code, nonce: attempt.nonce});
  await db
    .update(linkAttempts)
    .set({provenPersonId: personId, provenAt: clock()})
    .where(attemptOf(claim));
}

/** A CPF is no secret: gives the platform's id only of a proven person. */
export async function provePerson(
  context: ServerContext,
  claim: Claim,
): Promise<string> {
  const {account, city} = claim;
  const found = await city.call(lookUpPerson, {body: {cpf: account.cpf}});
  const email = emailField.safeParse(found.email).data;
  const proven = email === account.email || account.vouchedBy === city.id;
  if (!proven) await checkCode(context, claim, {...found, email});
  return found.personId;
}
