import {createContext, memo, type ReactElement, use} from 'react';
import {type CellRendererProps, StyleSheet, View} from 'react-native';
import {space} from '@/theme/tokens';
import {listFlow} from './list-flow';

export const RowRenderer = createContext<(item: never) => ReactElement | null>(
  () => null,
);

/**
 * In a browser, FlatList redraws every cell each time its window moves. This
 * one draws its own row, and only when its item or the renderer changes.
 */
export const ListCell = memo(
  function ListCell({
    item,
    onLayout,
    onFocusCapture,
  }: CellRendererProps<unknown>) {
    const handlers = {onLayout, onFocusCapture};
    return (
      <View style={styles.cell} {...handlers}>
        {use(RowRenderer)(item as never)}
      </View>
    );
  },
  (before, after) => before.item === after.item,
);

const styles = StyleSheet.create({
  cell: {...listFlow, paddingBottom: space.sm},
});
