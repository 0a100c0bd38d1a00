import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { space, styleEach } from '../../theme';
import { Box, type BoxProps } from './elements';

interface StackProps extends BoxProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave, so that long text wraps. */
  fill?: boolean;
  align?: keyof typeof alignments;
}

export function Stack({
  gap = 'md',
  fill,
  align,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <Box
      {...rest}
      style={[
        gap !== 'none' && gaps[gap],
        align && alignments[align],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

/** Its children side by side at equal widths, such as a day and a time. */
export function Split({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(
        children,
        child => isValidElement(child) && <Stack fill>{child}</Stack>,
      )}
    </Row>
  );
}

/** A search field with its filters: under it on a phone, and beside it at a desk. */
export function Filters({
  search,
  children,
}: {
  search: ReactNode;
  children: ReactNode;
}): ReactElement {
  const desk = useDesk();
  return (
    <Stack gap={desk ? 'md' : 'sm'} style={desk && styles.row}>
      <Box style={desk && styles.fill}>{search}</Box>
      <Box style={desk && styles.filters}>{children}</Box>
    </Stack>
  );
}

/** Two columns at a desk. On a phone, `side` follows the rest. */
export function Columns({
  children,
  side,
  even,
}: {
  children: ReactNode;
  side: ReactNode;
  /** Both as wide, where the side is otherwise the narrower. */
  even?: boolean;
}): ReactElement {
  const desk = useDesk();
  return (
    <Stack style={desk && styles.row}>
      <Stack style={desk && styles.main}>{children}</Stack>
      <Stack style={desk && (even ? styles.main : styles.side)}>{side}</Stack>
    </Stack>
  );
}

const gaps = StyleSheet.create(styleEach(space, gap => ({ gap })));
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  filters: { minWidth: 360 },
  main: { flex: 3, minWidth: 0 },
  side: { flex: 2, minWidth: 0 },
});
