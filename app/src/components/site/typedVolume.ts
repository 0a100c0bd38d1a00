import {
  formatVolume,
  litresOf,
  type VolumeUnit,
} from '@vanbook/core/rules/volumes';
import { z } from 'zod';

/** Turns a volume typed in the business's unit into litres. */
export const typedVolume = (
  unit: VolumeUnit,
  mostLitres: number,
): z.ZodType<number, string> =>
  z
    .string('Enter a volume.')
    .transform(typed => litresOf(typed, unit))
    .refine(litres => litres >= 0, 'A volume cannot be below zero.')
    .refine(
      litres => litres <= mostLitres,
      `Enter no more than ${formatVolume(mostLitres, unit)}.`,
    );
