import type {FeatureRoutes} from '@/navigation/types';

export const certificatesRoutes: FeatureRoutes = {
  CertificateRequest: {
    path: 'pedir-certidao/:municipalityId',
    during: ['bound'],
    load: () => require('./CertificateRequestScreen').CertificateRequestScreen,
  },
  Certificate: {
    path: 'certidoes/:certificateId',
    during: ['bound'],
    load: () => require('./CertificateScreen').CertificateScreen,
  },
};
