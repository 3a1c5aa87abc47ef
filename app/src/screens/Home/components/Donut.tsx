import type {ReactElement} from 'react';
import {PieChart} from 'react-native-gifted-charts';
import {useTheme} from '@/theme/theme';
import {size, space} from '@/theme/tokens';

interface Props {
  slices: {value: number; color: string}[];
}

export function Donut({slices}: Props): ReactElement | null {
  const {colors} = useTheme();
  const data = slices.filter(slice => slice.value > 0);
  if (data.length === 0) return null;
  return (
    <PieChart
      donut
      data={data}
      radius={size.donut / 2}
      innerRadius={size.donut / 2 - space.lg - size.ring}
      innerCircleColor={colors.card}
      strokeColor={colors.card}
      strokeWidth={data.length > 1 ? size.ring : 0}
    />
  );
}
