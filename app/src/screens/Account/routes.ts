import type {FeatureRoutes} from '@/navigation/types';

export const accountRoutes: FeatureRoutes = {
  Welcome: {
    path: 'boas-vindas',
    during: ['signedOut'],
    load: () => require('./WelcomeScreen').WelcomeScreen,
  },
  SignIn: {
    path: 'entrar',
    during: ['signedOut'],
    load: () => require('./SignInScreen').SignInScreen,
  },
  Register: {
    path: 'criar-conta',
    during: ['signedOut'],
    load: () => require('./RegisterScreen').RegisterScreen,
  },
  DeviceBinding: {
    path: 'aparelho',
    during: ['binding'],
    load: () => require('./DeviceBindingScreen').DeviceBindingScreen,
  },
  ResetPassword: {
    path: 'nova-senha',
    during: ['signedOut'],
    load: () => require('./ResetPasswordScreen').ResetPasswordScreen,
  },
  RecoverAccount: {
    path: 'recuperar-conta',
    during: ['signedOut'],
    load: () => require('./RecoverAccountScreen').RecoverAccountScreen,
  },
};
