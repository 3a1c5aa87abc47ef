import {type ReactElement, useEffect, useRef} from 'react';
import type {PagesProps} from './pages-props';

// Defined by scripts/pdf-page.mjs.
declare const drawPdf:
  ((box: HTMLElement, data: Uint8Array) => Promise<() => void>) | undefined;

async function draw(box: HTMLElement, bytes: Uint8Array): Promise<() => void> {
  if (typeof drawPdf === 'undefined') {
    await new Promise((onload, onerror) => {
      const script = document.createElement('script');
      const source = {src: '/dist/pdf.js', onload, onerror};
      document.head.append(Object.assign(script, source));
    });
  }
  // pdf.js takes over the buffer that it is given.
  return drawPdf!(box, bytes.slice());
}

export function PdfPages({bytes, label, onDrawn}: PagesProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const box = document.createElement('div');
    frame.current?.append(box);
    const drawing = draw(box, bytes).catch(() => null);
    void drawing.then(free => box.isConnected && onDrawn(free !== null));
    return () => {
      box.remove();
      void drawing.then(free => free?.());
    };
  }, [bytes, onDrawn]);
  return (
    <div
      ref={frame}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={{position: 'absolute', inset: 0, overflowY: 'auto'}}
    />
  );
}
