import {
  arrecadacaoMod11,
  bankMod11,
  mod10,
  type CheckDigit,
} from './check-digits';

// The bars hold 44 digits. The typed line rearranges them and adds check
// digits: 48 in all for a tax slip (arrecadação), 47 for a bank boleto.

export function isArrecadacao(digits: string): boolean {
  return digits.startsWith('8');
}

/** The third digit picks the modulus: 6 and 7 take 10, 8 and 9 take 11. */
function arrecadacaoRule(digits: string): CheckDigit {
  return digits.charAt(2) >= '8' ? arrecadacaoMod11 : mod10;
}

function generalDigitPlace(digits: string): number {
  return isArrecadacao(digits) ? 3 : 4;
}

/** Puts the general check digit among a barcode's other 43. */
export function withGeneralDigit(digits: string): string {
  const place = generalDigitPlace(digits);
  const rule = isArrecadacao(digits) ? arrecadacaoRule(digits) : bankMod11;
  return digits.slice(0, place) + rule(digits) + digits.slice(place);
}

export function hasRightGeneralDigit(barcode: string): boolean {
  const place = generalDigitPlace(barcode);
  const others = barcode.slice(0, place) + barcode.slice(place + 1);
  return withGeneralDigit(others) === barcode;
}

export function lineOfBarcode(barcode: string): string {
  if (isArrecadacao(barcode)) {
    const rule = arrecadacaoRule(barcode);
    return barcode.replace(/\d{11}/g, block => block + rule(block));
  }
  const fields = [
    barcode.slice(0, 4) + barcode.slice(19, 24),
    barcode.slice(24, 34),
    barcode.slice(34),
  ];
  const checked = fields.map(field => field + mod10(field));
  return checked.join('') + barcode.slice(4, 19);
}

export function barcodeOfLine(line: string): string {
  return isArrecadacao(line)
    ? line.replace(/(\d{11})\d/g, '$1')
    : line.replace(
        /^(\d{4})(\d{5})\d(\d{10})\d(\d{10})\d(\d{15})$/,
        '$1$5$2$3$4',
      );
}
