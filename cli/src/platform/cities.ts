import {newSecret} from '@guiche/kit/secrets';
import {servicesOf} from '@guiche/platform/cities/profile';
import {listCities, updateCity} from '@guiche/platform/cities/store';
import {Command} from 'commander';
import {cityCommand} from './city-command';
import {withPlatform} from './open';

async function printCities(): Promise<void> {
  const cities = await withPlatform(({db}) => listCities(db));
  for (const city of cities) {
    const {name, timeZone, pixKey, issuerCode, serverUrl} = city.settings;
    const state = city.available ? 'published' : 'not published';
    console.log(`${city.ibgeCode} ${name} (${timeZone}): ${state}
  Pix key ${pixKey}, issuer code ${issuerCode}
  Server: ${serverUrl ?? 'not set, so it learns of changes only by polling'}
  Data as of ${city.dataAsOf ?? '-'}, last full import ${city.fullImportAsOf ?? '-'}
  Services: ${servicesOf(city).join(', ')}`);
  }
  if (cities.length === 0) console.log('There is no city yet.');
}

function availabilityCommand(name: string, available: boolean): Command {
  const state = available ? 'available' : 'unavailable';
  return cityCommand(
    name,
    `show a city as ${state} in the app`,
    async ({context, city}) => {
      await updateCity(context, city.ibgeCode, {available});
      console.log(`${city.settings.name} is ${state}.`);
    },
  );
}

function rotateKeyCommand(): Command {
  return cityCommand<{webhook?: boolean}>(
    'rotate-key',
    'replace the connector key; the old one stops at once',
    async ({context, city, options: {webhook}}) => {
      const key = newSecret();
      const change = webhook ? {webhookKey: key} : {key};
      await updateCity(context, city.ibgeCode, change);
      console.log(`${webhook ? 'Webhook' : 'Connector'} key: ${key}`);
    },
  ).option('--webhook', "replace the bank's webhook key instead");
}

export function cityCommands(): Command[] {
  return [
    new Command('cities').description('list the cities').action(printCities),
    availabilityCommand('publish', true),
    availabilityCommand('withdraw', false),
    rotateKeyCommand(),
  ];
}
