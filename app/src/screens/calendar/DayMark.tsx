import { dayName } from '@vanbook/core/rules/dayWords';
import { formatDay } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { Box, counted, Text } from '../../components/ui';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { radius, themedStyles } from '../../theme';
import { isJob } from './days';
import { isPencilled } from './entryLook';

interface DayMarkProps {
  day: string;
  today: string;
  /** The day's own, which screen readers count. */
  entries: readonly CalendarEntry[];
  chosen?: boolean;
  /** It belongs to the month before or after. */
  outside?: boolean;
  weekday?: boolean;
}

/** A day's number. It turns amber when a confirmed job on that day has nobody on it. */
export function DayMark({
  day,
  today,
  entries,
  chosen,
  outside,
  weekday,
}: DayMarkProps): ReactElement {
  const styles = useStyles();
  const unassigned = entries.filter(
    entry => entry.unassigned && !isPencilled(entry),
  ).length;
  const spoken = [
    dayName(day),
    day === today && 'today',
    counted(entries.filter(isJob).length, 'job'),
    unassigned && `${unassigned} unassigned`,
    chosen && 'chosen',
  ];
  const plain = outside ? 'muted' : 'text';
  const ink = day === today ? 'action' : plain;
  return (
    <Box
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.mark}
    >
      {weekday && (
        <Text
          variant="caption"
          colour={day === today ? 'action' : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDay(day, 'ddd')}
        </Text>
      )}
      <Box
        style={[
          styles.disc,
          unassigned > 0 && styles.unassigned,
          day === today && styles.today,
          chosen && styles.chosen,
        ]}
      >
        <Text
          figures
          variant={outside ? 'small' : 'label'}
          colour={chosen ? 'onAction' : ink}
          maxFontSizeMultiplier={1.4}
        >
          {formatDay(day, 'D')}
        </Text>
      </Box>
    </Box>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  mark: { alignItems: 'center', gap: 2 },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  unassigned: { backgroundColor: tones.warning.soft },
  today: { borderWidth: 2, borderColor: colours.action },
  chosen: { backgroundColor: colours.action },
}));
