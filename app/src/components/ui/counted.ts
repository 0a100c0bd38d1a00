const GROUPED = new Intl.NumberFormat('en');

/** "1 job", "1,300 jobs". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${GROUPED.format(count)} ${count === 1 ? one : many}`;
