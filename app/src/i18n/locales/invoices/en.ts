import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  none: 'No invoices',
  noneHint: 'Service invoices (NFSe) show here.',
  number: 'Invoice {{number}}',
  parties: 'From {{issuer}} to {{taker}}',
  one: 'Invoice',
  older: 'Show older invoices',
  issuedAt: 'Issued on',
  issuer: 'Issuer',
  taker: 'Customer',
};
