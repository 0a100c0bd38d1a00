import type { Access, SurveyItem } from '../records/site.ts';
import { sum } from '../rules/money.ts';
import {
  formatVolume,
  totalLitres,
  type VolumeUnit,
} from '../rules/volumes.ts';
import { present, type Block } from './printable.ts';

/** "Floor 3, no lift. Parking: loading bay". */
export function formatAccess(access: Access | null | undefined): string {
  if (!access) return '';
  const { floor, lift, parking } = access;
  const storey = floor < 0 ? `Basement ${-floor}` : `Floor ${floor}`;
  return present([
    floor ? `${storey}, ${lift ? 'lift' : 'no lift'}` : 'Ground floor',
    parking && `Parking: ${parking}`,
  ]).join('. ');
}

type Item = Omit<SurveyItem, 'id' | 'jobId' | 'createdAt' | 'loaded'> & {
  loaded?: boolean;
};

/** The survey's items. The crew's list has a box to tick for each. */
export function inventory(
  heading: 'Inventory' | 'Load list',
  items: Item[],
  unit: VolumeUnit,
): Block[] {
  if (!items.length) return [];
  const volumeOf = (some: Item[]): string =>
    formatVolume(totalLitres(some), unit);
  const count = sum(items.map(item => item.count));
  const ticked = heading === 'Load list';
  return [
    {
      type: 'heading',
      text: heading,
      aside: `${count} ${count === 1 ? 'item' : 'items'} · ${volumeOf(items)}`,
    },
    {
      type: 'table',
      columns: [
        { heading: 'Item' },
        { heading: 'Room', minor: true },
        { heading: 'Care', minor: true },
        { heading: 'Qty', numeric: true },
        { heading: 'Volume', numeric: true },
        ...(ticked ? [{ heading: 'Loaded', numeric: true }] : []),
      ],
      rows: items.map(item => [
        item.name,
        item.room,
        present([
          item.fragile && 'Fragile',
          item.dismantle && 'Dismantle',
        ]).join(', '),
        String(item.count),
        volumeOf([item]),
        ...(ticked ? [item.loaded ? '✓' : '□'] : []),
      ]),
    },
  ];
}
