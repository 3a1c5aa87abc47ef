// Interleaved 2 of 5, in units of one narrow bar.

const DIGIT_WIDTHS =
  '11331 31113 13113 33111 11313 31311 13311 11133 31131 13131'.split(' ');
const START = '1111';
const STOP = '311';

/** Any 44-digit barcode is this wide, and needs the quiet zone on each side. */
export const ITF_WIDTH = 405;
export const ITF_QUIET_ZONE = 20;

export interface Bar {
  x: number;
  width: number;
}

/** The first digit gives five bars, the second the spaces after them. */
function interleave(pair: string): string {
  const [bars = '', spaces = ''] = [...pair].map(
    digit => DIGIT_WIDTHS[Number(digit)],
  );
  return [...bars].map((bar, place) => bar + spaces[place]).join('');
}

export function itfBars(barcode: string): Bar[] {
  if (!/^\d{44}$/.test(barcode)) {
    throw new RangeError('The bars hold the 44 digits, not the typed line.');
  }
  const widths = [...(START + barcode.replace(/\d\d/g, interleave) + STOP)];
  const bars: Bar[] = [];
  let x = 0;
  widths.map(Number).forEach((width, place) => {
    if (place % 2 === 0) bars.push({x, width});
    x += width;
  });
  return bars;
}

/** The bars as one SVG path, one unit high, for the screen and the PDF. */
export function itfPath(barcode: string): string {
  return itfBars(barcode)
    .map(({x, width}) => `M${x} 0h${width}v1h-${width}z`)
    .join('');
}
