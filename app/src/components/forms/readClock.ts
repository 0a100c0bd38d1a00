import type { Reading } from '@vanbook/core/rules/typedNumbers';

const CLOCK = /^(\d{1,2}?)(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i;
const UNREADABLE = { problem: 'Enter a time like 9:30, 14:00 or 2pm.' };

/** HH:mm, from a time as people type it: "9", "930", "9:30pm". Without am or pm it is the 24-hour clock. */
export function readClock(typed: string): Reading<string> {
  const [, digits, minutes = '00', half] = CLOCK.exec(typed.trim()) ?? [];
  if (!digits) return UNREADABLE;
  let hour = Number(digits);
  if (half) {
    if (hour < 1 || hour > 12) return UNREADABLE;
    hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  }
  return hour > 23
    ? UNREADABLE
    : { value: `${String(hour).padStart(2, '0')}:${minutes}` };
}
