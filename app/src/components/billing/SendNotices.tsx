import type { Customer } from '@vanbook/core/records/customers';
import * as field from '@vanbook/core/records/fields';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useOnline } from '../../hooks/useOnline';
import { useServerStatus } from '../../hooks/useServerStatus';
import { edit } from '../../usecases/edit';
import { EmailField, FormSheet, useAppForm } from '../forms';
import { Callout } from '../ui';

const schema = z.object({ email: field.email });

/** Why nothing can be emailed to this customer just now, if that is so. */
export function useWhyNotSend(customer: Customer | undefined): string | false {
  const online = useOnline();
  return customer?.email
    ? !online && 'Needs a connection'
    : 'Add an email first';
}

function AddEmailSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema,
    defaults: { email: '' },
    async onSubmit({ email }) {
      await edit('customer.update', { id: customer.id, email });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Add email"
      subtitle={customer.name}
      submitLabel="Save email"
      onClose={onClose}
    >
      <EmailField autoFocus form={form} name="email" label="Email" />
    </FormSheet>
  );
}

export function NoMailWarning(): ReactElement | null {
  if (useServerStatus()?.mailSetUp !== false) return null;
  return (
    <Callout
      tone="warning"
      title="Email is not set up"
      message="You can still send, to keep the job moving, but share the PDF yourself too. No email will arrive until whoever runs your server sets it up."
    />
  );
}

/** What stands between an email and the customer, with the way to mend it. */
export function SendNotices({
  customer,
}: {
  customer: Customer | undefined;
}): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <>
      {customer && !customer.email && (
        <Callout
          icon="mail-outline"
          message="They have no email address yet."
          actions={[{ label: 'Add email', onPress: () => setAdding(true) }]}
        />
      )}
      <NoMailWarning />
      {customer && adding && (
        <AddEmailSheet customer={customer} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
