import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

const withDatabase = ['{server,platform}/src/**/*.test.ts'];
const globalSetup = ['kit/src/testing/cluster-setup.ts'];
const patience = {
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: {poll: {timeout: 60_000}},
};

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'rules', include: ['core/src/**/*.test.ts'], ...patience}},
      {
        test: {
          name: 'pglite',
          include: withDatabase,
          env: {TEST_ENGINE: 'pglite'},
          ...patience,
        },
      },
      {
        test: {
          name: 'postgres',
          include: [...withDatabase, '{kit,cli}/src/**/*.test.ts'],
          globalSetup,
          ...patience,
        },
      },
      {
        resolve: {
          alias: {'@': fileURLToPath(new URL('app/src', import.meta.url))},
        },
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup,
          ...patience,
        },
      },
    ],
  },
});
