import { useState, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import {
  EmptyState,
  ListPage,
  PagedList,
  SearchField,
  Text,
} from '../../components/ui';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { findJobs } from '../../projections/jobs/jobSearch';
import { PAGE_SIZE } from '../../projections/jobs/pipeline';

function renderJob(summary: JobSummary): ReactElement {
  const numbers = [summary.quote?.number, summary.invoice?.number]
    .filter(Boolean)
    .join(' · ');
  return (
    <JobCard wide summary={summary}>
      {!!numbers && (
        <Text variant="small" colour="muted">
          {numbers}
        </Text>
      )}
    </JobCard>
  );
}

export function FindJobScreen(): ReactElement {
  const [text, setText] = useState('');
  const cards = usePagedProjection(findJobs, PAGE_SIZE, text);
  return (
    <ListPage
      toolbar={
        <SearchField
          autoFocus
          label="Search jobs"
          placeholder="Customer, quote or invoice"
          value={text}
          onChange={setText}
        />
      }
    >
      <PagedList
        {...cards}
        keyOf={({ job }) => job.id}
        renderItem={renderJob}
        empty={
          <EmptyState
            icon="search-outline"
            title={text.trim() ? 'Nothing matches' : 'Any job, at any stage'}
            message="Type a customer’s name, phone, email or suburb, or a quote or invoice number."
          />
        }
      />
    </ListPage>
  );
}
