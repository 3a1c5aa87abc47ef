import type {RegisterBatch} from '@guiche/platform/register/records';
import {aDebt} from '@guiche/platform/testing/records';

/** One record of each kind for a taxpayer, all bearing the given text. */
export function papersOf(
  {cpf, house}: {cpf: string; house: string},
  text: string,
): RegisterBatch {
  const own = {id: `paper-${house}`, document: cpf};
  const {id} = own;
  const at = '2020-01-10T12:00:00Z';
  return {
    debts: [
      aDebt(id, {
        relationshipId: house,
        description: text,
        dueDate: '2099-01-10',
      }),
    ],
    files: [{id, name: `${text}.pdf`, bytes: Buffer.from(`%PDF-1.4 ${text}`)}],
    invoices: [
      {
        id,
        number: text,
        issuedAt: '2020-01-10',
        issuerDoc: cpf,
        issuerName: text,
        takerDoc: '11222333000181',
        takerName: text,
        amountCents: 100,
        fileId: id,
      },
    ],
    processes: [{...own, number: text, subject: text, step: text}],
    signatures: [{...own, title: text, fileId: id, requestedAt: at}],
    messages: [
      {
        ...own,
        subject: text,
        body: `corpo de ${text}`,
        attachments: [{name: text, fileId: id}],
        sentAt: at,
      },
    ],
  };
}
