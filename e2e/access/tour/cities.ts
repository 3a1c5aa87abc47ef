import {CAMPINAS} from '@guiche/server/sync/testing/rig';
import {button, fill, press} from '../../support/account-screens';
import {openTab} from '../../support/debt-screens';
import {TOWN} from '../town';
import {drawnPdf, open, type Guide} from './guide';

async function link(guide: Guide): Promise<void> {
  const {page, rig, me, words, look, lookAtSheet} = guide;
  const {cities, common} = words;
  await openTab(page, common.tabs.Cities);
  await look('cities', cities.subtitle);
  await open(page, `${cities.unlink.confirm} ${TOWN.name}`);
  await lookAtSheet('unlink');
  await press(page, cities.link.title);
  await look('link', cities.link.available);
  await open(page, /^Campinas/);
  await lookAtSheet('link-refused');
  const person = {document: me.cpf, name: me.name, email: `old-${me.email}`};
  await rig.write({people: [person]}, CAMPINAS);
  await open(page, /^Campinas/);
  await lookAtSheet('link-proof');
  await press(page, common.back);
}

async function records({page, words, look}: Guide): Promise<void> {
  const {cities, common, debts, processes} = words;
  await open(page, /^Pindamonhangaba/);
  await look('city-relationships', /CNPJ/);
  await open(page, /^Panificadora.*CNPJ/);
  await look('relationship', words.relationships.registration);
  await press(page, common.back);
  await openTab(page, cities.tabs.CityDebts);
  await look('city-debts', debts.status.overdue);
  await openTab(page, cities.tabs.CityInvoices);
  await look('city-invoices', /2027\/0001234/);
  await open(page, '2027/0001234');
  await look('invoice', drawnPdf(page));
  await press(page, common.back);
  await openTab(page, cities.tabs.CityProcesses);
  await look('city-processes', /^Regularização/);
  await open(page, /^Regularização/);
  await look('process', processes.timeline);
  await press(page, common.back);
}

async function certify({page, words, look}: Guide): Promise<void> {
  const {certificates, cities, common} = words;
  async function request(name: string): Promise<void> {
    await press(page, certificates.request);
    await page.getByRole('radio', {name}).click();
  }
  await openTab(page, cities.tabs.CityCertificates);
  await request('Panificadora');
  await look('certificate-request', certificates.send);
  await press(page, certificates.send);
  await look('certificate-refused', certificates.blocking);
  await press(page, common.back);
  await request('Avenida');
  await press(page, certificates.send);
  await look('certificate', drawnPdf(page));
  await press(page, common.back);
  await look('city-certificates', certificates.request);
}

async function services(guide: Guide): Promise<void> {
  const {page, words, look, lookAtSheet} = guide;
  const {charter, cities, common} = words;
  await openTab(page, cities.tabs.CityCharter);
  await look('city-charter', charter.recent);
  await press(page, common.back);
  await openTab(page, common.tabs.Services);
  await look('services', charter.recent);
  await open(page, `${charter.category}:`);
  await lookAtSheet('services-subjects');
  await press(page, charter.otherCity);
  await look('charter-cities', button(page, /^Pindamonhangaba/));
  await open(page, /^Pindamonhangaba/);
  await fill(page, {[charter.search]: 'xkwzqy'});
  await look('charter-no-match', charter.noMatch.title);
  await fill(page, {[charter.search]: 'isencao do iptu'});
  await look('charter-search', 'isenção');
  await open(page, /^Pedir isenção do IPTU/);
  await look('service', charter.service.steps);
}

export async function cities(guide: Guide): Promise<void> {
  for (const step of [link, records, certify, services]) await step(guide);
}
