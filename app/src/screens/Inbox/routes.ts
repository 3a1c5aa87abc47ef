import type {FeatureRoutes} from '@/navigation/types';

export const inboxRoutes: FeatureRoutes = {
  Message: {
    path: 'mensagem/:messageId',
    during: ['bound'],
    load: () => require('./MessageScreen').MessageScreen,
  },
};
