import type { ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { reopenJob } from '../../components/jobs/reopenJob';
import { Button, Text } from '../../components/ui';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { lostJobs } from '../../projections/jobs/jobSearch';
import { JobSearchPage } from './JobSearchPage';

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
  return (
    <JobSearchPage
      projection={lostJobs}
      renderJob={renderLostJob}
      placeholder="Name, phone, email or suburb"
      empty={{
        icon: 'archive-outline',
        title: 'Nothing lost or cancelled',
        message: 'Jobs that fall through are kept here, and can be reopened.',
      }}
    />
  );
}
