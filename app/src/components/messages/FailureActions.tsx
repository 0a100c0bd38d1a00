import type { Message } from '@vanbook/core/records/messages';
import type { ReactElement } from 'react';
import { cancelMessages, retryMessages } from '../../usecases/messages';
import { askToConfirm, Button, Row, toast } from '../ui';

export async function confirmCancel(unsent: readonly Message[]): Promise<void> {
  const queued = unsent.some(({ status }) => status === 'queued');
  const agreed = await askToConfirm({
    title: queued ? 'Cancel this message?' : 'Dismiss this message?',
    message: 'Whatever has not gone will not be sent, and leaves the log.',
    confirmLabel: queued ? 'Cancel message' : 'Dismiss',
    cancelLabel: 'Keep it',
    danger: true,
  });
  if (agreed) await cancelMessages(unsent);
}

export async function retry(failed: readonly Message[]): Promise<void> {
  const stuck = failed.length - (await retryMessages(failed));
  toast(
    stuck ? `Queued again, except for ${stuck} that cannot go` : 'Queued again',
  );
}

export function FailureActions({
  failed,
}: {
  failed: readonly Message[];
}): ReactElement {
  return (
    <Row gap="xs">
      <Button
        variant="quiet"
        icon="refresh"
        label="Retry"
        onPress={() => retry(failed)}
      />
      <Button
        variant="quiet"
        label="Dismiss"
        onPress={() => confirmCancel(failed)}
      />
    </Row>
  );
}
