// Lengths are in points.
import type { Printable } from './printable.ts';

const SIDES = { A4: [595, 842], LETTER: [612, 792] } as const;

export const PAGE_MARGIN = 44;

export function pageSizeOf({ paper, landscape }: Printable): {
  width: number;
  height: number;
} {
  const [short, long] = SIDES[paper];
  return landscape
    ? { width: long, height: short }
    : { width: short, height: long };
}

export const typeSizeOf = ({ landscape }: Printable): number =>
  landscape ? 8 : 9.5;
