import type { Package, PriceItem } from '@vanbook/core/records/billing';
import type { Reader } from '../../repositories/Reader';

export async function priceList({
  rows,
}: Reader): Promise<{ prices: PriceItem[]; packages: Package[] }> {
  const [prices, packages] = await Promise.all([
    rows('priceItems', 'TRUE ORDER BY description COLLATE NOCASE'),
    rows('packages', 'TRUE ORDER BY name COLLATE NOCASE'),
  ]);
  return { prices, packages };
}
