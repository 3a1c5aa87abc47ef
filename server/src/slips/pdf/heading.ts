import type {Payee, Relationship} from '@guiche/core/api/records';
import {formatTaxId, isCompany} from '@guiche/core/documents/tax-id';
import {formatCents} from '@guiche/core/money/cents';
import type {PdfDocument} from '@guiche/kit/pdf/document';
import {
  ALERT,
  LEFT,
  MUTED,
  rule,
  WIDTH,
  write,
  writeLabel,
  writeWhole,
} from './sheet';

/** Who pays whom, and for what. */
export interface Parties {
  city: string;
  payee: Payee;
  relationships: Relationship[];
  demo: boolean;
}

interface Headline {
  title: string;
  amountLabel: string;
  amountCents: number;
  dateLabel: string;
  date: string;
  color?: string;
}

export const HEADING_END = 232;
const PARTIES_WIDTH = 335;
const SIDE = {x: LEFT + 355, width: 160, align: 'right'} as const;

/** The page is made to be passed on, so a CPF is not printed whole. */
function taxIdOf(document: string): string {
  const formatted = formatTaxId(document);
  return isCompany(document)
    ? `CNPJ ${formatted}`
    : `CPF ***${formatted.slice(3, 12)}**`;
}

function firstAndCount(names: string[]): string {
  const [first = '—', ...others] = new Set(names);
  return others.length > 0 ? `${first} e mais ${others.length}` : first;
}

function drawParties(pdf: PdfDocument, {payee, relationships}: Parties): void {
  const taxpayers = relationships.map(
    ({taxpayer}) => `${taxpayer.name} · ${taxIdOf(taxpayer.document)}`,
  );
  const subjects = relationships.map(
    ({registration, label}) => `${registration} · ${label}`,
  );
  const width = PARTIES_WIDTH;
  writeLabel(pdf, 'Beneficiário', {y: 106});
  writeWhole(pdf, payee.name, {y: 116, width, bold: true, size: 11});
  write(pdf, taxIdOf(payee.cnpj), {y: 131, width});
  writeLabel(pdf, 'Contribuinte', {y: 154});
  write(pdf, firstAndCount(taxpayers), {y: 164, width, size: 9, lines: 2});
  writeLabel(pdf, 'Inscrição', {y: 190});
  write(pdf, firstAndCount(subjects), {y: 200, width, size: 9, lines: 2});
}

export function drawHeading(
  pdf: PdfDocument,
  parties: Parties,
  headline: Headline,
): void {
  const {color} = headline;
  if (parties.demo) {
    const mark = 'DEMONSTRAÇÃO · dados fictícios, sem valor · não pague';
    pdf.rect(LEFT, 20, WIDTH, 18).lineWidth(1).stroke(ALERT);
    write(pdf, mark, {
      y: 23.5,
      size: 9,
      bold: true,
      color: ALERT,
      align: 'center',
    });
  }
  write(pdf, headline.title, {y: 48, size: 20, bold: true});
  write(pdf, parties.city, {y: 74, size: 11, color: MUTED});
  rule(pdf, 96);
  drawParties(pdf, parties);
  writeLabel(pdf, headline.amountLabel, {...SIDE, y: 106});
  const amount = formatCents(headline.amountCents);
  writeWhole(pdf, amount, {...SIDE, y: 116, size: 22, bold: true, color});
  writeLabel(pdf, headline.dateLabel, {...SIDE, y: 154});
  write(pdf, headline.date, {...SIDE, y: 164, size: 15, bold: true});
}
