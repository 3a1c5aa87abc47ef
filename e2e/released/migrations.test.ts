import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {packagePath} from '@guiche/kit/paths';
import {expect, test} from 'vitest';
import {listReleases, migrationsOf, SIDES} from './folders';

// Its ES module build fails to load.
const {generateDrizzleJson} = createRequire(import.meta.url)('drizzle-kit/api');

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const modules = import.meta.glob('../../{server,platform}/src/**/tables.ts', {
  eager: true,
});

test.each(SIDES)("the %s's tables are as its migrations leave them", side => {
  const exported = Object.entries(modules)
    .filter(([path]) => path.includes(`/${side}/src/`))
    .flatMap(([, module]) => Object.values(module));
  const {tables} = generateDrizzleJson(exported, '', undefined, 'snake_case');
  const meta = join(migrationsOf(side), 'meta');
  const snapshots = readdirSync(meta).filter(name => /^\d/.test(name));
  const latest = readJson(join(meta, snapshots.sort().at(-1)));
  expect(JSON.parse(JSON.stringify(tables))).toEqual(latest.tables);
});

test('this version has its fixtures; `npm run fixtures` writes them', () => {
  const {version} = readJson(packagePath('package.json'));
  expect(listReleases()).toContain(version);
});
