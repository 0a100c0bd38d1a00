import { businessSchema } from '@vanbook/core/records/business';
import { TRADE_LABELS } from '@vanbook/core/records/labels';
import { VOLUME_UNIT_LABELS } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChipsField,
  EmailField,
  FormPage,
  MultilineField,
  optionsOf,
  PhoneField,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/forms';
import {
  COUNTRY_OPTIONS,
  CURRENCY_OPTIONS,
  zoneOptions,
} from '../../components/forms/places';
import { useBusinessForm } from '../../components/forms/useBusinessForm';
import { Section } from '../../components/ui';
import { LogoSection } from './LogoSection';

const schema = businessSchema.pick({
  name: true,
  email: true,
  phone: true,
  address: true,
  trade: true,
  usesVehicles: true,
  usesSurveys: true,
  volumeUnit: true,
  country: true,
  timezone: true,
  currency: true,
});

export function BusinessProfileScreen(): ReactElement {
  const form = useBusinessForm(schema);
  const [country, usesVehicles, usesSurveys] = useWatch({
    control: form.control,
    name: ['country', 'usesVehicles', 'usesSurveys'],
  });

  function followTrade(trade: string): void {
    for (const name of ['usesVehicles', 'usesSurveys'] as const)
      form.setValue(name, trade === 'removals', { shouldDirty: true });
  }

  return (
    <FormPage form={form} submitLabel="Save">
      <Section title="What customers see">
        <TextField
          form={form}
          name="name"
          label="Business name"
          autoCapitalize="words"
        />
        <EmailField
          form={form}
          name="email"
          label="Email"
          hint="Customers’ replies go here."
        />
        <PhoneField form={form} name="phone" label="Phone" optional />
        <MultilineField
          form={form}
          name="address"
          label="Address"
          lines={2}
          optional
        />
      </Section>
      <LogoSection />
      <Section title="Your work">
        <ChipsField
          form={form}
          name="trade"
          label="Trade"
          options={optionsOf(TRADE_LABELS)}
          onChoose={followTrade}
        />
        <SwitchField
          form={form}
          name="usesVehicles"
          label="Book vehicles"
          hint="Alongside the crew, never twice at once"
        />
        <SwitchField
          form={form}
          name="usesSurveys"
          label="Take surveys"
          hint="Count items room by room, for a load list"
        />
        {(usesVehicles || usesSurveys) && (
          <ChipsField
            form={form}
            name="volumeUnit"
            label="Volumes in"
            options={optionsOf(VOLUME_UNIT_LABELS)}
          />
        )}
      </Section>
      <Section title="Where you are">
        <SelectField
          form={form}
          name="country"
          label="Country"
          options={COUNTRY_OPTIONS}
        />
        <SelectField
          form={form}
          name="timezone"
          label="Time zone"
          options={zoneOptions(country)}
          hint="Every date and time is shown in this zone, those already booked too."
        />
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
        />
      </Section>
    </FormPage>
  );
}
