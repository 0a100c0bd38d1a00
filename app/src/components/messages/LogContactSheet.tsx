import { logMessage } from '@vanbook/core/operations/messages';
import type { ReactElement } from 'react';
import { edit, newId } from '../../usecases/edit';
import {
  ChipsField,
  FormSheet,
  MultilineField,
  optionsOf,
  useAppForm,
} from '../forms';
import { CHANNEL_WORDS } from './messageWords';

const schema = logMessage.args.pick({
  channel: true,
  direction: true,
  body: true,
});

const CHANNEL_OPTIONS = Object.entries(CHANNEL_WORDS).map(([value, words]) => ({
  value,
  ...words,
}));
const DIRECTION_OPTIONS = optionsOf({ in: 'The customer', out: 'We did' });

interface LogContactSheetProps {
  customerId: string;
  jobId?: string;
  onClose: () => void;
}

export function LogContactSheet({
  customerId,
  jobId,
  onClose,
}: LogContactSheetProps): ReactElement {
  const form = useAppForm({
    schema,
    defaults: { channel: 'phone', direction: 'in', body: '' },
    async onSubmit(values) {
      await edit('message.log', { ...values, id: newId(), customerId, jobId });
      onClose();
    },
  });
  return (
    <FormSheet
      title="Log a call or reply"
      subtitle="For the record. Nothing is sent."
      form={form}
      submitLabel="Add to log"
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="channel"
        label="How"
        options={CHANNEL_OPTIONS}
      />
      <ChipsField
        form={form}
        name="direction"
        label="Who got in touch"
        options={DIRECTION_OPTIONS}
      />
      <MultilineField form={form} name="body" label="What was said" />
    </FormSheet>
  );
}
