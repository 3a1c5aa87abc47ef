import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = 'core kit server platform cli app e2e bench'.split(' ');
const MAY_IMPORT = {
  core: [],
  kit: ['core'],
  server: ['core', 'kit'],
  platform: ['core', 'kit'],
  cli: ['core', 'kit', 'server', 'platform'],
  app: ['core'],
};
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const importRules = Object.entries(MAY_IMPORT).map(([name, allowed]) => {
  const others = WORKSPACES.filter(other => other !== name);
  const barred = others.filter(other => !allowed.includes(other));
  const patterns = [
    {
      regex: `^@guiche/(${barred.join('|')})(/|$)`,
      message: `${name} may import: ${allowed.join(', ') || 'libraries only'}.`,
    },
    {
      regex: `\\.\\./(${others.join('|')})/src/`,
      message: 'Import another workspace by its name.',
    },
  ];
  if (name === 'core' || name === 'app') {
    patterns.push({regex: '^node:', message: 'This code runs on the phone.'});
  }
  return {
    files: [`${name}/src/**`],
    ignores: TESTS,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
});

const missingFromHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({property})),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...['PluralRules', 'RelativeTimeFormat', 'NumberFormat', 'ListFormat'].map(
    property => ({object: 'Intl', property}),
  ),
].map(entry => ({...entry, message: 'Hermes lacks it, or it varies by OS.'}));

export default defineConfig(
  {
    ignores: [
      '**/{dist,.data,.expo,.cache}/',
      'app/{android,ios,src/generated}/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  importRules,
  {
    files: ['{core,app}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[specifiers.length=0]',
          message: 'Tree shaking may drop this. Import a value and use it.',
        },
      ],
    },
  },
  {
    files: ['app/**'],
    languageOptions: {globals: globals.jest},
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro loads assets, and Jest its mocks, through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
