import type { HouseholdItem } from '@vanbook/core/records/site';
import { householdList } from '@vanbook/core/rules/household';
import type { Reader } from '../repositories/Reader';
import { fold } from '../repositories/searchText';

export const householdItems = async ({
  rows,
}: Reader): Promise<HouseholdItem[]> =>
  householdList(await rows('householdItems', 'TRUE ORDER BY name'));

export const offeredItems = async (reader: Reader): Promise<HouseholdItem[]> =>
  (await householdItems(reader)).filter(item => !item.hidden);

/** Those whose name holds every word that was typed. */
export function itemsMatching<Item extends { name: string }>(
  items: readonly Item[],
  typed: string,
): Item[] {
  const words = fold(typed).split(/\s+/);
  return items.filter(({ name }) =>
    words.every(word => fold(name).includes(word)),
  );
}
