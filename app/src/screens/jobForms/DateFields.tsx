import { addDays, daysBetween } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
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

  function moveLastDayWith(chosen: string | null): void {
    const lastDay = form.getValues('lastDay');
    if (day && chosen && lastDay)
      form.setValue('lastDay', addDays(lastDay, daysBetween(day, chosen)));
  }

  return (
    <>
      <DayField
        form={form}
        name="day"
        label="Date"
        optional={props.optional}
        onChoose={moveLastDayWith}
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
