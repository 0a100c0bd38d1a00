import { useState, type ReactElement } from 'react';
import { NoMatch } from '../../components/states/NoMatch';
import {
  EmptyState,
  ListPage,
  PagedList,
  SearchField,
  type IconName,
} from '../../components/ui';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import type { JobSummary } from '../../projections/jobs/jobCards';
import type { findJobs } from '../../projections/jobs/jobSearch';
import { PAGE_SIZE } from '../../projections/jobs/pipeline';

interface JobSearchPageProps {
  projection: typeof findJobs;
  renderJob: (summary: JobSummary) => ReactElement;
  placeholder: string;
  autoFocus?: boolean;
  /** Its message also serves a search that finds nothing. */
  empty: { icon: IconName; title: string; message: string };
}

export function JobSearchPage({
  projection,
  renderJob,
  empty,
  ...search
}: JobSearchPageProps): ReactElement {
  const [text, setText] = useState('');
  const cards = usePagedProjection(projection, PAGE_SIZE, text);
  return (
    <ListPage
      toolbar={
        <SearchField
          {...search}
          label="Search jobs"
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
          text.trim() ? (
            <NoMatch message={empty.message} />
          ) : (
            <EmptyState {...empty} />
          )
        }
      />
    </ListPage>
  );
}
