import { useState, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { reopenJob } from '../../components/jobs/reopenJob';
import {
  Button,
  EmptyState,
  ListPage,
  PagedList,
  SearchField,
  Text,
} from '../../components/ui';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { lostJobs, PAGE_SIZE } from '../../projections/jobs/pipeline';

const renderLostJob = (summary: JobSummary): ReactElement => (
  <JobCard
    wide
    summary={summary}
    actions={
      <Button
        flush
        variant="quiet"
        icon="refresh"
        label="Reopen"
        onPress={() => reopenJob(summary.job.id)}
      />
    }
  >
    {!!summary.job.lostReason && (
      <Text variant="small" colour="muted" numberOfLines={2}>
        Reason: {summary.job.lostReason}
      </Text>
    )}
  </JobCard>
);

export function LostJobsScreen(): ReactElement {
  const [text, setText] = useState('');
  const cards = usePagedProjection(lostJobs, PAGE_SIZE, text);
  return (
    <ListPage
      toolbar={
        <SearchField
          label="Search"
          placeholder="Name, phone, email or suburb"
          value={text}
          onChange={setText}
        />
      }
    >
      <PagedList
        {...cards}
        keyOf={({ job }) => job.id}
        renderItem={renderLostJob}
        empty={
          <EmptyState
            icon="archive-outline"
            title={text ? 'Nothing matches' : 'Nothing lost or cancelled'}
            message="Jobs that fall through are kept here, and can be reopened."
          />
        }
      />
    </ListPage>
  );
}
