import { invoiceSchema, lineSchema } from '@vanbook/core/records/billing';
import { isEditable } from '@vanbook/core/rules/invoices';
import type { ReactElement } from 'react';
import { LinesEditor } from '../../components/billing/LinesEditor';
import { RunningTotals } from '../../components/billing/Totals';
import {
  linesFormOf,
  typedLinesSchema,
} from '../../components/billing/typedLines';
import { useRevisedForm } from '../../components/billing/useRevisedForm';
import { DayField, SubmitButton, useLeaveGuard } from '../../components/forms';
import { NotHere } from '../../components/states/NotHere';
import { Columns, Page, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  invoiceDetail,
  type InvoiceDetail,
} from '../../projections/billing/billing';
import { edit } from '../../usecases/edit';

const schema = invoiceSchema
  .pick({ dueDate: true })
  .extend({ items: typedLinesSchema });

function InvoiceForm({
  detail: { invoice, lines, customer },
}: {
  detail: InvoiceDetail;
}): ReactElement {
  const { id, taxRatePct } = invoice;
  const navigation = useAppNavigation();
  const { form, clash } = useRevisedForm({
    noun: 'invoice',
    schema,
    record: invoice,
    contents: {
      dueDate: invoice.dueDate,
      items: lines.map(line => lineSchema.parse(line)),
    },
    draft: `invoice-${id}`,
    // A due date that was left alone goes on following the payment terms.
    write: ({ items, dueDate }, revision) =>
      edit('invoice.save', {
        id,
        revision,
        items,
        ...(dueDate !== invoice.dueDate && { dueDate }),
      }),
    onSaved() {
      toast('Invoice saved');
      navigation.popTo('Invoice', { invoiceId: id });
    },
  });
  useLeaveGuard(form);
  return (
    <Page
      width="detail"
      subtitle={`${invoice.number ?? 'Draft'} · ${customer?.name ?? ''}`}
      summary={
        <RunningTotals form={linesFormOf(form)} taxRatePct={taxRatePct} />
      }
      footer={
        clash || (
          <SubmitButton
            form={form}
            submitLabel="Save invoice"
            disabledReason={
              !isEditable(invoice) &&
              'An invoice that has been sent or voided cannot be changed'
            }
          />
        )
      }
    >
      <LinesEditor form={linesFormOf(form)} taxRatePct={taxRatePct} />
      <Columns side={null}>
        <DayField
          form={form}
          name="dueDate"
          label="Due date"
          hint={
            !invoice.dueDateChosen &&
            'Unless you choose a day, your payment terms set it when the invoice is sent.'
          }
        />
      </Columns>
    </Page>
  );
}

export function InvoiceEditScreen({
  route,
}: ScreenProps<'InvoiceEdit'>): ReactElement {
  const detail = useProjection(invoiceDetail, route.params.invoiceId);
  return detail ? (
    <InvoiceForm key={detail.invoice.id} detail={detail} />
  ) : (
    <NotHere noun="invoice" found={detail} />
  );
}
