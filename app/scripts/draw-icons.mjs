// Redraws assets/*.png from the mark: node app/scripts/draw-icons.mjs
// Needs Chromium at CHROMIUM_PATH, or on its usual Debian path.
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {require as requireTypeScript} from 'tsx/cjs/api';

const {MARK} = requireTypeScript('../src/theme/mark', import.meta.url);
const {lightColors} = requireTypeScript(
  '../src/theme/palette',
  import.meta.url,
);
const {navy, amber, onNavy} = lightColors;

const PICTURES = [
  {name: 'icon', side: 1024, share: 0.66, ground: navy},
  // Android masks all but the middle of an adaptive icon.
  {name: 'adaptive-icon', side: 1024, share: 0.46},
  {name: 'splash', side: 512, share: 0.66},
  {name: 'favicon', side: 64, share: 0.8, ground: navy, corner: 14},
  {name: 'notification-icon', side: 96, share: 0.92, frame: onNavy},
];

function svgOf({side, share, ground = 'none', corner = 0, frame = amber}) {
  const margin = (side * (1 - share)) / 2;
  const scale = (side * share) / MARK.side;
  return `<svg width="${side}" height="${side}" style="display:block">
    <rect width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${MARK.arch} ${MARK.counter}" fill="${frame}"/>
      <path d="${MARK.clerk}" fill="${onNavy}"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({viewport: {width: 1100, height: 1100}});
for (const picture of PICTURES) {
  const file = new URL(`../assets/${picture.name}.png`, import.meta.url);
  await page.setContent(svgOf(picture));
  await page
    .locator('svg')
    .screenshot({path: fileURLToPath(file), omitBackground: true});
}
await browser.close();
