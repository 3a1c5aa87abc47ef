import {Refusal} from '@guiche/core/contract/problem';
import {hash, verify} from '@node-rs/argon2';
import type {ServerContext} from '../context';
import {countingFailures} from '../limits/limiter';
import {WRONG_CONFIRMATIONS} from '../limits/policy';
import {accountOf} from './accounts';
import type {Account} from './tables';

// OWASP's first choice for argon2id, which is the library's default variant.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Keyboards differ in whether "ç" is one code point or two.
const normalised = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password), COST);
}

export function isPasswordOf(
  {passwordHash}: Account,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, normalised(password));
}

/** Asks a signed-in citizen for their password again, before a grave act. */
export function checkPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<Account> {
  return countingFailures(
    context,
    [[WRONG_CONFIRMATIONS, userId]],
    async () => {
      const account = await accountOf(context.db, userId);
      if (await isPasswordOf(account, password)) return account;
      throw new Refusal('wrong_password');
    },
  );
}
