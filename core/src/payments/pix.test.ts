import {describe, expect, test} from 'vitest';
import {MAX_PIX_CENTS} from './compose-pix';
import {readPix} from './read-pix';
import {
  aPix,
  crc16,
  dynamicPix,
  field,
  handMadePix,
  KEY,
  pixAccount,
  sealed,
} from './testing/samples';

const account = pixAccount('26', field('01', KEY));

describe('composing', () => {
  test('the CRC keeps its leading zeros', () => {
    expect(crc16('123456789')).toBe('29B1');
    const codes = Array.from({length: 3000}, (_, n) =>
      aPix({amountCents: n + 1}),
    );
    expect(codes.some(code => /630400..$/.test(code))).toBe(true);
    for (const code of codes) expect(code).toBe(sealed(code.slice(0, -8)));
  });

  test.for([
    ['Camaçari', 'Camacari'],
    ['Camac\u0327ari', 'Camacari'],
    ['São José do Rio Preto', 'Sao Jose do Rio'],
    ["São João d'Aliança", 'Sao Joao dAlian'],
    ['Olho d’Água', 'Olho dAgua'],
    ['  Embu-Guaçu\t🏛 ', 'Embu Guacu'],
    ['Santa Cruz das Palmeiras', 'Santa Cruz das'],
  ])('%s is cleaned, cut and only then measured', ([city, written]) => {
    expect(aPix({city})).toContain(`${field('60', written)}62`);
  });

  test('a long name is cut to 25 characters', () => {
    const code = aPix({name: 'Prefeitura  Municipal de Exemplo'});
    expect(code).toContain('5925Prefeitura Municipal de E60');
  });

  test.for([
    [1, '0.01'],
    [10, '0.10'],
    [1999, '19.99'],
    [25_000, '250.00'],
    [123_456_700, '1234567.00'],
    [MAX_PIX_CENTS, '9999999999.99'],
  ])('%i cents are written %s', ([amountCents, written]) => {
    expect(aPix({amountCents})).toContain(`${field('54', written)}5802BR`);
  });

  test.for([
    {txid: 'IPTU 2027-1'},
    {txid: 'IPTU-1'},
    {txid: 'ação'},
    {txid: ''},
    {txid: 'A'.repeat(26)},
    {amountCents: 0},
    {amountCents: -1},
    {amountCents: 19.99},
    {amountCents: NaN},
    {key: 'not a key'},
    {name: '🏛'},
    {city: ' '},
  ])('refuses %o', changes => {
    expect(() => aPix(changes)).toThrow(RangeError);
  });

  test('refuses an amount that does not fit', () => {
    expect(() => aPix({amountCents: MAX_PIX_CENTS + 1})).toThrow(
      expect.objectContaining({code: 'amount_too_large'}),
    );
  });
});

describe('reading', () => {
  test('a dynamic code has an address and no amount', () => {
    expect(readPix(dynamicPix('pix.example.com/cobv/1'))).toMatchObject({
      key: null,
      url: 'pix.example.com/cobv/1',
      amountCents: null,
      txid: '***',
    });
  });

  test.for([
    ['250', 25_000],
    ['19.9', 1990],
    ['19.99', 1999],
  ])('amount %s is %i cents', ([amount, cents]) => {
    expect(readPix(handMadePix(account, {amount})).amountCents).toBe(cents);
  });

  test('skips fields that it does not know, and finds the CRC by position', () => {
    const code = handMadePix(account, {after: field('91', '6304ABCD')});
    expect(readPix(code)).toMatchObject({ok: true, key: KEY});
  });

  const good = handMadePix(account, {amount: '1.00'});
  const body = good.slice(0, -8);

  test.for([
    ['nothing', '', 'pix_characters'],
    ['a line break after it', `${good}\n`, 'pix_characters'],
    ['an accent', sealed(body.replace('City', 'Çity')), 'pix_characters'],
    ['a space before it', ` ${good}`, 'pix_structure'],
    ['words around it', `Pague: ${good}`, 'pix_structure'],
    ['lost asterisks', good.replace('***', ''), 'pix_structure'],
    ['a short CRC', good.slice(0, -1), 'pix_structure'],
    ['a second amount', sealed(`${body}54049.00`), 'pix_structure'],
    ['a CRC inside another field', sealed(`${body}9108`), 'pix_structure'],
    [
      'a second key',
      handMadePix(pixAccount('26', field('01', 'a@b.co') + field('01', KEY))),
      'pix_structure',
    ],
    ['no Pix account', handMadePix(field('26', '0003abc')), 'pix_structure'],
    ['a changed amount', good.replace('1.00', '7.00'), 'pix_invalid'],
    ['changed case', good.toUpperCase(), 'pix_invalid'],
    ['dollars', sealed(body.replace('5303986', '5303840')), 'pix_invalid'],
    ['a decimal comma', handMadePix(account, {amount: '1,00'}), 'pix_invalid'],
    ['a scheme in its address', dynamicPix('https://a.co/1'), 'pix_invalid'],
  ])('refuses a code with %s', ([, code, fault]) => {
    expect(readPix(code)).toEqual({ok: false, fault});
  });
});
