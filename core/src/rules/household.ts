import { deriveId } from '../engine/deriveId.ts';
import type { HouseholdItem } from '../records/site.ts';
import { BOXES, BUILT_IN_HOUSEHOLD } from './builtInHousehold.ts';

const BEDROOM = 'Bedroom';

const BUILT_IN: HouseholdItem[] = Object.entries(BUILT_IN_HOUSEHOLD).flatMap(
  ([room, items]) =>
    Object.entries(items).map(([name, litres]) => ({
      id: deriveId('household item', room, name),
      room,
      name,
      litres,
      hidden: false,
    })),
);

/** A survey tells neither rooms nor items apart by their capitals. */
export const sameName = (a: string, b: string): boolean =>
  a.toLowerCase() === b.toLowerCase();

/** The built-in list with a business's changes, then its additions. Hidden items are among them. */
export const householdList = (
  own: readonly HouseholdItem[],
): HouseholdItem[] => [
  ...new Map([...BUILT_IN, ...own].map(item => [item.id, item])).values(),
];

export const roomsOf = (items: readonly { room: string }[]): string[] => [
  ...new Set(items.map(item => item.room)),
];

export const kindsOfRoom = (list: readonly HouseholdItem[]): string[] =>
  roomsOf(list).filter(room => room !== BOXES);

/** "Bedroom 2" and "Main bedroom" are both offered a bedroom's items. */
export const kindOfRoom = (
  room: string,
  kinds: readonly string[],
): string | undefined =>
  kinds.find(kind => sameName(kind, room)) ??
  kinds.find(kind => room.toLowerCase().includes(kind.toLowerCase()));

/** The rooms that have not been counted yet. There is always another bedroom. */
export function roomsToOffer(
  kinds: readonly string[],
  counted: readonly string[],
): string[] {
  const isCounted = (room: string): boolean =>
    counted.some(other => sameName(other, room));
  let bedroom = BEDROOM;
  for (let number = 2; isCounted(bedroom); number++)
    bedroom = `${BEDROOM} ${number}`;
  return kinds
    .map(kind => (kind === BEDROOM ? bedroom : kind))
    .filter(room => !isCounted(room));
}
