import type {Translation} from '../../translation';
import type {pt} from './pt';

export const en: Translation<typeof pt> = {
  title: 'Registrations',
  none: 'No registrations',
  noneHint: 'Your properties, businesses and purchase orders show here.',
  registration: 'Registration',
  city: 'City',
  taxpayer: 'Taxpayer',
  cnpj: 'CNPJ',
  kind: {
    property: 'Property',
    business: 'Business',
    purchase_order: 'Purchase order',
  },
  status: {
    regular: 'Up to date',
    pending: 'Debts to come',
    overdue: 'Overdue',
  },
};
