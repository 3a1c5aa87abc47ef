import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import type {Tone} from '@/theme/palette';
import {useTheme} from '@/theme/theme';
import {radius, size} from '@/theme/tokens';
import {Icon} from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({name, tone, large}: Props): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.tile;
  return (
    <View style={[styles.tile, large && styles.large, {backgroundColor}]}>
      <Icon
        name={name}
        tone={tone ?? 'accent'}
        size={large ? size.iconLarge : size.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {width: size.emblem, height: size.emblem, borderRadius: radius.sheet},
});
