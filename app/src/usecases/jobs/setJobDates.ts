import type { JobDates } from '@vanbook/core/rules/calendar';
import { editTogether } from '../edit';

interface Options {
  unassignClashes?: boolean;
  /** The date was all that the job lacked to be confirmed. */
  confirm: boolean;
}

export const setJobDates = (
  id: string,
  dates: JobDates,
  { unassignClashes, confirm }: Options,
): Promise<void> =>
  editTogether(async (run, records) => {
    await run('job.update', { ...dates, id, unassignClashes });
    const { stage, version } = await records.require('jobs', id);
    if (confirm && stage === 'quoted')
      await run('job.setStage', { id, stage: 'confirmed', version });
  });
