import {expect, test} from 'vitest';
import {barcodeOfLine, lineOfBarcode, withGeneralDigit} from './barcode';
import {checkSlip} from './check-slip';
import {
  aLine,
  aPix,
  DUE,
  dynamicPix,
  field,
  handMadePix,
  KEY,
  pixAccount,
  TRUST,
} from './testing/samples';
import {paymentTrust} from './trust';

const BANK = {kind: 'bank', code: '000'};
const CHARGE = 'pix.example.com/cobv/1';
const ours = pixAccount('26', field('01', KEY));
const amount = '19.99';

const none = {interestCents: 0, fineCents: 0, discountCents: 0};
const first = {...none, debtId: 'a', amountCents: 999, principalCents: 999};
const second = {
  debtId: 'b',
  amountCents: 1000,
  principalCents: 900,
  interestCents: 90,
  fineCents: 30,
  discountCents: 20,
};
const slip = {
  debtIds: ['b', 'a'],
  items: [first, second],
  amountCents: 1999,
  dueDate: DUE,
  pixCode: aPix(),
  barcodeLine: aLine(),
};

function taxLineStarting(start) {
  const rest = barcodeOfLine(aLine()).slice(4);
  return lineOfBarcode(withGeneralDigit(start + rest));
}

test.for([
  ['a static code and 48 digits', {}],
  ['a key in capitals', {pixCode: handMadePix(ours.toUpperCase(), {amount})}],
  ['a dynamic code', {pixCode: dynamicPix('PIX.example.com/cobv/1')}],
  ['a dynamic code with the amount', {pixCode: dynamicPix(CHARGE, {amount})}],
  ['modulus 11', {barcodeLine: aLine({modulus: 11})}],
  ['47 digits', {barcodeLine: aLine(BANK)}],
])('accepts %s', ([, changes]) => {
  expect(checkSlip({...slip, ...changes}, TRUST)).toBeNull();
});

test.for([
  ['items_mismatch', {debtIds: ['a']}],
  ['items_mismatch', {debtIds: ['a', 'c']}],
  ['items_mismatch', {debtIds: ['a', 'a']}],
  ['items_mismatch', {items: [first, {...second, debtId: 'a'}]}],
  ['parts_do_not_add_up', {amountCents: 2000}],
  ['parts_do_not_add_up', {items: [first, {...second, fineCents: 31}]}],
])('refuses with %s: %o', ([fault, changes]) => {
  expect(checkSlip({...slip, ...changes}, TRUST)).toBe(fault);
});

const elsewhere = field('25', 'pix.example.org/rec/1');

test.for([
  ['pix_invalid', aPix().replace('19.99', '19.98')],
  ['pix_characters', `${aPix()}\n`],
  ['pix_amount_mismatch', aPix({amountCents: 1998})],
  ['pix_amount_mismatch', aPix({amountCents: undefined})],
  ['pix_amount_mismatch', handMadePix(ours, {amount: '1999'})],
  ['pix_amount_mismatch', dynamicPix(CHARGE, {amount: '20.00'})],
  ['pix_key_untrusted', aPix({key: 'someone@example.org'})],
  ['pix_key_untrusted', aPix({key: 'a@example.org', amountCents: undefined})],
  ['pix_host_untrusted', dynamicPix('pix.example.com.example.org/1')],
  ['pix_host_untrusted', dynamicPix('notpix.example.com/1')],
  ['pix_host_untrusted', dynamicPix('example.org/pix.example.com/1')],
  ['pix_invalid', dynamicPix('pix.example.com@example.org/1')],
  [
    'pix_host_untrusted',
    dynamicPix(CHARGE, {after: pixAccount('80', elsewhere)}),
  ],
  [
    'pix_other_account',
    handMadePix(ours + pixAccount('27', field('01', 'a@b.co')), {amount}),
  ],
  ['pix_other_account', handMadePix(field('04', '1234') + ours, {amount})],
])('refuses with %s: %s', ([fault, pixCode]) => {
  expect(checkSlip({...slip, pixCode}, TRUST)).toBe(fault);
});

test.for([
  ['line_length', ''],
  ['line_structure', barcodeOfLine(aLine())],
  ['line_structure', `${aLine()} `],
  ['line_check_digit', aLine().replace('1999', '1998')],
  ['line_not_in_reais', taxLineStarting('817')],
  ['line_not_in_reais', taxLineStarting('819')],
  ['line_issuer_untrusted', aLine({code: '0001'})],
  ['line_issuer_untrusted', taxLineStarting('846')],
  ['line_issuer_untrusted', aLine({...BANK, code: '001'})],
  ['line_amount_mismatch', aLine({}, {amountCents: 1998})],
  ['line_amount_mismatch', aLine(BANK, {amountCents: 199_900})],
  ['line_due_earlier', aLine(BANK, {dueDate: '2027-02-09'})],
])('refuses with %s: %s', ([fault, barcodeLine]) => {
  expect(checkSlip({...slip, barcodeLine}, TRUST)).toBe(fault);
});

test("an operator's settings are read as people type them", () => {
  const trust = paymentTrust.parse({
    payee: {name: ' Exemplo ', cnpj: '12.abc.345/01de-35'},
    pixKeys: ['12.345.678/0001-95', ' Pix@Example.com', KEY.toUpperCase()],
    pixHosts: ['PIX.example.com'],
    banks: ['000'],
  });
  expect(trust).toEqual({
    payee: {name: 'Exemplo', cnpj: '12ABC34501DE35'},
    pixKeys: ['12345678000195', 'pix@example.com', KEY],
    pixHosts: ['pix.example.com'],
    issuerCodes: [],
    banks: ['000'],
  });
});

test.for([
  ['payee.cnpj', {payee: {name: 'Exemplo', cnpj: '12345678000196'}}],
  ['pixKeys.0', {pixKeys: ['prefeitura']}],
  ['pixHosts.0', {pixHosts: ['https://pix.example.com']}],
  ['issuerCodes.0', {issuerCodes: ['3550308']}],
  ['pixKeys', {pixKeys: [], pixHosts: []}],
  ['issuerCodes', {issuerCodes: [], banks: []}],
])('a wrong %s is named', ([path, changes]) => {
  const {error} = paymentTrust.safeParse({...TRUST, ...changes});
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([path]);
});
