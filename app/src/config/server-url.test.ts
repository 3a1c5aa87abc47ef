import {readServerUrl} from './server-url';

test('a release takes an https origin, however it was typed', () => {
  expect(readServerUrl(' https://guiche.example.org:8443/ ', false)).toBe(
    'https://guiche.example.org:8443',
  );
});

test.each([
  undefined,
  'http://localhost:8080',
  'guiche.org',
  'https://a.org/b',
])('a release refuses %s', address => {
  expect(() => readServerUrl(address, false)).toThrow(/https/);
});

test('a development build may use cleartext', () => {
  expect(readServerUrl('http://localhost:8080', true)).toBe(
    'http://localhost:8080',
  );
});
