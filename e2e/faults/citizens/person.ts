import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import type {RegisterBatch} from '@guiche/platform/register/records';
import {aDebt} from '@guiche/platform/testing/records';

/** A fictitious taxpayer. Every text about them holds their marker. */
export interface Person {
  marker: string;
  cpf: string;
  name: string;
  email: string;
}

export const MARKERS = /zq[a-z]+qz/g;

export function personOf(serial: number): Person {
  const letters = [...String(serial)].map(digit => 'abcdefghij'[+digit]);
  const marker = `zq${letters.join('')}qz`;
  const cpf = Array.from({length: 100}, (_, check) =>
    String((700_000_000 + serial) * 100 + check),
  ).find(one => isValidCpf(one));
  const name = `Pessoa Fictícia ${marker}`;
  return {marker, cpf: cpf ?? '', name, email: `${marker}@example.com`};
}

export function taxpayerOf(
  {marker, cpf, name}: Person,
  email: string | null,
): RegisterBatch {
  const house = {id: marker, registration: marker, label: marker};
  return {
    people: [{document: cpf, name, email}],
    relationships: [{...house, kind: 'property', owners: [cpf]}],
  };
}

/** Three debts, two messages and two requests, each named by its id. */
export function papersOf({marker, cpf}: Person, batch: string): RegisterBatch {
  const ids = [1, 2, 3].map(n => `${marker}-${batch}-${n}`);
  const papers = ids.slice(1).map(id => ({id, document: cpf}));
  const at = '2020-01-10T12:00:00Z';
  return {
    debts: ids.map((id, n) =>
      aDebt(id, {
        relationshipId: marker,
        description: id,
        amountCents: 1999 + 1000 * n,
        dueDate: '2099-01-10',
      }),
    ),
    files: papers.map(({id}) => ({
      id,
      name: `${id}.pdf`,
      bytes: Buffer.from(`%PDF-1.4 ${id}`),
    })),
    messages: papers.map(paper => ({
      ...paper,
      subject: paper.id,
      body: `Texto de ${paper.id}`,
      sentAt: at,
    })),
    signatures: papers.map(paper => ({
      ...paper,
      title: paper.id,
      fileId: paper.id,
      requestedAt: at,
    })),
  };
}
