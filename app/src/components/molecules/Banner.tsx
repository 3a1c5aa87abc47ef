import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import {useTheme} from '@/theme/theme';
import {radius, space} from '@/theme/tokens';
import {Icon} from '../atoms/Icon';
import {Stack} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import type {Action} from './action';
import {TextAction} from './TextAction';

const LOOKS = {
  info: {color: 'canceled', icon: 'info-outline'},
  success: {color: 'paid', icon: 'check-circle'},
  warning: {color: 'pending', icon: 'warning-amber'},
  danger: {color: 'overdue', icon: 'error-outline'},
} as const;

interface Props {
  tone?: keyof typeof LOOKS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon = LOOKS[tone].icon,
  action,
}: Props): ReactElement {
  const {colors, cramped} = useTheme();
  const {color} = LOOKS[tone];
  return (
    <View
      style={[
        styles.banner,
        !cramped && styles.row,
        {backgroundColor: colors[`${color}Tint`]},
      ]}>
      <Icon name={icon} tone={color} />
      <Stack grow={!cramped} gap="sm" justify="center">
        <Stack
          accessible
          gap="xs"
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite">
          {!!title && <Text variant="smallStrong">{title}</Text>}
          <Text variant="small">{message}</Text>
        </Stack>
        {action && <TextAction {...action} tone="text" />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: space.md,
    rowGap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
  },
  row: {flexDirection: 'row'},
});
