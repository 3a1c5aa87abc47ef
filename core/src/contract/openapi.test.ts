import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {citizenOpenApi} from '../api/openapi';
import {connectorOpenApi} from '../connector/openapi';

test.each([
  ['citizen', citizenOpenApi],
  ['connector', connectorOpenApi],
])('docs/openapi/%s.json is current (npm run openapi)', (name, generate) => {
  const path = new URL(`../../../docs/openapi/${name}.json`, import.meta.url);
  expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(
    JSON.parse(JSON.stringify(generate())),
  );
});
