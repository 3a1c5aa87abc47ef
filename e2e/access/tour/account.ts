import {fill, press} from '../../support/account-screens';
import {openTab} from '../../support/debt-screens';
import {drawnPdf, open, type Guide} from './guide';

async function papers({page, words, look, lookAtSheet}: Guide): Promise<void> {
  const {common, home, messages, signatures} = words;
  await open(page, `${home.counters.registrations}:`);
  await look('relationships', /CNPJ/);
  await press(page, common.back);
  await open(page, `${home.counters.processes}:`);
  await look('processes', /^Regularização/);
  await press(page, common.back);
  await open(page, `${home.counters.signatures}:`);
  await look('signatures', /^Termo de/);
  await open(page, /^Termo de/);
  await look('signature', drawnPdf(page));
  await press(page, signatures.decline);
  await lookAtSheet('signature-decline');
  await press(page, signatures.sign);
  await lookAtSheet('signature-password');
  await press(page, common.back);
  await press(page, common.back);
  await openTab(page, common.tabs.Inbox);
  await look('inbox', messages.legalEffect);
  await open(page, /^Notificação de recadastramento/);
  await open(page, /^Notificação de lançamento/);
  await look('message', drawnPdf(page));
  await press(page, common.back);
}

const NEW_PASSWORD = 'outra senha comprida';

async function adjust(guide: Guide): Promise<void> {
  const {page, me, words, look, lookAtSheet} = guide;
  const {account, common, settings} = words;
  await press(page, common.settings);
  await look('settings', settings.device);
  await press(page, settings.signOut.action);
  await lookAtSheet('sign-out');
  await press(page, settings.password.title);
  await look('change-password', settings.password.intro);
  await fill(page, {
    [settings.password.current]: me.password,
    [account.field.newPassword]: NEW_PASSWORD,
  });
  await press(page, settings.password.action);
  const toast = page.getByText(settings.password.done);
  await toast.waitFor();
  await toast.waitFor({state: 'hidden'});
  await open(page, settings.email.title);
  await look('change-email', settings.email.intro);
  await fill(page, {
    [settings.email.new]: `novo-${me.email}`,
    [account.field.password]: NEW_PASSWORD,
  });
  await press(page, settings.email.action);
  await look('change-email-code', settings.email.confirm);
  await press(page, common.back);
}

async function leave({page, words, look}: Guide): Promise<void> {
  const {deletion, receipt} = words.privacy;
  await press(page, deletion.title);
  await look('deletion', deletion.prove);
  await fill(page, {[words.account.field.password]: NEW_PASSWORD});
  await press(page, deletion.action);
  await look('deletion-confirm', deletion.confirmTitle);
  await press(page, deletion.confirm);
  await look('deletion-receipt', receipt.title);
}

export async function account(guide: Guide): Promise<void> {
  for (const step of [papers, adjust, leave]) await step(guide);
}
