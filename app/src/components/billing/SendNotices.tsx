import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Customer } from '@vanbook/core/records/customers';
import * as field from '@vanbook/core/records/fields';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useOnline } from '../../hooks/useOnline';
import { useProjection } from '../../hooks/useProjection';
import { useServerStatus } from '../../hooks/useServerStatus';
import { lastEmailOf } from '../../projections/messages';
import { edit } from '../../usecases/edit';
import { EmailField, FormSheet, useAppForm } from '../forms';
import { retry } from '../messages/FailureActions';
import { Callout } from '../ui';

const schema = z.object({ email: field.email });

/** Why nothing can be emailed to this customer just now, if that is so. */
export function useWhyNotSend(customer: Customer | undefined): string | false {
  const online = useOnline();
  return customer?.email
    ? !online && 'Needs a connection'
    : 'Add an email first';
}

function EmailSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema,
    defaults: { email: customer.email },
    async onSubmit({ email }) {
      await edit('customer.update', { id: customer.id, email });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={customer.email ? 'Change email' : 'Add email'}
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

function Undelivered({
  paper,
  onChangeEmail,
}: {
  paper: Quote | Invoice;
  onChangeEmail: () => void;
}): ReactElement | null {
  const message = useProjection(lastEmailOf, paper.jobId, paper.id);
  const noMail = useServerStatus()?.mailSetUp === false;
  if (!message?.error || noMail) return null;
  const failed = message.status === 'failed';
  return (
    <Callout
      tone={failed ? 'danger' : 'warning'}
      title={`The email ${failed ? 'did not reach' : 'has not yet reached'} ${message.recipient || 'the customer'}`}
      message={message.error}
      actions={[
        failed && { label: 'Retry', onPress: () => retry([message]) },
        { label: 'Change email', onPress: onChangeEmail },
      ]}
    />
  );
}

/** What stands between an email and the customer, with the way to mend it. */
export function SendNotices({
  customer,
  sent,
}: {
  customer: Customer | undefined;
  /** The quote or invoice, whose last email may have failed. */
  sent?: Quote | Invoice;
}): ReactElement {
  const [editing, setEditing] = useState(false);
  const editEmail = (): void => setEditing(true);
  return (
    <>
      {customer && !customer.email && (
        <Callout
          icon="mail-outline"
          message="They have no email address yet."
          actions={[{ label: 'Add email', onPress: editEmail }]}
        />
      )}
      {!!customer?.email && !!sent?.sentAt && (
        <Undelivered paper={sent} onChangeEmail={editEmail} />
      )}
      <NoMailWarning />
      {customer && editing && (
        <EmailSheet customer={customer} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
