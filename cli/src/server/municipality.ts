import {systemClock} from '@guiche/core/dates/clock';
import {cityLabel} from '@guiche/core/municipalities/label';
import {paymentTrust, type PaymentTrust} from '@guiche/core/payments/trust';
import {readEnvironment} from '@guiche/kit/config/environment';
import {SetupError} from '@guiche/kit/config/setup-error';
import {
  listMunicipalities,
  rotateMunicipalityKey,
  saveMunicipality,
  type OperatorAccess,
} from '@guiche/server/municipalities/manage';
import {Command} from 'commander';
import * as z from 'zod';
import {databaseEnvironment, withServerDatabase} from './database';
import {secretSetting} from './secret';

interface AddOptions {
  platformUrl: string;
  payeeName: string;
  payeeCnpj: string;
  pixKey?: string[];
  pixHost?: string[];
  issuerCode?: string[];
  bank?: string[];
}

type Listed = Awaited<ReturnType<typeof listMunicipalities>>[number];

const FLAGS: Record<string, string> = {
  name: '--payee-name',
  cnpj: '--payee-cnpj',
  pixKeys: '--pix-key',
  pixHosts: '--pix-host',
  issuerCodes: '--issuer-code',
  banks: '--bank',
};

// An argument would show the key in the process list and the shell's history.
const keyEnvironment = databaseEnvironment.extend({
  SERVER_SECRET: secretSetting,
  CONNECTOR_KEY: z.string().trim(),
});

function withKey(
  work: (access: OperatorAccess, key: string) => Promise<void>,
): Promise<void> {
  const environment = readEnvironment(keyEnvironment);
  const {SERVER_SECRET: secret, CA_FILE: privateCa} = environment;
  const settings = {secret, privateCa};
  return withServerDatabase(({db}) =>
    work({db, clock: systemClock, settings}, environment.CONNECTOR_KEY),
  );
}

function trustOf(options: AddOptions): PaymentTrust {
  const result = paymentTrust.safeParse({
    payee: {name: options.payeeName, cnpj: options.payeeCnpj},
    pixKeys: options.pixKey,
    pixHosts: options.pixHost,
    issuerCodes: options.issuerCode,
    banks: options.bank,
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({path, message}) => {
    const field = path[0] === 'payee' ? path[1] : path[0];
    return `  ${FLAGS[String(field)]}: ${message}`;
  });
  throw new SetupError(['Check these options:', ...lines].join('\n'));
}

async function add(code: string, options: AddOptions): Promise<void> {
  const ibgeCode = code.trim();
  const platformUrl = options.platformUrl.trim().replace(/\/+$/, '');
  const trust = trustOf(options);
  await withKey((access, key) =>
    saveMunicipality(access, {ibgeCode, platformUrl, key, trust}),
  );
  console.log(`Saved ${ibgeCode}; its platform accepted the key.`);
}

async function rotateKey(code: string): Promise<void> {
  await withKey((access, key) =>
    rotateMunicipalityKey(access, code.trim(), key),
  );
  console.log(`Saved the new key of ${code.trim()}.`);
}

function describe(city: Listed): string {
  const {payee, pixKeys, pixHosts, issuerCodes, banks} = city.trust;
  const facts = {
    Platform: city.platformUrl,
    Payee: `${payee.name}, CNPJ ${payee.cnpj}`,
    'Pix keys': pixKeys.join(', '),
    'Pix hosts': pixHosts.join(', '),
    'Issuer codes': issuerCodes.join(', '),
    Banks: banks.join(', '),
    Published: city.available ? 'yes' : 'no',
    Sync: city.reachable ? 'reachable' : 'unreachable',
    'Last reached': city.reachedAt?.toISOString(),
    'Last fault': city.lastFault,
    Links: String(city.links),
    Waiting: `${city.pendingPulls} reads, ${city.pendingNotices} notices`,
  };
  const lines = Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label}: ${value}`);
  return [`${city.ibgeCode} ${cityLabel(city)}`, ...lines].join('\n');
}

async function list(): Promise<void> {
  const cities = await withServerDatabase(listMunicipalities);
  console.log(
    cities.map(describe).join('\n\n') ||
      'There is no city yet. Add one with "guiche municipality add".',
  );
}

const repeated = (value: string, earlier: string[] = []): string[] => [
  ...earlier,
  value,
];

export function municipalityCommand(): Command {
  const command = new Command('municipality').description(
    "manage the server's cities, on DATABASE_URL",
  );
  command
    .command('add')
    .description('add a city, or replace its settings, with CONNECTOR_KEY')
    .argument('<ibge>', "the city's 7-digit IBGE code")
    .requiredOption('--platform-url <url>', 'like https://host/connector/v1')
    .requiredOption('--payee-name <name>', 'who receives the payments')
    .requiredOption('--payee-cnpj <cnpj>', "the payee's CNPJ")
    .option('--pix-key <key>', 'for static Pix; repeatable', repeated)
    .option('--pix-host <host>', 'for dynamic Pix; repeatable', repeated)
    .option('--issuer-code <code>', 'for 48-digit lines; repeatable', repeated)
    .option('--bank <code>', 'for 47-digit lines; repeatable', repeated)
    .action(add);
  command
    .command('list')
    .description('show each city with its payee and state of sync')
    .action(list);
  command
    .command('rotate-key')
    .description("replace a city's key with CONNECTOR_KEY")
    .argument('<ibge>', "the city's 7-digit IBGE code")
    .action(rotateKey);
  return command;
}
