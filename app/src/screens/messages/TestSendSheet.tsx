import { sendTestMessage } from '@vanbook/core/operations/messages';
import type { Message, Template } from '@vanbook/core/records/messages';
import { useState, type ReactElement } from 'react';
import {
  EmailField,
  FormSheet,
  PhoneField,
  useAppForm,
} from '../../components/forms';
import { Callout } from '../../components/ui';
import { useMe } from '../../hooks/useBusiness';
import { useOnline } from '../../hooks/useOnline';
import { useProjection } from '../../hooks/useProjection';
import { messageById } from '../../projections/messages';
import { edit } from '../../usecases/edit';

const schema = sendTestMessage.args.pick({ to: true });

function Outcome({
  message: { status, error },
}: {
  message: Message;
}): ReactElement {
  if (status === 'sent')
    return (
      <Callout
        tone="success"
        title="Test sent"
        message="It should arrive in a moment."
      />
    );
  if (status === 'failed')
    return (
      <Callout tone="danger" title="The test failed" message={error ?? ''} />
    );
  return error ? (
    <Callout tone="warning" title="Still trying" message={error} />
  ) : (
    <Callout icon="time" title="Sending…" />
  );
}

interface TestSendSheetProps {
  wording: Pick<Template, 'kind' | 'channel' | 'body'>;
  onClose: () => void;
}

export function TestSendSheet({
  wording,
  onClose,
}: TestSendSheetProps): ReactElement {
  const me = useMe();
  const online = useOnline();
  const [messageId, setMessageId] = useState<string | null>(null);
  const message = useProjection(messageById, messageId);
  const bySms = wording.channel === 'sms';
  const form = useAppForm({
    schema,
    defaults: { to: bySms ? me.phone : me.email },
    async onSubmit({ to }) {
      setMessageId(
        (await edit('message.sendTest', { ...wording, to })).messageId,
      );
    },
  });
  return (
    <FormSheet
      title="Send a test"
      subtitle="It reads as the preview does."
      form={form}
      submitLabel="Send test"
      disabledReason={!online && 'Needs a connection'}
      onClose={onClose}
    >
      {bySms ? (
        <PhoneField form={form} name="to" label="Mobile number" />
      ) : (
        <EmailField form={form} name="to" label="Email address" />
      )}
      {message && <Outcome message={message} />}
    </FormSheet>
  );
}
