import type { Invoice } from '@vanbook/core/records/billing';
import { holdsMoney } from '@vanbook/core/rules/invoices';
import { useState, type ReactElement } from 'react';
import {
  BLANK_SETTLEMENT,
  SettlementFields,
  settlementFormSchema,
} from '../../components/billing/SettlementFields';
import { invoiceName } from '../../components/billing/standing';
import { FormSheet, OptionSheet, useAppForm } from '../../components/forms';
import { Button, Text, toast, toastError } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { edit } from '../../usecases/edit';

export function VoidSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: settlementFormSchema(invoice),
    defaults: BLANK_SETTLEMENT,
    async onSubmit(settlement) {
      const { invoiceId } = await edit('invoice.void', {
        ...settlement,
        id: invoice.id,
      });
      toast(`${invoiceName(invoice)} voided`);
      onClose();
      if (invoiceId) navigation.push('Invoice', { invoiceId });
    },
  });
  return (
    <FormSheet
      danger
      form={form}
      title="Void invoice"
      subtitle={invoiceName(invoice)}
      submitLabel="Void invoice"
      onClose={onClose}
    >
      <Text colour="secondary">
        It stays on record, but nothing is owed on it. This cannot be undone,
        though you can reissue it under a new number.
      </Text>
      {holdsMoney(invoice) && (
        <SettlementFields reissuable form={form} invoice={invoice} />
      )}
    </FormSheet>
  );
}

export function ReissueButton({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const paid = useMoney()(invoice.paidCents);
  const [asking, setAsking] = useState(false);

  async function reissue(money?: 'move' | 'keep'): Promise<void> {
    navigation.push(
      'Invoice',
      await edit('invoice.reissue', { id: invoice.id, money }),
    );
  }

  return (
    <>
      <Button
        large
        icon="refresh"
        label="Reissue"
        onPress={() => (invoice.paidCents ? setAsking(true) : reissue())}
      />
      {asking && (
        <OptionSheet<'move' | 'keep'>
          title={`What happens to the ${paid} paid?`}
          options={[
            {
              value: 'move',
              label: 'Move it',
              detail: 'It counts towards the new invoice.',
            },
            {
              value: 'keep',
              label: 'Keep it',
              detail:
                'It stays here as a fee, and the new invoice is due in full.',
            },
          ]}
          onChoose={money => reissue(money).catch(toastError)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
