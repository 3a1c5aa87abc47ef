import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from '@/theme/reduced-motion';
import {useTheme} from '@/theme/theme';
import {motion, opacity} from '@/theme/tokens';
import {keyboardProps} from './keyboard-props';

export interface Props {
  /** What a screen reader says, in place of everything inside. */
  label: string;
  onPress: () => void;
  role?: Role;
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  busy?: boolean;
  hint?: string;
  /** Rows tint, which costs a long list nothing; the rest shrink. */
  feedback?: 'shrink' | 'tint';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

type SurfaceProps = Omit<PressableProps, 'style'> &
  Pick<Props, 'style' | 'ref'>;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function Shrinking({style, ...rest}: SurfaceProps): ReactElement {
  const [press] = useState(() => new Animated.Value(1));
  const reduced = useReducedMotion();
  const pressed = reduced ? opacity.faint : motion.pressScale;
  const moveTo = (toValue: number): void =>
    Animated.timing(press, {
      toValue,
      duration: motion.press,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => moveTo(pressed)}
      onPressOut={() => moveTo(1)}
      style={[
        style,
        reduced ? {opacity: press} : {transform: [{scale: press}]},
      ]}
    />
  );
}

function Tinting({style, ...rest}: SurfaceProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      {...rest}
      style={({pressed}) => [
        style,
        pressed && {backgroundColor: colors.pressed},
      ]}
    />
  );
}

export function Touchable({
  label,
  onPress,
  role = 'button',
  checked,
  selected,
  expanded,
  disabled,
  busy,
  hint,
  feedback = 'shrink',
  ...rest
}: Props): ReactElement {
  const Surface = feedback === 'shrink' ? Shrinking : Tinting;
  // A busy control ignores presses but is not disabled, so it keeps the focus.
  const press = (): void => (busy || disabled ? undefined : onPress());
  return (
    <Surface
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      aria-busy={busy}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={press}
      {...keyboardProps(role, press)}
      {...rest}
    />
  );
}
