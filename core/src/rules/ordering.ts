/** Rows made at the same instant go by id, so every device agrees. */
export const oldestFirst = <R extends { id: string; createdAt: string }>(
  rows: readonly R[],
): R[] =>
  [...rows].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
