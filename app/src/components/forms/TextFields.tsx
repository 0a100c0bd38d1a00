import { memo, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { typeScale } from '../../theme';
import { Input, type InputProps } from '../ui/Input';
import { Field, submitOnEnter, useField, type FieldProps } from './Field';

export type TextFieldProps<In extends FieldValues, Out> = FieldProps<In, Out> &
  Omit<InputProps, 'value' | 'onBlur' | 'ref'>;

function BoundTextField<In extends FieldValues, Out>({
  form,
  name,
  hint,
  optional,
  hideLabel,
  onChangeText,
  ...input
}: TextFieldProps<In, Out>): ReactElement {
  const field = useField<string | null, In, Out>(form, name);
  return (
    <Field
      label={input.label}
      hint={hint}
      optional={optional}
      hideLabel={hideLabel}
      error={field.error}
    >
      <Input
        autoComplete="off"
        onSubmitEditing={submitOnEnter(form, input)}
        {...input}
        ref={field.focusRef}
        value={field.value ?? ''}
        invalid={!!field.error}
        onBlur={field.onBlur}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}

/** It follows its own value, so it is left alone when the rest of the form is drawn again. */
export const TextField = memo(BoundTextField) as typeof BoundTextField;

export function MultilineField<In extends FieldValues, Out>({
  lines = 3,
  ...props
}: TextFieldProps<In, Out> & { lines?: number }): ReactElement {
  return (
    <TextField
      multiline
      style={{ minHeight: (lines + 1) * typeScale.body.lineHeight }}
      {...props}
    />
  );
}

export function PhoneField<In extends FieldValues, Out>(
  props: TextFieldProps<In, Out>,
): ReactElement {
  return <TextField inputMode="tel" {...props} />;
}

export function EmailField<In extends FieldValues, Out>(
  props: TextFieldProps<In, Out>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
