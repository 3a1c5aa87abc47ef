import type {RegisterBatch} from '../register/records';
import {ANA, BAKERY, CARLA} from './records';

const at = '2027-01-10T12:00:00.000Z';

export const pdfBytes = (text: string): Buffer =>
  Buffer.from(`%PDF-1.7 ${text}`);

/** One of each kind of paper for the bakery, and invoices on both sides. */
export const PAPERS = {
  files: ['nfse', 'contract', 'annex'].map(id => ({
    id,
    name: `${id}.pdf`,
    bytes: pdfBytes(id),
  })),
  invoices: [
    [BAKERY, CARLA],
    [BAKERY, ANA],
    [CARLA, ANA],
    [CARLA, CARLA],
    [BAKERY, CARLA],
  ].map(([issuerDoc = '', takerDoc = ''], n) => ({
    id: `n${n}`,
    number: `${n}`,
    issuedAt: '2027-01-05',
    issuerDoc,
    issuerName: 'Prestador',
    takerDoc,
    takerName: 'Tomador',
    amountCents: 100,
    fileId: 'nfse',
  })),
  processes: [
    {
      id: 'p',
      document: BAKERY,
      number: '1/2027',
      subject: 'Alvará',
      step: 'Análise',
      movements: [{at, text: 'Aberto'}],
    },
  ],
  signatures: [
    {
      id: 's',
      document: BAKERY,
      title: 'Termo',
      fileId: 'contract',
      requestedAt: at,
      expiresAt: '2027-01-30T12:00:00Z',
    },
  ],
  messages: [
    {
      id: 'm',
      document: BAKERY,
      subject: 'Aviso',
      body: 'Texto',
      sentAt: at,
      attachments: [{name: 'Anexo', fileId: 'annex'}],
    },
  ],
} satisfies RegisterBatch;
