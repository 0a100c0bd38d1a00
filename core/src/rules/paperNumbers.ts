const PREFIXES = { quotes: 'Q', invoices: 'INV' };

/** "Q-0042", "INV-0042". */
export const paperNumber = (
  table: keyof typeof PREFIXES,
  count: number,
): string => `${PREFIXES[table]}-${String(count).padStart(4, '0')}`;

/** Its place in the sequence. One that has no number yet has none. */
export const serialOf = (number: string | null): number =>
  Number(number?.replace(/\D/g, '') ?? 0);
