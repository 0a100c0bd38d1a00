import type { Job } from '@vanbook/core/records/jobs';
import type { ReactElement } from 'react';
import { Button } from '../ui';
import { useStageMove } from './useStageMove';

/** Start job, then Complete. It is one button throughout, so its lock against a double tap spans the change. */
export function WorkButton({ job }: { job: Job }): ReactElement {
  const move = useStageMove();
  const started = job.stage === 'in_progress';
  return (
    <Button
      large
      icon={started ? 'checkmark-done' : 'play'}
      label={started ? 'Complete' : 'Start job'}
      onPress={() => move(job, started ? 'completed' : 'in_progress')}
    />
  );
}
