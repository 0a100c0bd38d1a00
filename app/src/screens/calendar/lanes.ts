import { touches, type Period } from '@vanbook/core/rules/calendar';
import { daysBetween, earlier, later } from '@vanbook/core/rules/zones';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { spansDays } from './days';

/** Minutes of a day or days of a week, up to but not including `to`. */
interface Stretch {
  from: number;
  to: number;
}

interface Placing {
  lane: number;
  /** How many lanes it and its neighbours need. */
  lanes: number;
}

/** Puts things side by side, each in the first lane that is clear. */
export function inLanes<T extends Stretch>(
  items: readonly T[],
): (T & Placing)[] {
  const clusters: { ends: number[]; placed: (T & { lane: number })[] }[] = [];
  for (const item of [...items].sort(
    (a, b) => a.from - b.from || b.to - a.to,
  )) {
    let cluster = clusters.at(-1);
    if (!cluster || cluster.ends.every(end => end <= item.from)) {
      cluster = { ends: [], placed: [] };
      clusters.push(cluster);
    }
    const clear = cluster.ends.findIndex(end => end <= item.from);
    const lane = clear < 0 ? cluster.ends.length : clear;
    cluster.ends[lane] = item.to;
    cluster.placed.push({ ...item, lane });
  }
  return clusters.flatMap(({ ends, placed }) =>
    placed.map(item => ({ ...item, lanes: ends.length })),
  );
}

interface Bar {
  entry: CalendarEntry;
  /** Places it in its row, after the bar before it. */
  box: { marginLeft: `${number}%`; width: `${number}%` };
}

/** What lasts more than a day, as rows of bars across a week. */
export function barRows(
  entries: readonly CalendarEntry[],
  week: Period,
): Bar[][] {
  const bars = inLanes(
    entries
      .filter(entry => spansDays(entry) && touches(entry.days, week))
      .map(entry => ({
        entry,
        from: daysBetween(week.first, later(entry.days.first, week.first)),
        to: daysBetween(week.first, earlier(entry.days.last, week.last)) + 1,
      })),
  );
  const share = (days: number): `${number}%` => `${(100 * days) / 7}%`;
  return Array.from(
    { length: Math.max(0, ...bars.map(bar => bar.lanes)) },
    (_, lane) =>
      bars
        .filter(bar => bar.lane === lane)
        .map(({ entry, from, to }, index, row) => ({
          entry,
          box: {
            marginLeft: share(from - (row[index - 1]?.to ?? 0)),
            width: share(to - from),
          },
        })),
  );
}
