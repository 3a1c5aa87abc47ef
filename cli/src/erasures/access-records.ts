import {readCpf} from '@guiche/core/documents/tax-id';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Db} from '@guiche/kit/database/types';
import {holderOf} from '@guiche/server/accounts/accounts';
import {
  accessRecordsOf,
  holdAccessRecords,
} from '@guiche/server/privacy/access-records';
import {erasedUserOf} from '@guiche/server/privacy/restore';
import {Command} from 'commander';
import {withServerDatabase} from '../server/database';

type Action = (db: Db, userId: string) => Promise<void>;

async function userOf(db: Db, account: string): Promise<string> {
  const cpf = readCpf(account);
  const userId = cpf
    ? (await holderOf(db, cpf))?.id
    : await erasedUserOf(db, account.trim().toUpperCase());
  if (userId) return userId;
  throw new SetupError(
    'No such account. Give its CPF or, if it was erased, its protocol.',
  );
}

const list: Action = async (db, userId) => {
  for (const record of await accessRecordsOf(db, userId)) {
    console.log(JSON.stringify(record));
  }
};

const hold: Action = async (db, userId) =>
  console.log(`Records held: ${await holdAccessRecords(db, userId, true)}.`);

const release: Action = async (db, userId) =>
  console.log(
    `Records released: ${await holdAccessRecords(db, userId, false)}.`,
  );

export function accessRecordsCommand(): Command {
  const command = new Command('access-records').description(
    "Answer a court or an authority about an account's access records",
  );
  const add = (name: string, description: string, action: Action): Command =>
    command
      .command(name)
      .description(description)
      .argument('<account>', "its CPF, or an erased account's protocol")
      .action((account: string) =>
        withServerDatabase(async ({db}) =>
          action(db, await userOf(db, account)),
        ),
      );
  add('list', 'Print them as JSON Lines', list);
  add('hold', 'Keep the present ones past their six months', hold);
  add('release', 'End a hold', release);
  return command;
}
