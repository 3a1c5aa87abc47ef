import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}>
            <Text
              variant="smallStrong"
              tone={checked ? 'onPrimary' : 'secondary'}
              center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.canceledTint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  checked: {backgroundColor: colors.primary},
}));
