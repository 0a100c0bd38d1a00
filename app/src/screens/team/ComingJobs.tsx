import { useState, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { Button, Text } from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import { comingJobs } from '../../projections/crew/team';

const SHOWN_AT_FIRST = 4;
const PAGE_SIZE = 20;

export function ComingJobs({
  memberId,
}: {
  memberId: string;
}): ReactElement | null {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const jobs = useProjection(comingJobs, memberId, limit);
  if (!jobs?.count) return null;
  return (
    <>
      <Text role="heading" aria-level={2} variant="overline" colour="muted">
        Coming jobs · {jobs.count}
      </Text>
      {jobs.soonest.map(summary => (
        <JobCard key={summary.job.id} summary={summary} />
      ))}
      {jobs.count > jobs.soonest.length && (
        <Button
          variant="quiet"
          label="Show more jobs"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
