import type {Relationship} from '@guiche/core/api/records';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import type {FileContent} from '@guiche/core/contract/route';
import {dayIn, type Day} from '@guiche/core/dates/day';
import {placeOf} from '@guiche/core/municipalities/directory';
import {cityLabel} from '@guiche/core/municipalities/label';
import type {Charged} from '@guiche/core/payments/breakdowns';
import {standingOf} from '@guiche/core/payments/slip-standing';
import type {ServerContext} from '../context';
import type {HeldLink} from '../links/held';
import {findRecord, findRecords} from '../records/find';
import type {Parties} from './pdf/heading';
import {receiptPdf} from './pdf/receipt-pdf';
import {slipPdf} from './pdf/slip-pdf';
import {freshSlip} from './refresh';

interface Settled {
  id: string;
  debtIds: string[];
  items: Charged[];
  paidAt: string | null;
}

function cityDay({city}: HeldLink, instant: Date): Day {
  return dayIn(city.profile.timeZone, instant);
}

/** Named by date and id, so that two files never overwrite each other. */
function pdfFile(name: string, id: string, bytes: Buffer): FileContent {
  const contentType = 'application/pdf';
  return {name: `${name}-${id.slice(0, 8)}.pdf`, contentType, bytes};
}

async function relationshipsOf(
  context: ServerContext,
  {userId}: HeldLink,
  debtIds: string[],
): Promise<Relationship[]> {
  try {
    const debts = await findRecords(context, userId, 'debts', debtIds);
    const ids = debts.map(({record}) => record.relationshipId);
    const found = await findRecords(context, userId, 'relationships', ids);
    return found.map(({record}) => record);
  } catch (error) {
    // A paid slip outlives a debt that has left the city's register.
    if (isRefusal(error, 'not_found')) return [];
    throw error;
  }
}

async function partiesOf(
  context: ServerContext,
  link: HeldLink,
  debtIds: string[],
): Promise<Parties> {
  const place = placeOf(link.municipalityId);
  return {
    city: place ? cityLabel(place) : link.municipalityId,
    payee: link.city.trust.payee,
    relationships: await relationshipsOf(context, link, debtIds),
    demo: context.settings.info.demo,
  };
}

async function receiptFor(
  context: ServerContext,
  link: HeldLink,
  {id, debtIds, items, paidAt}: Settled,
): Promise<FileContent> {
  const paidOn = paidAt === null ? null : cityDay(link, new Date(paidAt));
  const printedOn = cityDay(link, context.clock());
  const parties = await partiesOf(context, link, debtIds);
  const bytes = await receiptPdf({items, paidOn, printedOn}, parties);
  return pdfFile(`comprovante-${paidOn ?? printedOn}`, id, bytes);
}

export async function printableSlip(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<FileContent> {
  const {record: slip, link} = await freshSlip(context, userId, id);
  if (standingOf(slip, cityDay(link, context.clock())) !== 'payable') {
    throw new Refusal('slip_not_payable');
  }
  const parties = await partiesOf(context, link, slip.debtIds);
  return pdfFile(`guia-${slip.dueDate}`, id, await slipPdf(slip, parties));
}

export async function slipReceipt(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<FileContent> {
  const {record: slip, link} = await freshSlip(context, userId, id);
  if (slip.state !== 'paid') throw new Refusal('not_paid');
  return receiptFor(context, link, slip);
}

export async function debtReceipt(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<FileContent> {
  const {record: debt, link} = await findRecord(context, userId, 'debts', id);
  if (debt.status !== 'paid') throw new Refusal('not_paid');
  return receiptFor(context, link, {...debt, debtIds: [id], items: [debt]});
}
