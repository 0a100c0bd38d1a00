import { addressSchema } from '@vanbook/core/records/customers';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField, type AppForm } from '../forms';
import { Row, Stack } from '../ui';

export const addressFieldsSchema = addressSchema.pick({
  line: true,
  suburb: true,
  postcode: true,
});

export const BLANK_ADDRESS = { line: '', suburb: '', postcode: '' };

interface AddressFieldsProps<In extends FieldValues, Out> {
  form: AppForm<In, Out>;
  /** Where the form holds an `addressFieldsSchema`. */
  name: NoInfer<Path<In>>;
  /** Names the group for screen readers, unless a section round it does. */
  label?: string;
}

export function AddressFields<In extends FieldValues, Out>({
  form,
  name,
  label,
}: AddressFieldsProps<In, Out>): ReactElement {
  const part = (key: keyof typeof BLANK_ADDRESS): Path<In> =>
    `${name}.${key}` as Path<In>;
  return (
    <Stack role="group" aria-label={label}>
      <TextField
        form={form}
        name={part('line')}
        label="Street"
        autoCapitalize="words"
      />
      <Row gap="md" align="flex-start">
        <Stack style={styles.suburb}>
          <TextField
            form={form}
            name={part('suburb')}
            label="Suburb"
            autoCapitalize="words"
          />
        </Stack>
        <Stack style={styles.postcode}>
          <TextField
            form={form}
            name={part('postcode')}
            label="Postcode"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  suburb: { flex: 5 },
  postcode: { flex: 3 },
});
