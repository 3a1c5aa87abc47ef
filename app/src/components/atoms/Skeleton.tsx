import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {radius, size} from '@/theme/tokens';

export function Skeleton({
  height = size.skeleton,
}: {
  height?: number;
}): ReactElement {
  return <View aria-hidden style={[useStyles().block, {height}]} />;
}

const useStyles = makeStyles(({colors}) => ({
  block: {borderRadius: radius.card, backgroundColor: colors.pressed},
}));
