import {sharedData} from '@guiche/kit/testing/shared-data';
import {describe, expect, test} from 'vitest';
import {readCnpj, readCpf} from '../documents/tax-id';
import {barcodeOfLine, lineOfBarcode} from './barcode';
import {arrecadacaoMod11, mod10} from './check-digits';
import {composeLine} from './compose-line';
import {composePix} from './compose-pix';
import {dayOfFactor, dueFactorOf} from './due-factor';
import {ITF_WIDTH, itfBars} from './itf';
import {readLine} from './read-line';
import {readPix} from './read-pix';
import {crc16} from './testing/samples';

const vectors = sharedData('payment-vectors.json');
const of = (kind, keep = () => true) => vectors?.[kind].filter(keep) ?? [{}];

describe.runIf(vectors)('published and cross-checked examples', () => {
  test.for(of('pixValid'))('reads Pix $id', ({payload, expect: stated}) => {
    const {referenceLabel, crc, ...content} = stated;
    expect(readPix(payload)).toMatchObject({
      ok: true,
      txid: referenceLabel,
      ...content,
    });
    expect(crc16(payload.slice(0, -4))).toBe(crc);
  });

  test.for(of('pixValid', vector => vector.input?.key))(
    'composes Pix $id',
    ({input, payload}) => expect(composePix(input)).toBe(payload),
  );

  test.for(of('pixInvalid'))('refuses Pix $id', ({payload}) => {
    expect(readPix(payload).ok).toBe(false);
  });

  test.for(of('bankBoleto47'))('reads bank boleto $id', vector => {
    const {line, barcode, amountCents} = vector;
    const reading = readLine(line);
    expect(reading).toEqual({
      ok: true,
      kind: 'bank',
      line,
      barcode,
      amountCents,
      issuerCode: vector.bank,
      dueFactor: Number(vector.factor),
    });
    expect(readLine(barcode)).toEqual(reading);
    expect(dayOfFactor(reading.dueFactor, vector.referenceDate)).toBe(
      vector.dueDate,
    );
  });

  test.for(of('bankBoleto47', ({bank, dueDate}) => bank === '000' && dueDate))(
    'composes bank boleto $id',
    ({line, barcode, amountCents, dueDate}) => {
      const charge = {amountCents, dueDate, reference: barcode.slice(-17)};
      expect(composeLine({kind: 'bank', code: '000'}, charge)).toBe(line);
    },
  );

  test.for(of('arrecadacao48'))('reads tax slip $id', vector => {
    const {line, barcode, amountCents} = vector;
    expect(readLine(line)).toEqual({
      ok: true,
      kind: 'arrecadacao',
      line,
      barcode,
      amountCents,
      segment: String(vector.segment),
      issuerCode: vector.issuer,
    });
    expect([barcodeOfLine(line), lineOfBarcode(barcode)]).toEqual([
      barcode,
      line,
    ]);
  });

  test.for(of('arrecadacao48', vector => vector.issuer === '0000'))(
    'composes tax slip $id',
    ({line, barcode, valueId, amountCents, dueDateInFreeField: dueDate}) => {
      const modulus = valueId === 8 ? 11 : 10;
      const issuer = {kind: 'arrecadacao', code: '0000', modulus};
      const charge = {amountCents, dueDate, reference: barcode.slice(-17)};
      expect(composeLine(issuer, charge)).toBe(line);
    },
  );

  test.for(of('slipInvalid'))('refuses line $id', ({line}) => {
    expect(readLine(line).ok).toBe(false);
  });

  test.for(of('checkDigits'))('$rule of $digits', ({rule, digits, digit}) => {
    const rules = {mod10, 'mod11-arrecadacao': arrecadacaoMod11};
    expect(rules[rule](digits)).toBe(digit);
  });

  test.for(of('dueFactor'))('$date has factor $factor', ({date, factor}) => {
    expect(dueFactorOf(date)).toBe(factor);
    expect(dayOfFactor(factor, date)).toBe(date);
  });

  test.for(of('itf'))('draws $digits', ({digits, modules}) => {
    const drawn = Array(ITF_WIDTH).fill(0);
    for (const {x, width} of itfBars(digits)) drawn.fill(1, x, x + width);
    expect(drawn.join('')).toBe(modules);
  });

  test.for(of('cpf'))('CPF $value', ({value, valid}) => {
    expect(readCpf(value)).toBe(valid ? value : null);
  });

  test.for(of('cnpj'))('CNPJ $value', ({value, valid}) => {
    expect(readCnpj(value)).toBe(valid ? value : null);
  });
});
