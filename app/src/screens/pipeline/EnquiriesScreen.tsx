import { dayOf, daysBetween, minutesBetween } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { MarkLostSheet } from '../../components/jobs/MarkLostSheet';
import { SourceBadge } from '../../components/jobs/SourceBadge';
import {
  Badge,
  Button,
  counted,
  EmptyState,
  IconButton,
  ListPage,
  PagedList,
  Row,
  Text,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  openEnquiries,
  PAGE_SIZE,
  type Enquiry,
} from '../../projections/jobs/pipeline';
import { syncNow } from '../../usecases/device/unsent';

const DAY_MINUTES = 24 * 60;

function ageOf(minutes: number, days: number): string {
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${Math.floor(minutes)} min ago`;
  if (minutes < DAY_MINUTES)
    return `${counted(Math.floor(minutes / 60), 'hour')} ago`;
  return `${counted(Math.max(days, 1), 'day')} ago`;
}

export function EnquiriesScreen({
  navigation,
}: ScreenProps<'Enquiries'>): ReactElement {
  const now = useNow();
  const { timezone } = useBusiness();
  const [losing, setLosing] = useState<Enquiry>();
  const enquiries = usePagedProjection(openEnquiries, PAGE_SIZE);

  function renderEnquiry(enquiry: Enquiry): ReactElement {
    const { job, quote, message } = enquiry;
    const minutes = minutesBetween(job.createdAt, now);
    return (
      <JobCard
        wide
        summary={enquiry}
        actions={
          <Button
            flush
            variant="quiet"
            icon="document-text-outline"
            label={quote ? 'Open quote' : 'Create quote'}
            onPress={() =>
              navigation.navigate('Quote', {
                jobId: job.id,
                quoteId: quote?.id,
              })
            }
          />
        }
        badge={
          <Button
            danger
            variant="quiet"
            label="Mark lost"
            onPress={() => setLosing(enquiry)}
          />
        }
      >
        {!!message && (
          <Text variant="small" colour="muted" numberOfLines={2}>
            {message.replace(/\s+/g, ' ')}
          </Text>
        )}
        <Row wrap gap="xs">
          <SourceBadge source={job.source} />
          <Badge
            icon="time-outline"
            tone={minutes < DAY_MINUTES ? 'neutral' : 'warning'}
            label={ageOf(
              minutes,
              daysBetween(dayOf(job.createdAt, timezone), dayOf(now, timezone)),
            )}
          />
        </Row>
      </JobCard>
    );
  }

  return (
    <ListPage
      subtitle="Oldest first"
      add={{
        label: 'New enquiry',
        onPress: () => navigation.navigate('NewEnquiry'),
      }}
      actions={
        <IconButton
          icon="archive-outline"
          label="Lost and cancelled"
          onPress={() => navigation.navigate('LostJobs')}
        />
      }
    >
      <PagedList
        {...enquiries}
        keyOf={({ job }) => job.id}
        renderItem={renderEnquiry}
        onRefresh={syncNow}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title="No open enquiries"
            message="Those from your website and mailbox arrive here by themselves. Add one when the phone rings."
          />
        }
      />
      {losing && (
        <MarkLostSheet summary={losing} onClose={() => setLosing(undefined)} />
      )}
    </ListPage>
  );
}
