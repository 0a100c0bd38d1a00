import {
  daysOf,
  monthOf,
  touches,
  weekOf,
  type Period,
} from '@vanbook/core/rules/calendar';
import { addDays, addMonths } from '@vanbook/core/rules/zones';
import type { CalendarEntry } from '../../projections/crew/calendar';

/** "team" is a week with a row for each member. */
export const VIEWS = ['day', 'week', 'team', 'month'] as const;
export type CalendarView = (typeof VIEWS)[number];

export interface ViewProps {
  /** The day in hand. */
  day: string;
  today: string;
  entries: readonly CalendarEntry[];
  onChooseDay: (day: string) => void;
  /** Goes to the day view. */
  onOpenDay: (day: string) => void;
}

/** A month is shown in whole weeks. */
export function periodShown(view: CalendarView, day: string): Period {
  if (view !== 'month') return weekOf(day);
  const { first, last } = monthOf(day);
  return { first: weekOf(first).first, last: weekOf(last).last };
}

export function turnPage(
  view: CalendarView,
  day: string,
  pages: number,
): string {
  if (view === 'day') return addDays(day, pages);
  return view === 'month'
    ? addMonths(monthOf(day).first, pages)
    : addDays(weekOf(day).first, pages * 7);
}

export const weeksOfMonth = (day: string): Period[] =>
  daysOf(periodShown('month', day))
    .filter((_, index) => index % 7 === 0)
    .map(weekOf);

export const inSameMonth = (a: string, b: string): boolean =>
  a.slice(0, 7) === b.slice(0, 7);

export const entriesOn = (
  entries: readonly CalendarEntry[],
  day: string,
): CalendarEntry[] =>
  entries.filter(entry => touches(entry.days, { first: day, last: day }));

export const spansDays = ({ days }: CalendarEntry): boolean =>
  days.first !== days.last;

export const isJob = (entry: CalendarEntry): boolean => !!entry.stage;
