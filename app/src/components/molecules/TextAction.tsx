import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '@/theme/palette';
import {radius, size, space} from '@/theme/tokens';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import type {Action} from './action';

/** A full-size target that takes only a line of text's room. */
export function TextAction({
  tone = 'accent',
  spokenLabel,
  ...action
}: Action & {tone?: ColorName}): ReactElement {
  return (
    <Touchable
      {...action}
      label={spokenLabel ?? action.label}
      style={styles.target}>
      <Text variant="smallStrong" tone={tone} style={styles.text}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -space.md,
    marginHorizontal: -space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
  },
  text: {textDecorationLine: 'underline'},
});
