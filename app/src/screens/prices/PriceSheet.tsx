import { priceItemSchema, type PriceItem } from '@vanbook/core/records/billing';
import { isTaxed } from '@vanbook/core/rules/money';
import type { ReactElement } from 'react';
import {
  AmountField,
  CheckboxField,
  FormSheet,
  TextField,
  useAppForm,
} from '../../components/forms';
import { Button, toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { edit, newId } from '../../usecases/edit';

const schema = priceItemSchema.omit({ id: true });

/** Adds a price, unless it is given one to change. */
export function PriceSheet({
  price,
  onClose,
}: {
  price?: PriceItem;
  onClose: () => void;
}): ReactElement {
  const taxed = isTaxed(useBusiness().taxRatePct);
  const form = useAppForm({
    schema,
    defaults: price ?? {
      description: '',
      unitPriceCents: null,
      taxable: true,
      hourly: false,
    },
    async onSubmit(values) {
      await edit('priceItem.save', { ...values, id: price?.id ?? newId() });
      onClose();
    },
  });

  async function remove(saved: PriceItem): Promise<void> {
    await edit('priceItem.delete', { id: saved.id });
    toast('Price deleted', {
      action: { label: 'Undo', onPress: () => edit('priceItem.save', saved) },
    });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={price ? 'Edit price' : 'New price'}
      subtitle={price && 'Quotes and packages keep the price they have.'}
      submitLabel="Save price"
      secondary={
        price && (
          <Button
            large
            danger
            variant="secondary"
            label="Delete"
            onPress={() => remove(price)}
          />
        )
      }
      onClose={onClose}
    >
      <TextField
        autoFocus={!price}
        form={form}
        name="description"
        label="Description"
      />
      <AmountField
        signed
        form={form}
        name="unitPriceCents"
        label="Unit price"
        hint={taxed && 'Before tax.'}
      />
      {taxed && <CheckboxField form={form} name="taxable" label="Taxable" />}
      <CheckboxField
        form={form}
        name="hourly"
        label="Hourly"
        hint="The hours worked can replace the hours quoted."
      />
    </FormSheet>
  );
}
