import type { SurveyItem } from '@vanbook/core/records/site';
import { sum } from '@vanbook/core/rules/money';
import {
  formatVolume,
  totalLitres,
  type VolumeUnit,
} from '@vanbook/core/rules/volumes';
import { counted } from '../ui';

export const piecesIn = (items: readonly SurveyItem[]): number =>
  sum(items.map(item => item.count));

export const piecesLoaded = (items: readonly SurveyItem[]): number =>
  piecesIn(items.filter(item => item.loaded));

/** "12 items · 4.5 m³". */
export const loadSize = (
  items: readonly SurveyItem[],
  unit: VolumeUnit,
): string =>
  `${counted(piecesIn(items), 'item')} · ${formatVolume(totalLitres(items), unit)}`;

export const loadProgress = (items: readonly SurveyItem[]): string =>
  `${piecesLoaded(items)} of ${piecesIn(items)} loaded`;

/** "6 × Dining chair". */
export const itemWithCount = ({ count, name }: SurveyItem): string =>
  count > 1 ? `${count} × ${name}` : name;
