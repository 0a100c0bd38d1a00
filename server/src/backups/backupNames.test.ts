import { addDays } from '@vanbook/core/rules/zones';
import { expect, test } from 'vitest';
import { backupName, surplusBackups } from './backupNames.ts';

const daily = (day: string) => backupName(`${day}T02:00:00.000Z`, 'daily');

function afterDays(count: number) {
  let names: string[] = [];
  for (let day = 0; day < count; day++) {
    names.push(daily(addDays('2026-01-01', day)));
    const surplus = surplusBackups(names, 'daily');
    names = names.filter(name => !surplus.includes(name));
  }
  return names;
}

test('two years of backups thin to 14 days, 8 weeks and 12 months', () => {
  const months =
    '01-31 02-28 03-31 04-30 05-31 06-30 07-31 08-31 09-30 10-31 11-30';
  const sundays = '11-14 11-21 11-28 12-05 12-12';
  const days = Array.from({ length: 14 }, (_, back) => `12-${31 - back}`);
  expect(afterDays(730)).toEqual(
    [...`${months} ${sundays}`.split(' '), ...days]
      .sort()
      .map(day => daily(`2027-${day}`)),
  );
});

test('years of downtime cost no backups', () => {
  expect(
    surplusBackups([...afterDays(10), daily('2031-01-01')], 'daily'),
  ).toEqual([]);
});

test('other occasions and other files are left alone', () => {
  const manual = [1, 2, 3, 4, 5, 6].map(hour =>
    backupName(`2026-01-03T0${hour}:00:00.000Z`, 'manual'),
  );
  expect(
    surplusBackups(
      [...afterDays(5), ...manual, 'keep-me.backup', 'photos'],
      'manual',
    ),
  ).toEqual([manual[0]]);
});
