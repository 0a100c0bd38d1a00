import { getOrMake } from '../engine/source.ts';

/** Gives the rows whose field has a value, in their order. */
export function groupedBy<R, K extends keyof R>(
  rows: readonly R[],
  field: K,
): (value: R[K] | null) => R[] {
  const groups = new Map<R[K] | null, R[]>();
  for (const row of rows)
    getOrMake(groups, row[field], (): R[] => []).push(row);
  return value => groups.get(value) ?? [];
}
