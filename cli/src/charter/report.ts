import {gapsOf} from '@guiche/core/charter/gaps';
import {withCityDefaults} from '@guiche/core/charter/services';
import type {DatedCharter} from '@guiche/platform/charter/store';
import {printable} from '@guiche/platform/import/problems';

export interface GapReport {
  complete: boolean;
  lines: string[];
}

export function gapReport(charter: DatedCharter): GapReport {
  const total = charter.services.length;
  if (total === 0) {
    return {
      complete: false,
      lines: [
        'This city has no charter. Load one with "guiche platform import".',
      ],
    };
  }
  const lacking = charter.services
    .map(service => ({
      service,
      gaps: gapsOf(withCityDefaults(service, charter)),
    }))
    .filter(({gaps}) => gaps.length > 0);
  const entries = lacking.flatMap(({service, gaps}) => [
    printable(`${service.title} (${service.id})`),
    ...gaps.map(
      ({clause, field, wants}) => `  ${clause.padEnd(7)} ${field}: ${wants}`,
    ),
  ]);
  const summary = `${total - lacking.length} of ${total} services state all that Lei 13.460 art. 7 asks.`;
  return {complete: lacking.length === 0, lines: [...entries, summary]};
}
