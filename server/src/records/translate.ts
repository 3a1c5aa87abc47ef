import {hash} from 'node:crypto';
import {API_PREFIX} from '@guiche/core/api/prefix';
import {
  getCertificatePdf,
  getInvoicePdf,
  getSignatureDocument,
} from '@guiche/core/api/papers';
import type {CitizenRecord} from '@guiche/core/api/records';
import type {PlatformRecord} from '@guiche/core/connector/records';
import {Refusal} from '@guiche/core/contract/problem';
import {urlOf, type Route} from '@guiche/core/contract/route';
import type {Collection} from '@guiche/core/records/collections';
import {addsUp} from '@guiche/core/records/taxes';
import {fold} from '@guiche/core/text/fold';
import type {HeldLink} from '../links/held';
import {serverIdOf} from './ids';

/** What the server keeps of a platform's record and no list shows. */
export type Hidden<C extends Collection> = Pick<
  PlatformRecord<C>,
  keyof PlatformRecord<C> &
    ('fileId' | 'documentSha256' | 'body' | 'attachments')
>;

/** A row of `records`, as far as the platform decides it. */
export interface Incoming {
  id: string;
  platformId: string;
  version: number;
  sortKey: string;
  status?: string;
  taxType?: string;
  relationshipId?: string;
  shown: string;
  hidden: string;
  digest: string;
}

type Source = Pick<HeldLink, 'id' | 'municipalityId' | 'city'>;

type Translator<C extends Collection> = (
  fields: Omit<PlatformRecord<C>, 'id' | 'version'>,
  link: Source,
  id: string,
) => {
  shown: Omit<CitizenRecord<C>, 'id' | 'municipalityId'>;
  hidden?: Hidden<C>;
  sortKey: string;
  status?: string;
  taxType?: string;
  relationshipId?: string;
};

export function fileUrl(route: Route, params: Record<string, unknown>): string {
  return API_PREFIX + urlOf(route, {params});
}

const inUtc = (instant: string): string => new Date(instant).toISOString();
const debtId = (link: Source, id: string): string =>
  serverIdOf(link.id, 'debts', id);
const relationshipOf = (link: Source, of: {relationshipId: string}): string =>
  serverIdOf(link.id, 'relationships', of.relationshipId);

const translators: {[C in Collection]: Translator<C>} = {
  relationships: relationship => ({
    shown: {...relationship, financialStatus: 'regular'},
    sortKey: fold(relationship.label)
      .replace(/[^ -~]/g, '')
      .slice(0, 100),
  }),
  debts(debt, link) {
    if (!addsUp(debt)) {
      const detail = "a debt's parts do not add up to its amount";
      throw new Refusal('platform_invalid', {detail});
    }
    const relationshipId = relationshipOf(link, debt);
    const {dueDate: sortKey, status, taxType} = debt;
    const shown = {...debt, relationshipId};
    return {shown, sortKey, status, taxType, relationshipId};
  },
  offers: (offer, link) => ({
    shown: {
      ...offer,
      relationshipId: relationshipOf(link, offer),
      debtIds: offer.debtIds.map(id => debtId(link, id)),
    },
    sortKey: offer.validUntil,
  }),
  slips: (slip, link) => ({
    shown: {
      ...slip,
      payee: link.city.trust.payee,
      debtIds: slip.debtIds.map(id => debtId(link, id)),
      offerId: slip.offerId && serverIdOf(link.id, 'offers', slip.offerId),
      items: slip.items.map(item => ({
        ...item,
        debtId: debtId(link, item.debtId),
      })),
    },
    sortKey: inUtc(slip.issuedAt),
    status: slip.state,
  }),
  invoices: ({fileId, ...invoice}, _, id) => ({
    shown: {...invoice, pdfUrl: fileUrl(getInvoicePdf, {id})},
    hidden: {fileId},
    sortKey:
      invoice.issuedAt +
      invoice.number.replace(/\D/g, '').slice(-20).padStart(20, '0'),
  }),
  processes: process => ({
    shown: process,
    sortKey:
      process.movements
        .map(({at}) => inUtc(at))
        .sort()
        .at(-1) ?? '',
  }),
  signatures: ({fileId, documentSha256, ...request}, _, id) => ({
    shown: {...request, documentUrl: fileUrl(getSignatureDocument, {id})},
    hidden: {fileId, documentSha256},
    sortKey: inUtc(request.requestedAt),
    status: request.state,
  }),
  messages: ({body, attachments, ...message}) => ({
    shown: {...message, body: null, attachments: []},
    hidden: {body, attachments},
    sortKey: inUtc(message.sentAt),
  }),
  certificates: ({fileId, ...certificate}, link, id) => ({
    shown: {
      ...certificate,
      relationshipId: relationshipOf(link, certificate),
      blockingDebtIds: certificate.blockingDebtIds.map(debt =>
        debtId(link, debt),
      ),
      pdfUrl: fileId && fileUrl(getCertificatePdf, {id}),
    },
    hidden: {fileId},
    sortKey: inUtc(certificate.requestedAt),
  }),
};

/** Checks a platform's record and puts it in the server's ids, or refuses. */
export function translate<C extends Collection>(
  link: Source,
  collection: C,
  record: PlatformRecord<C>,
): Incoming {
  const {id: platformId, version, ...fields} = record;
  const id = serverIdOf(link.id, collection, platformId);
  const translator: Translator<C> = translators[collection];
  const parts = translator(fields, link, id);
  const {municipalityId} = link;
  const shown = JSON.stringify({id, municipalityId, ...parts.shown});
  const hidden = JSON.stringify(parts.hidden ?? {});
  const digest = hash('sha256', shown + hidden, 'base64').slice(0, 22);
  return {...parts, id, platformId, version, shown, hidden, digest};
}
