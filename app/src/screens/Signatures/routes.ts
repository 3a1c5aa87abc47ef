import type {FeatureRoutes} from '@/navigation/types';

export const signaturesRoutes: FeatureRoutes = {
  Signatures: {
    path: 'assinaturas',
    during: ['bound'],
    load: () => require('./SignaturesScreen').SignaturesScreen,
  },
  Signature: {
    path: 'assinaturas/:signatureId',
    during: ['bound'],
    load: () => require('./SignatureScreen').SignatureScreen,
  },
};
