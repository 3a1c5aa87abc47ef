import type {FeatureRoutes} from '@/navigation/types';

export const settingsRoutes: FeatureRoutes = {
  Settings: {
    path: 'ajustes',
    during: ['bound'],
    load: () => require('./SettingsScreen').SettingsScreen,
  },
  ChangePassword: {
    path: 'ajustes/senha',
    during: ['bound'],
    load: () => require('./ChangePasswordScreen').ChangePasswordScreen,
  },
  ChangeEmail: {
    path: 'ajustes/email',
    during: ['bound'],
    load: () => require('./ChangeEmailScreen').ChangeEmailScreen,
  },
};
