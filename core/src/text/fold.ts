/** Lower case without accents, so that text compares as people type it. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}
