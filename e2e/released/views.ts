import {getWholeCharter} from '@guiche/core/api/charter';
import {listRoutes} from '@guiche/core/api/lists';
import * as papers from '@guiche/core/api/papers';
import type {CitizenRecord} from '@guiche/core/api/records';
import {sync} from '@guiche/core/api/sync';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import type {Call} from '@guiche/kit/http/client';
import {sha256Hex} from '@guiche/kit/secrets';
import {getCity} from '@guiche/platform/cities/store';
import {REPORTS} from '@guiche/platform/notices/reports';
import {ACRE} from '@guiche/server/sync/testing/rig';
import type {System} from './system';

// What a release showed when its fixtures were written, read the same way later.

export type Records = {[C in Collection]: CitizenRecord<C>[]};

export async function recordsOf(call: Call): Promise<Records> {
  const lists = COLLECTIONS.map(async collection => {
    const {items} = await call(listRoutes[collection as 'debts'], {query: {}});
    return [collection, items];
  });
  return Object.fromEntries(await Promise.all(lists));
}

/** Leaves out when each city last answered, which every poll moves. */
export async function accountOf(call: Call): Promise<object> {
  const {snapshot} = await call(sync, {query: {}});
  const {user, device, prefs, links = []} = snapshot ?? {};
  const steady = links.map(({reachable, reachedAt, ...link}) => link);
  return {user, device, prefs, links: steady};
}

export async function charterOf(call: Call): Promise<object | null> {
  const asked = {params: {ibgeCode: ACRE}, query: {}};
  return (await call(getWholeCharter, asked)).charter;
}

/** The type and SHA-256 of each file that the city holds for the citizen. */
export async function filesOf(call: Call, of: Records): Promise<string[]> {
  const issued = of.certificates.filter(({state}) => state === 'issued');
  const files = await Promise.all([
    ...of.invoices.map(params => call(papers.getInvoicePdf, {params})),
    ...of.signatures.map(params => call(papers.getSignatureDocument, {params})),
    ...issued.map(params => call(papers.getCertificatePdf, {params})),
    ...of.messages.flatMap(({id, attachments}) =>
      attachments.map((_, index) =>
        call(papers.getAttachment, {params: {id, index}}),
      ),
    ),
  ]);
  return files.map(file => `${file.contentType} ${sha256Hex(file.bytes)}`);
}

/** What the city's staff see of deletions, receipts, signatures and reviews. */
export async function reportsOf({platform}: System): Promise<object> {
  const {db} = platform.context;
  const city = await getCity(db, ACRE);
  const reports = Object.entries(REPORTS).map(async ([name, report]) => [
    name,
    await report.rows(db, city),
  ]);
  return Object.fromEntries(await Promise.all(reports));
}
