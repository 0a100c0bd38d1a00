import { isDeepStrictEqual } from 'node:util';
import { getOrMake, type RecordSource } from '@vanbook/core/engine/source';
import { validate } from '@vanbook/core/engine/validate';
import { combineDetails } from '@vanbook/core/rules/customerDetails';
import { customerSchema } from '@vanbook/core/records/customers';
import { matchCustomer } from '@vanbook/core/rules/matching';
import { keysOf } from './chunks.ts';
import { bare } from './headings.ts';
import type { CustomerRow } from './readCustomer.ts';
import { newAddresses, type ReadAddress } from './typedAddresses.ts';
import type { Entry, UnsavedCustomers } from './UnsavedCustomers.ts';

/** What one row comes to. */
export interface Placing {
  outcome: 'added' | 'updated' | 'unchanged';
  customerId: string;
  /** The name of the customer whom it matched. */
  matches?: string;
  /** What that customer's details become, if they change. */
  details?: ReturnType<typeof combineDetails>;
  addresses: ReadAddress[];
}

const growingDetails = customerSchema.pick({ tags: true, notes: true });

/** The customers that some rows could match, with what the rows so far would add. It saves nothing itself. */
export class AddressBook {
  private readonly byId = new Map<string, Entry>();
  private readonly byContact = new Map<string, Set<Entry>>();
  private readonly mergedInto = new Map<string, string>();

  constructor(
    private readonly country: string,
    private readonly now: string,
    /** Customers whom an export lists under their own ids, and who stay apart even if they share a phone. */
    private readonly listedApart: Set<string>,
    private readonly unsaved?: UnsavedCustomers,
  ) {}

  async load(
    source: RecordSource,
    rows: readonly CustomerRow[],
  ): Promise<void> {
    const ids = rows.map(({ id }) => id);
    for (let asked = [...ids]; asked.length; ids.push(...asked)) {
      const merges = await source.find('customerMerges', 'id', asked);
      for (const { id, intoId } of merges) this.mergedInto.set(id, intoId);
      asked = merges.map(({ intoId }) => intoId);
    }
    const found = [await source.find('customers', 'id', ids)];
    for (const key of ['email', 'phoneKey'] as const) {
      const values = rows.map(row => row[key]).filter(Boolean);
      found.push(await source.find('customers', key, values));
    }
    const keys = [...rows, ...found.flat()].flatMap(keysOf);
    for (const entry of this.unsaved?.withAnyOf(keys) ?? []) this.enter(entry);
    const fresh: string[] = [];
    for (const customer of found.flat()) {
      if (this.byId.has(customer.id)) continue;
      this.enter({ addresses: [], ...customer });
      fresh.push(customer.id);
    }
    for (const address of await source.find('addresses', 'customerId', fresh))
      this.byId.get(address.customerId)?.addresses.push(address);
  }

  /** Throws a `Refusal` when the customer whom the row matches has no room for it. */
  place(row: CustomerRow): Placing {
    const { id, exact, addresses } = row;
    if (exact) this.listedApart.add(id);
    const same = this.withId(id);
    const alike = [row.email, row.phoneKey]
      .flatMap(key => [...(this.byContact.get(key) ?? [])])
      .filter(entry => !exact || !this.listedApart.has(entry.id));
    const match = same ?? matchCustomer(alike, row);
    if (!match) {
      const entry = { createdAt: this.now, ...row, addresses: [...addresses] };
      this.enter(entry);
      this.unsaved?.added(entry);
      return { outcome: 'added', customerId: id, addresses };
    }
    // This very row made the customer, so whatever now differs in those details was corrected since.
    const offered =
      same && !exact
        ? {
            ...row,
            name: same.name,
            phone: '',
            email: '',
            addresses: addresses.slice(1),
          }
        : row;
    const placing = this.compare(match, offered);
    if (placing.outcome === 'unchanged') return placing;
    // A row that joined someone by phone stays there, though a later row has brought its email.
    const settled = (same ? [] : alike)
      .filter(entry => entry !== match)
      .map(entry => this.compare(entry, row))
      .find(({ outcome }) => outcome === 'unchanged');
    if (settled) return settled;

    if (placing.details) validate(growingDetails, placing.details);
    if (!match.phone && offered.phone) match.phoneKey = row.phoneKey;
    match.addresses.push(...placing.addresses);
    this.enter(Object.assign(match, placing.details));
    this.unsaved?.changed(match);
    return placing;
  }

  private compare(entry: Entry, row: CustomerRow): Placing {
    const { phone, email, tags, notes } = entry;
    const details = combineDetails(
      entry,
      {
        ...row,
        name: bare(row.name) === bare(entry.name) ? '' : row.name,
        phone: phone && row.phoneKey === entry.phoneKey ? '' : row.phone,
      },
      this.country,
    );
    const differs = !isDeepStrictEqual(details, { phone, email, tags, notes });
    const addresses = newAddresses(entry.addresses, row.addresses);
    return {
      outcome: differs || addresses.length ? 'updated' : 'unchanged',
      customerId: entry.id,
      matches: entry.name,
      details: differs ? details : undefined,
      addresses,
    };
  }

  private withId(id: string): Entry | undefined {
    const intoId = this.mergedInto.get(id);
    return intoId ? this.withId(intoId) : this.byId.get(id);
  }

  private enter(entry: Entry): void {
    this.byId.set(entry.id, entry);
    for (const key of [entry.email, entry.phoneKey].filter(Boolean))
      getOrMake(this.byContact, key, () => new Set<Entry>()).add(entry);
  }
}
