import {composeLine} from '../compose-line';
import {composePix} from '../compose-pix';
import {paymentTrust} from '../trust';

export const KEY = '123e4567-e12b-12d1-a456-426655440000';
export const DUE = '2027-02-10';

export const TRUST = paymentTrust.parse({
  payee: {name: 'Município de Exemplo', cnpj: '12.ABC.345/01DE-35'},
  pixKeys: [KEY],
  pixHosts: ['pix.example.com'],
  issuerCodes: ['0000'],
  banks: ['000'],
});

export function aPix(changes = {}) {
  const charge = {key: KEY, name: 'Prefeitura', city: 'Exemplo', txid: 'A1'};
  return composePix({...charge, amountCents: 1999, ...changes});
}

export function aLine(issuer = {}, charge = {}) {
  return composeLine(
    {kind: 'arrecadacao', code: '0000', ...issuer},
    {amountCents: 1999, dueDate: DUE, reference: '7', ...charge},
  );
}

export function field(id: string, value: string) {
  return id + String(value.length).padStart(2, '0') + value;
}

/** CRC-16/CCITT-FALSE, apart from the product's, to seal hand-made codes. */
export function crc16(text: string) {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    for (let bit = 7; bit >= 0; bit--) {
      const carry = (crc >> 15) ^ ((byte >> bit) & 1);
      crc = ((crc << 1) & 0xffff) ^ (carry * 0x1021);
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

export function sealed(fields: string) {
  return `${fields}6304${crc16(`${fields}6304`)}`;
}

export function pixAccount(id: string, content: string) {
  return field(id, field('00', 'br.gov.bcb.pix') + content);
}

/** A code with these accounts, for shapes that the product never composes. */
export function handMadePix(accounts: string, {amount = '', after = ''} = {}) {
  const sum = amount && field('54', amount);
  return sealed(
    `000201${accounts}520400005303986${sum}5802BR5904City6004City62070503***${after}`,
  );
}

export function dynamicPix(url: string, rest = {}) {
  return handMadePix(pixAccount('26', field('25', url)), rest);
}
