import type { ReactNode } from 'react';
import { Callout, ProgressBar } from '../ui';
import { useConnection } from '../../store/connection';

/** Holds figures back until a first sync has brought every record that they count. */
export function WholeHistory({ children }: { children: ReactNode }): ReactNode {
  const progress = useConnection(state => state.historyProgress);
  if (progress === undefined) return children;
  return (
    <Callout
      title="Older records are still arriving"
      message="This page will fill in once the device has them all."
    >
      <ProgressBar label="Older records" value={progress} tone="info" />
    </Callout>
  );
}
