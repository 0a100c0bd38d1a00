import { sum } from '@vanbook/core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Box, Icon, Row, Stack, Text, Touchable } from '../../components/ui';
import { radius, space, target, useTheme } from '../../theme';

const PLOT_HEIGHT = 150;
const BAR_HEIGHT = 8;
const RING = { size: 148, thickness: 18 };

interface Column {
  key: string;
  label: string;
  value: number;
  /** The value in few enough letters to stand under a narrow column. */
  caption: string;
  onPress: () => void;
}

/** A value below zero hangs from the base line. */
export function ColumnChart({
  columns,
}: {
  columns: readonly Column[];
}): ReactElement {
  const { colours, tones } = useTheme();
  const values = columns.map(column => column.value);
  const top = Math.max(1, ...values);
  const scale = (PLOT_HEIGHT - 1) / (top - Math.min(0, ...values));
  const base = top * scale;
  return (
    <ScrollView
      horizontal
      style={[styles.bleed, styles.plot]}
      contentContainerStyle={styles.columns}
    >
      {columns.map(({ key, label, value, caption, onPress }) => (
        <Touchable key={key} onPress={onPress} style={styles.column}>
          <Box aria-hidden style={styles.columnPlot}>
            <Svg
              width="100%"
              height={PLOT_HEIGHT}
              style={StyleSheet.absoluteFill}
            >
              <Rect
                x="18%"
                width="64%"
                y={base - Math.max(0, value) * scale}
                height={Math.abs(value) * scale}
                rx={radius.sm}
                fill={value < 0 ? tones.danger.solid : colours.brand}
              />
              <Line
                x1="0"
                x2="100%"
                y1={base}
                y2={base}
                stroke={colours.outline}
              />
            </Svg>
          </Box>
          <Text variant="caption" colour="muted" align="center">
            {label}
          </Text>
          <Text
            figures
            variant="caption"
            weight="semibold"
            colour={value ? 'text' : 'muted'}
            align="center"
          >
            {caption}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface BarRowProps {
  label: string;
  value: string;
  /** Follows the value, more quietly. */
  aside?: string;
  /** From 0 to 1. Without it the row is a chart's key, with a dot in place of the bar. */
  share?: number;
  colour: string;
  onPress: () => void;
}

export function BarRow({
  label,
  value,
  aside,
  share,
  colour,
  onPress,
}: BarRowProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.bleed, styles.barRow]}>
      {share === undefined && <Icon name="ellipse" size={12} tint={colour} />}
      <Stack fill gap="xs">
        <Row wrap style={styles.barWords}>
          <Text variant="small" style={styles.barLabel}>
            {label}
          </Text>
          <Text figures variant="label">
            {value}
          </Text>
          {!!aside && (
            <Text figures variant="small" colour="muted">
              {aside}
            </Text>
          )}
        </Row>
        {share !== undefined && (
          <Box aria-hidden>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width="100%"
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colours.border}
              />
              <Rect
                width={`${share * 100}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colour}
              />
            </Svg>
          </Box>
        )}
      </Stack>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

interface RingChartProps {
  parts: readonly { value: number; colour: string }[];
  /** Stands in the middle. */
  children: ReactNode;
}

export function RingChart({ parts, children }: RingChartProps): ReactElement {
  const { colours } = useTheme();
  const centre = RING.size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - RING.thickness / 2,
    fill: 'none',
    strokeWidth: RING.thickness,
  };
  const round = 2 * Math.PI * circle.r;
  const values = parts.map(part => part.value);
  const arc = (value: number): number => (round * value) / sum(values);
  return (
    <Box style={styles.ring}>
      <Box aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={RING.size} height={RING.size}>
          <Circle {...circle} stroke={colours.border} />
          {parts.map(
            ({ value, colour }, index) =>
              value > 0 && (
                <Circle
                  key={colour}
                  {...circle}
                  stroke={colour}
                  strokeDasharray={[arc(value), round]}
                  strokeDashoffset={-arc(sum(values.slice(0, index)))}
                />
              ),
          )}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.sm },
  plot: { flexGrow: 0 },
  columns: { flexGrow: 1 },
  column: {
    flex: 1,
    minWidth: target.min,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  columnPlot: { height: PLOT_HEIGHT, marginBottom: space.xs },
  barWords: { rowGap: 0 },
  barLabel: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  barRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  ring: {
    width: RING.size,
    height: RING.size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
