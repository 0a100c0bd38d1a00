import { linesSchema } from '@vanbook/core/operations/steps/lineSteps';
import { lineSchema, type Line } from '@vanbook/core/records/billing';
import type { PricedLine } from '@vanbook/core/rules/money';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { newId } from '../../usecases/edit';
import type { AppForm } from '../forms';

/** A line while it is being typed. */
export interface TypedLine extends Omit<Line, 'qty' | 'unitPriceCents'> {
  qty: string | null;
  unitPriceCents: number | null;
}

type WithLines = { items: TypedLine[] };
export type LinesForm = AppForm<WithLines>;

export const isBlank = (line: TypedLine): boolean =>
  !line.description.trim() && line.unitPriceCents === null;

/** Lines that were left blank are dropped, but only after the check, so that each fault keeps its line. */
export const typedLinesSchema = z
  .array(
    z
      .custom<TypedLine>()
      .transform((line): unknown => (isBlank(line) ? null : line))
      .pipe(lineSchema.nullable()),
  )
  .transform((lines): unknown => lines.filter(Boolean))
  .pipe(linesSchema.min(1, 'Add a line first.'));

export const newLine = (from: Partial<Line> = {}): TypedLine => ({
  description: '',
  qty: '1',
  unitPriceCents: null,
  taxable: true,
  hourly: false,
  ...from,
  id: newId(),
});

/** A number that is not there yet counts as nothing. */
export const pricedSoFar = ({
  qty,
  unitPriceCents,
  taxable,
}: TypedLine): PricedLine => ({
  qty: qty ?? '0',
  unitPriceCents: unitPriceCents ?? 0,
  taxable,
});

/** The part of a larger form that holds its lines. */
export const linesFormOf = <In extends WithLines, Out>(
  form: AppForm<In, Out>,
): LinesForm => form as unknown as LinesForm;

export const usePricedLines = ({ control }: LinesForm): PricedLine[] =>
  useWatch({ control, name: 'items' }).map(pricedSoFar);
