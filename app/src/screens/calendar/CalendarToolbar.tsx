import { weekOf } from '@vanbook/core/rules/calendar';
import { formatPeriod } from '@vanbook/core/rules/reports';
import { formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MonthGrid, OptionSheet, optionsOf } from '../../components/forms';
import {
  Box,
  Button,
  Chip,
  Icon,
  IconButton,
  Row,
  Segmented,
  Sheet,
  Text,
  Touchable,
} from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { radius, space, target } from '../../theme';
import { turnPage, type CalendarView } from './days';
import type { Resource } from './resources';

const DESK_VIEWS = optionsOf<CalendarView>({
  day: 'Day',
  week: 'Week',
  team: 'Team',
  month: 'Month',
});
const PHONE_VIEWS = DESK_VIEWS.filter(({ value }) => value !== 'team');
const EVERYONE = {
  value: undefined,
  label: 'All crew',
  icon: 'people-outline',
} as const;

function headingOf(view: CalendarView, day: string): string {
  if (view === 'day') return formatDay(day, 'ddd D MMM YYYY');
  return view === 'month'
    ? formatDay(day, 'MMMM YYYY')
    : formatPeriod(weekOf(day));
}

interface CalendarToolbarProps {
  view: CalendarView;
  day: string;
  resources: readonly Resource[];
  only: Resource | undefined;
  onView: (view: CalendarView) => void;
  onDay: (day: string) => void;
  onToday: () => void;
  onOnly: (value: string | undefined) => void;
}

export function CalendarToolbar({
  view,
  day,
  resources,
  only,
  onView,
  onDay,
  onToday,
  onOnly,
}: CalendarToolbarProps): ReactElement {
  const desk = useDesk();
  const [sheet, setSheet] = useState<'day' | 'crew'>();
  const close = (): void => setSheet(undefined);
  const page = view === 'team' ? 'week' : view;
  return (
    <Box style={desk ? styles.desk : styles.phone}>
      <Row wrap>
        <Box style={desk ? styles.deskViews : styles.grow}>
          <Segmented
            label="View"
            options={desk ? DESK_VIEWS : PHONE_VIEWS}
            value={view}
            onChange={onView}
          />
        </Box>
        <Chip
          label={(only ?? EVERYONE).label}
          spokenLabel={`Showing ${(only ?? EVERYONE).label}`}
          dot={only?.colour}
          trailingIcon="chevron-down"
          onPress={() => setSheet('crew')}
        />
      </Row>
      <Row gap="none" style={styles.shrink}>
        <Touchable
          onPress={() => setSheet('day')}
          accessibilityHint="Goes to another date"
          style={[styles.heading, styles.grow, styles.shrink]}
        >
          <Text variant="strong" aria-live="polite" style={styles.shrink}>
            {headingOf(view, day)}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label={`Previous ${page}`}
          onPress={() => onDay(turnPage(view, day, -1))}
        />
        <Button variant="quiet" label="Today" onPress={onToday} />
        <IconButton
          icon="chevron-forward"
          label={`Next ${page}`}
          onPress={() => onDay(turnPage(view, day, 1))}
        />
      </Row>
      {sheet === 'day' && (
        <Sheet width="card" title="Go to date" onClose={close}>
          <MonthGrid
            value={day}
            onChange={chosen => {
              close();
              onDay(chosen);
            }}
          />
        </Sheet>
      )}
      {sheet === 'crew' && (
        <OptionSheet<string | undefined>
          title="Show"
          options={[EVERYONE, ...resources]}
          value={only?.value}
          onChoose={onOnly}
          onClose={close}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  phone: { gap: space.xs, marginBottom: -space.sm },
  desk: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  deskViews: { width: 300 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.min,
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
