import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type RefCallBack,
} from 'react-hook-form';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import { Box, Icon, Text, Touchable, type IconName } from '../ui';
import { useInputStyles } from '../ui/Input';
import type { AppForm, FormStatus } from './useAppForm';

export interface Labelled {
  label: string;
  /** Text, or anything else, under the field. */
  hint?: ReactNode;
  /** Says so beside the label. A day or a choice can then be cleared. */
  optional?: boolean;
  /** Leaves the label to screen readers, as under a table's heading. */
  hideLabel?: boolean;
}

export interface FieldProps<In extends FieldValues, Out> extends Labelled {
  form: AppForm<In, Out>;
  name: NoInfer<Path<In>>;
}

interface Binding<T> {
  value: T;
  onChange: (value: T) => void;
  onBlur: () => void;
  focusRef: RefCallBack;
  error: string | undefined;
}

/** Ties a control to one of a form's values. */
export function useField<T, In extends FieldValues, Out>(
  form: AppForm<In, Out>,
  name: Path<In>,
): Binding<T> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.set(name, undefined);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    focusRef: field.ref,
    error: fieldState.error?.message,
  };
}

export interface PickerFieldProps<
  T,
  In extends FieldValues,
  Out,
> extends FieldProps<In, Out> {
  /** Follows a choice that the person made, to fill in other fields. */
  onChoose?: (value: T) => void;
}

/** Ties a picker to one of a form's values. */
export function usePickerField<T, In extends FieldValues, Out>({
  form,
  name,
  onChoose,
}: PickerFieldProps<T, In, Out>): Pick<
  Binding<T>,
  'value' | 'onChange' | 'error'
> {
  const { value, onChange, error } = useField<T, In, Out>(form, name);
  return {
    value,
    error,
    onChange(chosen) {
      onChange(chosen);
      onChoose?.(chosen);
    },
  };
}

/** Enter submits a form in a browser. On a phone that key puts the keyboard away, unless it is labelled Send. */
export const submitOnEnter = (
  form: FormStatus,
  { multiline, enterKeyHint }: TextInputProps,
): (() => void) | undefined =>
  !multiline && (Platform.OS === 'web' || enterKeyHint === 'send')
    ? () => form.submit()
    : undefined;

/** A label above a control, with its error and hint beneath. */
export function Field({
  label,
  hint,
  optional,
  hideLabel,
  error,
  children,
}: Labelled & { error?: string; children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Box style={styles.field}>
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="small" colour="muted" maxFontSizeMultiplier={1}>
              {' '}
              (optional)
            </Text>
          )}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="small" colour="danger">
          {error}
        </Text>
      )}
      {typeof hint === 'string'
        ? !!hint &&
          !error && (
            <Text variant="small" colour="muted">
              {hint}
            </Text>
          )
        : hint}
    </Box>
  );
}

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: PickerBoxProps): ReactElement {
  const input = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[input.box, invalid && input.invalid, styles.picker]}
    >
      <Text colour={text ? 'text' : 'muted'} style={styles.picked}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  picker: { gap: space.xs, paddingHorizontal: 12, paddingVertical: space.sm },
  picked: { flex: 1 },
});
