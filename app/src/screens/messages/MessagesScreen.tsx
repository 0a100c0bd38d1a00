import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  FailureActions,
  retry,
} from '../../components/messages/FailureActions';
import { MessageSheet } from '../../components/messages/MessageSheet';
import { MessageSummary } from '../../components/messages/MessageSummary';
import { hasFailed, progressOf } from '../../components/messages/messageWords';
import { SetUpWarning } from '../../components/messages/SetUpWarning';
import {
  askToConfirm,
  Button,
  Card,
  Chip,
  ChipRow,
  counted,
  EmptyState,
  IconButton,
  ListPage,
  PagedList,
  Stack,
  Text,
  type Action,
} from '../../components/ui';
import { useMe } from '../../hooks/useBusiness';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  failedMessages,
  messageCounts,
  messageList,
  type MessageEntry,
} from '../../projections/messages';
import { space } from '../../theme';
import { syncNow } from '../../usecases/device/unsent';
import { read } from '../../usecases/edit';

const PAGE_SIZE = 30;

const FILTERS = [
  {
    value: 'queued',
    label: 'Queued',
    icon: 'time-outline',
    title: 'Nothing is queued',
    message: 'Confirm a job, and its reminder waits here until it is due.',
  },
  {
    value: 'sent',
    label: 'Sent',
    icon: 'paper-plane-outline',
    title: 'Nothing sent yet',
    message:
      'Quotes, invoices and automatic messages appear here once they have gone.',
  },
  {
    value: 'failed',
    label: 'Failed',
    icon: 'checkmark-done-outline',
    title: 'Nothing has failed',
    message: 'A message that cannot go appears here, with the reason.',
  },
  {
    value: 'received',
    label: 'Received',
    icon: 'mail-open-outline',
    title: 'Nothing received yet',
    message:
      'Emails to your enquiries mailbox, and calls and replies that you log, appear here.',
  },
] as const;

async function retryAll(): Promise<void> {
  const failed = await read(failedMessages);
  const { size } = new Set(failed.map(({ groupId }) => groupId));
  const agreed = await askToConfirm({
    title: `Retry ${counted(size, 'message')}?`,
    message:
      'Any that are out of date, such as a reminder for a job that has started, stay unsent.',
    confirmLabel: 'Retry all',
  });
  if (agreed) await retry(failed);
}

export function MessagesScreen({
  route,
  navigation,
}: ScreenProps<'Messages'>): ReactElement {
  const filter =
    FILTERS.find(({ value }) => value === route.params?.status) ?? FILTERS[0];
  const [openId, setOpenId] = useState<string>();
  const entries = usePagedProjection(messageList, PAGE_SIZE, filter.value);
  const counts = useProjection(messageCounts);
  const isOwner = useMe().role === 'owner';
  const open = entries.items?.find(({ lead }) => lead.groupId === openId);
  const firstSkipped = entries.items?.find(
    ({ lead }) => lead.status === 'failed' && !hasFailed(lead),
  );

  function linkOf({
    lead: { jobId, customerId },
  }: MessageEntry): Action | undefined {
    if (!jobId && !customerId) return undefined;
    return {
      label: jobId ? 'Open job' : 'Open customer',
      onPress() {
        setOpenId(undefined);
        if (jobId) navigation.navigate('Job', { jobId });
        else if (customerId) navigation.navigate('Customer', { customerId });
      },
    };
  }

  return (
    <ListPage
      actions={
        <>
          {filter.value === 'failed' && (counts?.failed ?? 0) > 1 && (
            <Button variant="quiet" label="Retry all" onPress={retryAll} />
          )}
          {isOwner && (
            <IconButton
              icon="settings-outline"
              label="Message settings"
              onPress={() => navigation.navigate('Templates')}
            />
          )}
        </>
      }
      toolbar={
        <ChipRow>
          {FILTERS.map(({ value, label }) => (
            <Chip
              exclusive
              key={value}
              label={label}
              count={counts?.[value] || undefined}
              selected={value === filter.value}
              onPress={() => {
                setOpenId(undefined);
                navigation.setParams({ status: value });
              }}
            />
          ))}
        </ChipRow>
      }
    >
      <PagedList
        key={filter.value}
        {...entries}
        keyOf={({ lead }) => lead.groupId}
        header={
          filter.value === 'failed' && counts?.failed ? (
            <SetUpWarning />
          ) : undefined
        }
        onRefresh={syncNow}
        empty={
          <EmptyState
            icon={filter.icon}
            title={filter.title}
            message={filter.message}
          />
        }
        renderItem={entry => (
          <Stack gap="sm">
            {entry === firstSkipped && (
              <Text variant="overline" colour="muted" style={styles.heading}>
                Missing a phone number or an email
              </Text>
            )}
            <Card
              tone={progressOf(entry.lead).tone}
              onPress={() => setOpenId(entry.lead.groupId)}
              actions={
                entry.channels.some(hasFailed) && (
                  <FailureActions failed={entry.channels.filter(hasFailed)} />
                )
              }
            >
              <MessageSummary named entry={entry} />
            </Card>
          </Stack>
        )}
      />
      {open && (
        <MessageSheet
          entry={open}
          link={linkOf(open)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </ListPage>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
