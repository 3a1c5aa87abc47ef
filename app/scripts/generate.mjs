// Writes the files that the app bundles but the repository does not hold.
import {subsetFonts} from './subset-fonts.mjs';

await subsetFonts(new URL('../src/generated/fonts/', import.meta.url));
