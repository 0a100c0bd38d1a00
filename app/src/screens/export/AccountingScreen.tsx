import { businessSchema } from '@vanbook/core/records/business';
import type { ReactElement } from 'react';
import { FormPage, TextField, useAppForm } from '../../components/forms';
import { Text, toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { ScreenProps } from '../../navigation/routes';
import { edit } from '../../usecases/edit';

const schema = businessSchema.pick({
  accountCode: true,
  taxedTaxType: true,
  untaxedTaxType: true,
});

export function AccountingScreen({
  navigation,
}: ScreenProps<'Accounting'>): ReactElement {
  const { accountCode, taxedTaxType, untaxedTaxType } = useBusiness();
  const form = useAppForm({
    schema,
    defaults: { accountCode, taxedTaxType, untaxedTaxType },
    async onSubmit(_values, changed) {
      await edit('business.update', changed);
      toast('Accounting settings saved');
      navigation.goBack();
    },
  });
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
