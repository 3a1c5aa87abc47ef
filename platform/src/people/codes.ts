import {Refusal} from '@guiche/core/contract/problem';
import {addDays, dayIn, type Day} from '@guiche/core/dates/day';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {SetupError} from '@guiche/kit/config/setup-error';
import {randomText, sha256Hex} from '@guiche/kit/secrets';
import {and, eq, gt, gte, inArray, isNull, or, sql} from 'drizzle-orm';
import {getCity} from '../cities/store';
import type {City} from '../cities/tables';
import type {PlatformContext} from '../context';
import {READABLE} from '../random';
import {people} from '../register/tables';
import {codes, type CodePurpose} from './tables';

export interface IssuedCode {
  cpf: string;
  name: string;
  /** Shown once: only its hash is kept. */
  code: string;
  validUntil: Day;
}

/** A carnê lasts its year; a recovery code is handed over at the counter. */
const VALID_DAYS = {link: 400, recovery: 7};
/** 60 bits, too many to guess online or from a stolen hash. */
const CODE_LENGTH = 12;
const BATCH = 2000;

type Person = typeof people.$inferSelect;

function hashOf(personId: string, code: string): string {
  const meant = code.replace(/-/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return sha256Hex(`${personId}:${meant}`);
}

async function issueTo(
  {db, clock}: PlatformContext,
  city: City,
  purpose: CodePurpose,
  holders: Person[],
): Promise<IssuedCode[]> {
  if (holders.length === 0) return [];
  const today = dayIn(city.settings.timeZone, clock());
  const validUntil = addDays(today, VALID_DAYS[purpose]);
  const issued = holders.map(({document: cpf, name, personId}) => {
    const code = randomText(READABLE, CODE_LENGTH).replace(/.{4}\B/g, '$&-');
    const row = {personId, hash: hashOf(personId, code), purpose, validUntil};
    return {row, shown: {cpf, name, code, validUntil}};
  });
  await db.insert(codes).values(issued.map(({row}) => row));
  return issued.map(({shown}) => shown);
}

/** Earlier codes keep working, as they may be printed on a carnê. */
export async function issueCodes(
  context: PlatformContext,
  ibgeCode: string,
  purpose: CodePurpose,
  cpfs: string[],
): Promise<IssuedCode[]> {
  const city = await getCity(context.db, ibgeCode);
  const found = await context.db
    .select()
    .from(people)
    .where(and(eq(people.ibgeCode, ibgeCode), inArray(people.document, cpfs)));
  const holders = cpfs.map(cpf => {
    const person = found.find(({document}) => document === cpf);
    if (person) return person;
    throw new SetupError(`The city has no record of ${formatTaxId(cpf)}.`);
  });
  return issueTo(context, city, purpose, holders);
}

/** A link code for every CPF in the register, a batch at a time. */
export async function* issueAllLinkCodes(
  context: PlatformContext,
  city: City,
): AsyncGenerator<IssuedCode> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const batch: Person[] = await context.db
      .select()
      .from(people)
      .where(
        and(
          eq(people.ibgeCode, city.ibgeCode),
          gt(people.document, after),
          sql`length(${people.document}) = 11`,
        ),
      )
      .orderBy(people.document)
      .limit(BATCH);
    yield* await issueTo(context, city, 'link', batch);
    after = batch.at(-1)?.document;
  }
}

export async function spendCode(
  {db, clock}: PlatformContext,
  city: City,
  personId: string,
  attempt: {requestId: string; purpose: CodePurpose; code: string},
): Promise<void> {
  const today = dayIn(city.settings.timeZone, clock());
  const spent = await db
    .update(codes)
    .set({spentBy: attempt.requestId})
    .where(
      and(
        eq(codes.personId, personId),
        eq(codes.hash, hashOf(personId, attempt.code)),
        eq(codes.purpose, attempt.purpose),
        or(
          and(isNull(codes.spentBy), gte(codes.validUntil, today)),
          eq(codes.spentBy, attempt.requestId),
        ),
      ),
    )
    .returning({hash: codes.hash});
  if (spent.length === 0) throw new Refusal('invalid_code');
}
