import type { ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { Text } from '../../components/ui';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { findJobs } from '../../projections/jobs/jobSearch';
import { JobSearchPage } from './JobSearchPage';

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
  return (
    <JobSearchPage
      autoFocus
      projection={findJobs}
      renderJob={renderJob}
      placeholder="Customer, quote or invoice"
      empty={{
        icon: 'search-outline',
        title: 'Any job, at any stage',
        message:
          'Type a customer’s name, phone, email or suburb, or a quote or invoice number.',
      }}
    />
  );
}
