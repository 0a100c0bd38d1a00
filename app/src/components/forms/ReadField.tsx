import type { Reading } from '@vanbook/core/rules/typedNumbers';
import { useEffect, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input } from '../ui';
import { Field, submitOnEnter, useField } from './Field';
import type { TextFieldProps } from './TextFields';

interface Conversion<T> {
  read: (text: string) => Reading<T>;
  write: (value: T) => string;
  /** What the form holds while the text is empty or cannot be read. */
  blank?: T | null;
}

interface Typing<T> {
  text: string;
  value: T | null;
  problem?: string;
  /** A problem is not shown in the middle of typing. */
  finished?: boolean;
}

/** A field whose text is read into another kind of value, such as cents. */
export function ReadField<T, In extends FieldValues, Out>({
  form,
  name,
  hint,
  optional,
  hideLabel,
  read,
  write,
  blank = null,
  ...input
}: TextFieldProps<In, Out> & Conversion<T>): ReactElement {
  const field = useField<T | null, In, Out>(form, name);
  const value = field.value ?? null;
  const [lastTyping, setTyping] = useState<Typing<T>>();
  // A value that was set from elsewhere replaces what was typed.
  const typing = lastTyping?.value === value ? lastTyping : undefined;
  const problem = typing?.problem;
  const error = (typing?.finished && problem) || field.error;

  const { shownFields } = form;
  useEffect(
    () => void shownFields.set(name, problem),
    [shownFields, name, problem],
  );

  function type(text: string): void {
    const reading = text.trim() ? read(text) : undefined;
    const next = reading?.value ?? blank;
    shownFields.set(name, reading?.problem);
    setTyping({ text, value: next, problem: reading?.problem });
    field.onChange(next);
  }

  function finish(): void {
    setTyping(typing && problem ? { ...typing, finished: true } : undefined);
    field.onBlur();
  }

  return (
    <Field
      label={input.label}
      hint={hint}
      optional={optional}
      hideLabel={hideLabel}
      error={error}
    >
      <Input
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitOnEnter(form, input)}
        {...input}
        ref={field.focusRef}
        value={typing?.text ?? (value === null ? '' : write(value))}
        invalid={!!error}
        onChangeText={type}
        onBlur={finish}
      />
    </Field>
  );
}
