import type { Household } from './households.ts';
import type { JobPlan } from './JobStory.ts';
import type { Touch } from './touches.ts';

/** Days from today, and the time on the clock. */
export type DayAndTime = [days: number, clock: string];

/** A job that is there to show one state, whatever today's date is. */
export interface Feature extends Omit<
  JobPlan,
  'customer' | 'enquiredAt' | 'start' | 'end' | 'team'
> {
  customer: Partial<Household>;
  /** A bare number is hours from now. */
  enquired: DayAndTime | number;
  start?: DayAndTime | number;
  end?: DayAndTime | number;
  /** The crew login leads team 0. */
  team?: 0 | 1 | 2 | 'storeman';
  touches?: Touch[];
}
