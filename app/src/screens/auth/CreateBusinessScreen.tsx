import { TRADE_LABELS } from '@vanbook/core/records/labels';
import { newBusinessSchema } from '@vanbook/core/rules/newBusiness';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChipsField,
  DecimalField,
  MultilineField,
  optionsOf,
  SelectField,
  SubmitButton,
  TextField,
  useAppForm,
} from '../../components/forms';
import {
  COUNTRY_OPTIONS,
  countryOf,
  CURRENCY_OPTIONS,
  zoneOptions,
} from '../../components/forms/places';
import { Button, Section, Split, Text } from '../../components/ui';
import { useSession } from '../../store/session';
import { createBusiness, signOut } from '../../usecases/account/session';
import { Doorway } from './Doorway';
import { localDefaults } from './localDefaults';

const USUAL_TERMS =
  'This quote covers the work listed. We will agree any extra work with you first. Please give 48 hours’ notice to change or cancel a booking.';

export function CreateBusinessScreen(): ReactElement {
  const email = useSession(state => state.email);
  const [deviceZone] = useState(
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const deviceCountry = countryOf(deviceZone) ?? '';
  const form = useAppForm({
    schema: newBusinessSchema,
    defaults: {
      name: '',
      ownerName: '',
      trade: 'removals',
      country: deviceCountry,
      ...localDefaults(deviceCountry, deviceZone),
      defaultTerms: USUAL_TERMS,
    },
    onSubmit: createBusiness,
  });
  const country = useWatch({ control: form.control, name: 'country' });

  function followCountry(chosen: string): void {
    const guesses = localDefaults(chosen, deviceZone);
    for (const name of ['currency', 'timezone', 'taxRatePct'] as const) {
      // A rate that the owner typed beats any guess.
      if (name === 'taxRatePct' && form.getFieldState(name).isTouched) continue;
      form.setValue(name, guesses[name], { shouldValidate: !!guesses[name] });
    }
  }

  return (
    <Doorway
      width="dialog"
      title="Create your business"
      line="You’ll be its owner, and can invite your team next."
    >
      <Section>
        <TextField
          form={form}
          name="name"
          label="Business name"
          autoCapitalize="words"
          autoComplete="organization"
        />
        <TextField
          form={form}
          name="ownerName"
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <ChipsField
          form={form}
          name="trade"
          label="Trade"
          options={optionsOf(TRADE_LABELS)}
        />
        <SelectField
          form={form}
          name="country"
          label="Country"
          options={COUNTRY_OPTIONS}
          onChoose={followCountry}
        />
        <SelectField
          form={form}
          name="timezone"
          label="Time zone"
          options={zoneOptions(country)}
        />
        <Split>
          <SelectField
            form={form}
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
          />
          <DecimalField
            form={form}
            name="taxRatePct"
            label="Tax rate"
            unit="%"
            hint="0 if not registered."
          />
        </Split>
        <MultilineField
          optional
          form={form}
          name="defaultTerms"
          label="Default terms"
          hint="Printed on each quote."
        />
        <SubmitButton form={form} submitLabel="Create business" />
      </Section>
      <Text variant="small" colour="muted" align="center">
        Joining a team instead? Ask its owner to invite {email}, then sign in
        again.
      </Text>
      <Button variant="quiet" label="Back to Sign in" onPress={signOut} />
    </Doorway>
  );
}
