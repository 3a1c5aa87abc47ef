import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {type Space, space} from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: Space | 'none';
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({
  gap = 'md',
  row,
  wrap,
  grow,
  align,
  justify,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      style={[
        gaps[gap],
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        align && {alignItems: align},
        justify && {justifyContent: justify},
        style,
      ]}
      {...rest}
    />
  );
}

const gaps: Record<string, ViewStyle> = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, {gap}])),
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
});
