import {pathsOf, type TabDeclaration} from './tabs';
import type {FeatureRoutes, TabParams} from './types';

export const mainTabs: Record<keyof TabParams, TabDeclaration> = {
  Home: {
    path: 'inicio',
    icon: 'home',
    load: () => require('@/screens/Home/HomeScreen').HomeScreen,
  },
  Debts: {
    path: 'debitos',
    icon: 'receipt-long',
    load: () => require('@/screens/Debts/DebtsScreen').DebtsScreen,
  },
  Cities: {
    path: 'cidades',
    icon: 'location-city',
    load: () => require('@/screens/Municipalities/CitiesScreen').CitiesScreen,
  },
  Services: {
    path: 'servicos',
    icon: 'menu-book',
    load: () => require('@/screens/Charter/ServicesScreen').ServicesScreen,
  },
  Inbox: {
    path: 'mensagens',
    icon: 'mail',
    load: () => require('@/screens/Inbox/InboxScreen').InboxScreen,
  },
};

export const mainRoutes: FeatureRoutes = {
  Main: {
    path: '',
    during: ['bound'],
    screens: pathsOf(mainTabs),
    load: () => require('./MainNavigator').MainNavigator,
  },
};
