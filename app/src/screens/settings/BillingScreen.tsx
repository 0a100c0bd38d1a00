import { businessSchema } from '@vanbook/core/records/business';
import type { ReactElement } from 'react';
import {
  DecimalField,
  FormPage,
  MultilineField,
  SwitchField,
  TextField,
  WholeNumberField,
} from '../../components/forms';
import { useBusinessForm } from '../../components/forms/useBusinessForm';
import { Section, Split, Text } from '../../components/ui';

const schema = businessSchema.pick({
  legalName: true,
  taxRegistered: true,
  taxName: true,
  taxRatePct: true,
  taxNumber: true,
  defaultTerms: true,
  quoteValidDays: true,
  paymentTermsDays: true,
  paymentInstructions: true,
  firstQuoteNumber: true,
  firstInvoiceNumber: true,
});

export function BillingScreen(): ReactElement {
  const form = useBusinessForm(schema);
  return (
    <FormPage
      form={form}
      subtitle="What has been sent stays as it was."
      submitLabel="Save"
    >
      <Section title="Tax">
        <SwitchField
          form={form}
          name="taxRegistered"
          label="Registered for tax"
          hint="Invoices are then headed “Tax invoice”"
        />
        <Split>
          <TextField
            form={form}
            name="taxName"
            label="Tax name"
            autoCapitalize="characters"
          />
          <DecimalField
            form={form}
            name="taxRatePct"
            label="Tax rate"
            unit="%"
          />
        </Split>
        <TextField
          form={form}
          name="taxNumber"
          label="Tax number"
          optional
          hint="Your ABN, VAT or GST number."
        />
        <TextField
          form={form}
          name="legalName"
          label="Legal name"
          optional
          autoCapitalize="words"
          hint="If it differs from the name you trade under."
        />
      </Section>
      <Section title="Quotes">
        <WholeNumberField
          form={form}
          name="quoteValidDays"
          label="Valid for"
          unit="days"
        />
        <MultilineField
          form={form}
          name="defaultTerms"
          label="Default terms"
          lines={5}
          optional
        />
      </Section>
      <Section title="Invoices">
        <WholeNumberField
          form={form}
          name="paymentTermsDays"
          label="Payment due in"
          unit="days"
          hint="From the job or the invoice, whichever is later."
        />
        <MultilineField
          form={form}
          name="paymentInstructions"
          label="How to pay"
          optional
          hint="Such as your bank details."
        />
      </Section>
      <Section title="Starting numbers">
        <Split>
          <WholeNumberField
            form={form}
            name="firstQuoteNumber"
            label="First quote"
          />
          <WholeNumberField
            form={form}
            name="firstInvoiceNumber"
            label="First invoice"
          />
        </Split>
        <Text variant="small" colour="muted">
          Carry on from your old system. A number is never used twice.
        </Text>
      </Section>
    </FormPage>
  );
}
