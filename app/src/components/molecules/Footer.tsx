import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';

/** Where SkipToFooter leads, in a browser. */
const MARK = {dataSet: {footer: true}};

/** The bar pinned under a screen's scrolling body. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  return (
    <View {...MARK} style={useStyles().footer}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, gutter}) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
