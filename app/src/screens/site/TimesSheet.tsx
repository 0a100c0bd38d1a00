import { clockOf, dayOf, instantAt } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  ClockField,
  DayField,
  FormSheet,
  useAppForm,
} from '../../components/forms';
import { Button, Split } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';

export interface TimesToCorrect {
  title: string;
  start: string;
  /** Null while it is still going on, when only its start can be corrected. */
  end: string | null;
  /** The days are filled in, and the times left to be typed. */
  blank?: boolean;
  /** Gets only the times that were changed, so the others keep their seconds. */
  onSave: (times: { start?: string; end?: string }) => Promise<void>;
  onDelete?: () => Promise<void>;
}

const day = z.string('Choose a day.');
const clock = z.string('Enter a time, such as 14:30.');
const schema = z.object({
  startDay: day,
  start: clock,
  endDay: day,
  end: clock,
});

export function TimesSheet({
  title,
  start,
  end,
  blank,
  onSave,
  onDelete,
  onClose,
}: TimesToCorrect & { onClose: () => void }): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const form = useAppForm({
    schema,
    defaults: {
      startDay: dayOf(start, timezone),
      start: blank ? null : clockOf(start, timezone),
      endDay: dayOf(end ?? start, timezone),
      end: blank ? null : clockOf(end ?? start, timezone),
    },
    async onSubmit(typed, changed) {
      const timeOf = (edge: 'start' | 'end'): string | undefined =>
        (changed[edge] ?? changed[`${edge}Day`]) &&
        instantAt(typed[`${edge}Day`], typed[edge], timezone);
      await onSave({ start: timeOf('start'), end: timeOf('end') });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel="Save times"
      secondary={
        onDelete && (
          <Button
            large
            danger
            variant="secondary"
            label="Delete"
            onPress={() => onDelete().then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <Split>
        <DayField
          form={form}
          name="startDay"
          label="Start day"
          latest={today}
        />
        <ClockField form={form} name="start" label="Start time" />
      </Split>
      {!!end && (
        <Split>
          <DayField
            form={form}
            name="endDay"
            label="Finish day"
            latest={today}
          />
          <ClockField form={form} name="end" label="Finish time" />
        </Split>
      )}
    </FormSheet>
  );
}
