import type { HouseholdItem } from '@vanbook/core/records/site';
import { householdList } from '@vanbook/core/rules/household';
import type { Reader } from '../../repositories/Reader';
import { hasEveryWord } from '../hasEveryWord';

export const householdItems = async ({
  rows,
}: Reader): Promise<HouseholdItem[]> =>
  householdList(await rows('householdItems', 'TRUE ORDER BY name'));

export const offeredItems = async (reader: Reader): Promise<HouseholdItem[]> =>
  (await householdItems(reader)).filter(item => !item.hidden);

export const itemsMatching = <Item extends { name: string }>(
  items: readonly Item[],
  typed: string,
): Item[] => items.filter(({ name }) => hasEveryWord(name, typed));
