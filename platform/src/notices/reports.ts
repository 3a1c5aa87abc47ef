import {formatTaxId} from '@guiche/core/documents/tax-id';
import {formatCents} from '@guiche/core/money/cents';
import type {Db} from '@guiche/kit/database/types';
import {and, eq, isNotNull, sql} from 'drizzle-orm';
import type {City} from '../cities/tables';
import type {CsvCell} from '../export/csv';
import {signatures} from '../papers/tables';
import {listReviews} from '../payments/review';
import {people} from '../register/tables';
import {notices} from './tables';

// What citizens did that the city's staff must see, oldest first.

interface Report {
  headers: string[];
  rows(db: Db, city: City): Promise<CsvCell[][]>;
}

/** Writes instants as `2027-01-31 14:05:00`, on the city's clock. */
function clockOf({settings}: City): (at: Date | null) => string | null {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: settings.timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return at => at && clock.format(at);
}

const taxId = (document: string | null): string | null =>
  document && formatTaxId(document);

function noticeReport(
  kind: 'deletion_request' | 'read_receipt',
  header: string,
): Report {
  return {
    headers: ['data', 'cpf', 'nome', header],
    async rows(db, city) {
      const local = clockOf(city);
      const found = await db
        .select({notice: notices, cpf: people.document, name: people.name})
        .from(notices)
        .leftJoin(
          people,
          and(
            eq(people.ibgeCode, notices.ibgeCode),
            sql`${people.personId}::text = ${notices.personId}`,
          ),
        )
        .where(and(eq(notices.ibgeCode, city.ibgeCode), eq(notices.kind, kind)))
        .orderBy(notices.at);
      return found.map(({notice, cpf, name}) => [
        local(notice.at),
        taxId(cpf),
        name,
        notice.protocol ?? notice.messageId,
      ]);
    },
  };
}

const signatureReport: Report = {
  headers: [
    ...['data', 'pedido', 'titulo', 'contribuinte', 'cpf_de_quem_decidiu'],
    ...['decisao', 'motivo', 'sha256'],
  ],
  async rows(db, city) {
    const local = clockOf(city);
    const acted = await db
      .select()
      .from(signatures)
      .where(
        and(
          eq(signatures.ibgeCode, city.ibgeCode),
          isNotNull(signatures.actedBy),
        ),
      )
      .orderBy(signatures.actedAt);
    return acted.map(row => [
      local(row.actedAt),
      row.id,
      row.title,
      taxId(row.document),
      taxId(row.actedBy),
      row.state,
      row.declineReason,
      row.actedSha256,
    ]);
  },
};

const reviewReport: Report = {
  headers: [
    ...['pagamento', 'data', 'motivo', 'valor', 'devolvido', 'debitos'],
    ...['txid', 'codigo_de_barras'],
  ],
  async rows(db, city) {
    const local = clockOf(city);
    return (await listReviews(db, city.ibgeCode)).map(payment => [
      payment.id,
      local(payment.paidAt),
      payment.reason ?? payment.state,
      formatCents(payment.amountCents),
      formatCents(payment.refundedCents),
      payment.debtIds.join(' ') || payment.debtId,
      payment.txid,
      payment.barcode,
    ]);
  },
};

export const REPORTS = {
  deletions: noticeReport('deletion_request', 'protocolo'),
  receipts: noticeReport('read_receipt', 'mensagem'),
  signatures: signatureReport,
  reviews: reviewReport,
};
