const PREFIXES = { quotes: 'Q', invoices: 'INV' };

/** "Q-0042", "INV-0042". */
export const paperNumber = (
  table: keyof typeof PREFIXES,
  count: number,
): string => `${PREFIXES[table]}-${String(count).padStart(4, '0')}`;
