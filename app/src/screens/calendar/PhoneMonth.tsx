import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../components/ui';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { DayMark, JobDots } from './DayMark';
import {
  dayName,
  daysOf,
  entriesOn,
  inSameMonth,
  isJob,
  spansDays,
  weeksOfMonth,
  type ViewProps,
} from './days';
import { EntryRow } from './EntryBlocks';
import { markOf } from './entryLook';
import { barRows } from './lanes';
import { Weekdays } from './Weekdays';

const BAR_PITCH = 7;

/** The month in dots and bars, above the chosen day's jobs in full. */
export function PhoneMonth({
  day,
  today,
  entries,
  onOpenDay,
}: ViewProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const chosen = entriesOn(entries, day);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Weekdays day={day} />
      {weeksOfMonth(day).map(week => {
        const rows = barRows(entries.filter(isJob), week);
        return (
          <Row key={week.first} gap="none" style={styles.week}>
            {daysOf(week).map(one => {
              const own = entriesOn(entries, one);
              return (
                <Touchable
                  key={one}
                  onPress={() => onOpenDay(one)}
                  style={[
                    styles.square,
                    { paddingBottom: rows.length * BAR_PITCH },
                  ]}
                >
                  <DayMark
                    day={one}
                    today={today}
                    entries={own}
                    chosen={one === day}
                    outside={!inSameMonth(one, day)}
                  />
                  <JobDots entries={own.filter(entry => !spansDays(entry))} />
                </Touchable>
              );
            })}
            <View aria-hidden style={styles.bars}>
              {rows.map((bars, index) => (
                <Row
                  key={index}
                  gap="none"
                  align="flex-start"
                  style={styles.barRow}
                >
                  {bars.map(({ entry, box }) => (
                    <View key={entry.id} style={box}>
                      <View style={[styles.bar, markOf(entry, theme)]} />
                    </View>
                  ))}
                </Row>
              ))}
            </View>
          </Row>
        );
      })}
      <Stack
        role="group"
        aria-label={dayName(day)}
        gap="xs"
        style={styles.agenda}
      >
        <Text role="heading" aria-level={2} variant="strong">
          {dayName(day)}
        </Text>
        {!chosen.some(isJob) && (
          <Text variant="small" colour="muted">
            No jobs on this day
          </Text>
        )}
        {chosen.map(entry => (
          <EntryRow key={entry.id} entry={entry} day={day} />
        ))}
      </Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  content: { paddingHorizontal: space.md, paddingBottom: 88 },
  week: { borderTopWidth: 1, borderColor: colours.border },
  square: { flex: 1, paddingTop: 2, borderRadius: radius.md },
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  barRow: { height: BAR_PITCH },
  bar: { height: 5, marginHorizontal: 3, borderRadius: radius.round },
  agenda: { paddingTop: 12, borderTopWidth: 1, borderColor: colours.border },
}));
