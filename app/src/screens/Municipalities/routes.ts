import {pathsOf} from '@/navigation/tabs';
import type {FeatureRoutes} from '@/navigation/types';
import {cityTabs} from './city-tabs';

export const municipalitiesRoutes: FeatureRoutes = {
  LinkCity: {
    path: 'vincular',
    during: ['bound'],
    load: () => require('./LinkCityScreen').LinkCityScreen,
  },
  City: {
    path: 'cidade/:municipalityId',
    during: ['bound'],
    screens: pathsOf(cityTabs),
    load: () => require('./CityScreen').CityScreen,
  },
};
