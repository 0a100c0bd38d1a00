import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { memberSchema, type Role } from '@vanbook/core/records/team';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChipsField,
  EmailField,
  optionsOf,
  PhoneField,
  TextField,
  type FormOf,
} from '../../components/forms';

export const memberFieldsSchema = memberSchema.pick({
  name: true,
  email: true,
  phone: true,
  role: true,
});

const ROLE_HINTS: Record<Role, string> = {
  owner: 'Everything, with reports, exports and settings.',
  office: 'Enquiries, customers, quotes, invoices and the calendar.',
  crew: 'Only their own jobs, and no prices.',
};

/** Someone who has `joined` signs in with their email, so it stays as it is. */
export function MemberFields({
  form,
  joined,
}: {
  form: FormOf<typeof memberFieldsSchema>;
  joined?: boolean;
}): ReactElement {
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      {!joined && (
        <EmailField
          form={form}
          name="email"
          label="Email"
          hint="They sign in with it."
        />
      )}
      <PhoneField
        form={form}
        name="phone"
        label="Mobile"
        optional
        hint="They get a text about last-minute changes."
      />
      <ChipsField
        form={form}
        name="role"
        label="Role"
        options={optionsOf(ROLE_LABELS)}
        hint={ROLE_HINTS[role]}
      />
    </>
  );
}
