import type {FeatureRoutes} from '@/navigation/types';

export const signaturesRoutes: FeatureRoutes = {
  Signatures: {
    path: 'assinaturas',
    during: ['bound'],
    load: () => require('./SignaturesScreen').SignaturesScreen,
  },
};
