import type {FeatureRoutes} from '@/navigation/types';

export const privacyRoutes: FeatureRoutes = {
  Privacy: {
    path: 'meus-dados',
    during: ['signedOut', 'bound'],
    load: () => require('./PrivacyScreen').PrivacyScreen,
  },
  DeleteData: {
    path: 'meus-dados/excluir',
    during: ['bound'],
    load: () => require('./DeleteDataScreen').DeleteDataScreen,
  },
  DeletionReceipt: {
    path: 'protocolo',
    during: ['deleted'],
    load: () => require('./DeletionReceiptScreen').DeletionReceiptScreen,
  },
};
