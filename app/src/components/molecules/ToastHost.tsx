import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {shadows} from '@/theme/palette';
import {useReducedMotion} from '@/theme/reduced-motion';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';

type Params = ToastConfigParams<unknown>;

function Message({type, text1}: Params): ReactElement {
  const failed = type === 'error';
  return (
    <View role="alert" style={useStyles().toast}>
      <Icon
        name={failed ? 'error-outline' : 'check-circle'}
        tone={failed ? 'overdue' : 'paid'}
      />
      <Text variant="smallStrong">{text1}</Text>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would find it.
const render = (params: Params): ReactElement | null =>
  params.isVisible ? <Message {...params} /> : null;
const config = {success: render, error: render};

export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      config={config}
      topOffset={top + space.xxl}
      animationConfig={still ? {type: 'timing', duration: 0} : undefined}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '92%',
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
