import { refuse } from '@vanbook/core/engine/Refusal';
import * as field from '@vanbook/core/records/fields';
import { endingAt, instantAt } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  ClockField,
  DayField,
  FormSheet,
  SelectField,
  TextField,
  useAppForm,
} from '../../components/forms';
import { Split } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { team } from '../../projections/crew/team';
import { edit, newId } from '../../usecases/edit';

const schema = z.object({
  memberId: field.id.nullable(),
  firstDay: field.day,
  lastDay: field.day.nullable(),
  from: z.string().nullable(),
  until: z.string().nullable(),
  reason: field.shortText,
});

export function TimeOffSheet({
  memberId,
  onClose,
}: {
  memberId?: string;
  onClose: () => void;
}): ReactElement {
  const { timezone } = useBusiness();
  const members = useProjection(team) ?? [];
  const form = useAppForm({
    schema,
    defaults: {
      memberId: memberId ?? null,
      firstDay: useToday(),
      lastDay: null,
      from: null,
      until: null,
      reason: '',
    },
    async onSubmit({ firstDay, from, until, reason, ...values }) {
      if (!values.memberId)
        throw refuse('invalid', 'Choose who is off.', 'memberId');
      const lastDay = values.lastDay ?? firstDay;
      const start = instantAt(firstDay, from ?? '00:00', timezone);
      const end = endingAt(lastDay, until, timezone);
      if (end <= start)
        throw refuse(
          'end_before_start',
          'Time off must end after it starts.',
          lastDay < firstDay ? 'lastDay' : 'until',
        );
      await edit('unavailability.add', {
        id: newId(),
        memberId: values.memberId,
        start,
        end,
        reason,
      });
      onClose();
    },
  });
  const earliest = useWatch({ control: form.control, name: 'firstDay' });
  const options = members
    .filter(member => member.active)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSheet
      form={form}
      title="Add time off"
      submitLabel="Save time off"
      onClose={onClose}
    >
      <SelectField form={form} name="memberId" label="Who" options={options} />
      <Split>
        <DayField form={form} name="firstDay" label="First day" />
        <DayField
          form={form}
          name="lastDay"
          label="Last day"
          earliest={earliest}
          optional
        />
      </Split>
      <Split>
        <ClockField form={form} name="from" label="From" optional />
        <ClockField form={form} name="until" label="Until" optional />
      </Split>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        optional
        hint="Other crew do not see it."
      />
    </FormSheet>
  );
}
