import { addressSchema, customerSchema } from '@vanbook/core/records/customers';
import { formatPhone } from '@vanbook/core/rules/contacts';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  AddressFields,
  BLANK_ADDRESS,
} from '../../components/customers/AddressFields';
import {
  EmailField,
  FormPage,
  MultilineField,
  PhoneField,
  TagsField,
  TextField,
  useAppForm,
  type FormOf,
} from '../../components/forms';
import { Button, Callout, Section } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  possibleDuplicates,
  type CustomerRecord,
} from '../../projections/customers/customers';
import { customerTags } from '../../projections/customers/customerSearch';
import {
  saveCustomer,
  type CustomerForm,
} from '../../usecases/customers/saveCustomer';
import { newId } from '../../usecases/edit';
import { CustomerLoader } from './CustomerLoader';

const schema = customerSchema
  .pick({ name: true, phone: true, email: true, tags: true, notes: true })
  .extend({
    addresses: z.array(
      addressSchema.omit({ customerId: true, lat: true, lng: true }),
    ),
  });

const blankAddress = (): CustomerForm['addresses'][number] => ({
  id: newId(),
  label: '',
  ...BLANK_ADDRESS,
});

interface PartProps {
  form: FormOf<typeof schema>;
  opened?: CustomerRecord;
}

function DuplicateWarning({ form, opened }: PartProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { country } = useBusiness();
  const [name, phone, email] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'email'],
  });
  // What was already saved has been warned of once.
  const twin = useProjection(possibleDuplicates, {
    id: opened?.id,
    name: name === opened?.name ? '' : name,
    phone: phone === opened?.phone ? '' : (phone ?? ''),
    email: email === opened?.email ? '' : (email ?? ''),
  })?.[0];
  if (!twin) return null;
  const known = [formatPhone(twin.phone, country), twin.email, twin.suburbs[0]];
  return (
    <Callout
      tone="warning"
      title={`${twin.name} is already ${twin.archived ? 'an archived' : 'a'} customer`}
      message={[
        known.filter(Boolean).join(' · '),
        'If this is someone else, carry on.',
      ]
        .join('\n')
        .trim()}
      actions={[
        {
          label: 'Open their record',
          onPress: () => navigation.push('Customer', { customerId: twin.id }),
        },
      ]}
    />
  );
}

function Addresses({ form }: PartProps): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'addresses',
  });
  return (
    <>
      {fields.map((field, index) => (
        <Section
          key={field.id}
          title={fields.length > 1 ? `Address ${index + 1}` : 'Address'}
          action={{ label: 'Remove', onPress: () => remove(index) }}
        >
          <AddressFields
            form={form}
            name={`addresses.${index}`}
            label="Where it is"
          />
          <TextField
            optional
            form={form}
            name={`addresses.${index}.label`}
            label="Label"
            placeholder="Home, Storage, Billing"
          />
        </Section>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={fields.length ? 'Add another address' : 'Add an address'}
        onPress={() =>
          append(blankAddress(), {
            focusName: `addresses.${fields.length}.line`,
          })
        }
      />
    </>
  );
}

function CustomerEditor({
  customer,
}: {
  customer?: CustomerRecord;
}): ReactElement {
  const navigation = useAppNavigation();
  const [opened] = useState(customer);
  const {
    name = '',
    phone = '',
    email = '',
    tags = [],
    notes = '',
    addresses = [],
  } = opened ?? {};
  const form = useAppForm({
    schema,
    defaults: { name, phone, email, tags, notes, addresses },
    // A draft from before a colleague added an address would delete that address.
    draft: opened
      ? `customer ${opened.id} ${addresses.map(({ id }) => id)}`
      : 'new-customer',
    async onSubmit(values) {
      const customerId = await saveCustomer(opened, values);
      if (opened) navigation.goBack();
      else navigation.replace('Customer', { customerId });
    },
  });
  return (
    <FormPage
      form={form}
      title={opened ? 'Edit customer' : 'New customer'}
      submitLabel="Save customer"
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!opened}
      />
      <PhoneField optional form={form} name="phone" label="Phone" />
      <EmailField
        optional
        form={form}
        name="email"
        label="Email"
        hint="Quotes and invoices are sent here."
      />
      <DuplicateWarning form={form} opened={opened} />
      <Addresses form={form} />
      <TagsField
        optional
        form={form}
        name="tags"
        label="Tags"
        suggestions={useProjection(customerTags)}
      />
      <MultilineField
        optional
        form={form}
        name="notes"
        label="Notes"
        hint="For the office. Crew and the customer never see these."
      />
    </FormPage>
  );
}

export function CustomerEditScreen({
  route,
}: ScreenProps<'CustomerEdit'>): ReactElement {
  const customerId = route.params?.customerId;
  if (!customerId) return <CustomerEditor />;
  return (
    <CustomerLoader key={customerId} customerId={customerId}>
      {customer => <CustomerEditor customer={customer} />}
    </CustomerLoader>
  );
}
