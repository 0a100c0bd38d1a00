import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './elements';
import { useGutter } from './Page';
import type { PagedListProps } from './PagedList';
import { Skeleton } from './States';

/** Enough to tell how many fill the window. */
const FIRST_ROWS = 3;
/** How many windows' worth, from the top of the one in sight, are kept ready. */
const WINDOWS_READY = 2;

interface ListRowProps<T> extends Pick<PagedListProps<T>, 'renderItem'> {
  item: T;
  index: number;
}

const ListRow = memo(({ renderItem, item, index }: ListRowProps<unknown>) => (
  <Box>{renderItem(item, index)}</Box>
)) as <T>(props: ListRowProps<T>) => ReactElement;

/**
 * Rows are added as they come near, and stay in the page in their order, which is the one that Tab and screen readers
 * follow. A recycling list leaves them in any order, and lays the page out again for every few that it adds.
 */
export function PagedList<T>({
  items,
  keyOf,
  renderItem,
  empty,
  onEndReached,
  header,
  footer,
  gap = 12,
  inset,
  topWhen,
}: PagedListProps<T>): ReactElement {
  const gutter = useGutter();
  const frame = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState({ topWhen, count: FIRST_ROWS });
  const inOneWindow = useRef(FIRST_ROWS);
  const scrolled = useRef(false);
  if (drawn.topWhen !== topWhen)
    setDrawn({ topWhen, count: inOneWindow.current });

  function fill(windows: number): void {
    const count = rows.current?.childElementCount;
    if (!frame.current || !rows.current || !count) return;
    const sight = frame.current.getBoundingClientRect();
    const { bottom, height } = rows.current.getBoundingClientRect();
    if (!height) return;
    const rowsIn = (length: number): number =>
      Math.ceil((length * count) / height);
    inOneWindow.current = Math.max(FIRST_ROWS, rowsIn(sight.height));
    const lacking = rowsIn(sight.top + windows * sight.height - bottom);
    if (lacking <= 0) return;
    if (count === items?.length) return onEndReached?.();
    setDrawn(held =>
      held.topWhen === topWhen && held.count < count + lacking
        ? { topWhen, count: count + lacking }
        : held,
    );
  }

  const fillSight = useEffectEvent(() => fill(1));
  const fillAhead = useEffectEvent(() =>
    startTransition(() => fill(WINDOWS_READY)),
  );
  useLayoutEffect(() => {
    // Even a scroll that goes nowhere lays the page out.
    if (scrolled.current) frame.current?.scrollTo(0, 0);
    scrolled.current = false;
  }, [topWhen]);
  useLayoutEffect(() => fillSight(), [items, drawn]);

  // Sizes are also reported when watching begins.
  useEffect(() => {
    const sizes = new ResizeObserver(fillAhead);
    for (const { current } of [frame, rows])
      if (current) sizes.observe(current);
    return () => sizes.disconnect();
  }, [items]);

  return (
    <div
      ref={frame}
      data-kit="list"
      onScroll={() => {
        scrolled.current = true;
        fill(WINDOWS_READY);
      }}
      style={{ paddingInline: inset ?? gutter }}
    >
      {!!header && <Box style={styles.header}>{header}</Box>}
      {!items && <Skeleton />}
      {items?.length === 0 && empty}
      <div ref={rows} data-kit="box" style={{ gap, marginBottom: gap }}>
        {items?.slice(0, drawn.count).map((item, index) => (
          <ListRow
            key={keyOf(item)}
            item={item}
            index={index}
            renderItem={renderItem}
          />
        ))}
      </div>
      <Box style={styles.footer}>{footer}</Box>
    </div>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  // The last row can scroll clear of a floating button.
  footer: { paddingBottom: 80 },
});
