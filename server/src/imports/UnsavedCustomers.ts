import { crc32 } from 'node:zlib';
import { getOrMake } from '@vanbook/core/engine/source';
import type { Customer } from '@vanbook/core/records/customers';
import { keysOf, rowsIn } from './chunks.ts';
import type { CustomerRow } from './readCustomer.ts';

export type Entry = Omit<CustomerRow, 'exact'> & Pick<Customer, 'createdAt'>;

const SLOTS = 4_000_000;
const slotOf = (key: string): number => crc32(key) % SLOTS;

/** A preview saves nothing, so this holds what its earlier chunks would have saved, as far as a later one could need it. */
export class UnsavedCustomers {
  private readonly byKey = new Map<string, Set<Entry>>();
  /** How many rows have each key. Keys that share a slot only make it hold a customer too many. */
  private readonly counts = new Uint8ClampedArray(SLOTS);

  static async for(chunks: readonly Uint8Array[]): Promise<UnsavedCustomers> {
    const unsaved = new UnsavedCustomers();
    for (const chunk of chunks) {
      for (const key of rowsIn(chunk).flatMap(keysOf))
        unsaved.counts[slotOf(key)] = unsaved.countOf(key) + 1;
      await new Promise(setImmediate);
    }
    return unsaved;
  }

  added(entry: Entry): void {
    if (keysOf(entry).some(key => this.countOf(key) > 1)) this.changed(entry);
  }

  changed(entry: Entry): void {
    for (const key of keysOf(entry))
      getOrMake(this.byKey, key, () => new Set<Entry>()).add(entry);
  }

  withAnyOf(keys: readonly string[]): Entry[] {
    return keys.flatMap(key => [...(this.byKey.get(key) ?? [])]);
  }

  private countOf(key: string): number {
    return this.counts[slotOf(key)] ?? 0;
  }
}
