import {systemClock} from '@guiche/core/dates/clock';
import {readCpf} from '@guiche/core/documents/tax-id';
import {readEnvironment} from '@guiche/kit/config/environment';
import {SetupError} from '@guiche/kit/config/setup-error';
import {Command} from 'commander';
import * as z from 'zod';
import {commonEnvironment} from '../server/environment';
import {checkConnector} from './check';

const environment = commonEnvironment.extend({
  CONNECTOR_KEY: z.string().trim(),
});

async function runCheck(
  url: string,
  options: {cpf?: string; write?: boolean},
): Promise<void> {
  const {CONNECTOR_KEY: key, CA_FILE: privateCa} = readEnvironment(environment);
  const cpf = options.cpf === undefined ? undefined : readCpf(options.cpf);
  if (cpf === null) throw new SetupError('--cpf is not a valid CPF.');
  if (options.write && !cpf) throw new SetupError('--write needs --cpf.');
  const findings = await checkConnector({
    url,
    key,
    privateCa,
    cpf,
    write: options.write,
    now: systemClock(),
  });
  for (const {outcome, name, detail} of findings) {
    console.log(
      `${outcome.toUpperCase()}  ${name}${detail ? `: ${detail}` : ''}`,
    );
  }
  const failed = findings.filter(({outcome}) => outcome === 'fail').length;
  if (failed > 0) throw new SetupError(`${failed} of the checks failed.`);
}

export function connectorCommand(): Command {
  const connector = new Command('connector').description(
    "tools for a vendor's platform",
  );
  connector
    .command('check')
    .description('run the contract against a platform, with CONNECTOR_KEY')
    .argument('<url>', 'the base of its connector API')
    .option('--cpf <cpf>', 'also read the records of this test taxpayer')
    .option('--write', 'also issue and withdraw a slip for them')
    .action(runCheck);
  return connector;
}
