import { z } from 'zod';
import { differIn } from '../../engine/changes.ts';
import type { Context } from '../../engine/defineOperation.ts';
import { Refusal, refuse } from '../../engine/Refusal.ts';
import type { RecordSource } from '../../engine/source.ts';
import {
  lineSchema,
  type Invoice,
  type Line,
  type LineItem,
  type Quote,
} from '../../records/billing.ts';
import * as field from '../../records/fields.ts';
import { LIMITS } from '../../rules/limits.ts';
import { lineTotal, totalsOf, type Totals } from '../../rules/money.ts';

type Parent = Pick<LineItem, 'parentType' | 'parentId'>;

const CONTENTS = [
  'description',
  'qty',
  'unitPriceCents',
  'taxable',
  'hourly',
  'sort',
] as const;

export const linesSchema = z.array(lineSchema).max(LIMITS.lines);

/** A quote or invoice, with the revision of it that the person saw. */
export const seenSchema = z.object({
  id: field.id,
  revision: z.int().optional(),
});

export function requireUnchanged(
  noun: LineItem['parentType'],
  row: Quote | Invoice,
  seen: number | undefined,
): void {
  if (seen !== undefined && seen !== row.revision) {
    throw new Refusal(409, {
      code: 'stale_revision',
      message: `Someone changed this ${noun} after you opened it. Check it, then try again.`,
    });
  }
}

export async function linesOf(
  source: RecordSource,
  parentType: LineItem['parentType'],
  parentId: string,
): Promise<LineItem[]> {
  const lines = await source.find('lineItems', 'parentId', [parentId]);
  return lines
    .filter(line => line.parentType === parentType)
    .sort((a, b) => a.sort - b.sort);
}

export function requireTotals(
  lines: readonly Line[],
  taxRatePct: string,
): Totals {
  const totals = totalsOf(lines, taxRatePct);
  const amounts = [...lines.map(lineTotal), totals.totalCents];
  if (amounts.some(cents => Math.abs(cents) > LIMITS.cents)) {
    throw refuse('too_large', 'That total is too large.', 'items');
  }
  if (totals.totalCents < 0) {
    throw refuse('negative_total', 'The total cannot be below zero.', 'items');
  }
  return totals;
}

/** Says whether anything changed. */
export async function replaceLines(
  { records }: Context,
  parent: Parent,
  lines: readonly Line[],
): Promise<boolean> {
  const old = await linesOf(records, parent.parentType, parent.parentId);
  const left = new Map(old.map(line => [line.id, line]));
  const ids = lines.map(line => line.id);
  const taken = await records.find(
    'lineItems',
    'id',
    ids.filter(id => !left.has(id)),
  );
  if (taken.length || new Set(ids).size < ids.length) {
    throw refuse('line_id_taken', 'Each line needs an id of its own.', 'items');
  }

  let changed = false;
  for (const [sort, line] of lines.entries()) {
    const before = left.get(line.id);
    const after = { ...line, ...parent, sort };
    left.delete(line.id);
    if (differIn(CONTENTS, before, after)) {
      records.put('lineItems', before, after);
      changed = true;
    }
  }
  records.remove('lineItems', [...left.values()]);
  return changed || left.size > 0;
}

/** Deletes a quote or invoice with its lines. Its number stays on record. */
export async function removePriced(
  { records, actor, at }: Context,
  table: 'quotes' | 'invoices',
  row: Quote | Invoice,
): Promise<void> {
  const parentType = table === 'quotes' ? 'quote' : 'invoice';
  records.remove('lineItems', await linesOf(records, parentType, row.id));
  records.remove(table, [row]);
  if (row.number) {
    records.put('retiredNumbers', await records.get('retiredNumbers', row.id), {
      id: row.id,
      parentType,
      number: row.number,
      actorName: actor.name,
      createdAt: at,
    });
  }
}
