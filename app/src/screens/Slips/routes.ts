import type {FeatureRoutes} from '@/navigation/types';

export const slipsRoutes: FeatureRoutes = {
  Slips: {
    path: 'guias',
    during: ['bound'],
    load: () => require('./SlipsScreen').SlipsScreen,
  },
  Slip: {
    path: 'guia/:slipId',
    during: ['bound'],
    load: () => require('./SlipScreen').SlipScreen,
  },
};
