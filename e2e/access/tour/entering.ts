import {issueCodes} from '@guiche/platform/people/codes';
import {lastCode} from '@guiche/server/sync/testing/phone';
import {button, field, fill, press} from '../../support/account-screens';
import {TOWN} from '../town';
import {open, type Guide} from './guide';

async function browse({page, words, look}: Guide): Promise<void> {
  const {account, charter, common, privacy} = words;
  await page.goto('/');
  await look('welcome', account.cities.available);
  await fill(page, {[account.cities.search]: 'vila bela da santissima'});
  await look('welcome-unavailable', account.cities.unavailable);
  await press(page, account.privacy);
  await look('privacy', privacy.contact.officer);
  await press(page, common.back);
  await page.goto(`/servicos-de/${TOWN.ibgeCode}/segunda-via-iptu`);
  await look('service-signed-out', charter.actions.signIn);
}

async function register(guide: Guide): Promise<void> {
  const {page, me, words, look, lookAtSheet} = guide;
  const {account, common, fields} = words;
  await page.goto('/');
  await press(page, account.register.action);
  await fill(page, {CPF: '123'});
  await press(page, account.register.action);
  await look('register', fields.cpf_invalid);
  await press(page, common.back);
  await lookAtSheet('register-leave');
  await fill(page, personOf(guide, me.email));
  await press(page, account.register.action);
  await look('register-taken', account.register.notMine);
}

function personOf({me, words}: Guide, email: string): Record<string, string> {
  const {field} = words.account;
  return {
    ...{CPF: me.cpf, [field.name]: me.name, [field.email]: email},
    ...{[field.phone]: '12999990000', [field.password]: me.password},
  };
}

async function signIn(guide: Guide): Promise<void> {
  const {page, rig, me, words, look, lookAtSheet} = guide;
  const {account, problems} = words;
  await page.goto('/entrar');
  await press(page, account.signIn.forgot);
  await look('reset', account.reset.haveCode);
  await fill(page, {CPF: me.cpf});
  await press(page, account.reset.haveCode);
  await look('reset-code', account.reset.action);

  await page.goto('/entrar');
  await fill(page, {CPF: me.cpf, [account.field.password]: 'senha errada'});
  await press(page, account.signIn.action);
  await look('sign-in', problems.wrong_credentials);
  await fill(page, {[account.field.password]: me.password});
  const mailed = page.waitForResponse('**/device/code');
  await press(page, account.signIn.action);
  await mailed;
  await fill(page, {[account.field.code]: lastCode(rig, me.email)});
  await look('binding', account.binding.resend);
  await press(page, account.binding.action);
  await lookAtSheet('binding-replace');
  await press(page, account.binding.leave);
  await button(page, account.register.action).waitFor();
}

async function recover(guide: Guide): Promise<void> {
  const {page, rig, me, words, look} = guide;
  const {account, common} = words;
  const {context} = rig.platform;
  const [issued] = await issueCodes(context, TOWN.ibgeCode, 'recovery', [
    me.cpf,
  ]);
  const email = `novo-${me.email}`;
  await press(page, account.signIn.action);
  await open(page, account.recover.entry);
  await page.getByRole('radio', {name: TOWN.name}).click();
  await fill(page, {[account.field.counterCode]: issued!.code});
  await fill(page, personOf(guide, email));
  await look('recover', account.recover.how);
  await press(page, account.recover.action);
  await look('recover-confirm', account.recover.confirmTitle);
  const mailed = page.waitForResponse('**/device/code');
  await press(page, account.recover.confirm);
  await mailed;
  await field(page, account.field.code).fill(lastCode(rig, email));
  await press(page, account.binding.action);
  await look('home-no-cities', common.noCities.title);
}

/** Starts signed out, and ends in a recovered account. */
export async function entering(guide: Guide): Promise<void> {
  for (const step of [browse, register, signIn, recover]) await step(guide);
}
