import { businessSchema } from '@vanbook/core/records/business';
import type { ReactElement } from 'react';
import { FormPage, TextField } from '../../components/forms';
import { useBusinessForm } from '../../components/forms/useBusinessForm';
import { Text } from '../../components/ui';

const schema = businessSchema.pick({
  accountCode: true,
  taxedTaxType: true,
  untaxedTaxType: true,
});

export function AccountingScreen(): ReactElement {
  const form = useBusinessForm(schema, 'Accounting settings saved');
  return (
    <FormPage form={form} submitLabel="Save">
      <Text colour="secondary">
        These go into the files for Xero and QuickBooks. Spell them exactly as
        they are in your accounts.
      </Text>
      <TextField
        form={form}
        name="accountCode"
        label="Sales account code"
        hint="From Xero’s chart of accounts."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="taxedTaxType"
        label="Tax name for taxed lines"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="untaxedTaxType"
        label="Tax name for untaxed lines"
        autoCorrect={false}
      />
    </FormPage>
  );
}
