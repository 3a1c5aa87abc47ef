import createIconSet from '@expo/vector-icons/createIconSet';
import type {ReactElement} from 'react';
import {fonts, ICON_FONT} from '@/theme/fonts';
import type {IconName} from '@/theme/icons';
import type {ColorName} from '@/theme/palette';
import {useTheme} from '@/theme/theme';
import {size as sizes} from '@/theme/tokens';

const Glyph = createIconSet<IconName, string>(
  require('../../generated/fonts/glyphs.json'),
  ICON_FONT,
  fonts[ICON_FONT],
);

interface Props {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

/** Always decoration: the text or the control beside it carries the name. */
export function Icon({
  name,
  tone = 'secondary',
  size = sizes.icon,
}: Props): ReactElement {
  const {colors} = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={colors[tone]} />;
}
