import type {FeatureRoutes} from '@/navigation/types';

const during = ['signedOut', 'bound'] as const;

export const charterRoutes: FeatureRoutes = {
  CharterCities: {
    path: 'servicos-de',
    during,
    load: () => require('./CharterCitiesScreen').CharterCitiesScreen,
  },
  Charter: {
    path: 'servicos-de/:municipalityId',
    during,
    load: () => require('./CharterScreen').CharterScreen,
  },
  CharterService: {
    path: 'servicos-de/:municipalityId/:serviceId',
    during,
    load: () => require('./ServiceScreen').ServiceScreen,
  },
};
