import {readFile} from 'node:fs/promises';
import {systemClock} from '@guiche/core/dates/clock';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {Erasure} from '@guiche/server/privacy/erase';
import {
  exportedErasure,
  exportErasures,
  reapplyErasure,
} from '@guiche/server/privacy/restore';
import {Command} from 'commander';
import {withServerDatabase} from '../server/database';

async function readErasures(file: string): Promise<Erasure[]> {
  const text = await readFile(file, 'utf8').catch(() => {
    throw new SetupError(`Cannot read ${file}.`);
  });
  return text.split('\n').flatMap((line, index) => {
    if (!line.trim()) return [];
    try {
      return exportedErasure.parse(JSON.parse(line.trim()));
    } catch {
      throw new SetupError(
        `${file}, line ${index + 1}: expected a line of "guiche erasures export". Nothing was applied.`,
      );
    }
  });
}

async function printErasures(): Promise<void> {
  const erasures = await withServerDatabase(({db}) => exportErasures(db));
  for (const erasure of erasures) console.log(JSON.stringify(erasure));
}

async function applyErasures(file: string): Promise<void> {
  const erasures = await readErasures(file);
  let erased = 0;
  await withServerDatabase(async ({db}) => {
    for (const erasure of erasures) {
      if (await reapplyErasure(db, erasure, systemClock())) erased++;
    }
  });
  console.log(`Erasures read: ${erasures.length}. Erased again: ${erased}.`);
}

export function erasuresCommand(): Command {
  const command = new Command('erasures').description(
    'Keep erased accounts erased when a backup is restored',
  );
  command
    .command('export')
    .description('Print every erasure as JSON Lines: protocol, dates, user id')
    .action(printErasures);
  command
    .command('apply')
    .description('Erase again the accounts of an export, before serving')
    .argument('<file>', 'what "export" printed')
    .action(applyErasures);
  return command;
}
