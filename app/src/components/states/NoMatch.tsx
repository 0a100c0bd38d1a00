import type { ComponentProps, ReactElement } from 'react';
import { useHasHistory } from '../../hooks/useHasHistory';
import { EmptyState } from '../ui';

/** For a search that finds nothing, which may be only because the record has not arrived yet. */
export function NoMatch({
  message,
  ...state
}: Partial<ComponentProps<typeof EmptyState>>): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      {...state}
      message={
        useHasHistory()
          ? message
          : 'Older records are still arriving on this device.'
      }
    />
  );
}
