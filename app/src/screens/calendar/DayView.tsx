import { weekOf } from '@vanbook/core/rules/calendar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Row, Stack, Text, Touchable, useGutter } from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { radius, space, themedStyles } from '../../theme';
import { DayMark, JobDots } from './DayMark';
import { dayName, daysOf, entriesOn, isJob, type ViewProps } from './days';
import { EntryLine, EntryRow } from './EntryBlocks';
import { TimeGrid } from './TimeGrid';

export function DayView({
  day,
  today,
  entries,
  onOpenDay,
}: ViewProps): ReactElement {
  const styles = useStyles();
  const gutter = { paddingHorizontal: useGutter() };
  const Banner = useDesk() ? EntryLine : EntryRow;
  const own = entriesOn(entries, day);
  const starting = own.filter(
    entry => isJob(entry) && entry.days.first === day,
  );
  return (
    <>
      <Row gap="none" style={[styles.strip, gutter]}>
        {daysOf(weekOf(day)).map(one => (
          <Touchable
            key={one}
            onPress={() => onOpenDay(one)}
            style={styles.stripDay}
          >
            <DayMark
              weekday
              day={one}
              today={today}
              chosen={one === day}
              entries={entriesOn(entries, one)}
            />
            <JobDots entries={entriesOn(entries, one)} />
          </Touchable>
        ))}
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, gutter]}>
        <View role="group" aria-label={dayName(day)}>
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
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { borderBottomWidth: 1, borderColor: colours.border },
  stripDay: { flex: 1, borderRadius: radius.md },
  content: { paddingTop: space.sm, paddingBottom: 88 },
}));
