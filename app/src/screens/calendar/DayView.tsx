import { weekOf } from '@vanbook/core/rules/calendar';
import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Box, Stack, Text, useGutter } from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { space, themedStyles } from '../../theme';
import { entriesOn, isJob, type ViewProps } from './days';
import { EntryLine, EntryRow } from './EntryBlocks';
import { TimeGrid } from './TimeGrid';
import { WeekStrip } from './WeekStrip';

export function DayView(props: ViewProps): ReactElement {
  const { day, entries } = props;
  const styles = useStyles();
  const gutter = { paddingHorizontal: useGutter() };
  const Banner = useDesk() ? EntryLine : EntryRow;
  const own = entriesOn(entries, day);
  const starting = own.filter(
    entry => isJob(entry) && entry.days.first === day,
  );
  return (
    <>
      <Box style={[styles.strip, gutter]}>
        <WeekStrip week={weekOf(day)} {...props} />
      </Box>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, gutter]}>
        <Box role="group" aria-label={dayName(day)}>
          <Stack gap="xs">
            {!own.some(isJob) && (
              <Text variant="small" colour="muted" align="center">
                No jobs on this day
              </Text>
            )}
            {own
              .filter(entry => !starting.includes(entry))
              .map(entry => (
                <Banner key={entry.id} entry={entry} day={day} />
              ))}
          </Stack>
          <TimeGrid day={day} jobs={starting} />
        </Box>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { borderBottomWidth: 1, borderColor: colours.border },
  content: { paddingTop: space.sm, paddingBottom: 88 },
}));
