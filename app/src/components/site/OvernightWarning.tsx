import type { ReactElement } from 'react';
import { Callout, type Action } from '../ui';

export function OvernightWarning({ action }: { action: Action }): ReactElement {
  return (
    <Callout
      tone="warning"
      icon="moon-outline"
      title="The clock ran overnight"
      message="Add each night as a break, or it counts as hours worked."
      actions={[action]}
    />
  );
}
