import {barcodeOfLine} from '@guiche/core/payments/barcode';
import {composeLine, type LineIssuer} from '@guiche/core/payments/compose-line';
import {composePix} from '@guiche/core/payments/compose-pix';
import {randomText} from '@guiche/kit/secrets';
import type {CitySettings} from '../cities/settings';
import {READABLE} from '../random';
import type {SlipRow} from './tables';

type Codes = Pick<SlipRow, 'txid' | 'pixCode' | 'barcode' | 'barcodeLine'>;

export function composeCodes(
  {name, pixKey, issuerCode, demoBankCode}: CitySettings,
  {amountCents, dueDate}: Pick<SlipRow, 'amountCents' | 'dueDate'>,
): Codes {
  const issuer: LineIssuer = demoBankCode
    ? {kind: 'bank', code: demoBankCode}
    : {kind: 'arrecadacao', code: issuerCode};
  const reference = randomText('0123456789', 17);
  const barcodeLine = composeLine(issuer, {amountCents, dueDate, reference});
  const txid = randomText(READABLE, 25);
  const payee = {key: pixKey, name: `Prefeitura ${name}`, city: name};
  return {
    txid,
    pixCode: composePix({...payee, amountCents, txid}),
    barcode: barcodeOfLine(barcodeLine),
    barcodeLine,
  };
}
