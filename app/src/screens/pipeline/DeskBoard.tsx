import { STAGES, type Stage } from '@vanbook/core/records/jobs';
import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { useRef, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useStageMove } from '../../components/jobs/useStageMove';
import { Row, Text, toastError } from '../../components/ui';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { radius, shadows, space, themedStyles, useTheme } from '../../theme';
import { Draggable, type Point } from './Draggable';
import { PipelineCard } from './PipelineCard';
import { StageColumn, type BoardProps } from './StageColumn';

/** All six columns at once. A card can be dragged to another. */
export function DeskBoard({ columns, onEndReached }: BoardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const move = useStageMove();
  const board = useRef<View>(null);
  const frame = useRef({ x: 0, y: 0, columnWidth: 1 });
  const [position] = useState(() => new Animated.ValueXY());
  const [carried, setCarried] = useState<JobSummary>();
  const [over, setOver] = useState<Stage>();

  const stageAt = ({ x }: Point): Stage | undefined =>
    STAGES[Math.floor((x - frame.current.x) / frame.current.columnWidth)];

  function measure(): void {
    board.current?.measureInWindow((x, y, width) => {
      if (width) frame.current = { x, y, columnWidth: width / STAGES.length };
    });
  }

  function carry(summary: JobSummary, point: Point): void {
    const { x, y, columnWidth } = frame.current;
    position.setValue({
      x: point.x - x - columnWidth / 2,
      y: point.y - y - space.xl,
    });
    setCarried(summary);
    setOver(stageAt(point));
  }

  function drop({ job }: JobSummary, point?: Point): void {
    const stage = point && stageAt(point);
    setCarried(undefined);
    setOver(undefined);
    if (stage && stage !== job.stage) move(job, stage).catch(toastError);
  }

  return (
    <View ref={board} onLayout={measure} style={styles.board}>
      {columns.map(column => (
        <StageColumn
          key={column.stage}
          column={column}
          inset={space.xs}
          style={[
            styles.column,
            over === column.stage && {
              backgroundColor: tones[column.stage].soft,
            },
          ]}
          onEndReached={onEndReached}
          heading={
            <Row
              style={[
                styles.heading,
                { borderColor: tones[column.stage].solid },
              ]}
            >
              <Text
                role="heading"
                aria-level={2}
                variant="label"
                numberOfLines={1}
              >
                {STAGE_LABELS[column.stage]}
              </Text>
              <Text figures variant="label" colour="muted">
                {column.count}
              </Text>
            </Row>
          }
          renderCard={summary => (
            <Draggable item={summary} onDrag={carry} onDrop={drop}>
              <View style={carried?.job.id === summary.job.id && styles.lifted}>
                <PipelineCard compact summary={summary} />
              </View>
            </Draggable>
          )}
        />
      ))}
      {carried && (
        <Animated.View
          style={[
            styles.carried,
            { transform: position.getTranslateTransform() },
          ]}
        >
          <PipelineCard compact summary={carried} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  board: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: space.lg - space.xs,
    userSelect: 'none',
  },
  column: { flex: 1, minWidth: 0, borderRadius: radius.lg },
  heading: {
    marginHorizontal: space.xs,
    marginBottom: 12,
    paddingVertical: space.sm,
    borderBottomWidth: 3,
  },
  lifted: { opacity: 0.35 },
  carried: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '16%',
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
