import {isRefusal} from '@guiche/core/contract/problem';
import {placeOf, type Place} from '@guiche/core/municipalities/directory';
import {cityLabel} from '@guiche/core/municipalities/label';
import {CITY_SERVICES, cityProfile} from '@guiche/core/records/city';
import {SetupError} from '@guiche/kit/config/setup-error';
import {newSecret} from '@guiche/kit/secrets';
import type {CitySettingsInput} from '@guiche/platform/cities/settings';
import {listCities, saveCity} from '@guiche/platform/cities/store';
import {sameOffset, zonesOf} from '@guiche/platform/cities/zones';
import type {PlatformContext} from '@guiche/platform/context';
import {Command} from 'commander';
import {withPlatform} from './open';

/** Each option is named after its setting. */
type SetupOptions = Record<string, unknown>;

const CONTACTS = ['phone', 'email', 'site', 'address', 'hours'];
const CONFIRMATION = ['pixMinutes', 'barcodeBusinessDays'];

function checkedZone(place: Place, given: unknown, now: Date): string {
  const zones = zonesOf(place);
  const wanted = given ?? (zones.length === 1 ? zones[0] : undefined);
  const zone = cityProfile.shape.timeZone.safeParse(wanted).data;
  if (zone && zones.some(known => sameOffset(known, zone, now))) return zone;
  throw new SetupError(
    `Set --time-zone to ${zones.join(' or ')} for ${cityLabel(place)}.`,
  );
}

function explain(error: unknown, options: SetupOptions): never {
  if (!isRefusal(error, 'invalid_request')) throw error;
  const lines = Object.entries(error.extras.fields ?? {}).map(
    ([path, message]) => {
      const name = path.replace(/^(contacts|confirmation)\.|\.\d+$/, '');
      const flag = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `  --${flag}: ${name in options ? message : 'is required'}`;
    },
  );
  throw new SetupError(['Check these options:', ...lines].join('\n'));
}

async function setUp(
  context: PlatformContext,
  place: Place,
  options: SetupOptions,
): Promise<void> {
  const {ibgeCode, name, state} = place;
  const cities = await listCities(context.db);
  const known = cities.find(city => city.ibgeCode === ibgeCode);
  const given = (names: string[]): object =>
    Object.fromEntries(
      Object.entries(options).filter(([option]) => names.includes(option)),
    );
  const zone = options.timeZone ?? known?.settings.timeZone;
  const settings = {
    ...known?.settings,
    ...options,
    name,
    timeZone: checkedZone(place, zone, context.clock()),
    contacts: {...known?.settings.contacts, ...given(CONTACTS)},
    confirmation: {...known?.settings.confirmation, ...given(CONFIRMATION)},
  } as CitySettingsInput;
  const keys = known?.keyHash
    ? undefined
    : {key: newSecret(), webhookKey: newSecret()};
  await saveCity(context, ibgeCode, settings, keys).catch(error =>
    explain(error, options),
  );
  console.log(`Saved ${cityLabel({name, state})} (${settings.timeZone}).`);
  if (!keys) return;
  console.log(`Connector key: ${keys.key}`);
  console.log(`Webhook key: ${keys.webhookKey}`);
  console.log('Keep both now; they are not stored. After the first import,');
  console.log('open the city with "guiche platform publish".');
}

const wholeNumber = (text: string): number =>
  /^\d+$/.test(text.trim()) ? Number(text) : NaN;

export function setupCommand(): Command {
  return new Command('setup')
    .description('add a city, or change the given settings of one')
    .argument('<ibge>', "the city's 7-digit IBGE code")
    .option('--pix-key <key>', 'where Pix payments go')
    .option('--issuer-code <digits>', 'the 4-digit FEBRABAN issuer code')
    .option('--server-url <origin>', 'the Guichê server, to tell of changes')
    .option('--time-zone <zone>', "default: the state's; needed in Amazonas")
    .option('--phone <text>', 'where citizens call')
    .option('--email <text>', 'where citizens write')
    .option('--site <text>', "the city's web site")
    .option('--address <text>', 'where the counter is')
    .option('--hours <text>', 'when the counter is open')
    .option('--services <list>', `of: ${CITY_SERVICES.join(',')}`, list =>
      list.trim().split(/[\s,]+/),
    )
    .option('--pix-minutes <n>', 'time to confirm a Pix (5)', wholeNumber)
    .option(
      '--barcode-business-days <n>',
      'time to confirm a barcode payment (3)',
      wholeNumber,
    )
    .option('--register-complete', 'every debt is here: turn certificates on')
    .option('--no-register-complete', 'turn certificates off')
    .option(
      '--register-max-age-days <n>',
      'refuse certificates when the last full import is older (7)',
      wholeNumber,
    )
    .option(
      '--certificate-validity-days <n>',
      'how long a certificate lasts (30)',
      wholeNumber,
    )
    .action(async (ibgeCode: string, options: SetupOptions) => {
      const place = placeOf(ibgeCode.trim());
      if (!place) {
        throw new SetupError(`${ibgeCode} is no municipality's IBGE code.`);
      }
      await withPlatform(context => setUp(context, place, options));
    });
}
