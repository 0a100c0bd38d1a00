import { daysOf, weekOf } from '@vanbook/core/rules/calendar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Weekdays } from '../../components/calendar/Weekdays';
import {
  Avatar,
  Box,
  counted,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { radius, space, target, themedStyles } from '../../theme';
import { DayMark } from './DayMark';
import {
  entriesOn,
  inSameMonth,
  isJob,
  weeksOfMonth,
  type ViewProps,
} from './days';
import { EntryCard, EntryLine } from './EntryBlocks';
import { NewOnDay } from './NewOnDay';
import type { Resource } from './resources';
import { WeekBand } from './WeekBand';

const NAME_WIDTH = '16%';
const LINES_IN_A_SQUARE = 4;

/** A ruled table whose head stays while the rest scrolls. */
function Board({
  head,
  children,
}: {
  head: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      stickyHeaderIndices={[0]}
      style={styles.board}
      contentContainerStyle={styles.grow}
    >
      <Box style={styles.head}>{head}</Box>
      {children}
    </ScrollView>
  );
}

function DayHeads({ day, today, entries, onOpenDay }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none">
      {daysOf(weekOf(day)).map((one, place) => (
        <Touchable
          key={place}
          onPress={() => onOpenDay(one)}
          style={styles.dayHead}
        >
          <DayMark
            weekday
            day={one}
            chosen={one === day}
            today={today}
            entries={entriesOn(entries, one)}
          />
        </Touchable>
      ))}
    </Row>
  );
}

export function DeskWeek(props: ViewProps): ReactElement {
  return (
    <Board head={<DayHeads {...props} />}>
      <WeekBand
        week={weekOf(props.day)}
        today={props.today}
        entries={props.entries}
        renderDay={(day, entries) => (
          <>
            {entries.map(entry => (
              <EntryCard key={entry.id} entry={entry} day={day} />
            ))}
            <Stack align="center">
              <NewOnDay day={day} />
            </Stack>
          </>
        )}
      />
    </Board>
  );
}

/** A row for the jobs that have nobody, then one for each member and vehicle. */
export function TeamWeek({
  resources,
  ...props
}: ViewProps & { resources: readonly Resource[] }): ReactElement {
  const styles = useStyles();
  return (
    <Board
      head={
        <Box style={styles.pastNames}>
          <DayHeads {...props} />
        </Box>
      }
    >
      {resources.map(({ value, label, icon, colour, holds }) => {
        const own = props.entries.filter(holds);
        return (
          <Row
            key={value}
            role="group"
            aria-label={label}
            gap="none"
            align="stretch"
          >
            <Row align="flex-start" style={styles.name}>
              {colour ? (
                <Avatar name={label} colour={colour} size={24} />
              ) : (
                <Box style={styles.icon}>
                  <Icon name={icon} />
                </Box>
              )}
              <Stack fill gap="none">
                <Text variant="label" numberOfLines={2}>
                  {label}
                </Text>
                <Text variant="caption" colour="muted">
                  {counted(own.filter(isJob).length, 'job')}
                </Text>
              </Stack>
            </Row>
            <WeekBand
              week={weekOf(props.day)}
              today={props.today}
              entries={own}
              style={styles.fill}
              renderDay={(day, entries) =>
                entries.map(entry => (
                  <EntryCard key={entry.id} brief entry={entry} day={day} />
                ))
              }
            />
          </Row>
        );
      })}
    </Board>
  );
}

export function DeskMonth({
  day,
  today,
  entries,
  onOpenDay,
}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Board head={<Weekdays day={day} />}>
      {weeksOfMonth(day).map((week, row) => (
        <WeekBand
          key={row}
          week={week}
          today={today}
          entries={entries}
          renderHead={one => (
            <Touchable onPress={() => onOpenDay(one)}>
              <DayMark
                day={one}
                chosen={one === day}
                today={today}
                entries={entriesOn(entries, one)}
                outside={!inSameMonth(one, day)}
              />
            </Touchable>
          )}
          renderDay={(one, own) => {
            const shown =
              own.length > LINES_IN_A_SQUARE
                ? own.slice(0, LINES_IN_A_SQUARE - 1)
                : own;
            return (
              <>
                {shown.map(entry => (
                  <EntryLine key={entry.id} entry={entry} />
                ))}
                {shown !== own && (
                  <Touchable onPress={() => onOpenDay(one)} style={styles.more}>
                    <Text variant="caption" weight="semibold" colour="action">
                      {own.length - shown.length} more
                    </Text>
                  </Touchable>
                )}
              </>
            );
          }}
        />
      ))}
    </Board>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  board: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.lg,
  },
  // Its rule lies over the first row's, and stays when that scrolls away.
  head: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  dayHead: { flex: 1, paddingVertical: 6 },
  pastNames: { marginLeft: NAME_WIDTH },
  name: {
    width: NAME_WIDTH,
    minHeight: target.main,
    padding: space.sm,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.border,
  },
  icon: { padding: 2 },
  more: { padding: 6, borderRadius: radius.md },
}));
