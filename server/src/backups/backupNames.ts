import { addDays, weekdayOf } from '@vanbook/core/rules/zones';

export type Occasion = 'daily' | 'manual' | 'before-upgrade' | 'before-restore';

const NAME = /^vanbook-(\d{4}-\d\d-\d\d)T[\d.-]+Z-([a-z-]+)\.backup$/;

/** Names sort by time. */
export const backupName = (madeAt: string, occasion: Occasion): string =>
  `vanbook-${madeAt.replaceAll(':', '-')}-${occasion}.backup`;

export const isBackupName = (name: string): boolean => NAME.test(name);

export const dayOfBackup = (name: string): string => NAME.exec(name)?.[1] ?? '';

/** Each keeps the newest backup in so many periods. Only periods that have one count, so downtime costs none. */
const KEPT: { periods: number; periodOf(day: string, name: string): string }[] =
  [
    { periods: 5, periodOf: (_day, name) => name },
    { periods: 14, periodOf: day => day },
    { periods: 8, periodOf: day => addDays(day, -weekdayOf(day)) },
    { periods: 12, periodOf: day => day.slice(0, 7) },
  ];

/** Those of one occasion that are no longer needed. */
export function surplusBackups(
  names: readonly string[],
  occasion: Occasion,
): string[] {
  const newestFirst = names
    .filter(name => NAME.exec(name)?.[2] === occasion)
    .sort()
    .reverse();
  const kept = KEPT.flatMap(({ periods, periodOf }) => {
    const periodsOfEach = newestFirst.map(name =>
      periodOf(dayOfBackup(name), name),
    );
    return newestFirst
      .filter(
        (_name, index) => periodsOfEach[index] !== periodsOfEach[index - 1],
      )
      .slice(0, periods);
  });
  return newestFirst.filter(name => !kept.includes(name));
}
