import { formatPhone } from '@vanbook/core/rules/contacts';
import type { Customer } from '@vanbook/core/records/customers';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EmailField, PhoneField, TextField } from '../../components/forms';
import { Avatar, Button, Callout, MenuRow, Section } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import { searchCustomers } from '../../projections/customers/customerSearch';
import type { EnquiryForm } from './enquiryForm';

const LEAST_TO_SUGGEST = 3;
const MOST_SUGGESTED = 3;

type Listed = Pick<Customer, 'id' | 'name' | 'phone' | 'email'>;

const contactOf = ({ phone, email }: Listed, country: string): string =>
  [formatPhone(phone, country), email].filter(Boolean).join('\n');

function Suggestions({
  text,
  onChoose,
}: {
  text: string;
  onChoose: (id: string) => void;
}): ReactElement | null {
  const { country } = useBusiness();
  const found = useProjection(searchCustomers, { text }, MOST_SUGGESTED + 1);
  // The first digits of a mobile number match nearly everyone.
  if (!found?.length || found.length > MOST_SUGGESTED) return null;
  return (
    <Section ruled title="Is it one of these?">
      {found.map(customer => (
        <MenuRow
          key={customer.id}
          leading={<Avatar name={customer.name} />}
          label={customer.name}
          detail={contactOf(customer, country)}
          onPress={() => onChoose(customer.id)}
        />
      ))}
    </Section>
  );
}

/** The phone number comes first, and finds a customer as it is typed. */
export function CallerFields({
  form,
  known,
}: {
  form: EnquiryForm;
  known?: Customer | null;
}): ReactElement {
  const { country } = useBusiness();
  const [customerId, phone, name, email] = useWatch({
    control: form.control,
    name: ['customerId', 'phone', 'name', 'email'],
  });

  function choose(id: string | null): void {
    form.setValue('notCustomerId', null);
    form.setValue('customerId', id, { shouldDirty: true });
  }

  if (customerId) {
    return (
      <Section ruled>
        <MenuRow
          leading={known && <Avatar name={known.name} />}
          label={known?.name ?? ''}
          detail={known ? contactOf(known, country) : undefined}
          actions={
            <Button
              variant="quiet"
              label="Change"
              onPress={() => choose(null)}
            />
          }
        />
        {!!(phone || email) && (
          <MenuRow
            icon="create-outline"
            label={[phone, email].filter(Boolean).join(' · ')}
            detail="Kept with this enquiry"
          />
        )}
      </Section>
    );
  }

  // What found them was only a search. The rest may be news, such as another number, and is kept.
  const suggest = (
    field: 'phone' | 'name',
    text: string | null,
  ): ReactElement | false =>
    !known &&
    !!text &&
    text.length >= LEAST_TO_SUGGEST && (
      <Suggestions
        text={text}
        onChoose={id => {
          form.setValue(field, '');
          choose(id);
        }}
      />
    );
  return (
    <>
      <PhoneField autoFocus form={form} name="phone" label="Phone" />
      {!name && suggest('phone', phone)}
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        placeholder={known?.name}
      />
      {suggest('name', name)}
      <EmailField
        form={form}
        name="email"
        label="Email"
        optional
        placeholder={known?.email}
      />
      {known && (
        <Callout
          tone="success"
          icon="person-outline"
          title={`${known.name} is already a customer`}
          message="This enquiry joins their record."
          actions={[
            {
              label: 'It is someone else',
              onPress: () => form.setValue('notCustomerId', known.id),
            },
          ]}
        />
      )}
    </>
  );
}
