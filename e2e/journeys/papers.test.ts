import {readFile} from 'node:fs/promises';
import {papersOf} from '@guiche/server/accounts/testing/papers';
import {newPhone, PASSWORD} from '@guiche/server/sync/testing/phone';
import {ACRE} from '@guiche/server/sync/testing/rig';
import {beforeAll, expect, test} from 'vitest';
import {button, fill, heading, press, sees} from '../support/account-screens';
import {useAccountSystem} from '../support/account-system';
import {accessibilityFaults, screenshot, SMALL_PHONE} from '../support/browser';
import {openTab} from '../support/debt-screens';

const system = useAccountSystem();
const TITLE = 'Alvará fictício';
const PDF_TEXT = 'Documento de teste';
let pdf;

beforeAll(async () => {
  const printer = await system.newPage();
  await printer.setContent(`<h1>${PDF_TEXT}</h1>`);
  pdf = await printer.pdf();
});

async function arrive(change = () => {}) {
  const citizen = await newPhone(system.rig());
  const batch = papersOf(citizen, TITLE);
  batch.files[0].bytes = pdf;
  change(batch);
  await system.rig().write(batch);
  await citizen.link();
  return system.signIn({...citizen, password: PASSWORD});
}

const open = (page, name) => page.getByRole('button', {name}).first().click();
const drawn = (page, name) =>
  page.getByRole('img', {name}).locator('canvas').waitFor();

async function look(page, name) {
  await screenshot(page, `papers-${name}`);
  expect(await accessibilityFaults(page)).toEqual([]);
}

async function openRequest(page) {
  await open(page, /^Assinaturas/);
  await open(page, /^Alvará fictício, .*(Pendente|expirada)$/);
}

async function requestClearance(page) {
  await page.goto(`/cidade/${ACRE}/certidoes`);
  await press(page, 'Pedir certidão');
  await page.getByRole('radio', {name: 'Certidão de débitos'}).click();
  await look(page, 'request');
  await press(page, 'Enviar pedido');
}

test('acceptance check 7: a confirmed signature becomes signed, with its time', async () => {
  const page = await arrive();
  await openRequest(page);
  await drawn(page, PDF_TEXT);
  await look(page, 'signature');
  await press(page, 'Assinar');
  await fill(page, {Senha: 'senha errada'});
  await press(page, 'Confirmar e assinar');
  await page
    .getByRole('dialog')
    .getByText(/incorreta|errada|não confere/)
    .waitFor();
  await fill(page, {Senha: PASSWORD});
  await press(page, 'Confirmar e assinar');
  await sees(page, 'Assinado');
  await sees(page, 'Assinado em');
  await sees(page, /^\d\d\/\d\d\/\d{4} às \d\d:\d\d$/);
  expect(await button(page, 'Assinar').count()).toBe(0);
});

test('a document with a JPEG 2000 scan, which cannot be drawn, cannot be signed', async () => {
  const page = await arrive(({files}) => {
    const scan = '99 0 obj <</Subtype /Image /Filter /JPXDecode>> endobj\n';
    files[0].bytes = Buffer.concat([pdf, Buffer.from(scan)]);
  });
  await openRequest(page);
  await sees(page, /^Não foi possível mostrar este documento/);
  expect(await button(page, 'Assinar').isDisabled()).toBe(true);
});

test('declining shows its reason', async () => {
  const page = await arrive();
  await page.setViewportSize(SMALL_PHONE);
  await openRequest(page);
  await drawn(page, PDF_TEXT);
  await look(page, 'signature-320');
  await press(page, 'Recusar');
  await fill(page, {Motivo: 'Endereço errado'});
  await press(page, 'Confirmar recusa');
  await sees(page, 'Recusado em');
  await sees(page, 'Endereço errado');
});

