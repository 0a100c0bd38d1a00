import { currencySymbol } from '@vanbook/core/rules/currencies';
import { plainAmount } from '@vanbook/core/rules/money';
import {
  readAmount,
  readDecimal,
  type Reading,
} from '@vanbook/core/rules/typedNumbers';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
import { Text } from '../ui';
import type { InputProps } from '../ui/Input';
import { ReadField } from './ReadField';
import type { TextFieldProps } from './TextFields';

interface NumberProps<T> {
  /** What the form holds while the text is empty or cannot be read. Null unless given. */
  blank?: T;
  /** Offers a keyboard with a minus sign. */
  signed?: boolean;
  /** Shown after the number, such as "%". */
  unit?: string;
}

function numberInput(
  inputMode: 'decimal' | 'numeric',
  signed?: boolean,
  unit?: string,
): Pick<InputProps, 'inputMode' | 'keyboardType' | 'style' | 'trailing'> {
  const withMinus = Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
  } as const);
  return {
    ...(signed ? { keyboardType: withMinus } : { inputMode }),
    style: styles.figures,
    trailing: !!unit && (
      <Text colour="muted" style={styles.unit}>
        {unit}
      </Text>
    ),
  };
}

function readWhole(text: string): Reading<number> {
  const { value, problem } = readDecimal(text);
  if (value === undefined) return { problem };
  return value.includes('.')
    ? { problem: 'Enter a whole number.' }
    : { value: Number(value) };
}

/** Holds cents. */
export function AmountField<In extends FieldValues, Out>({
  signed,
  unit,
  ...props
}: TextFieldProps<In, Out> & NumberProps<number>): ReactElement {
  const { currency } = useBusiness();
  return (
    <ReadField<number, In, Out>
      read={text => readAmount(text, currency)}
      write={cents => plainAmount(cents, currency)}
      leading={<Text colour="muted">{currencySymbol(currency)}</Text>}
      {...numberInput('decimal', signed, unit)}
      {...props}
    />
  );
}

/** Holds a decimal string. */
export function DecimalField<In extends FieldValues, Out>({
  signed,
  unit,
  ...props
}: TextFieldProps<In, Out> & NumberProps<string>): ReactElement {
  return (
    <ReadField<string, In, Out>
      read={readDecimal}
      write={String}
      {...numberInput('decimal', signed, unit)}
      {...props}
    />
  );
}

export function WholeNumberField<In extends FieldValues, Out>({
  signed,
  unit,
  ...props
}: TextFieldProps<In, Out> & NumberProps<number>): ReactElement {
  return (
    <ReadField<number, In, Out>
      read={readWhole}
      write={String}
      {...numberInput('numeric', signed, unit)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  unit: { paddingRight: 12 },
});
