import { daysOf, type Period } from '@vanbook/core/rules/calendar';
import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '../../components/ui';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { radius, themedStyles } from '../../theme';
import { entriesOn, spansDays } from './days';
import { EntryLine } from './EntryBlocks';
import { barRows } from './lanes';

interface WeekBandProps {
  week: Period;
  today: string;
  entries: readonly CalendarEntry[];
  /** Above the bars. */
  renderHead?: (day: string) => ReactNode;
  /** Below the bars, with whatever begins and ends on that day. */
  renderDay: (day: string, entries: CalendarEntry[]) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Seven columns, with a bar across them for whatever lasts more than a day. */
export function WeekBand({
  week,
  today,
  entries,
  renderHead,
  renderDay,
  style,
}: WeekBandProps): ReactElement {
  const styles = useStyles();
  const days = daysOf(week);
  const single = entries.filter(entry => !spansDays(entry));
  return (
    <Box style={[styles.band, style]}>
      <Box style={[StyleSheet.absoluteFill, styles.row]}>
        {days.map((day, index) => (
          <Box
            key={index}
            style={[
              styles.column,
              index > 0 && styles.ruled,
              day === today && styles.today,
            ]}
          />
        ))}
      </Box>
      {renderHead && (
        <Box style={styles.row}>
          {days.map((day, index) => (
            <Box key={index} style={styles.column}>
              {renderHead(day)}
            </Box>
          ))}
        </Box>
      )}
      {barRows(entries, week).map((bars, index) => (
        <Box key={index} style={styles.row}>
          {bars.map(({ entry, box }) => (
            <Box key={entry.id} style={[styles.inset, box]}>
              <Box style={styles.backing}>
                <EntryLine entry={entry} />
              </Box>
            </Box>
          ))}
        </Box>
      ))}
      <Box style={styles.row}>
        {days.map((day, index) => (
          <Box
            key={index}
            role="group"
            aria-label={dayName(day)}
            style={[styles.column, styles.inset]}
          >
            {renderDay(day, entriesOn(single, day))}
          </Box>
        ))}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  band: {
    flexGrow: 1,
    gap: 3,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  row: { flexDirection: 'row' },
  column: { width: `${100 / 7}%`, gap: 3 },
  inset: { paddingHorizontal: 3 },
  ruled: { borderLeftWidth: 1, borderColor: colours.border },
  today: { backgroundColor: colours.card },
  // A bar's tint is see-through, and the rules between days would cross it.
  backing: { backgroundColor: colours.page, borderRadius: radius.md },
}));
