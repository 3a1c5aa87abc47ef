import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/atoms/Icon';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import type {IconName} from '@/theme/icons';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

const LARGEST_BADGE = 99;

interface Props {
  title: string;
  label?: string;
  icon: IconName;
  badge: number;
  selected: boolean;
  /** Without it, the tabs share the bar. */
  width?: number;
  onPress: () => void;
}

export function TabButton(props: Props): ReactElement {
  const {title, label = title, badge, selected, width} = props;
  const styles = useStyles();
  const tone = selected ? 'amber' : 'onNavyMuted';
  return (
    <Touchable
      role="tab"
      label={label}
      selected={selected}
      onPress={props.onPress}
      style={[
        styles.tab,
        width === undefined ? styles.shared : {minWidth: width},
      ]}>
      {selected && <View style={styles.indicator} />}
      <Text variant="tab" tone={tone} numberOfLines={1}>
        {title}
      </Text>
      <View>
        <Icon name={props.icon} tone={tone} />
        {badge > 0 && (
          <View style={styles.badge}>
            <Text variant="tab" tone="onAmber" numberOfLines={1}>
              {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tab: {
    // The title is read before the badge, as in the spoken label.
    flexDirection: 'column-reverse',
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  shared: {flexGrow: 1, minWidth: size.touch},
  indicator: {
    position: 'absolute',
    top: 0,
    width: size.iconLarge,
    height: size.indicator,
    borderBottomLeftRadius: radius.round,
    borderBottomRightRadius: radius.round,
    backgroundColor: colors.amber,
  },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.md,
    minWidth: size.iconSmall,
    height: size.iconSmall,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
}));
