import type {FeatureRoutes} from '@/navigation/types';

export const debtsRoutes: FeatureRoutes = {
  Debt: {
    path: 'debito/:debtId',
    during: ['bound'],
    load: () => require('./DebtScreen').DebtScreen,
  },
};
