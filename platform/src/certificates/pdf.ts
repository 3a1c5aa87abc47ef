import type {PlatformRecord} from '@guiche/core/connector/records';
import {formatDay, type Day} from '@guiche/core/dates/day';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {formatCents} from '@guiche/core/money/cents';
import {renderPdf} from '@guiche/kit/pdf/document';
import type {City} from '../cities/tables';
import type {DebtRow} from '../register/tables';

export interface CertificateContent {
  id: string;
  city: City;
  relationship: PlatformRecord<'relationships'>;
  effect: PlatformRecord<'certificates'>['effect'];
  /** Debts that are not yet due, or are suspended. */
  listed: DebtRow[];
  issuedOn: Day;
  validUntil: Day;
}

const WORDING = {
  negative: {
    title: 'Certidão Negativa de Débitos',
    text: 'Certifica-se que não constam débitos municipais para a inscrição acima (art. 205 do Código Tributário Nacional). Fica ressalvado o direito de o Município cobrar dívidas que venham a ser apuradas.',
  },
  positive_with_negative_effect: {
    title: 'Certidão Positiva com Efeitos de Negativa',
    text: 'Certifica-se que constam, para a inscrição acima, apenas os débitos abaixo, não vencidos ou com exigibilidade suspensa. Esta certidão tem os mesmos efeitos da negativa (art. 206 do Código Tributário Nacional). Fica ressalvado o direito de o Município cobrar dívidas que venham a ser apuradas.',
  },
  registration: {
    title: 'Certidão de Cadastro',
    text: 'Certifica-se que a inscrição acima consta do cadastro municipal em nome do contribuinte indicado. Esta certidão nada atesta sobre débitos.',
  },
};

function lineOf(debt: DebtRow): string {
  const standing = debt.suspended
    ? 'exigibilidade suspensa'
    : `vence em ${formatDay(debt.dueDate)}`;
  return `${debt.description}: ${formatCents(debt.amountCents)}, ${standing}`;
}

export function certificatePdf(content: CertificateContent): Promise<Buffer> {
  const {city, relationship, issuedOn, validUntil} = content;
  const {taxpayer} = relationship;
  const {title, text} = WORDING[content.effect ?? 'registration'];
  return renderPdf(title, pdf => {
    const field = (label: string, value: string): void => {
      pdf.font('bold').text(`${label}: `, {continued: true});
      pdf.font('regular').text(value).moveDown(0.3);
    };
    pdf.fontSize(12).text(`Município de ${city.settings.name}`).moveDown(0.5);
    pdf.font('bold').fontSize(20).text(title).moveDown().fontSize(11);
    field('Contribuinte', taxpayer.name);
    field('CPF/CNPJ', formatTaxId(taxpayer.document));
    field('Inscrição', `${relationship.registration} (${relationship.label})`);
    pdf.moveDown().text(text, {lineGap: 3}).moveDown();
    for (const debt of content.listed) pdf.text(`• ${lineOf(debt)}`);
    pdf.moveDown();
    field('Emitida em', formatDay(issuedOn));
    field('Dados de', formatDay(city.fullImportAsOf ?? issuedOn));
    field('Válida até', formatDay(validUntil));
    field('Número de controle', content.id);
  });
}
