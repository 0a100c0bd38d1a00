import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { formatJobDates } from '@vanbook/core/rules/calendar';
import { hasReached } from '@vanbook/core/rules/stages';
import { clockOf, daysBetween, formatDay } from '@vanbook/core/rules/zones';
import type { ViewStyle } from 'react-native';
import type { IconName } from '../../components/ui';
import type { CalendarEntry } from '../../projections/crew/calendar';
import type { Theme, Tone } from '../../theme/palettes';
import { spansDays } from './days';

const MIDNIGHT = '00:00';

interface Flag {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const isPencilled = ({ stage }: CalendarEntry): boolean =>
  !!stage && !hasReached({ stage }, 'confirmed');

/** What sets an entry apart from a confirmed job with its crew. A single line has room for the first. */
export function flagsOf(entry: CalendarEntry): Flag[] {
  const { stage } = entry;
  if (!stage) return [{ label: 'Time off', icon: 'airplane', tone: 'neutral' }];
  const flags: (Flag | false | undefined)[] = [
    entry.needsCover && {
      label: 'Needs cover',
      icon: 'alert-circle',
      tone: 'danger',
    },
    isPencilled(entry) && {
      label: 'Pencilled in',
      icon: 'pencil',
      tone: 'neutral',
    },
    entry.unassigned && {
      label: 'No crew',
      icon: 'warning',
      tone: 'warning',
    },
    stage === 'in_progress' && {
      label: STAGE_LABELS[stage],
      icon: 'play-circle',
      tone: stage,
    },
    hasReached({ stage }, 'completed') && {
      label: STAGE_LABELS[stage],
      icon: 'checkmark-circle',
      tone: stage,
    },
  ];
  return flags.filter(flag => !!flag);
}

/** A job takes the colour of the first of its crew. */
function accentOf(entry: CalendarEntry, { colours, tones }: Theme): string {
  if (!entry.stage) return colours.outline;
  if (entry.unassigned) return tones.warning.solid;
  return entry.crew[0]?.colour ?? tones.neutral.solid;
}

/** For a block that holds words. */
export function faceOf(entry: CalendarEntry, theme: Theme): ViewStyle {
  const { colours, tones, dark } = theme;
  const accent = accentOf(entry, theme);
  if (!entry.stage)
    return { backgroundColor: colours.field, borderColor: colours.border };
  if (isPencilled(entry))
    return {
      backgroundColor: colours.page,
      borderColor: accent,
      borderStyle: 'dashed',
    };
  return {
    backgroundColor: entry.unassigned
      ? tones.warning.soft
      : `${accent}${dark ? '3D' : '1C'}`,
    borderColor: entry.unassigned ? accent : 'transparent',
    borderLeftColor: accent,
    borderLeftWidth: 4,
  };
}

/** For a dot or a thin bar, which is hollow while the job is only pencilled in. */
export function markOf(entry: CalendarEntry, theme: Theme): ViewStyle {
  const accent = accentOf(entry, theme);
  return isPencilled(entry)
    ? { borderWidth: 1, borderColor: accent }
    : { backgroundColor: accent };
}

const takesWholeDays = ({ start, end }: CalendarEntry, zone: string): boolean =>
  !!end && clockOf(start, zone) === MIDNIGHT && clockOf(end, zone) === MIDNIGHT;

/** An entry's hours on one of its days or, with no day, from end to end. */
export function hoursOf(
  entry: CalendarEntry,
  day: string | undefined,
  zone: string,
): string {
  const { first, last } = entry.days;
  const from = clockOf(entry.start, zone);
  const until = entry.end && clockOf(entry.end, zone);
  const whole = takesWholeDays(entry, zone);
  if (!spansDays(entry)) {
    if (whole) return 'All day';
    return until ? `${from}–${until}` : `From ${from}`;
  }
  if (!day)
    return whole
      ? `Until ${formatDay(last, 'ddd D MMM')}`
      : formatJobDates(entry, zone, 'D MMM');
  const which = entry.ongoing
    ? 'Ongoing'
    : `Day ${daysBetween(first, day) + 1} of ${daysBetween(first, last) + 1}`;
  if (day === first && !whole) return `${which} · from ${from}`;
  return day === last && until && until !== MIDNIGHT
    ? `${which} · until ${until}`
    : which;
}
