import {fontFamily} from './typography';

export const ICON_FONT = 'GuicheIcons';

/** Subsets that scripts/generate.mjs cuts from Inter and Material Icons. */
export const fonts = {
  [fontFamily.regular]: require('../generated/fonts/regular.ttf'),
  [fontFamily.semibold]: require('../generated/fonts/semibold.ttf'),
  [fontFamily.bold]: require('../generated/fonts/bold.ttf'),
  [ICON_FONT]: require('../generated/fonts/icons.ttf'),
};
