import { settlementSchema } from '@vanbook/core/operations/steps/invoiceSteps';
import type { Invoice } from '@vanbook/core/records/billing';
import { PAYMENT_METHOD_LABELS } from '@vanbook/core/records/labels';
import { dueCents, holdsMoney } from '@vanbook/core/rules/invoices';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '../../hooks/useMoney';
import { useProjection } from '../../hooks/useProjection';
import { otherOpenInvoices } from '../../projections/billing/invoiceCards';
import { ChipsField, optionsOf, SelectField, type AppForm } from '../forms';
import type { Option } from '../ui';
import { invoiceName } from './standing';

const CHOICES = optionsOf({
  refund: 'Refund it',
  keep: 'Keep it',
  move: 'Move it',
});

const OUTCOMES = {
  refund: 'The invoice is voided, and a refund is recorded for today.',
  keep: 'The invoice is voided, and the money stays in your revenue, as a cancellation fee does.',
  move: 'The invoice is voided, and the money counts towards another.',
};

const schema = settlementSchema.extend({
  toInvoiceId: settlementSchema.shape.toInvoiceId
    .nullable()
    .transform(id => id ?? undefined),
});
type Settlement = z.input<typeof schema>;

export const BLANK_SETTLEMENT: Settlement = {
  method: 'transfer',
  toInvoiceId: null,
};

/** Insists on a choice when the invoice holds money. */
export const settlementFormSchema = (
  invoice: Invoice | undefined,
): typeof schema =>
  schema.extend({
    money: schema.shape.money.refine(
      choice => !!choice || !holdsMoney(invoice),
      'Choose what happens to the money.',
    ),
  });

interface SettlementFieldsProps<In extends Settlement, Out> {
  form: AppForm<In, Out>;
  invoice: Invoice;
  /** The money may move to a fresh copy of this invoice. */
  reissuable?: boolean;
}

/** Asks what becomes of the money paid on an invoice that is about to be voided. */
export function SettlementFields<In extends Settlement, Out>({
  invoice,
  reissuable,
  ...props
}: SettlementFieldsProps<In, Out>): ReactElement {
  const form = props.form as unknown as AppForm<Settlement>;
  const money = useMoney();
  const choice = useWatch({ control: form.control, name: 'money' });
  const others = useProjection(otherOpenInvoices, invoice.jobId) ?? [];
  const targets: Option<string | null>[] = [
    ...(reissuable
      ? [{ value: null, label: 'A new copy of this invoice' }]
      : []),
    ...others.map(other => ({
      value: other.invoice.id,
      label: invoiceName(other.invoice),
      detail: `${other.jobTitle} · ${money(dueCents(other.invoice))} due`,
    })),
  ];
  return (
    <>
      <ChipsField
        form={form}
        name="money"
        label={`What happens to the ${money(invoice.paidCents)} paid?`}
        options={CHOICES.filter(
          ({ value }) => value !== 'move' || targets.length,
        )}
        hint={choice && OUTCOMES[choice]}
      />
      {choice === 'refund' && (
        <ChipsField
          form={form}
          name="method"
          label="Refunded by"
          options={optionsOf(PAYMENT_METHOD_LABELS)}
        />
      )}
      {choice === 'move' && (
        <SelectField
          form={form}
          name="toInvoiceId"
          label="Move it to"
          options={targets}
        />
      )}
    </>
  );
}
