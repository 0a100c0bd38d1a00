import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Box } from './elements';
import { useGutter } from './Page';
import { Skeleton } from './States';
import { usePress } from './usePress';

/** How far past each edge rows are kept ready. */
const DRAW_DISTANCE = 250;

export interface PagedListProps<T> {
  /** Undefined until the first page has loaded. */
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  /** While this is the same function, only the rows that have changed are drawn again. */
  renderItem: (item: T, index: number) => ReactElement | null;
  /** Tells unlike rows apart, such as headings and cards, so that each is recycled as its own kind. */
  kindOf?: (item: T) => string;
  empty: ReactElement;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  gap?: number;
  /** Room at each side, where it is not the page's. */
  inset?: number;
  /** The list goes back to its top whenever this changes, as a search does. */
  topWhen?: unknown;
}

export function PagedList<T>({
  items,
  keyOf,
  renderItem,
  kindOf,
  empty,
  onEndReached,
  onRefresh,
  header,
  footer,
  gap = 12,
  inset,
  topWhen,
}: PagedListProps<T>): ReactElement {
  const { colours } = useTheme();
  const gutter = useGutter();
  const refresh = usePress(() => onRefresh?.());
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [topWhen]);
  const renderRow = useCallback(
    ({ item, index }: { item: T; index: number }) => (
      <Box style={{ paddingBottom: gap }}>{renderItem(item, index)}</Box>
    ),
    [renderItem, gap],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={
        header ? <Box style={styles.header}>{header}</Box> : null
      }
      ListFooterComponent={<Box style={styles.footer}>{footer}</Box>}
      ListEmptyComponent={items ? empty : <Skeleton />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: inset ?? gutter }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.busy}
            onRefresh={refresh.press}
            tintColor={colours.action}
            colors={[colours.brand]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  // The last row can scroll clear of a floating button.
  footer: { paddingBottom: 80 },
});
