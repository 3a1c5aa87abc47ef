import {packagePath} from '@guiche/kit/paths';
import {startTestPlatform} from '@guiche/platform/testing/platform';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {importCommand} from './command';

let platform;
beforeAll(async () => {
  platform = await startTestPlatform();
  await platform.addCity();
  vi.stubEnv('PLATFORM_DATABASE_URL', platform.target.url);
});
afterAll(() => platform.close());

async function run(...options) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const command = importCommand()
    .exitOverride()
    .configureOutput({writeErr() {}});
  await command.parseAsync([packagePath('samples/cadastro.xlsx'), ...options], {
    from: 'user',
  });
  return printed.mock.lastCall[0];
}

test('a dry run prints what the import then saves', async () => {
  const options = ['--date', '15/01/2025', '--partial'];
  expect(await run(...options, '--dry-run')).toMatch(
    /nothing was saved.*debts: 8 read, 8 new/s,
  );
  expect(await run(...options)).toMatch(
    /^Saved a partial import of 2025-01-15.*debts: 8 read, 8 new/s,
  );
  expect(await run(...options)).toMatch(/debts: 8 read, 0 new/);
});

test.each([
  [['--full'], /--date/],
  [['--date', '2025-01-15'], /--full or --partial/],
  [['--date', '2025-01-15', '--full', '--partial'], /--full or --partial/],
  [['--date', '2025-02-30', '--full'], /Give a day/],
  [['--date', '2025-01-15', '--full', '--encoding', 'ansi'], /windows-1252/],
])('%j is refused', async (options, why) => {
  await expect(run(...options)).rejects.toThrow(why);
});
