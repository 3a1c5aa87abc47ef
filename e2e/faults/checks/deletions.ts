import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {postgresProgram} from '@guiche/kit/testing/cluster';
import {BY_MAIL} from '../citizens/account';
import type {Citizen} from '../citizens/citizen';
import type {System} from '../system/system';
import {OWN_NOTICES, requireRows} from './acts';

export async function dumpOf({stores}: System): Promise<string> {
  const {stdout} = await promisify(execFile)(
    postgresProgram('pg_dump'),
    [stores.server.url],
    {maxBuffer: 2 ** 29},
  );
  return stdout;
}

/** Mail may come twice: SMTP cannot say whether a dropped call was taken. */
function lettersTo({system, email}: Citizen): string[] {
  const letters = system.mailbox.list(email).flatMap(({subject, text}) => {
    const protocol = /EXC(-\w{4}){3}/.exec(text)?.[0];
    return protocol ? [`${protocol} ${subject}`] : [];
  });
  return [...new Set(letters)];
}

/** Whoever asked is gone, with each city told once; all others are still there. */
export async function checkDeletion(
  citizen: Citizen,
  dump: string,
): Promise<void> {
  const {system, ledger, account, marker, cpf} = citizen;
  const letters = lettersTo(citizen);
  const mailed = letters.map(letter => letter.split(' ')[0] ?? '');
  const protocol =
    account.protocol === BY_MAIL ? (mailed[0] ?? BY_MAIL) : account.protocol;
  const erased = await system.serverDatabase.query<{protocol: string}>(
    'select protocol from erasures where user_id = $1 and erased_at is not null',
    [account.userId],
  );
  const once = protocol ? [protocol] : [];
  const same = (what: string, due: string[], found: string[]): void =>
    ledger.requireSame('deletion', `${marker}'s ${what}`, due, found);
  same(
    'erasure',
    once,
    erased.map(row => row.protocol),
  );
  same('two letters', [...once, ...once], mailed);
  const traces = [marker, `\t${cpf}\t`];
  same(
    'data',
    protocol ? [] : traces,
    traces.filter(t => dump.includes(t)),
  );
  await requireRows(
    citizen,
    'deletion',
    protocol ? [...account.links.keys()].map(c => `${c} ${protocol}`) : [],
    'n.ibge_code, protocol',
    `${OWN_NOTICES} where kind = 'deletion_request'`,
  );
}
