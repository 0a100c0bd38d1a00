import { monthOf, weekOf } from '@vanbook/core/rules/calendar';
import { addDays, addMonths, formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import { radius, target, themedStyles } from '../../theme';
import { Weekdays } from '../calendar/Weekdays';
import { Box, IconButton, Row, Text, Touchable } from '../ui';

// Always six weeks, so that the arrows stay under the finger from month to month.
const DAYS_SHOWN = 42;

export interface DayLimits {
  earliest?: string | null;
  latest?: string | null;
}

interface MonthGridProps extends DayLimits {
  value: string | null;
  onChange: (day: string) => void;
}

export function MonthGrid({
  value,
  onChange,
  earliest,
  latest,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value || earliest || today));
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) =>
    addDays(weekOf(month.first).first, index),
  );
  const turn = (months: number): void =>
    setMonth(monthOf(addMonths(month.first, months)));

  function renderDay(day: string): ReactElement {
    const chosen = day === value;
    const barred = (!!earliest && day < earliest) || (!!latest && day > latest);
    const ink = day < month.first || day > month.last ? 'muted' : 'text';
    return (
      <Touchable
        key={day}
        aria-label={`${formatDay(day, 'dddd D MMMM YYYY')}${chosen ? ', chosen' : ''}`}
        disabled={barred}
        onPress={() => onChange(day)}
        style={[
          styles.column,
          styles.day,
          day === today && styles.today,
          chosen && styles.chosen,
          barred && styles.barred,
        ]}
      >
        <Text
          figures
          colour={chosen ? 'onAction' : ink}
          weight={ink === 'text' ? 'medium' : 'regular'}
          maxFontSizeMultiplier={1.5}
        >
          {formatDay(day, 'D')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Box>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => turn(-1)}
        />
        <Text variant="strong" aria-live="polite">
          {formatDay(month.first, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => turn(1)}
        />
      </Row>
      <Weekdays day={month.first} />
      <Row wrap gap="none">
        {days.map(renderDay)}
      </Row>
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  column: { width: '14.28%' },
  day: {
    height: target.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  today: { borderWidth: 1, borderColor: colours.action },
  chosen: { backgroundColor: colours.action },
  barred: { opacity: 0.35 },
}));
