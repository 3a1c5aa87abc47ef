import {formatCents} from '@guiche/core/money/cents';
import {
  MAX_DEBTS_PER_SLIP,
  type Breakdown,
  type TaxType,
} from '@guiche/core/records/taxes';
import type {Cell} from '../files/table';
import type {Records} from '../intake';
import {Unreadable} from '../problems';
import {readAmount} from '../values/amount';
import {
  oneOf,
  readCode,
  readParagraphs,
  textUpTo,
  wholeNumber,
} from '../values/text';
import {
  asDay,
  asInstant,
  layout,
  optional,
  required,
  type Values,
} from './columns';
import {relationshipKey} from './register';

export const DEBT_ID_TITLES = [
  'Código do débito',
  'ID do débito',
  'Número do débito',
  'Número do lançamento',
  'Lançamento',
] as const;

const debtColumns = {
  id: required(cell => readCode(cell), ...DEBT_ID_TITLES),
  ...relationshipKey,
  tax: required(textUpTo(200), 'Tributo', 'Tipo de tributo', 'Imposto'),
  description: optional(textUpTo(500), 'Descrição'),
  year: optional(
    wholeNumber(1900, 2200),
    'Exercício',
    'Ano do exercício',
    'Ano',
  ),
  instalment: optional(wholeNumber(1, 999), 'Parcela', 'Número da parcela'),
  instalmentCount: optional(
    wholeNumber(1, 999),
    'Total de parcelas',
    'Parcelas',
    'Quantidade de parcelas',
  ),
  principal: optional(
    readAmount,
    'Valor principal',
    'Principal',
    'Valor original',
  ),
  correction: optional(readAmount, 'Correção', 'Correção monetária'),
  interest: optional(readAmount, 'Juros', 'Juros de mora', 'Valor dos juros'),
  fine: optional(readAmount, 'Multa', 'Multa de mora', 'Valor da multa'),
  discount: optional(readAmount, 'Desconto', 'Valor do desconto'),
  total: optional(
    readAmount,
    'Valor total',
    'Valor atualizado',
    'Valor a pagar',
    'Valor devido',
    'Total',
    'Valor',
  ),
  dueDate: required(asDay, 'Vencimento', 'Data de vencimento'),
  validUntil: optional(asDay, 'Válido até', 'Valor válido até', 'Validade'),
  status: required(
    oneOf({
      pending: [
        'pendente',
        'em aberto',
        'aberto',
        'aberta',
        'a vencer',
        'vencido',
        'vencida',
      ],
      paid: ['pago', 'paga', 'quitado', 'quitada'],
      canceled: ['cancelado', 'cancelada'],
      suspended: ['suspenso', 'suspensa', 'exigibilidade suspensa'],
    }),
    'Situação',
    'Status',
  ),
  paidAt: optional(asInstant, 'Data do pagamento', 'Pago em'),
};

type DebtValues = Values<typeof debtColumns>;

/** The total is the city's own: a column that went unread cannot lower it. */
function breakdownOf(row: DebtValues): Breakdown {
  const interestCents = row.interest ?? 0;
  const fineCents = row.fine ?? 0;
  const discountCents = row.discount ?? 0;
  const correction = row.correction ?? 0;
  const additions = correction + interestCents + fineCents - discountCents;
  const itemised = correction + interestCents + fineCents + discountCents > 0;
  const amountCents = row.total ?? (itemised ? null : (row.principal ?? null));
  if (amountCents === null) {
    throw new Unreadable('needs the amount to pay, in "Valor total".', 'total');
  }
  const principal = row.principal ?? Math.max(0, amountCents - additions);
  if (principal + additions !== amountCents) {
    throw new Unreadable(
      `is ${formatCents(amountCents)}, but principal + correction + interest + fine - discount is ${formatCents(principal + additions)}.`,
      'total',
    );
  }
  const principalCents = principal + correction;
  return {amountCents, principalCents, interestCents, fineCents, discountCents};
}

function taxTypeOf(typed: string): TaxType {
  if (typed === 'IPTU' || typed === 'ISS') return typed;
  const name = typed.normalize('NFKC').replaceAll('.', '');
  if (/^IPTU\b/i.test(name)) return 'IPTU';
  return /^ISS(QN)?\b/i.test(name) ? 'ISS' : 'other';
}

function debtOf(row: DebtValues): Records['debts'] {
  const {status, dueDate} = row;
  const paidAt = row.paidAt ?? null;
  const year = row.year ?? Number(dueDate.slice(0, 4));
  const amounts = breakdownOf(row);
  const updated = typeof row.total === 'number';
  // Spelled out, as a spread here slows a million rows noticeably.
  return {
    id: row.id,
    relationshipId: row.relationshipId ?? row.registration,
    taxType: taxTypeOf(row.tax),
    description: row.description ?? `${row.tax} ${year}`,
    year,
    instalment: row.instalment ?? null,
    instalmentCount: row.instalmentCount ?? null,
    amountCents: amounts.amountCents,
    principalCents: amounts.principalCents,
    interestCents: amounts.interestCents,
    fineCents: amounts.fineCents,
    discountCents: amounts.discountCents,
    dueDate,
    // A principal alone settles the debt only until it falls due.
    amountValidUntil: (updated && row.validUntil) || dueDate,
    status: status === 'suspended' ? 'pending' : status,
    paidAt,
    suspended: status === 'suspended',
    withdrawn: false,
  };
}

export const debtsLayout = layout(debtColumns, debtOf);

function readDebtIds(cell: Cell): string[] {
  const parts = readParagraphs(cell).split(/[|,;\n]/);
  const ids = new Set(parts.map(part => readCode(part.trim())).filter(Boolean));
  if (ids.size > 0 && ids.size <= MAX_DEBTS_PER_SLIP) return [...ids];
  throw new Unreadable(`must list 1 to ${MAX_DEBTS_PER_SLIP} debts.`);
}

export const offersLayout = layout(
  {
    id: required(
      cell => readCode(cell),
      'Código da oferta',
      'Código da cota única',
    ),
    ...relationshipKey,
    description: required(textUpTo(500), 'Descrição'),
    debtIds: required(readDebtIds, 'Débitos', 'Códigos dos débitos'),
    amountCents: required(readAmount, 'Valor da cota única', 'Valor da oferta'),
    validUntil: required(asDay, 'Válido até', 'Validade'),
  },
  ({registration, relationshipId, ...offer}): Records['offers'] => {
    if (offer.amountCents === 0)
      throw new Unreadable('is zero.', 'amountCents');
    const id = relationshipId ?? registration;
    return {...offer, relationshipId: id, withdrawn: false};
  },
);
