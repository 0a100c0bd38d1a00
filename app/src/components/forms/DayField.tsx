import { formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToday } from '../../hooks/useNow';
import { Button, Sheet } from '../ui';
import {
  Field,
  PickerBox,
  usePickerField,
  type Labelled,
  type PickerFieldProps,
} from './Field';
import { MonthGrid, type DayLimits } from './MonthGrid';

interface DayOptions extends DayLimits {
  placeholder?: string;
}

interface DayPickerProps extends Labelled, DayOptions {
  value: string | null;
  onChange: (day: string | null) => void;
  error?: string;
}

/** Picks a YYYY-MM-DD day. No `Date` is involved, so the device's zone cannot move it. */
export function DayPicker({
  value,
  onChange,
  earliest,
  latest,
  placeholder = 'Choose',
  ...field
}: DayPickerProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const thisYear = value?.slice(0, 4) === useToday().slice(0, 4);

  function pick(day: string | null): void {
    onChange(day);
    setPicking(false);
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={
          value
            ? formatDay(value, thisYear ? 'ddd D MMM' : 'D MMM YYYY')
            : undefined
        }
        placeholder={placeholder}
        icon="calendar-outline"
        invalid={!!field.error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet
          width="card"
          title={field.label}
          onClose={() => setPicking(false)}
          footer={
            field.optional &&
            !!value && (
              <Button
                variant="secondary"
                label="Clear date"
                onPress={() => pick(null)}
              />
            )
          }
        >
          <MonthGrid
            value={value}
            onChange={pick}
            earliest={earliest}
            latest={latest}
          />
        </Sheet>
      )}
    </Field>
  );
}

export function DayField<In extends FieldValues, Out>(
  props: PickerFieldProps<string | null, In, Out> & DayOptions,
): ReactElement {
  return <DayPicker {...props} {...usePickerField(props)} />;
}
