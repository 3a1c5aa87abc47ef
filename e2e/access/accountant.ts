import {generateCnpj} from '@brazilian-utils/brazilian-utils/generate-cnpj';
import {renderPdf} from '@guiche/kit/pdf/document';
import type {RegisterBatch} from '@guiche/platform/register/records';
import {newPhone} from '@guiche/server/sync/testing/phone';
import {ACRE, type Rig} from '@guiche/server/sync/testing/rig';
import {TOWN} from './town';

// A fictitious accountant, whose names are long and whose amounts are large.

export type Accountant = Awaited<ReturnType<typeof newPhone>>;

const NAME = 'Maria Auxiliadora Fictícia de Albuquerque Vasconcellos';
const COMPANY =
  'Panificadora e Distribuidora Fictícia do Vale do Paraíba Ltda.';

function taxesOf(me: Accountant, cnpj: string): RegisterBatch {
  const shop = {relationshipId: me.id('shop'), taxType: 'other'} as const;
  const instalments = [1, 2, 3].map(instalment =>
    me.debt(`IPTU ${instalment}`, {
      ...{description: 'IPTU 2027', instalment, instalmentCount: 3},
      ...{amountCents: 1_241_230, dueDate: `2027-0${instalment + 1}-10`},
    }),
  );
  return {
    people: [{document: cnpj, name: COMPANY}],
    representations: [{cpf: me.cpf, cnpj}],
    relationships: [
      {
        ...{
          id: me.house,
          kind: 'property',
          registration: '3421.55.08.0120.001',
        },
        label: 'Avenida Desembargador Fictício Nogueira, 12.345, bloco B',
      },
      {
        ...{id: shop.relationshipId, kind: 'business', owners: [cnpj]},
        ...{registration: '204.518-7', label: 'Panificadora Fictícia do Vale'},
      },
    ],
    debts: [
      ...instalments,
      me.debt('ISS sobre serviços de armazenamento', {
        ...{...shop, taxType: 'ISS', amountCents: 123_456_789},
        ...{interestCents: 1_234_567, fineCents: 2_345_678},
        ...{dueDate: '2026-12-10', amountValidUntil: '2027-03-01'},
      }),
      me.debt('Taxa de licenciamento ambiental', {
        ...shop,
        dueDate: '2027-01-21',
      }),
      me.debt('Contribuição de melhoria', {...shop, suspended: true}),
      me.debt('Taxa de fiscalização de estabelecimentos', {
        ...{...shop, amountCents: 70_000_000, dueDate: '2026-06-10'},
        ...{status: 'paid', paidAt: '2026-06-09T15:00:00Z'},
      }),
      me.debt('Multa de publicidade', {
        ...{...shop, amountCents: 15_000_000, status: 'canceled'},
      }),
    ],
    offers: [
      {
        ...{id: me.id('offer'), relationshipId: me.house},
        ...{description: 'IPTU 2027 em cota única', validUntil: '2027-02-10'},
        debtIds: instalments.map(({id}) => id),
        amountCents: 3_351_321,
      },
    ],
  };
}

async function papersOf(me: Accountant, cnpj: string): Promise<RegisterBatch> {
  const fileId = me.id('file');
  const own = {id: me.id('paper'), document: cnpj};
  const at = '2027-01-15T12:00:00Z';
  const name = 'Notificação de lançamento complementar.pdf';
  const bytes = await renderPdf(
    name,
    pdf => void pdf.text('Documento fictício'),
  );
  return {
    files: [{id: fileId, name, bytes}],
    invoices: [
      {
        ...{id: own.id, number: '2027/0001234', issuedAt: '2027-01-15', fileId},
        ...{issuerDoc: cnpj, issuerName: COMPANY, amountCents: 98_765_432},
        ...{takerDoc: me.cpf, takerName: NAME},
      },
    ],
    processes: [
      {
        ...{...own, number: '2026/004512-8', step: 'Aguardando documentação'},
        subject: 'Regularização de edificação e desmembramento de lote',
        movements: [
          {at: '2026-11-03T12:00:00Z', text: 'Requerimento protocolado.'},
          {at, text: 'Encaminhado ao Departamento de Licenciamento.'},
        ],
      },
    ],
    signatures: [
      {
        ...{...own, fileId, requestedAt: at, expiresAt: '2027-02-15T12:00:00Z'},
        title: 'Termo de parcelamento e reconhecimento de dívida',
      },
    ],
    messages: [
      {
        ...{...own, sentAt: at, deemedServedOn: '2027-01-30'},
        subject: 'Notificação de recadastramento imobiliário',
        body: 'A área construída foi atualizada. Se discorda, peça a revisão em até 30 dias.',
        attachments: [{name, fileId}],
      },
    ],
  };
}

export async function newAccountant(rig: Rig): Promise<Accountant> {
  const cities = [TOWN.ibgeCode, ACRE];
  const me = await newPhone(rig, {cities, name: NAME});
  const cnpj = generateCnpj();
  const records = {...taxesOf(me, cnpj), ...(await papersOf(me, cnpj))};
  await rig.write(records, TOWN.ibgeCode);
  await rig.write({debts: [me.debt('Taxa de lixo', {dueDate: '2027-05-10'})]});
  for (const city of cities) await me.link(city);
  return me;
}
