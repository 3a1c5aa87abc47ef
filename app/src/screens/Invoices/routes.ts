import type {FeatureRoutes} from '@/navigation/types';

export const invoicesRoutes: FeatureRoutes = {
  Invoice: {
    path: 'notas/:invoiceId',
    during: ['bound'],
    load: () => require('./InvoiceScreen').InvoiceScreen,
  },
};
