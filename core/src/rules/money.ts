import { currencySymbol, minorDigits } from './currencies.ts';

export interface PricedLine {
  qty: string;
  unitPriceCents: number;
  taxable: boolean;
}

export interface Totals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

export const sum = (amounts: readonly number[]): number =>
  amounts.reduce((total, amount) => total + amount, 0);

/** cents × decimal ÷ divisor, exactly, with halves rounded away from zero. The decimal has up to three places. */
function scale(cents: number, decimal: string, divisor: number): number {
  const [whole, fraction = ''] = decimal.split('.');
  const product = BigInt(cents) * BigInt(whole + fraction.padEnd(3, '0'));
  const half = BigInt(divisor * (product < 0 ? -500 : 500));
  return Number((product + half) / BigInt(divisor * 1000));
}

export const lineTotal = (line: Omit<PricedLine, 'taxable'>): number =>
  scale(line.unitPriceCents, line.qty, 1);

export const percentOf = (cents: number, pct: string): number =>
  scale(cents, pct, 100);

export function totalsOf(
  lines: readonly PricedLine[],
  taxRatePct: string,
): Totals {
  const subtotalCents = sum(lines.map(lineTotal));
  const taxed = sum(lines.filter(line => line.taxable).map(lineTotal));
  const taxCents = percentOf(taxed, taxRatePct);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** "1250.50": for a field or a spreadsheet. */
export function plainAmount(cents: number, currency: string): string {
  const places = minorDigits(currency);
  const digits = String(Math.abs(cents)).padStart(places + 1, '0');
  const amount = places
    ? `${digits.slice(0, -places)}.${digits.slice(-places)}`
    : digits;
  return cents < 0 ? `-${amount}` : amount;
}

/** "$1,250.50". Built without Intl, so that every engine and locale gives the same. */
export function formatMoney(cents: number, currency: string): string {
  const amount = plainAmount(Math.abs(cents), currency).replace(/^\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return `${cents < 0 ? '-' : ''}${currencySymbol(currency)}${amount}`;
}

export const isTaxed = (taxRatePct: string): boolean => Number(taxRatePct) > 0;
