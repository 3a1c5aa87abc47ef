import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';
import {Icon} from '../atoms/Icon';
import {Row} from './Row';

const ICONS = {
  checkbox: {on: 'check-box', off: 'check-box-outline-blank'},
  radio: {on: 'radio-button-checked', off: 'radio-button-unchecked'},
} as const;

interface Props {
  kind: 'checkbox' | 'radio' | 'switch';
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function ChoiceRow({kind, onChange, ...row}: Props): ReactElement {
  const styles = useStyles();
  const {checked} = row;
  return (
    <Row
      {...row}
      role={kind}
      onPress={() => onChange(kind === 'radio' || !checked)}
      accessory={
        // The whole row is the control, so the switch is only its picture.
        kind === 'switch' ? (
          <View style={[styles.track, checked && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        ) : (
          <Icon
            name={ICONS[kind][checked ? 'on' : 'off']}
            tone={checked ? 'primary' : 'outline'}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: {backgroundColor: colors.primary, alignItems: 'flex-end'},
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
}));
