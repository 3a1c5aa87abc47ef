import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import type {Tone} from '@/theme/palette';
import {useTheme} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

export interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
});
