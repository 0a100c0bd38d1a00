import type { ReactElement } from 'react';
import { EmptyState, Page, Skeleton } from '../ui';

/** Stands in for a job's screen while the job is being read, which `undefined` means, or when it is not there. */
export function JobGone({ found }: { found: null | undefined }): ReactElement {
  return (
    <Page>
      {found === undefined ? (
        <Skeleton />
      ) : (
        <EmptyState
          tone="neutral"
          icon="eye-off-outline"
          title="This job is not here"
          message="It has been deleted, or it is not one of yours."
        />
      )}
    </Page>
  );
}
