import type { Message } from '@vanbook/core/records/messages';
import { formatPhone } from '@vanbook/core/rules/contacts';
import { NO_CONTACT } from '@vanbook/core/rules/messageFacts';
import { clockOf } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import type { MessageEntry } from '../../projections/messages';
import {
  Button,
  ButtonRow,
  Card,
  Row,
  Sheet,
  Stack,
  Text,
  type Action,
} from '../ui';
import { ChannelBadges } from './ChannelBadges';
import { confirmCancel, retry } from './FailureActions';
import { hasFailed, timeOf, titleOf } from './messageWords';

function explain(
  { error, channel, kind, dueAt, sendAt, attempts }: Message,
  zone: string,
): string | null {
  if (error === NO_CONTACT)
    return `There is no ${channel === 'sms' ? 'phone number' : 'email address'} to send it to.`;
  if (!dueAt) return error;
  if (error) return `${error} The next try is at ${clockOf(dueAt, zone)}.`;
  const late = kind === 'reminder' && !attempts && dueAt !== sendAt;
  return late
    ? `Its usual time had already passed, so it goes at ${clockOf(dueAt, zone)}.`
    : null;
}

function ChannelCard({ message }: { message: Message }): ReactElement {
  const { timezone, country } = useBusiness();
  const { kind, channel, direction, recipient, subject, body, error } = message;
  const explanation = explain(message, timezone);
  return (
    <Card>
      <Stack gap="sm">
        {(kind !== 'manual_log' || !!recipient) && (
          <Row wrap>
            {kind !== 'manual_log' && <ChannelBadges channels={[message]} />}
            {!!recipient && (
              <Text selectable variant="small" colour="muted">
                {direction === 'in' ? 'From' : 'To'}{' '}
                {formatPhone(recipient, country)}
              </Text>
            )}
          </Row>
        )}
        {!!explanation && (
          <Text
            variant="small"
            colour={hasFailed(message) ? 'danger' : 'muted'}
          >
            {explanation}
          </Text>
        )}
        {error !== NO_CONTACT && (
          <>
            {channel === 'email' && !!subject && (
              <Text variant="strong">{subject}</Text>
            )}
            <Text selectable>{body}</Text>
          </>
        )}
      </Stack>
    </Card>
  );
}

interface MessageSheetProps {
  entry: MessageEntry;
  onClose: () => void;
  /** Leads to its job or customer. */
  link?: Action;
}

export function MessageSheet({
  entry,
  onClose,
  link,
}: MessageSheetProps): ReactElement {
  const { lead, channels, name, authorName } = entry;
  const time = timeOf(lead, useToday(), useBusiness().timezone);
  const unsent = channels.filter(({ status }) => status !== 'sent');
  const queued = unsent.some(({ status }) => status === 'queued');
  return (
    <Sheet
      title={titleOf(lead)}
      subtitle={[name, time, authorName && `by ${authorName}`]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      footer={
        (unsent.length > 0 || link) && (
          <Stack gap="sm">
            {unsent.length > 0 && (
              <ButtonRow>
                <Button
                  danger
                  variant="secondary"
                  label={queued ? 'Cancel message' : 'Dismiss'}
                  onPress={() => confirmCancel(unsent)}
                />
                {!queued && (
                  <Button
                    variant="secondary"
                    icon="refresh"
                    label="Retry"
                    onPress={() => retry(unsent).then(onClose)}
                  />
                )}
              </ButtonRow>
            )}
            {link && <Button {...link} />}
          </Stack>
        )
      }
    >
      {channels.map(message => (
        <ChannelCard key={message.id} message={message} />
      ))}
    </Sheet>
  );
}
