import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Weekdays } from '../../components/calendar/Weekdays';
import { Box, Stack, Text } from '../../components/ui';
import { space, themedStyles } from '../../theme';
import { entriesOn, isJob, weeksOfMonth, type ViewProps } from './days';
import { EntryRow } from './EntryBlocks';
import { WeekStrip } from './WeekStrip';

/** The month in dots and bars, above the chosen day's jobs in full. */
export function PhoneMonth(props: ViewProps): ReactElement {
  const { day, entries } = props;
  const styles = useStyles();
  const chosen = entriesOn(entries, day);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Weekdays day={day} />
      {weeksOfMonth(day).map((week, row) => (
        <Box key={row} style={styles.ruled}>
          <WeekStrip inMonth week={week} {...props} />
        </Box>
      ))}
      <Stack
        role="group"
        aria-label={dayName(day)}
        gap="xs"
        style={[styles.ruled, styles.agenda]}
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
  ruled: { borderTopWidth: 1, borderColor: colours.border },
  agenda: { paddingTop: 12 },
}));
