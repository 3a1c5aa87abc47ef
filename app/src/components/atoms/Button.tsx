import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '@/theme/icons';
import type {ColorName} from '@/theme/palette';
import {useTheme} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Look = readonly [fill: ColorName, text: ColorName, border?: ColorName];

const LOOKS = {
  primary: ['primary', 'onPrimary'],
  accent: ['amber', 'onAmber'],
  secondary: ['card', 'text', 'outline'],
  danger: ['overdue', 'card'],
  ghost: ['clear', 'accent'],
} as const satisfies Record<string, Look>;

const DISABLED: Look = ['canceledTint', 'secondary'];

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  spokenLabel = label,
  ...rest
}: Props): ReactElement {
  const {colors, cramped} = useTheme();
  const [fill, tone, border = fill]: Look = rest.disabled
    ? DISABLED
    : LOOKS[variant];
  return (
    <Touchable
      {...rest}
      label={spokenLabel}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[border]},
      ]}>
      {rest.busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && !cramped && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: size.hairline,
  },
});
