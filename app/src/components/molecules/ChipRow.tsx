import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '@/theme/tokens';

/** Chips wrap, so that no active filter hides past the edge. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
});
