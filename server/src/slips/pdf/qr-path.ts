import QRCode from 'qrcode';

/** A QR code's dark modules as an SVG path, one unit each. */
export function qrPath(text: string): {path: string; size: number} {
  const {data, size} = QRCode.create(text, {errorCorrectionLevel: 'M'}).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  return {path: squares.join(''), size};
}
