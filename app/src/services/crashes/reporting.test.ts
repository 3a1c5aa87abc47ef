import * as Sentry from '@sentry/react-native';
import {waitFor} from '@testing-library/react-native';
import {CPF} from '@/testing/fixtures';
import {listenOnLoopback} from '@/testing/loopback';
import {reportCrash, startCrashReports} from './reporting';

// Sentry starts a clean-up interval as it loads, which would keep Jest alive.
jest.mock('@sentry/react-native/dist/js/utils/AsyncExpiringMap');

const PERSONAL = [
  CPF,
  '529.982.247-25',
  'Maria Fictícia',
  'maria@example.com',
  '99999-0000',
  'token-of-maria',
  '00020126580014br.gov.bcb.pix',
];

afterAll(() => Sentry.close());

test('with no DSN, Sentry never starts', async () => {
  startCrashReports();
  reportCrash(new Error('unseen'));
  await new Promise(setImmediate);
  expect(Sentry.getClient()).toBeUndefined();
});

test('a crash is reported with its stack and nothing personal', async () => {
  const {origin, received} = await listenOnLoopback(reply => reply.end('{}'));
  startCrashReports(`${origin.replace('//', '//key@')}/1`);
  await waitFor(() => expect(Sentry.getClient()).toBeDefined());

  const everything = PERSONAL.join(' ');
  Sentry.setUser({username: everything});
  Sentry.setExtra('state', everything);
  Sentry.setTag('who', everything);
  Sentry.addBreadcrumb({message: everything});
  const error = new TypeError(everything, {cause: new Error(everything)});
  error.stack = [
    `TypeError: ${everything}`,
    `    at ${everything}`,
    '    at totalOf (address at index.android.bundle:1:4321)',
  ].join('\n');
  reportCrash(error);
  reportCrash({[CPF]: everything});

  await waitFor(() => expect(received).toHaveLength(2));
  const sent = JSON.stringify(received);
  expect(received[0].url).toContain('/api/1/envelope/');
  expect(sent).toContain('TypeError');
  expect(sent).toContain('totalOf');
  expect(PERSONAL.filter(value => sent.includes(value))).toEqual([]);
});
