const BROWSER_FONT_SIZE = 16;

/** Only `rem` follows a browser's text size. React Native's types lack it. */
export function textLength(length: number): number {
  return `${length / BROWSER_FONT_SIZE}rem` as unknown as number;
}

export const scaled = textLength;