test('acceptance check 8: an opened message shows as read and the badge decreases', async () => {
  const page = await arrive(({messages}) => {
    const [first] = messages;
    messages.push({...first, id: `${first.id}-2`, subject: 'Outro aviso'});
  });
  await openTab(page, '2 não lidas');
  await look(page, 'inbox');
  await open(page, /^Alvará fictício, .*Não lida/);
  await sees(page, `corpo de ${TITLE}`);
  await press(page, TITLE);
  await drawn(page, PDF_TEXT);
  await look(page, 'message');
  await press(page, 'Voltar');
  await page.getByRole('tab', {name: '1 não lida'}).waitFor();

  await page.context().setOffline(true);
  await open(page, /^Alvará fictício, .*Lida$/);
  await sees(page, `corpo de ${TITLE}`);
  await press(page, 'Voltar');
  await open(page, /^Outro aviso/);
  await sees(page, /^Conecte-se à internet para abrir/);
});

test('acceptance check 11: a refused clearance lists the overdue debt and leads to its slip', async () => {
  const page = await arrive(({debts}) => {
    const late = {
      description: 'IPTU atrasado',
      dueDate: '2026-12-10',
      amountValidUntil: '2027-01-31',
    };
    debts.push({...debts[0], id: `${debts[0].id}-late`, ...late});
  });
  await requestClearance(page);
  await heading(page, 'Débitos que impedem a certidão').waitFor();
  await button(page, /^IPTU atrasado/).waitFor();
  expect(await button(page, /^Alvará fictício/).count()).toBe(0);
  await look(page, 'refusal');
  await press(page, 'Emitir guia destes débitos');
  await button(page, 'Copiar código Pix').waitFor();
});

test('a debt not yet due gives a certificate with its validity and PDF', async () => {
  const page = await arrive();
  await requestClearance(page);
  await heading(page, 'Positiva com efeitos de negativa').waitFor();
  await sees(page, /^Válida até \d\d\/\d\d\/\d{4}$/);
  await drawn(page, /certidão/i);
  await look(page, 'certificate');
});

test('an invoice older than the cached ones opens, and its PDF is shared whole', async () => {
  const page = await arrive(({invoices}) => {
    const [oldest] = invoices;
    for (let n = 1; n <= 55; n++) {
      const newer = {number: `${n}`, issuedAt: '2026-05-04'};
      invoices.push({...oldest, id: `${oldest.id}-${n}`, ...newer});
    }
  });
  await page.goto(`/cidade/${ACRE}/notas`);
  await button(page, /^Nota /)
    .first()
    .hover();
  const oldest = button(page, /^Nota Alvará/);
  await expect
    .poll(() => page.mouse.wheel(0, 2000).then(() => oldest.count()), {
      timeout: 30_000,
    })
    .toBe(1);
  await oldest.click();
  await drawn(page, PDF_TEXT);
  await look(page, 'invoice');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Compartilhar PDF'),
  ]);
  expect(pdf.equals(await readFile(await download.path()))).toBe(true);
});

test('a process shows its latest movement first', async () => {
  const page = await arrive(({processes}) => {
    processes[0].movements = [
      {at: '2026-03-02T12:00:00Z', text: 'Etapa de protocolo'},
      {at: '2026-04-02T12:00:00Z', text: 'Etapa de vistoria'},
    ];
  });
  await open(page, /^Processos/);
  await open(page, /^Alvará fictício, Alvará/);
  await heading(page, 'Andamento').waitFor();
  expect(await page.getByText(/^Etapa de/).allTextContents()).toEqual([
    'Etapa de vistoria',
    'Etapa de protocolo',
  ]);
  await look(page, 'process');
});

test('an unread message says when it counts as served', async () => {
  const page = await arrive(({messages}) => {
    messages[0].deemedServedOn = '2027-01-30';
  });
  await openTab(page, '1 não lida');
  await button(page, /^Alvará fictício, .*30\/01\/2027/).waitFor();
  expect(await page.getByText(`corpo de ${TITLE}`).count()).toBe(0);
});

test('offline, no certificate can be requested, and the screen says why', async () => {
  const page = await arrive();
  await page.goto(`/cidade/${ACRE}/certidoes`);
  const request = button(page, 'Pedir certidão');
  await expect.poll(() => request.isEnabled()).toBe(true);
  await page.context().setOffline(true);
  await sees(page, /^Conecte-se à internet/);
  expect(await request.isDisabled()).toBe(true);
});
