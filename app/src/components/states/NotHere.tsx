import type { ComponentProps, ReactElement } from 'react';
import { EmptyState, Page } from '../ui';
import { LoadingPage } from './LoadingPage';

interface NotHereProps extends Partial<ComponentProps<typeof EmptyState>> {
  noun: string;
  /** Undefined while the record is being read, and null when there is none. */
  found: null | undefined;
}

/** Stands in for the screen of one record. */
export function NotHere({ noun, found, ...words }: NotHereProps): ReactElement {
  if (found === undefined) return <LoadingPage />;
  return (
    <Page>
      <EmptyState
        tone="neutral"
        icon="eye-off-outline"
        title={`This ${noun} is not here`}
        message="It has been deleted, or it is not yours to see."
        {...words}
      />
    </Page>
  );
}
