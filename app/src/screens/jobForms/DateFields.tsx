import { addDays, daysBetween } from '@vanbook/core/rules/zones';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FreeOnDay } from '../../components/calendar/FreeOnDay';
import {
  ChipsField,
  ClockField,
  DayField,
  optionsOf,
  type AppForm,
} from '../../components/forms';
import { Split } from '../../components/ui';
import type { TypedDates } from './typedDates';

const LENGTHS = optionsOf({
  one: 'One day',
  several: 'Several days',
  ongoing: 'Ongoing',
});

interface DateFieldsProps<In extends TypedDates, Out> {
  form: AppForm<In, Out>;
  /** The job whose dates these are, once it exists. */
  jobId?: string;
  optional?: boolean;
}

export function DateFields<In extends TypedDates, Out>(
  props: DateFieldsProps<In, Out>,
): ReactElement {
  const form = props.form as unknown as AppForm<TypedDates>;
  const [day, length] = useWatch({
    control: form.control,
    name: ['day', 'length'],
  });

  // Moving the first day moves the last with it.
  const previousDay = useRef(day);
  useEffect(() => {
    const lastDay = form.getValues('lastDay');
    if (day && lastDay && previousDay.current) {
      form.setValue(
        'lastDay',
        addDays(lastDay, daysBetween(previousDay.current, day)),
      );
    }
    previousDay.current = day;
  }, [day, form]);

  return (
    <>
      <DayField
        form={form}
        name="day"
        label="Date"
        optional={props.optional}
        hint={day && <FreeOnDay day={day} exceptJobId={props.jobId} />}
      />
      {day && (
        <>
          <Split>
            <ClockField form={form} name="startTime" label="Start time" />
            <ClockField form={form} name="endTime" label="End time" optional />
          </Split>
          <ChipsField
            form={form}
            name="length"
            label="Length"
            hideLabel
            options={LENGTHS}
          />
          {length !== 'one' && (
            <DayField
              form={form}
              name="lastDay"
              label="Last day"
              earliest={day}
              optional={length === 'ongoing'}
            />
          )}
        </>
      )}
    </>
  );
}
