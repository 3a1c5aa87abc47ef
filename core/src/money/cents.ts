/** `1234.50`: the spelling of Pix codes and of Banco Central's API. */
export function centsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Reads `19.99` from its digits, since `19.99 * 100` loses a cent. */
export function decimalToCents(decimal: string): number | null {
  const match = /^(\d{1,13})(?:\.(\d{1,2}))?$/.exec(decimal);
  return match ? Number(match[1] + (match[2] ?? '').padEnd(2, '0')) : null;
}

/** `R$ 1.234,50`, without `Intl`, whose output varies between phones. */
export function formatCents(cents: number): string {
  const reais = centsToDecimal(Math.abs(cents))
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');
  return `${cents < 0 ? '-' : ''}R$\u00a0${reais}`;
}

export function sumCents(items: readonly {amountCents: number}[]): number {
  return items.reduce((total, item) => total + item.amountCents, 0);
}
