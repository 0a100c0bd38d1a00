import { daysOf, weekOf } from '@vanbook/core/rules/calendar';
import { dayName } from '@vanbook/core/rules/dayWords';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { OutOfSight, Stack, Text, Touchable } from '../../components/ui';
import { radius, space, target, themedStyles } from '../../theme';
import { DayMark } from './DayMark';
import { entriesOn, type ViewProps } from './days';
import { EntryRow } from './EntryBlocks';
import { NewOnDay } from './NewOnDay';
import { WeekStrip } from './WeekStrip';

const ROWS_IN_SIGHT = 10;

/** It opens at the day in hand. */
function Agenda({ day, today, entries, onOpenDay }: ViewProps): ReactElement {
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  const days = daysOf(weekOf(day));

  function scrollTo({ nativeEvent }: LayoutChangeEvent): void {
    if (!scrolled.current)
      list.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    scrolled.current = true;
  }

  return (
    <ScrollView
      ref={list}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {days.map(one => {
        const own = entriesOn(entries, one);
        const rowsAbove = days.flatMap(other =>
          other >= day && other < one ? entriesOn(entries, other) : [],
        );
        return (
          <OutOfSight key={one} when={rowsAbove.length >= ROWS_IN_SIGHT}>
            <View
              role="group"
              aria-label={dayName(one)}
              onLayout={one === day ? scrollTo : undefined}
              style={styles.day}
            >
              <Touchable onPress={() => onOpenDay(one)} style={styles.date}>
                <DayMark weekday day={one} today={today} entries={own} />
              </Touchable>
              {own.length ? (
                <Stack fill gap="xs">
                  {own.map((entry, row) => (
                    <OutOfSight
                      key={entry.id}
                      when={
                        one >= day && rowsAbove.length + row >= ROWS_IN_SIGHT
                      }
                    >
                      <EntryRow entry={entry} day={one} />
                    </OutOfSight>
                  ))}
                </Stack>
              ) : (
                <View style={styles.free}>
                  <Text variant="small" colour="muted">
                    No jobs
                  </Text>
                  <NewOnDay day={one} />
                </View>
              )}
            </View>
          </OutOfSight>
        );
      })}
    </ScrollView>
  );
}

/** Seven columns leave no room for a name on a phone, so the days run down the page. */
export function PhoneWeek(props: ViewProps): ReactElement {
  const styles = useStyles();
  // Tapping the chosen day again scrolls back to it.
  const [taps, setTaps] = useState(0);
  return (
    <>
      <View style={styles.strip}>
        <WeekStrip
          {...props}
          week={weekOf(props.day)}
          onChooseDay={day =>
            day === props.day ? setTaps(taps + 1) : props.onChooseDay(day)
          }
        />
      </View>
      <Agenda key={`${props.day} ${taps}`} {...props} />
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { paddingHorizontal: space.md },
  list: { borderTopWidth: 1, borderColor: colours.border },
  content: { paddingBottom: 80 },
  day: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  date: { width: target.min, borderRadius: radius.md },
  free: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
