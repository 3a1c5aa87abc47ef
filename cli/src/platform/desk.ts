import {SetupError} from '@guiche/kit/config/setup-error';
import {writeCsv} from '@guiche/platform/export/csv';
import {REPORTS} from '@guiche/platform/notices/reports';
import {resolveReview} from '@guiche/platform/payments/review';
import {Argument, type Command} from 'commander';
import {cityCommand} from './city-command';

function listCommand(): Command {
  return cityCommand(
    'list',
    'deletion requests, read receipts, signatures or payments under review, as CSV',
    async ({context, city, args: [name]}) => {
      const {headers, rows} = REPORTS[name as keyof typeof REPORTS];
      await writeCsv(process.stdout, headers, await rows(context.db, city));
    },
  ).addArgument(new Argument('<what>').choices(Object.keys(REPORTS)));
}

function resolveCommand(): Command {
  return cityCommand<{accept?: boolean; reject?: boolean; note: string}>(
    'resolve',
    'end the review of a payment',
    async ({context, city, args: [id = ''], options}) => {
      const {accept, reject, note} = options;
      if (accept === reject) {
        throw new SetupError('Give either --accept or --reject.');
      }
      const decision = accept ? 'accepted' : 'rejected';
      await resolveReview(context, city.ibgeCode, id, {decision, note});
      console.log(`Payment ${id} is ${decision}.`);
    },
  )
    .argument('<payment>', 'from the first column of "list reviews"')
    .option('--accept', 'it settles its debts')
    .option('--reject', 'it settles nothing; refund or credit it yourself')
    .requiredOption('--note <text>', 'why, for the record');
}

/** What the city's staff follow up. */
export function deskCommands(): Command[] {
  return [listCommand(), resolveCommand()];
}
