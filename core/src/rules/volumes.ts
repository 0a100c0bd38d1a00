// Volumes are kept in whole litres, so that totals are exact in either unit.
import type { Business } from '../records/business.ts';
import type { SurveyItem } from '../records/site.ts';
import type { Vehicle } from '../records/team.ts';
import { sum } from './money.ts';

export type VolumeUnit = Business['volumeUnit'];

const LITRES_PER: Record<VolumeUnit, number> = { m3: 1000, ft3: 28.316846592 };
const DECIMALS: Record<VolumeUnit, number> = { m3: 2, ft3: 1 };

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = {
  m3: 'm³',
  ft3: 'ft³',
};

export const litresOf = (decimal: string, unit: VolumeUnit): number =>
  Math.round(Number(decimal) * LITRES_PER[unit]);

/** "12.5": for a field. */
export function volumeIn(litres: number, unit: VolumeUnit): string {
  const steps = 10 ** DECIMALS[unit];
  return String(Math.round((litres * steps) / LITRES_PER[unit]) / steps);
}

/** "12.5 m³". */
export const formatVolume = (litres: number, unit: VolumeUnit): string =>
  `${volumeIn(litres, unit)} ${VOLUME_UNIT_LABELS[unit]}`;

export const totalLitres = (
  items: readonly Pick<SurveyItem, 'litres' | 'count'>[],
): number => sum(items.map(item => item.litres * item.count));

/** What the trucks hold together. Unknown when there are none, or one has no capacity set. */
export function capacityLitres(
  vehicles: readonly Pick<Vehicle, 'capacityM3'>[],
): number | undefined {
  const known = vehicles.flatMap(vehicle => vehicle.capacityM3 ?? []);
  return known.length && known.length === vehicles.length
    ? sum(known.map(capacity => litresOf(capacity, 'm3')))
    : undefined;
}
