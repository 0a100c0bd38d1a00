import { markLost } from '@vanbook/core/operations/stages';
import { holdsMoney } from '@vanbook/core/rules/invoices';
import { hasReached } from '@vanbook/core/rules/stages';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { edit } from '../../usecases/edit';
import {
  BLANK_SETTLEMENT,
  SettlementFields,
  settlementFormSchema,
} from '../billing/SettlementFields';
import { CheckboxField, FormSheet, TextField, useAppForm } from '../forms';
import { Chip, Row, Text, toast } from '../ui';

const USUAL_REASONS = [
  'Price',
  'Went elsewhere',
  'No reply',
  'Date not free',
  'Plans changed',
];

export const markLostLabel = ({ job }: JobSummary): string =>
  hasReached(job, 'confirmed') ? 'Cancel job' : 'Mark lost';

export function MarkLostSheet({
  summary,
  onClose,
}: {
  summary: JobSummary;
  onClose: () => void;
}): ReactElement {
  const { job, customer, invoice } = summary;
  const label = markLostLabel(summary);
  const owing = invoice?.status === 'sent';
  const form = useAppForm({
    schema: settlementFormSchema(invoice).extend({
      reason: markLost.args.shape.reason,
      voiding: z.boolean(),
    }),
    defaults: { ...BLANK_SETTLEMENT, reason: '', voiding: true },
    async onSubmit({ voiding, ...values }) {
      // Any choice about the money voids the invoice, and here none has been paid.
      const money = owing && voiding ? 'keep' : values.money;
      await edit('job.markLost', { ...values, money, id: job.id });
      toast('Moved to Lost and cancelled');
      onClose();
    },
  });
  return (
    <FormSheet
      danger
      form={form}
      title={label}
      subtitle={customer?.name}
      submitLabel={label}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label="Reason" optional />
      <Row wrap gap="xs">
        {USUAL_REASONS.map(reason => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </Row>
      {owing && (
        <CheckboxField
          form={form}
          name="voiding"
          label={`Void invoice ${invoice.number ?? ''}`}
          hint="It has been sent. Unless it is voided, the customer still owes it."
        />
      )}
      {holdsMoney(invoice) && (
        <SettlementFields form={form} invoice={invoice} />
      )}
      <Text variant="small" colour="muted">
        {hasReached(job, 'confirmed') &&
          'Its crew are freed and its reminders stop. '}
        It stays in the customer’s history, and can be reopened.
      </Text>
    </FormSheet>
  );
}
