import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {shadows} from '@/theme/palette';
import {makeStyles} from '@/theme/theme';
import {radius, size, type Space, space} from '@/theme/tokens';

interface Props extends ViewProps {
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  gap?: Space;
}

export function Card({flush, gap, style, ...rest}: Props): ReactElement {
  const styles = useCardStyles();
  return (
    <View
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        gap && {gap: space[gap]},
        style,
      ]}
      {...rest}
    />
  );
}

export const useCardStyles = makeStyles(({colors, inset}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  padded: {padding: inset, gap: space.md},
  flush: {overflow: 'hidden'},
}));
