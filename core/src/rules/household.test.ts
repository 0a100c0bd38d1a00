import { expect, test } from 'vitest';
import { householdItemSchema } from '../records/site.ts';
import {
  householdList,
  kindOfRoom,
  kindsOfRoom,
  roomsToOffer,
} from './household.ts';

const list = householdList([]);

test('every built-in item can be saved as a business’s own', () => {
  expect(list.map(item => householdItemSchema.parse(item))).toEqual(list);
});

test('a change keeps its item’s place, and an addition comes last', () => {
  const changed = { ...list[1]!, name: 'Settee', litres: 1500 };
  const added = { ...changed, id: 'added', name: 'Harp' };
  expect(householdList([added, changed])).toEqual([
    list[0],
    changed,
    ...list.slice(2),
    added,
  ]);
});

test('a room is offered the items of the kind that its name holds', () => {
  const kinds = kindsOfRoom(list);
  expect(
    ['Bedroom 3', 'Main bedroom', 'Loft'].map(room => kindOfRoom(room, kinds)),
  ).toEqual(['Bedroom', 'Bedroom', undefined]);
});

test('a counted room is not offered again, but another bedroom is', () => {
  expect(
    roomsToOffer(
      ['Bedroom', 'Kitchen', 'Hall'],
      ['kitchen', 'Bedroom', 'Bedroom 2'],
    ),
  ).toEqual(['Bedroom 3', 'Hall']);
});
