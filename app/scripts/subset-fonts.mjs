import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';
import {require as requireTypeScript} from 'tsx/cjs/api';

const require = createRequire(import.meta.url);

const INTER = {regular: '400Regular', semibold: '600SemiBold', bold: '700Bold'};
const MATERIAL = '@expo/vector-icons/build/vendor/react-native-vector-icons';

// Latin with its accents, ẽ and ỹ of indigenous names, and punctuation.
// The system's font draws anything else.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x300, 0x327],
  [0x1ebc, 0x1ebd],
  [0x1ef8, 0x1ef9],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2116, 0x2116],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

// What text gets by default, and tabular figures. The rest are alternative
// letter shapes that nothing asks for.
const FEATURES = 'calt ccmp kern liga locl mark mkmk tnum'.split(' ');

function codePointsIn([first, last]) {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

async function subset(source, codePoints, options) {
  const font = await readFile(require.resolve(source));
  return subsetFont(font, String.fromCodePoint(...codePoints), options);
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

  const text = TEXT_RANGES.flatMap(codePointsIn);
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
    Object.values(glyphs),
    {noLayoutClosure: true},
  );
  await write('icons.ttf', icons);
  await write('glyphs.json', JSON.stringify(glyphs));
}
