import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from '@/theme/icons';
import {makeStyles} from '@/theme/theme';
import {BAR_TEXT_SCALE, radius, size, space} from '@/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** It opens a list of choices instead of toggling. */
  opens?: boolean;
  onNavy?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  opens,
  onNavy,
  spokenLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const toggles = !opens && selected !== undefined;
  const tones = onNavy
    ? ({on: 'onAmber', off: 'onNavy'} as const)
    : ({on: 'onPrimary', off: 'text'} as const);
  const tone = selected ? tones.on : tones.off;
  const leading = toggles && selected ? 'check' : icon;
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      role={toggles ? 'checkbox' : 'button'}
      checked={toggles ? selected : undefined}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          onNavy && styles.onNavy,
          selected && (onNavy ? styles.selectedOnNavy : styles.selected),
        ]}>
        {leading && <Icon name={leading} tone={tone} size={size.iconSmall} />}
        <Text
          variant="smallStrong"
          tone={tone}
          maxFontSizeMultiplier={onNavy ? BAR_TEXT_SCALE : undefined}>
          {label}
        </Text>
        {opens && <Icon name="expand-more" tone={tone} size={size.iconSmall} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  onNavy: {backgroundColor: colors.navyRaised, borderColor: colors.navyRaised},
  selectedOnNavy: {backgroundColor: colors.amber, borderColor: colors.amber},
}));
