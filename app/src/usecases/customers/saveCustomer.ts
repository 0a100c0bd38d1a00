import type { Address, Customer } from '@vanbook/core/records/customers';
import { formatAddress } from '@vanbook/core/rules/contacts';
import { editTogether, newId } from '../edit';

export interface CustomerForm extends Pick<
  Customer,
  'name' | 'phone' | 'email' | 'tags' | 'notes'
> {
  addresses: Omit<Address, 'customerId' | 'lat' | 'lng'>[];
}

function differences<R extends object>(
  before: Partial<R> | undefined,
  after: R,
): Partial<R> | undefined {
  const changed = Object.entries(after).filter(
    ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(before?.[key as keyof R]),
  );
  return changed.length
    ? (Object.fromEntries(changed) as Partial<R>)
    : undefined;
}

/** Sends only what differs from `opened`, the record as the form first showed it, so a colleague's other edits stand. */
export function saveCustomer(
  opened: (CustomerForm & { id: string }) | undefined,
  { addresses, ...details }: CustomerForm,
): Promise<string> {
  const id = opened?.id ?? newId();
  const before = opened?.addresses ?? [];
  const kept = addresses.filter(formatAddress);
  return editTogether(async run => {
    const changed = differences(opened, details);
    if (!opened) await run('customer.create', { id, ...details });
    else if (changed) await run('customer.update', { id, ...changed });

    for (const address of kept) {
      const fields = differences(
        before.find(held => held.id === address.id),
        address,
      );
      if (fields)
        await run('address.save', {
          ...fields,
          id: address.id,
          customerId: id,
        });
    }
    for (const address of before) {
      if (!kept.some(held => held.id === address.id))
        await run('address.delete', { id: address.id });
    }
    return id;
  });
}
