import { clockOf, dayOf } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Box, Text } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { radius, space, themedStyles } from '../../theme';
import { EntryCard } from './EntryBlocks';
import { inLanes } from './lanes';

const HOUR_HEIGHT = 52;
const RULER_WIDTH = 48;
const LEAST_LANE_WIDTH = 120;
const WORKING_DAY = { from: 7, to: 19 };

function hourOf(instant: string, zone: string): number {
  const clock = clockOf(instant, zone);
  return Number(clock.slice(0, 2)) + Number(clock.slice(3)) / 60;
}

interface TimeGridProps {
  day: string;
  /** Those that start on the day. */
  jobs: readonly CalendarEntry[];
}

/** The working day, stretched to take in earlier and later jobs. It scrolls sideways when many run at once. */
export function TimeGrid({ day, jobs }: TimeGridProps): ReactElement {
  const styles = useStyles();
  const zone = useBusiness().timezone;
  const now = useNow();
  const blocks = inLanes(
    jobs.map(job => {
      const from = hourOf(job.start, zone);
      const endsToday = job.end && dayOf(job.end, zone) === day;
      const otherwise = job.end
        ? 24
        : Math.min(24, Math.max(WORKING_DAY.to, from + 2));
      // An hour's height is the least that can be read and tapped.
      return {
        job,
        from,
        to: Math.max(
          from + 1,
          job.end && endsToday ? hourOf(job.end, zone) : otherwise,
        ),
      };
    }),
  );
  const first = Math.floor(
    Math.min(WORKING_DAY.from, ...blocks.map(block => block.from)),
  );
  const last = Math.ceil(
    Math.max(WORKING_DAY.to, ...blocks.map(block => block.to)),
  );
  const topOf = (hour: number): number => (hour - first) * HOUR_HEIGHT;
  const present = hourOf(now, zone);
  const minWidth =
    LEAST_LANE_WIDTH * Math.max(0, ...blocks.map(block => block.lanes));

  return (
    <Box style={[styles.grid, { height: topOf(last) }]}>
      {Array.from(
        { length: last - first + 1 },
        (_, index) => first + index,
      ).map(hour => (
        <Box key={hour} aria-hidden style={[styles.hour, { top: topOf(hour) }]}>
          <Text
            figures
            variant="caption"
            colour="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.clock}
          >
            {String(hour % 24).padStart(2, '0')}:00
          </Text>
          <Box style={styles.rule} />
        </Box>
      ))}
      {dayOf(now, zone) === day && present >= first && present <= last && (
        <Box style={[styles.now, { top: topOf(present) }]}>
          <Box style={styles.nowDot} />
        </Box>
      )}
      <ScrollView
        horizontal
        style={styles.lanes}
        contentContainerStyle={[styles.grow, { minWidth }]}
      >
        {blocks.map(({ job, from, to, lane, lanes }) => (
          <Box
            key={job.id}
            style={[
              styles.slot,
              {
                top: topOf(from),
                height: topOf(to) - topOf(from),
                left: `${(100 * lane) / lanes}%`,
                width: `${100 / lanes}%`,
              },
            ]}
          >
            <Box style={styles.backing}>
              <EntryCard
                entry={job}
                day={day}
                brief={to - from < 2.5}
                style={styles.fill}
              />
            </Box>
          </Box>
        ))}
      </ScrollView>
    </Box>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  grid: { marginTop: space.md },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 20,
    marginTop: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  clock: { width: RULER_WIDTH },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
  lanes: { marginLeft: RULER_WIDTH },
  slot: { position: 'absolute', paddingRight: space.xs, paddingVertical: 1 },
  // Keeps the hours' rules from showing through a tinted card.
  backing: { flex: 1, borderRadius: radius.md, backgroundColor: colours.page },
  now: {
    position: 'absolute',
    left: RULER_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: tones.danger.solid,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 9,
    height: 9,
    top: -4,
    left: -9,
    borderRadius: radius.round,
    backgroundColor: tones.danger.solid,
  },
}));
