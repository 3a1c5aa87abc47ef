import {formatDay} from '@guiche/core/dates/day';
import {formatTaxId, readCpf} from '@guiche/core/documents/tax-id';
import {SetupError} from '@guiche/kit/config/setup-error';
import {writeCsv} from '@guiche/platform/export/csv';
import {
  issueAllLinkCodes,
  issueCodes,
  type IssuedCode,
} from '@guiche/platform/people/codes';
import type {CodePurpose} from '@guiche/platform/people/tables';
import type {Command} from 'commander';
import {cityCommand} from './city-command';

const HEADERS = ['cpf', 'nome', 'codigo', 'valido_ate'];

function cellsOf({cpf, name, code, validUntil}: IssuedCode): string[] {
  return [formatTaxId(cpf), name, code, formatDay(validUntil)];
}

async function* rowsOf(
  issued: AsyncIterable<IssuedCode>,
): AsyncGenerator<string[]> {
  for await (const code of issued) yield cellsOf(code);
}

function singleCodeCommand(purpose: CodePurpose, description: string): Command {
  return cityCommand(
    `${purpose}-code`,
    description,
    async ({context, city, args: [typed = '']}) => {
      const cpf = readCpf(typed);
      if (!cpf) throw new SetupError(`${typed} is not a valid CPF.`);
      const issued = await issueCodes(context, city.ibgeCode, purpose, [cpf]);
      for (const [document, name, code, until] of issued.map(cellsOf)) {
        console.log(`${code} for ${name} (${document}), until ${until}`);
      }
    },
  ).argument('<cpf>');
}

export function codeCommands(): Command[] {
  return [
    singleCodeCommand('link', 'issue a code that links one citizen'),
    cityCommand(
      'link-codes',
      'issue a link code for every CPF, as CSV to print on the carnê',
      ({context, city}) =>
        writeCsv(
          process.stdout,
          HEADERS,
          rowsOf(issueAllLinkCodes(context, city)),
        ),
    ),
    singleCodeCommand(
      'recovery',
      "issue a code that replaces a CPF's account; check their ID first",
    ),
  ];
}
