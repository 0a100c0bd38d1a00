import type { Package, PriceItem } from '@vanbook/core/records/billing';

const LINES_NAMED = 3;

export const priceWords = (
  price: PriceItem,
  money: (cents: number) => string,
): string => `${money(price.unitPriceCents)}${price.hourly ? ' an hour' : ''}`;

export function packageContents(items: Package['items']): string {
  const named = items
    .slice(0, LINES_NAMED)
    .map(item => item.description)
    .join(' · ');
  return items.length > LINES_NAMED
    ? `${named} · ${items.length - LINES_NAMED} more`
    : named;
}
