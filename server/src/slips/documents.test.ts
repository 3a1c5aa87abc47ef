import {execFileSync} from 'node:child_process';
import * as routes from '@guiche/core/api/slips';
import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {lineGroups} from '@guiche/core/payments/format-line';
import {MAX_DEBTS_PER_SLIP} from '@guiche/core/records/taxes';
import {expect, onTestFinished, test} from 'vitest';
import {useRig} from '../sync/testing/use-rig';
import {newPayer} from './testing/payer';

const rig = await useRig();

const run = (program, args, input) =>
  execFileSync(program, args, {input, stdio: 'pipe', maxBuffer: 2 ** 26});
const textOf = ({bytes}) => String(run('pdftotext', ['-', '-'], bytes));

function scan({bytes}) {
  const page = run('pdftoppm', ['-r', '200', '-png', '-'], bytes);
  return String(run('zbarimg', ['-q', '--raw', 'png:-'], page))
    .trim()
    .split('\n');
}

test.for([1, MAX_DEBTS_PER_SLIP])(
  'a slip of %i debts prints on one A4 page that scans',
  async count => {
    const names = Array.from(
      {length: count},
      (_, n) => `${n} ${'Taxa de coleta '.repeat(9)}fim`,
    );
    const payer = await newPayer(
      rig,
      Object.fromEntries(names.map(name => [name, {}])),
    );
    const slip = await payer.issue(names);
    const pdf = await payer.call(routes.getSlipPdf, {params: slip});
    expect(String(run('pdfinfo', ['-'], pdf.bytes))).toMatch(
      /Pages: +1\n[^]*\(A4\)/,
    );
    expect(scan(pdf).sort()).toEqual([
      slip.pixCode,
      barcodeOfLine(slip.barcodeLine),
    ]);
    const text = textOf(pdf);
    for (const part of [
      slip.pixCode,
      ...lineGroups(slip.barcodeLine),
      '11.222.333/0001-81',
    ]) {
      expect(text).toContain(part);
    }
    expect(text).not.toContain('DEMONSTRAÇÃO');
  },
);

test('payment swaps the printable slip for receipts, marked in the demo', async () => {
  const {info} = rig.server.context.settings;
  info.demo = true;
  onTestFinished(() => void (info.demo = false));
  const payer = await newPayer(rig, {a: {}});
  const slip = await payer.issue(['a']);
  const get = (route, id = slip.id) => payer.call(route, {params: {id}});
  const receipts = [
    () => get(routes.getSlipReceipt),
    () => get(routes.getDebtReceipt, slip.debtIds[0]),
  ];
  expect(textOf(await get(routes.getSlipPdf))).toContain('DEMONSTRAÇÃO');
  for (const receipt of receipts) {
    await expect(receipt()).rejects.toMatchObject({code: 'not_paid'});
  }
  await payer.pay(slip);
  await rig.settled();
  await expect(get(routes.getSlipPdf)).rejects.toMatchObject({
    code: 'slip_not_payable',
  });
  for (const receipt of receipts) {
    const text = textOf(await receipt());
    expect(text).toMatch(/DEMONSTRAÇÃO[^]*Comprovante[^]*R\$\s19,99/);
    expect(text).toContain(`***.${payer.cpf.slice(3, 6)}.`);
    expect(text).not.toContain(slip.pixCode);
  }
});
