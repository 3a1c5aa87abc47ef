export interface BankPayment {
  barcode: string;
  /** `YYYY-MM-DD`. */
  paidOn: string;
  amountCents: number;
}

const digits = (value: number, width: number): string =>
  String(value).padStart(width, '0');

/** A FEBRABAN return file, as a fictitious bank would send it. */
export function bankReturn(payments: BankPayment[], sequence = 1): string {
  const names = ['CONVENIO FICTICIO', 'MUNICIPIO FICTICIO'].map(name =>
    name.padEnd(20),
  );
  const header = `A2${names.join('')}000${'BANCO FICTICIO'.padEnd(20)}20250116${digits(sequence, 6)}`;
  const records = payments.map(({barcode, paidOn, amountCents}, index) => {
    const day = paidOn.replaceAll('-', '');
    return `${'G'.padEnd(21)}${day}${day}${barcode}${digits(amountCents, 12)}${digits(0, 7)}${digits(index + 1, 8)}`;
  });
  const total = payments.reduce((sum, {amountCents}) => sum + amountCents, 0);
  const trailer = `Z${digits(payments.length + 2, 6)}${digits(total, 17)}`;
  return [header, ...records, trailer]
    .map(line => `${line.padEnd(150)}\r\n`)
    .join('');
}
