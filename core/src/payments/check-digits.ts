export type CheckDigit = (digits: string) => number;

function fromTheRight(digits: string): number[] {
  return [...digits].reverse().map(Number);
}

export function mod10(digits: string): number {
  const sum = fromTheRight(digits)
    .map((digit, place) => (place % 2 === 0 ? digit * 2 : digit))
    .reduce((total, part) => total + (part > 9 ? part - 9 : part), 0);
  return (10 - (sum % 10)) % 10;
}

/** The two kinds of slip differ only in what remainders 0 and 1 give. */
function mod11(digits: string, forLowRemainder: number): number {
  const sum = fromTheRight(digits).reduce(
    (total, digit, place) => total + digit * (2 + (place % 8)),
    0,
  );
  return sum % 11 < 2 ? forLowRemainder : 11 - (sum % 11);
}

export const bankMod11: CheckDigit = digits => mod11(digits, 1);
export const arrecadacaoMod11: CheckDigit = digits => mod11(digits, 0);
