const SHIPPED_AS_ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'marked',
  'gifted-charts-core',
];

const projectFor = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_ES_MODULES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

process.env.EXPO_PUBLIC_SERVER_URL = 'https://guiche.test';

module.exports = {
  projects: [
    ...['ios', 'android'].map(projectFor),
    {displayName: 'prebuild', roots: ['<rootDir>/plugins'], transform: {}},
  ],
  testTimeout: 120_000,
};
