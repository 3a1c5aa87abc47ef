import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import {scaled} from '@/theme/text-scale';
import {useTheme} from '@/theme/theme';
import {size, space} from '@/theme/tokens';
import {fontFamily} from '@/theme/typography';
import {Icon} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Text} from '../atoms/Text';
import {type Props as TouchableProps, Touchable} from '../atoms/Touchable';

export interface Props extends Pick<
  TouchableProps,
  'role' | 'checked' | 'disabled' | 'expanded'
> {
  title: string;
  subtitle?: string;
  detail?: string;
  icon?: IconName;
  /** An amount or a badge. It moves under the text when both do not fit. */
  trailing?: ReactNode;
  /** In place of the chevron. */
  accessory?: ReactNode;
  /** Set on every row of a list that marks some, such as unread messages. */
  bold?: boolean;
  danger?: boolean;
  label?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  detail,
  icon,
  trailing,
  accessory,
  bold,
  danger,
  label = [title, subtitle, detail].filter(Boolean).join(', '),
  onPress,
  children,
  ...state
}: Props): ReactElement {
  const {cramped} = useTheme();
  const weight = bold ? styles.bold : styles.regular;
  const content = (
    <>
      {icon && !cramped && (
        <IconTile name={icon} tone={danger ? 'overdue' : undefined} />
      )}
      <View style={[styles.middle, cramped && styles.natural]}>
        <View style={[styles.texts, cramped && styles.natural]}>
          <Text
            variant="strong"
            tone={danger ? 'overdue' : 'text'}
            style={bold !== undefined && weight}>
            {title}
          </Text>
          {[subtitle, detail].map(
            (line, index) =>
              !!line && (
                <Text key={index} variant="small" tone="secondary">
                  {line}
                </Text>
              ),
          )}
          {children}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {accessory ?? (onPress && !cramped && <Icon name="chevron-right" />)}
    </>
  );
  const style = [styles.row, cramped && styles.tight];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      {...state}
      label={label}
      onPress={onPress}
      feedback="tint"
      style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A long text takes the whole line, and its check box moves above it.
  tight: {
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  middle: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scaled(size.textBlock),
    gap: space.xs,
  },
  natural: {flexBasis: 'auto'},
  trailing: {maxWidth: '100%'},
  bold: {fontFamily: fontFamily.bold},
  regular: {fontFamily: fontFamily.regular},
});
