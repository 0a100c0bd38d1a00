import { paymentSchema, type Payment } from '@vanbook/core/records/billing';
import { PAYMENT_METHOD_LABELS } from '@vanbook/core/records/labels';
import {
  depositDueCents,
  dueCents,
  overpaidCents,
} from '@vanbook/core/rules/invoices';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { NoMailWarning } from '../../components/billing/SendNotices';
import {
  AmountField,
  CheckboxField,
  ChipsField,
  DayField,
  FormSheet,
  optionsOf,
  useAppForm,
  type FormOf,
} from '../../components/forms';
import { Text, toast, toastError } from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import type { InvoiceDetail } from '../../projections/billing/billing';
import { edit, newId } from '../../usecases/edit';

const schema = paymentSchema.pick({ paidOn: true, method: true }).extend({
  amountCents: paymentSchema.shape.amountCents.positive(
    'Enter an amount above zero.',
  ),
  receipt: z.boolean().optional(),
});

interface InvoiceSheetProps {
  detail: InvoiceDetail;
  onClose: () => void;
}

function PaymentFields({
  form,
  hint,
}: {
  form: FormOf<typeof schema>;
  hint?: string;
}): ReactElement {
  return (
    <>
      <AmountField
        autoFocus={useDesk()}
        form={form}
        name="amountCents"
        label="Amount"
        hint={hint}
      />
      <DayField form={form} name="paidOn" label="Date" latest={useToday()} />
      <ChipsField
        form={form}
        name="method"
        label="Method"
        options={optionsOf(PAYMENT_METHOD_LABELS)}
      />
    </>
  );
}

export function RecordPaymentSheet({
  detail: { invoice, quote, job, customer },
  onClose,
}: InvoiceSheetProps): ReactElement {
  const money = useMoney();
  const due = dueCents(invoice);
  const deposit =
    quote && !job.completedAt ? depositDueCents(quote, invoice) : 0;
  const form = useAppForm({
    schema,
    defaults: {
      amountCents: deposit || due || null,
      paidOn: useToday(),
      method: 'transfer',
      receipt: false,
    },
    async onSubmit({ receipt, ...payment }) {
      const id = newId();
      await edit('payment.record', { ...payment, id, invoiceId: invoice.id });
      toast('Payment recorded');
      onClose();
      // The sheet has closed, so a receipt that cannot go never leads to saving the payment twice.
      if (receipt) await edit('payment.sendReceipt', { id }).catch(toastError);
    },
  });
  const [amount, receipt] = useWatch({
    control: form.control,
    name: ['amountCents', 'receipt'],
  });
  const left = due - (amount ?? 0);
  const outcome =
    left < 0
      ? `That is ${money(-left)} more than is due.`
      : `That leaves ${left ? money(left) : 'nothing'} to pay.`;
  return (
    <FormSheet
      form={form}
      title="Record payment"
      subtitle={customer?.name}
      submitLabel="Save payment"
      onClose={onClose}
    >
      {/* While the server is being asked, the balance already counts this payment. */}
      <PaymentFields form={form} hint={form.busy ? 'Saving…' : outcome} />
      <CheckboxField
        form={form}
        name="receipt"
        label="Email a receipt"
        disabled={!customer?.email}
        hint={customer?.email || 'They have no email address.'}
      />
      {receipt && <NoMailWarning />}
    </FormSheet>
  );
}

export function RefundSheet({
  detail: { invoice, customer },
  onClose,
}: InvoiceSheetProps): ReactElement {
  const money = useMoney();
  const form = useAppForm({
    schema,
    defaults: {
      amountCents: overpaidCents(invoice) || null,
      paidOn: useToday(),
      method: 'transfer',
    },
    async onSubmit({ amountCents, paidOn, method }) {
      await edit('payment.record', {
        id: newId(),
        invoiceId: invoice.id,
        amountCents: -amountCents,
        paidOn,
        method,
      });
      toast('Refund recorded');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Record refund"
      subtitle={customer?.name}
      submitLabel="Save refund"
      onClose={onClose}
    >
      <PaymentFields
        form={form}
        hint={`They have paid ${money(invoice.paidCents)}.`}
      />
    </FormSheet>
  );
}

export function CorrectionSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema,
    defaults: {
      amountCents: Math.abs(payment.amountCents),
      paidOn: payment.paidOn,
      method: payment.method,
    },
    async onSubmit({ amountCents, paidOn, method }, changed) {
      if (Object.keys(changed).length) {
        await edit('payment.correct', {
          id: payment.id,
          replacement: {
            id: newId(),
            amountCents: amountCents * Math.sign(payment.amountCents),
            paidOn,
            method,
          },
        });
        toast('Correction recorded');
      }
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Correct ${payment.kind}`}
      submitLabel="Save correction"
      onClose={onClose}
    >
      <PaymentFields form={form} />
      <Text variant="small" colour="muted">
        The first entry stays on record, crossed out.
      </Text>
    </FormSheet>
  );
}
