import { expect, test } from 'vitest';
import { listed } from './listed.ts';

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben'], 'Ana and Ben'],
  [['Ana', 'Ben', 'Cal'], 'Ana, Ben and Cal'],
])('%j reads "%s"', (names, words) => {
  expect(listed(names)).toBe(words);
});
