import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';
import {require as requireTypeScript} from 'tsx/cjs/api';

const require = createRequire(import.meta.url);

const INTER = {regular: '400Regular', semibold: '600SemiBold', bold: '700Bold'};
const MATERIAL = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// The system's font draws anything else.
const LATIN_1 = Array.from({length: 0xe0}, (_, index) => 0x20 + index);
const INDIGENOUS_LETTERS = 'ẼẽĨĩŨũỸỹ';
const LOOSE_ACCENTS = '\u0300\u0301\u0302\u0303\u0308\u0327';
const PUNCTUATION = '\u2010\u2011\u202f–—‘’“”•…‹›€№←→−';

// What text needs, and tabular figures. Contextual alternates are a fifth of
// the font, and would draw the x of a code such as 4x2 as a times sign.
const FEATURES = 'ccmp kern liga locl mark mkmk tnum'.split(' ');

async function subset(source, text, options) {
  const font = await readFile(require.resolve(source));
  return subsetFont(font, text, options);
}

function usedGlyphs() {
  const {ICON_NAMES} = requireTypeScript('../src/theme/icons', import.meta.url);
  const all = require(`${MATERIAL}/glyphmaps/MaterialIcons.json`);
  const unknown = ICON_NAMES.filter(name => !(name in all));
  if (unknown.length > 0) throw new Error(`Not Material icons: ${unknown}`);
  return Object.fromEntries(ICON_NAMES.map(name => [name, all[name]]));
}

export async function subsetFonts(folder) {
  const write = (name, content) => writeFile(new URL(name, folder), content);
  await mkdir(folder, {recursive: true});

  const text = [
    String.fromCodePoint(...LATIN_1),
    INDIGENOUS_LETTERS,
    LOOSE_ACCENTS,
    PUNCTUATION,
  ].join('');
  for (const [name, weight] of Object.entries(INTER)) {
    const source = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
    await write(
      `${name}.ttf`,
      await subset(source, text, {keepFeatures: FEATURES}),
    );
  }

  const glyphs = usedGlyphs();
  const icons = await subset(
    `${MATERIAL}/Fonts/MaterialIcons.ttf`,
    String.fromCodePoint(...Object.values(glyphs)),
    {noLayoutClosure: true},
  );
  await write('icons.ttf', icons);
  await write('glyphs.json', JSON.stringify(glyphs));
}
