import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, Row, type Option } from '../ui';
import {
  Field,
  PickerBox,
  usePickerField,
  type Labelled,
  type PickerFieldProps,
} from './Field';
import { OptionSheet } from './OptionSheet';

interface Choices<T> {
  options: readonly Option<T>[];
}

interface SelectProps<T> extends Labelled, Choices<T> {
  value: T;
  onChange: (value: T) => void;
  placeholder?: string;
  error?: string;
}

export function Select<T>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectProps<T>): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={!!field.error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

export function SelectField<T, In extends FieldValues, Out>(
  props: PickerFieldProps<T, In, Out> & Choices<T> & { placeholder?: string },
): ReactElement {
  return <Select {...props} {...usePickerField(props)} />;
}

/** One of a few, all in view. */
export function ChipsField<T, In extends FieldValues, Out>({
  options,
  ...field
}: PickerFieldProps<T, In, Out> & Choices<T>): ReactElement {
  const { value, onChange, error } = usePickerField(field);
  return (
    <Field {...field} error={error}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map(option => (
          <Chip
            exclusive
            key={option.label}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Options from one of core's tables of labels. */
export const optionsOf = <T extends string>(
  labels: Record<T, string>,
): Option<T>[] =>
  (Object.keys(labels) as T[]).map(value => ({ value, label: labels[value] }));
