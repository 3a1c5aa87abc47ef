import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';

/** The bar pinned under a screen's scrolling body. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
