import { STAGE_LABELS } from '@vanbook/core/records/labels';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Box, OutOfSight, PagedList, Text } from '../../components/ui';
import type { JobSummary } from '../../projections/jobs/jobCards';
import type { PipelineColumn } from '../../projections/jobs/pipeline';
import { radius, space, themedStyles } from '../../theme';
import { syncNow } from '../../usecases/device/unsent';

export interface BoardProps {
  columns: PipelineColumn[];
  onEndReached: (column: PipelineColumn) => void;
}

interface StageColumnProps extends Pick<BoardProps, 'onEndReached'> {
  column: PipelineColumn;
  heading?: ReactNode;
  /** How many swipes away it is. Its cards are drawn from one swipe away. */
  distance?: number;
  inset: number;
  style: StyleProp<ViewStyle>;
  renderCard: (summary: JobSummary) => ReactElement;
}

export function StageColumn({
  column,
  heading,
  distance = 0,
  inset,
  style,
  renderCard,
  onEndReached,
}: StageColumnProps): ReactElement {
  const styles = useStyles();
  const empty = (
    <Box style={styles.empty}>
      <Text variant="small" colour="muted" align="center">
        No jobs here
      </Text>
    </Box>
  );
  return (
    <Box role="group" aria-label={STAGE_LABELS[column.stage]} style={style}>
      {heading}
      {!(distance > 1 && column.count) && (
        <OutOfSight when={distance > 0}>
          <PagedList
            items={column.cards}
            keyOf={({ job }) => job.id}
            renderItem={renderCard}
            empty={empty}
            gap={space.sm}
            inset={inset}
            onRefresh={syncNow}
            onEndReached={() => onEndReached(column)}
          />
        </OutOfSight>
      )}
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  empty: {
    paddingVertical: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
    borderRadius: radius.lg,
  },
}));
