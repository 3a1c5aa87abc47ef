import * as z from 'zod';
import {ibgeCode} from '../contract/fields';
import {pageOf, pageQuery, route} from '../contract/route';
import type {Collection} from '../records/collections';
import {DEBT_STATUSES, TAX_TYPES} from '../records/taxes';
import {citizenRecords} from './records';

const listQuery = pageQuery.extend({municipalityId: ibgeCode.optional()});

function listRoute<C extends Collection>(collection: C, order: string) {
  return route({
    method: 'GET',
    path: `/${collection}`,
    summary: `The citizen's ${collection}, ${order}`,
    access: 'device',
    query: listQuery,
    response: pageOf(citizenRecords[collection]),
  });
}

export const listRoutes = {
  relationships: listRoute('relationships', 'by label'),
  debts: route({
    ...listRoute('debts', 'by due date'),
    query: listQuery.extend({
      status: z.enum(DEBT_STATUSES).optional(),
      taxType: z.enum(TAX_TYPES).optional(),
    }),
  }),
  offers: listRoute('offers', 'by deadline'),
  slips: listRoute('slips', 'newest first'),
  invoices: listRoute('invoices', 'newest first'),
  processes: listRoute('processes', 'last moved first'),
  signatures: listRoute('signatures', 'newest first'),
  messages: listRoute('messages', 'newest first'),
  certificates: listRoute('certificates', 'newest first'),
};
