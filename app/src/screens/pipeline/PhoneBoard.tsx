import { STAGES, type Stage } from '@vanbook/core/records/jobs';
import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box, Text, Touchable } from '../../components/ui';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { radius, space, target, themedStyles, useTheme } from '../../theme';
import { PipelineCard } from './PipelineCard';
import { StageColumn, type BoardProps } from './StageColumn';

const renderCard = (summary: JobSummary): ReactElement => (
  <PipelineCard summary={summary} />
);

/** One column at a time, by a swipe or a tap on its tile. All six counts stay in sight. */
export function PhoneBoard({
  columns,
  stage,
  onEndReached,
}: BoardProps & { stage?: Stage }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);
  const pages = useRef<ScrollView>(null);

  useEffect(() => {
    if (stage)
      pages.current?.scrollTo({
        x: STAGES.indexOf(stage) * width,
        animated: false,
      });
  }, [stage, width]);

  function show(index: number): void {
    setShown(index);
    pages.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <>
      <Box role="radiogroup" aria-label="Stage" style={styles.tiles}>
        {columns.map((column, index) => {
          const { solid, soft } = tones[column.stage];
          const tone = index === shown ? column.stage : undefined;
          return (
            <Touchable
              key={column.stage}
              role="radio"
              aria-checked={index === shown}
              onPress={() => show(index)}
              style={[
                styles.tile,
                tone && { backgroundColor: soft, borderColor: solid },
              ]}
            >
              <Text
                variant="caption"
                weight="semibold"
                colour="secondary"
                tone={tone}
                maxFontSizeMultiplier={1.3}
              >
                {STAGE_LABELS[column.stage]}
              </Text>
              <Text figures variant="label" tone={column.stage}>
                {column.count > 999
                  ? `${Number(column.count.toPrecision(2)) / 1000}k`
                  : column.count}
              </Text>
            </Touchable>
          );
        })}
      </Box>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) =>
          setWidth(held => nativeEvent.layout.width || held)
        }
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.pages}
        contentContainerStyle={styles.tall}
      >
        {columns.map((column, index) => (
          <StageColumn
            key={column.stage}
            column={column}
            distance={Math.abs(index - shown)}
            inset={space.md}
            style={[styles.tall, { width }]}
            renderCard={renderCard}
            onEndReached={onEndReached}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: 12,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    flexDirection: 'row',
    // With large text, the count goes under its stage.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 2,
    minHeight: target.min,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  pages: { flex: 1 },
  tall: { height: '100%' },
}));
