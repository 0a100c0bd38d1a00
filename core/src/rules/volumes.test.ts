import { expect, test } from 'vitest';
import {
  capacityLitres,
  formatVolume,
  litresOf,
  totalLitres,
} from './volumes.ts';

test('a total reads in either unit', () => {
  const litres = totalLitres([
    { litres: 100, count: 20 },
    { litres: 2500, count: 4 },
  ]);
  expect([formatVolume(litres, 'm3'), formatVolume(litres, 'ft3')]).toEqual([
    '12 m³',
    '423.8 ft³',
  ]);
  expect(formatVolume(litresOf('35', 'ft3'), 'ft3')).toBe('35 ft³');
});

test("trucks' capacity is known only when each has one", () => {
  expect(capacityLitres([{ capacityM3: '17' }, { capacityM3: '4.35' }])).toBe(
    21_350,
  );
  expect(
    capacityLitres([{ capacityM3: '17' }, { capacityM3: null }]),
  ).toBeUndefined();
  expect(capacityLitres([])).toBeUndefined();
});
