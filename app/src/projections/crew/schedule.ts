import { daysCovered } from '@vanbook/core/rules/calendar';
import { dayName, nearDayName } from '@vanbook/core/rules/dayWords';
import { addDays, dayOf, later, startOfDay } from '@vanbook/core/rules/zones';
import type { Reader } from '../../repositories/Reader';
import { ASSIGNED_TO, OPEN_JOB } from '../conditions';
import { jobCards, type JobSummary } from '../jobs/jobCards';

export interface ScheduleEntry {
  /** "Today", "Friday 12 March" or another heading. */
  group: string;
  card: JobSummary;
  /** A later day of a job that is listed above. */
  continued?: boolean;
  /** Its time has come, so it offers Start or Complete. */
  due?: boolean;
}

const RECENT_DAYS = 7;

/** A member's jobs on every day that they cover from today on, then those that are undated, missed or lately done. */
export async function schedule(
  reader: Reader,
  memberId: string,
  today: string,
  zone: string,
): Promise<ScheduleEntry[]> {
  const recently = startOfDay(addDays(today, -RECENT_DAYS), zone);
  const cards = await jobCards(
    reader,
    `rowid IN (
      SELECT rowid FROM jobs WHERE ${OPEN_JOB}
      UNION ALL SELECT rowid FROM jobs WHERE lost = 0 AND stage IN ('completed', 'invoiced') AND updatedAt > ? AND completedAt > ?)
    AND ${ASSIGNED_TO}
    ORDER BY completedAt IS NOT NULL, completedAt DESC, start`,
    [recently, recently, memberId],
  );

  const byDay: Record<string, ScheduleEntry[]> = {};
  const others: Record<string, ScheduleEntry[]> = {
    'Not started': [],
    'No date yet': [],
    'Done lately': [],
  };
  const onDay = (day: string, entry: Omit<ScheduleEntry, 'group'>): void => {
    (byDay[day] ??= []).push({
      ...entry,
      group: nearDayName(day, today) ?? dayName(day),
    });
  };
  const apart = (group: string, card: JobSummary): void => {
    others[group]?.push({ group, card });
  };

  for (const card of cards) {
    const { job } = card;
    const covered = daysCovered(job, zone, today);
    const running = job.stage === 'in_progress';
    if (job.completedAt) {
      if (dayOf(job.completedAt, zone) === today) onDay(today, { card });
      else apart('Done lately', card);
    } else if (!covered) {
      apart('No date yet', card);
    } else if (covered.last < today && !running) {
      apart('Not started', card);
    } else {
      const first = running ? today : later(covered.first, today);
      onDay(first, { card, due: first === today });
      for (
        let day = later(addDays(first, 1), covered.first);
        day <= covered.last;
        day = addDays(day, 1)
      ) {
        onDay(day, { card, continued: true });
      }
    }
  }
  const days = Object.keys(byDay).sort();
  return [
    ...days.flatMap(day => byDay[day] ?? []),
    ...Object.values(others).flat(),
  ];
}
