const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/** The WebView's page, around the gzipped script of scripts/bundle-pdf.mjs. */
export function viewerPage(packedBase64: string): string {
  return `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0"><script>
const bytesOf = base64 => Uint8Array.from(atob(base64), c => c.charCodeAt(0));
async function show(pdf) {
  const packed = new Blob([bytesOf('${packedBase64}')]).stream();
  const script = document.createElement('script');
  script.text = await new Response(packed.pipeThrough(new DecompressionStream('gzip'))).text();
  document.head.append(script);
  await drawPdf(document.body, bytesOf(pdf));
}
</script>`;
}

/** Runs in that page, and answers with the message `drawn` or `failed`. */
export function scriptToDraw(bytes: Uint8Array): string {
  let binary = '';
  for (const byte of bytes) binary += String.fromCharCode(byte);
  return `show('${btoa(binary)}')
    .then(() => 'drawn', () => 'failed')
    .then(outcome => ReactNativeWebView.postMessage(outcome)); true;`;
}
