import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

dayjs.extend(customParseFormat);

const UNAMBIGUOUS = ['YYYY M D', 'D MMM YYYY', 'MMM D YYYY'];
const DAY_FIRST = ['D M YYYY', 'D M YY'];
const MONTH_FIRST = ['M D YYYY', 'M D YY'];

/** Everywhere else, the day comes first. */
const NUMERIC_ORDERS: Record<string, string[]> = {
  US: MONTH_FIRST,
  CA: [...DAY_FIRST, ...MONTH_FIRST],
  PH: [...DAY_FIRST, ...MONTH_FIRST],
};

/** The day that someone in the country means by "10/3/27" or "Wed 10th March 2027", if it can only mean one. */
export function readDay(typed: string, country: string): string | undefined {
  const words = typed
    .toLowerCase()
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(the|of)\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter(Boolean)
    .map(word =>
      /^\d+$/.test(word)
        ? Number(word)
        : word.charAt(0).toUpperCase() + word.slice(1, 3),
    )
    .join(' ');
  const [day, ...others] = [
    ...UNAMBIGUOUS,
    ...(NUMERIC_ORDERS[country] ?? DAY_FIRST),
  ]
    .map(format => dayjs(words, format, true))
    .filter(reading => reading.isValid())
    .map(reading => reading.format('YYYY-MM-DD'));
  return others.every(other => other === day) ? day : undefined;
}
