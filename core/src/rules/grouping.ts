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

/** An id that has no row is left out. */
export const inOrderOf = <R extends { id: string }>(
  ids: readonly string[],
  rows: readonly R[],
): R[] => ids.flatMap(groupedBy(rows, 'id'));
