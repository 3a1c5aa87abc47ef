import {mkdirSync, writeFileSync} from 'node:fs';
import {citizenOpenApi} from '@guiche/core/api/openapi';
import {connectorOpenApi} from '@guiche/core/connector/openapi';

const documents = {citizen: citizenOpenApi(), connector: connectorOpenApi()};

mkdirSync('docs/openapi', {recursive: true});
for (const [name, document] of Object.entries(documents)) {
  const text = `${JSON.stringify(document, null, 2)}\n`;
  writeFileSync(`docs/openapi/${name}.json`, text);
}
