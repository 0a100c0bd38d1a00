import type { Access, SurveyItem } from '../records/site.ts';
import { sum } from '../rules/money.ts';
import { formatVolume, totalLitres } from '../rules/volumes.ts';
import { present, type Block } from './printable.ts';
import type { Desk } from './stationery.ts';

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

export const oldestFirst = <R extends { id: string; createdAt: string }>(
  rows: readonly R[],
): R[] =>
  [...rows].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));

/** Rooms come in the order in which they were walked. */
function roomByRoom(items: readonly SurveyItem[]): SurveyItem[] {
  const counted = oldestFirst(items);
  const rooms = [...new Set(counted.map(item => item.room))];
  return rooms.flatMap(room => counted.filter(item => item.room === room));
}

/** The survey's items: for the customer with their volumes, or for the crew with a box to tick. */
export async function inventory(
  { records, business }: Desk,
  jobId: string,
  heading: 'Inventory' | 'Load list',
): Promise<Block[]> {
  const items = roomByRoom(await records.find('surveyItems', 'jobId', [jobId]));
  if (!items.length) return [];
  const volumeOf = (some: SurveyItem[]): string =>
    formatVolume(totalLitres(some), business.volumeUnit);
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
