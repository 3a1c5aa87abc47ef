import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {space} from '@/theme/tokens';
import {Stack} from '../atoms/Stack';
import {Banner} from './Banner';
import {EmptyState, type Props as EmptyProps} from './EmptyState';
import {listFlow} from './list-flow';
import {listKeyboard} from './list-keyboard';
import {ListCell, RowRenderer} from './ListCell';
import {LoadFailed} from './LoadFailed';
import {Loading} from './Loading';
import {type Refreshable, useRefreshControl} from './refresh-control';
import {useBackToTop} from './use-back-to-top';

export interface Props<Item> extends Refreshable {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement | null;
  keyOf?: (item: Item) => string;
  loading?: boolean;
  error?: string | null;
  onRetry?: () => void;
  empty: EmptyProps;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** The list goes back to its top when this changes. */
  topWhen?: unknown;
}

const FIRST_ROWS = 8;

const drawnByCell = (): null => null;
const idOf = (item: unknown): string => (item as {id: string}).id;

export function List<Item>(props: Props<Item>): ReactElement {
  const {items, renderItem, keyOf = idOf, error, onRetry, header} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const retry = onRetry && {label: t('retry'), onPress: onRetry};
  const list = useRef<FlatList<Item>>(null);
  const onScroll = useBackToTop(props.topWhen, () =>
    list.current?.scrollToOffset({offset: 0, animated: false}),
  );
  // New contents begin as a new list does, not with a whole window of rows.
  const settled = useDeferredValue(props.topWhen) === props.topWhen;

  function placeholder(): ReactElement {
    if (error) return <LoadFailed message={error} onRetry={onRetry} />;
    return props.loading ? <Loading /> : <EmptyState {...props.empty} />;
  }

  return (
    <RowRenderer value={renderItem}>
      <FlatList
        ref={list}
        data={settled ? items : items.slice(0, FIRST_ROWS)}
        renderItem={drawnByCell}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        ListHeaderComponent={
          <Stack>
            {header}
            {!!error && items.length > 0 && (
              <Banner tone="danger" message={error} action={retry} />
            )}
          </Stack>
        }
        ListHeaderComponentStyle={styles.part}
        ListFooterComponentStyle={styles.part}
        ListEmptyComponent={placeholder()}
        ListFooterComponent={props.footer ? <>{props.footer}</> : null}
        refreshControl={useRefreshControl(props)}
        onScroll={onScroll}
        onEndReached={props.onEndReached}
        // Small batches keep each task short on a slow phone.
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        {...listKeyboard}
        contentContainerStyle={styles.content}
      />
    </RowRenderer>
  );
}

const useStyles = makeStyles(({gutter}) => ({
  content: {
    ...listFlow,
    paddingHorizontal: gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  part: {paddingBottom: space.sm},
}));
