import {randomUUID} from 'node:crypto';
import type {Link} from '@guiche/core/api/municipalities';
import type {Debt, Offer, Relationship, Slip} from '@guiche/core/api/records';
import type {Snapshot} from '@guiche/core/api/sync';
import {CERTIFICATE_TYPES, CITY_SERVICES} from '@guiche/core/records/city';
import {COLLECTIONS} from '@guiche/core/records/collections';

// Every person here is fictitious.

export const NOW = '2027-03-10T15:00:00.000Z';
export const TODAY = '2027-03-10';
export const CITY_ID = '3509502';
export const CPF = '52998224725';
export const RELATIONSHIP_ID = '00000000-0000-4000-8000-000000000001';

const TAXPAYER = {document: CPF, name: 'Maria Fictícia'};

type LinkChanges = Partial<Link> & {name?: string; timeZone?: string};

export function aLink(changes: LinkChanges = {}): Link {
  const {name = 'Campinas', timeZone = 'America/Sao_Paulo', ...rest} = changes;
  const id = rest.municipalityId ?? CITY_ID;
  const contacts = {email: null, site: null, address: null, hours: null};
  return {
    id: randomUUID(),
    municipalityId: id,
    municipality: {
      ...{id, ibgeCode: id, name, state: 'SP', available: true},
      profile: {
        timeZone,
        services: [...CITY_SERVICES],
        certificateTypes: [...CERTIFICATE_TYPES],
        contacts: {...contacts, phone: '156'},
        dataAsOf: null,
        confirmation: {pixMinutes: 5, barcodeBusinessDays: 3},
      },
    },
    favorite: false,
    linkedAt: NOW,
    versions: Object.fromEntries(
      COLLECTIONS.map(collection => [collection, 1]),
    ) as Link['versions'],
    reachable: true,
    reachedAt: NOW,
    ...rest,
  };
}

export function aSnapshot(changes: Partial<Snapshot> = {}): Snapshot {
  return {
    user: {
      id: randomUUID(),
      cpf: CPF,
      name: TAXPAYER.name,
      email: 'maria@example.com',
      phone: '+5511999990000',
      createdAt: NOW,
    },
    device: {name: 'Pixel 8', platform: 'android', boundAt: NOW},
    prefs: {
      alertLeadDays: 3,
      notifyDebts: true,
      notifyMessages: true,
      notifySignatures: true,
    },
    server: {
      demo: false,
      operatorName: 'Operadora Fictícia',
      privacyEmail: 'privacidade@example.com',
    },
    links: [aLink()],
    notificationCount: 0,
    ...changes,
  };
}

export function aRelationship(
  changes: Partial<Relationship> = {},
): Relationship {
  return {
    id: RELATIONSHIP_ID,
    municipalityId: CITY_ID,
    kind: 'property',
    registration: '01.002.0003',
    label: 'Rua das Flores, 10',
    taxpayer: TAXPAYER,
    financialStatus: 'pending',
    ...changes,
  };
}

function breakdownOf(amountCents: number) {
  const charges = {interestCents: 0, fineCents: 0, discountCents: 0};
  return {amountCents, principalCents: amountCents, ...charges};
}

export function aDebt(changes: Partial<Debt> = {}): Debt {
  const {amountCents = 10_000, dueDate = '2027-03-20'} = changes;
  return {
    id: randomUUID(),
    municipalityId: CITY_ID,
    relationshipId: RELATIONSHIP_ID,
    taxType: 'IPTU',
    description: 'IPTU 2027',
    year: 2027,
    instalment: null,
    instalmentCount: null,
    ...breakdownOf(amountCents),
    dueDate,
    amountValidUntil: dueDate < TODAY ? '2027-04-09' : dueDate,
    status: 'pending',
    paidAt: null,
    suspended: false,
    underReview: false,
    ...changes,
  };
}

export function anOffer(changes: Partial<Offer> = {}): Offer {
  return {
    id: randomUUID(),
    municipalityId: CITY_ID,
    relationshipId: RELATIONSHIP_ID,
    description: 'IPTU 2027, cota única',
    debtIds: [randomUUID()],
    amountCents: 9_000,
    savingCents: 1_000,
    validUntil: '2027-03-20',
    ...changes,
  };
}

/** Its codes are placeholders, which no check or bank would accept. */
export function aSlip(changes: Partial<Slip> = {}): Slip {
  const {amountCents = 10_000, dueDate = '2027-03-20'} = changes;
  const debtId = changes.debtIds?.[0] ?? randomUUID();
  const item = {debtId, description: 'IPTU 2027', dueDate};
  return {
    id: randomUUID(),
    municipalityId: CITY_ID,
    debtIds: [debtId],
    offerId: null,
    items: [{...item, ...breakdownOf(amountCents)}],
    amountCents,
    dueDate,
    pixCode: '000201-pix-code',
    barcodeLine: '8'.padEnd(48, '1'),
    payee: {name: 'Município Fictício', cnpj: '11222333000181'},
    state: 'issued',
    retiredBy: null,
    review: null,
    issuedAt: NOW,
    paidAt: null,
    ...changes,
  };
}
