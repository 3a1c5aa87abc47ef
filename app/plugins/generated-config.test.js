const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {join} = require('node:path');
const plist = require('@expo/plist').default;
const {readReleaseServer} = require('./release-server');

const APP = join(__dirname, '..');
const PINS = ['A'.repeat(43) + '=', 'B'.repeat(42) + 'A='];
const serverUrl = 'https://guiche.example.org';

let project;
const read = path => fs.readFileSync(join(project, path), 'utf8');
const android = path => read(`android/app/src/main/${path}`);
const infoPlist = () => plist.parse(read('ios/Guich/Info.plist'));

function prebuild(env) {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_GIT_STATUS: '1',
        ...env,
      },
    },
  );
}

beforeAll(() => {
  // Inside the app's folder, so that the copy finds the same packages.
  fs.mkdirSync(join(APP, '.cache'), {recursive: true});
  project = fs.mkdtempSync(join(APP, '.cache', 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(join(APP, name), join(project, name), {recursive: true});
  }
});

afterAll(() => fs.rmSync(project, {recursive: true}));

test('no release project is generated for a cleartext address', () => {
  expect(() =>
    prebuild({EXPO_PUBLIC_SERVER_URL: 'http://guiche.test'}),
  ).toThrow(/Set EXPO_PUBLIC_SERVER_URL to an https/);
});

test.each([
  [{}, /https/],
  [{serverUrl: `${serverUrl}/api`}, /no path/],
  [{serverUrl, pins: PINS[0]}, /backup/],
  [{serverUrl, pins: `${PINS[0]},${PINS[0]}`}, /backup/],
  [{serverUrl, pins: `${PINS[0]},abc`}, /base64/],
])('refuses the settings %j', (settings, message) => {
  expect(() => readReleaseServer(settings)).toThrow(message);
});

describe('a release build', () => {
  beforeAll(() =>
    prebuild({EXPO_PUBLIC_SERVER_URL: serverUrl, GUICHE_PINS: PINS.join(', ')}),
  );

  test('allows no cleartext', () => {
    const manifest = android('AndroidManifest.xml');
    expect(manifest).toContain('usesCleartextTraffic="false"');
    expect(manifest).toContain('networkSecurityConfig="@xml/network_security"');
    expect(android('res/xml/network_security.xml')).toContain(
      '<base-config cleartextTrafficPermitted="false"',
    );
    expect(infoPlist().NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("pins the server's key and its backup", () => {
    const xml = android('res/xml/network_security.xml');
    expect(xml).toContain('>guiche.example.org</domain>');
    expect(xml.match(/(?<=SHA-256">)[^<]+/g)).toEqual(PINS);
    expect(infoPlist().NSAppTransportSecurity.NSPinnedDomains).toEqual({
      'guiche.example.org': {
        NSPinnedLeafIdentities: PINS.map(pin => ({'SPKI-SHA256-BASE64': pin})),
      },
    });
  });

  test('stays out of backups and transfers', () => {
    const manifest = android('AndroidManifest.xml');
    expect(manifest).toContain('allowBackup="false"');
    expect(manifest).toContain('dataExtractionRules="@xml/no_extraction"');
    expect(android('res/xml/no_extraction.xml')).toMatch(
      /<device-transfer>\s*<exclude domain="root"/,
    );
    expect(infoPlist().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('asks only for the permissions it uses', () => {
    const {dependencies} = require('../package.json');
    const libraryManifests = Object.keys(dependencies)
      .map(name =>
        join(
          APP,
          '../node_modules',
          name,
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .filter(fs.existsSync)
      .map(path => fs.readFileSync(path, 'utf8'));
    const tags = [android('AndroidManifest.xml'), ...libraryManifests]
      .join()
      .match(/<uses-permission[^>]*>/g);
    const nameOf = tag =>
      /name="(?:android\.permission\.)?([^"]+)/.exec(tag)[1];
    const removed = tags.filter(tag => tag.includes('"remove"')).map(nameOf);
    const asked = tags.map(nameOf).filter(name => !removed.includes(name));
    expect([...new Set(asked)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
    expect(
      Object.keys(infoPlist()).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSFaceIDUsageDescription']);
  });

  test("tells Gradle where Notifee's core is, and sizes the cache", () => {
    const properties = read('android/gradle.properties');
    const [{url}] = JSON.parse(/extraMavenRepos=(.*)/.exec(properties)[1]);
    expect(fs.existsSync(join(url, 'app/notifee/core'))).toBe(true);
    expect(properties).toContain('AsyncStorage_db_size_in_MB=32');
  });
});
