import {paymentTrust} from '@guiche/core/payments/trust';
import {packagePath} from '@guiche/kit/paths';
import {saveCity} from '@guiche/platform/cities/store';
import {importFiles} from '@guiche/platform/import/import';
import type {RegisterBatch} from '@guiche/platform/register/records';
import {writeRegister} from '@guiche/platform/register/write';
import {PAPERS} from '@guiche/platform/testing/papers';
import {
  aDebt,
  ANA,
  NEIGHBOURS,
  RIO_BRANCO,
} from '@guiche/platform/testing/records';
import {saveMunicipality} from '@guiche/server/municipalities/manage';
import {ACRE, CAMPINAS} from '@guiche/server/sync/testing/rig';
import type {System} from '../system';

export const START = '2027-01-20T15:00:00Z';
export const WEBHOOK_KEYS: Record<string, string> = {
  [ACRE]: 'test-bank-key-1',
  [CAMPINAS]: 'test-bank-key-2',
};

const sentAt = '2027-01-12T12:00:00Z';
const overdue = {dueDate: '2026-11-10', amountValidUntil: '2027-02-19'};

const IN_ACRE = {
  ...NEIGHBOURS,
  ...PAPERS,
  debts: [
    aDebt('a'),
    aDebt('b', {amountCents: 3001, dueDate: '2027-03-10'}),
    aDebt('soon', {amountCents: 1, dueDate: '2027-01-25'}),
    aDebt('overdue', {...overdue, interestCents: 37, fineCents: 19}),
    aDebt('paid', {amountCents: 123_456, discountCents: 1000}),
    aDebt('short', {amountCents: 7007}),
    aDebt('canceled', {status: 'canceled', taxType: 'other'}),
    ...[1, 2].map(instalment =>
      aDebt(`iss-${instalment}`, {
        relationshipId: 'bakery',
        taxType: 'ISS',
        description: `ISS, parcela ${instalment}`,
        instalment,
        instalmentCount: 2,
        amountCents: 4_000_000_001,
      }),
    ),
  ],
  offers: [
    {
      id: 'single',
      relationshipId: 'bakery',
      description: 'ISS, cota única',
      debtIds: ['iss-1', 'iss-2'],
      amountCents: 7_200_000_001,
      validUntil: '2027-02-05',
    },
  ],
  signatures: ['Assinado', 'Recusado', 'Pendente'].map(title => ({
    ...PAPERS.signatures[0]!,
    id: title,
    title,
  })),
  messages: [
    ...PAPERS.messages,
    ...['Lida sem conexão', 'Não lida'].map(subject => ({
      id: subject,
      document: ANA,
      subject,
      body: `${subject}:\n\t"ação" \\ 100% 🏠`,
      sentAt,
      deemedServedOn: '2027-01-27',
    })),
  ],
} satisfies RegisterBatch;

/** It has no address for Ana, so her link takes a code. */
const IN_CAMPINAS = {
  people: [{document: ANA, name: 'Ana Fictícia'}],
  relationships: [{...NEIGHBOURS.relationships[0]!, owners: [ANA]}],
  debts: [aDebt('boleto', {amountCents: 25_000})],
} satisfies RegisterBatch;

const CITIES = [
  {ibgeCode: ACRE, register: IN_ACRE, settings: {}},
  {
    ibgeCode: CAMPINAS,
    register: IN_CAMPINAS,
    settings: {
      name: 'Campinas',
      timeZone: 'America/Sao_Paulo',
      demoBankCode: '000',
    },
  },
];

const trust = paymentTrust.parse({
  payee: {name: 'Prefeitura Fictícia', cnpj: '11222333000181'},
  pixKeys: [RIO_BRANCO.pixKey],
  issuerCodes: [RIO_BRANCO.issuerCode],
  banks: ['000'],
});

export async function openCities(system: System): Promise<void> {
  const {platformUrl} = system;
  const platform = system.platform.context;
  for (const {ibgeCode, register, settings} of CITIES) {
    const key = `test-connector-key-${ibgeCode}`;
    const live = {registerComplete: true, registerMaxAgeDays: null};
    await saveCity(
      platform,
      ibgeCode,
      {...RIO_BRANCO, ...live, contacts: {phone: '156'}, ...settings},
      {key, webhookKey: WEBHOOK_KEYS[ibgeCode], available: true},
    );
    await writeRegister(platform, ibgeCode, register);
    const files = [packagePath('samples/cadastro/servicos.csv')];
    const asOf = START.slice(0, 10);
    await importFiles(platform, {ibgeCode, files, asOf, full: false});
    const setup = {ibgeCode, platformUrl, key, trust};
    await saveMunicipality(system.server.context, setup);
  }
}
