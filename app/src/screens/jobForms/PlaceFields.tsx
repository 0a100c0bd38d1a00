import type { Address } from '@vanbook/core/records/customers';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  AddressFields,
  addressFieldsSchema,
  BLANK_ADDRESS,
} from '../../components/customers/AddressFields';
import type { AppForm } from '../../components/forms';
import { tradeWords } from '../../components/jobs/tradeWords';
import { Chip, Row, Section } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import { savedAddresses } from '../../projections/customers/caller';
import type { TypedAddress } from '../../usecases/jobs/jobAddresses';

export const placesSchema = z.object({
  from: addressFieldsSchema,
  to: addressFieldsSchema,
});
type Places = z.input<typeof placesSchema>;

export const typedAddressOf = ({
  line,
  suburb,
  postcode,
}: Address | TypedAddress = BLANK_ADDRESS): TypedAddress => ({
  line,
  suburb,
  postcode,
});

interface PlaceFieldsProps<In extends Places, Out> {
  form: AppForm<In, Out>;
  /** Their saved addresses are offered. */
  customerId?: string;
}

export function PlaceFields<In extends Places, Out>(
  props: PlaceFieldsProps<In, Out>,
): ReactElement {
  const form = props.form as unknown as AppForm<Places>;
  const words = tradeWords(useBusiness());
  const saved = useProjection(savedAddresses, props.customerId) ?? [];
  const hasSecond = Object.values(form.formState.defaultValues?.to ?? {}).some(
    Boolean,
  );
  const sides: (keyof Places)[] =
    words.moves || hasSecond ? ['from', 'to'] : ['from'];
  return (
    <>
      {sides.map(side => (
        <Section key={side} title={words[side]}>
          {saved.length > 0 && (
            <Row wrap gap="xs">
              {saved.map(address => (
                <Chip
                  key={address.id}
                  icon="location-outline"
                  label={address.line || address.suburb || address.postcode}
                  onPress={() =>
                    form.setValue(side, typedAddressOf(address), {
                      shouldDirty: true,
                    })
                  }
                />
              ))}
            </Row>
          )}
          <AddressFields form={form} name={side} />
        </Section>
      ))}
    </>
  );
}
