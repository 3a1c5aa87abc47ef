// Writes the files that the app bundles but the repository does not hold.
import {bundlePdf} from './bundle-pdf.mjs';
import {subsetFonts} from './subset-fonts.mjs';

await subsetFonts(new URL('../src/generated/fonts/', import.meta.url));
await bundlePdf({
  script: new URL('../public/dist/pdf.js', import.meta.url),
  packed: new URL('../src/generated/pdf.bin', import.meta.url),
});
