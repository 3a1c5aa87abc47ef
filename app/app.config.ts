import type {ExpoConfig} from 'expo/config';

const config: ExpoConfig = {
  name: 'Guichê',
  slug: 'guiche',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: {output: 'single', lang: 'pt-BR'},
};

export default config;
