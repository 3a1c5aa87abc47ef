import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '@/theme/icons';
import type {ColorName} from '@/theme/palette';
import {radius, size} from '@/theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: ColorName;
  /** Makes it a toggle, such as a star. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  tone = 'text',
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      {...rest}
      role={rest.checked === undefined ? 'button' : 'checkbox'}
      style={styles.button}>
      <Icon name={icon} tone={rest.disabled ? 'outline' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
