import {createLink, deleteLink} from '@guiche/core/api/municipalities';
import {isRefusal} from '@guiche/core/contract/problem';
import {issueCodes} from '@guiche/platform/people/codes';
import {CITIES} from '../system/system';
import {
  acknowledge,
  atCityHall,
  enterInRegister,
  perhapsTwice,
  type Citizen,
} from './citizen';
import {insist} from './insist';
import {papersOf, taxpayerOf} from './person';

/** The second city holds no e-mail, so it takes a code from its counter. */
const [BY_EMAIL] = CITIES;

export async function moveIn(citizen: Citizen): Promise<void> {
  for (const city of CITIES) {
    await enterInRegister(citizen, city, {
      ...taxpayerOf(citizen, city === BY_EMAIL ? citizen.email : null),
      ...papersOf(citizen, city),
    });
  }
}

async function tryWrongCode(citizen: Citizen, city: string): Promise<void> {
  const body = {municipalityId: city, code: 'AAAA-AAAA-AAAA'};
  await citizen.phone.call(createLink, {body}).then(
    () => citizen.ledger.violate('privacy', 'a wrong code linked a city'),
    (error: unknown) => {
      if (!isRefusal(error, 'invalid_code')) throw error;
      acknowledge(citizen, 'wrong code refused');
    },
  );
}

async function codeFor(
  citizen: Citizen,
  city: string,
): Promise<string | undefined> {
  if (city === BY_EMAIL) return undefined;
  // A code once accepted is good for an hour, so only a first link can tell.
  if (!citizen.account.unlinked.includes(city)) {
    await tryWrongCode(citizen, city);
  }
  const [issued] = await atCityHall(citizen, () =>
    issueCodes(citizen.system.clerk, city, 'link', [citizen.cpf]),
  );
  return issued?.code;
}

export async function link(citizen: Citizen): Promise<void> {
  const {phone, account, dice, ledger, marker} = citizen;
  const city = dice.pick(CITIES.filter(one => !account.links.has(one)));
  if (!city) return;
  const body = {municipalityId: city, code: await codeFor(citizen, city)};
  const [first, ...repeats] = await perhapsTwice(citizen, () =>
    phone.call(createLink, {body}),
  );
  if (repeats.some(({id}) => id !== first.id)) {
    ledger.violate('link', `${marker} was given two links to ${city}`);
  }
  account.links.set(city, first.id);
  acknowledge(citizen, 'link');
}

export async function unlink(citizen: Citizen): Promise<void> {
  const {phone, account, dice, ledger} = citizen;
  const chosen = dice.pick([...account.links]);
  if (!chosen || account.links.size < 2) return;
  const [city, id] = chosen;
  await insist(ledger, again =>
    phone.once(deleteLink, {params: {id}}).catch((error: unknown) => {
      if (!again || !isRefusal(error, 'not_found')) throw error;
    }),
  );
  account.links.delete(city);
  account.unlinked.push(city);
  acknowledge(citizen, 'unlink');
}
