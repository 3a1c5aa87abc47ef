import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MARK} from '@/theme/mark';
import {useTheme} from '@/theme/theme';
import {size as sizes} from '@/theme/tokens';

/** Drawn for a navy ground. */
export function Mark({size = sizes.mark}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.side} ${MARK.side}`}>
        <Path d={`${MARK.arch} ${MARK.counter}`} fill={colors.amber} />
        <Path d={MARK.clerk} fill={colors.onNavy} />
      </Svg>
    </View>
  );
}
