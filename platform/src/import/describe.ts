import type {ImportReport, ImportRequest} from './import';
import {printable} from './problems';

export function describeImport(
  {kinds, payments, notes}: ImportReport,
  {asOf, full, dryRun}: Pick<ImportRequest, 'asOf' | 'full' | 'dryRun'>,
): string {
  const what = `${full ? 'full' : 'partial'} import of ${asOf}`;
  const lines = Object.entries(kinds).map(
    ([name, {read, changed, withdrawn}]) =>
      `${name}: ${read} read, ${changed} new or changed` +
      (full ? `, ${withdrawn} withdrawn` : ''),
  );
  if (payments) {
    const {settled, review, unmatched, repeat} = payments;
    lines.push(
      `payments: ${settled} settled, ${review} under review, ${unmatched} unmatched, ${repeat} already known`,
    );
  }
  return [
    dryRun ? `Dry run of a ${what}; nothing was saved.` : `Saved a ${what}.`,
    ...lines.map(line => `  ${line}`),
    ...notes.map(printable),
  ].join('\n');
}
