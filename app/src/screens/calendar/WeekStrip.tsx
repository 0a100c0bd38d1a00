import { daysOf, type Period } from '@vanbook/core/rules/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Row, Text, Touchable } from '../../components/ui';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { radius, useTheme } from '../../theme';
import { DayMark } from './DayMark';
import {
  entriesOn,
  inSameMonth,
  isJob,
  spansDays,
  type ViewProps,
} from './days';
import { markOf } from './entryLook';
import { barRows } from './lanes';

const MOST_DOTS = 4;
const BAR_PITCH = 6;

function Dots({ jobs }: { jobs: readonly CalendarEntry[] }): ReactElement {
  const theme = useTheme();
  const shown = jobs.length > MOST_DOTS ? jobs.slice(0, 2) : jobs;
  return (
    <Box aria-hidden style={styles.dots}>
      {shown.map((job, index) => (
        <Box key={index} style={[styles.dot, markOf(job, theme)]} />
      ))}
      {shown !== jobs && (
        <Text variant="caption" colour="muted" maxFontSizeMultiplier={1}>
          +{jobs.length - shown.length}
        </Text>
      )}
    </Box>
  );
}

interface WeekStripProps extends ViewProps {
  week: Period;
  /** It is a row of a month, which names the weekdays once for all its rows. */
  inMonth?: boolean;
}

/** A week at a glance: a dot for each job, and a bar under the days of a longer one. */
export function WeekStrip({
  week,
  inMonth,
  day,
  today,
  entries,
  onChooseDay,
}: WeekStripProps): ReactElement {
  const theme = useTheme();
  const jobs = entries.filter(isJob);
  const rows = barRows(jobs, week);
  return (
    <Row gap="none">
      {daysOf(week).map((one, weekday) => {
        const own = entriesOn(jobs, one);
        return (
          <Touchable
            key={weekday}
            onPress={() => onChooseDay(one)}
            style={[styles.day, { paddingBottom: rows.length * BAR_PITCH }]}
          >
            <DayMark
              day={one}
              today={today}
              entries={own}
              chosen={one === day}
              weekday={!inMonth}
              outside={inMonth && !inSameMonth(one, day)}
            />
            <Dots jobs={own.filter(job => !spansDays(job))} />
          </Touchable>
        );
      })}
      <Box aria-hidden style={styles.bars}>
        {rows.map((bars, index) => (
          <Row key={index} gap="none" align="flex-start" style={styles.barRow}>
            {bars.map(({ entry, box }) => (
              <Box key={entry.id} style={box}>
                <Box style={[styles.bar, markOf(entry, theme)]} />
              </Box>
            ))}
          </Row>
        ))}
      </Box>
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, paddingTop: 2, borderRadius: radius.md },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: 16,
  },
  dot: { width: 7, height: 7, borderRadius: radius.round },
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  barRow: { height: BAR_PITCH },
  bar: { height: 4, marginHorizontal: 3, borderRadius: radius.round },
});
