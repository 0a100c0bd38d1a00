import { refuse } from '@vanbook/core/engine/Refusal';
import type { Break } from '@vanbook/core/records/jobs';
import { missesTheWork } from '@vanbook/core/rules/hours';
import { later } from '@vanbook/core/rules/zones';
import { edit, editTogether, newId, now } from '../edit';

export const takeBreak = (jobId: string): Promise<void> =>
  edit('break.save', { id: newId(), jobId, start: now(), end: null });

/** Ends every open break, since two of the crew may each have begun one with no signal. */
export const resumeWork = (jobId: string): Promise<void> =>
  editTogether(async (run, records) => {
    for (const pause of await records.find('breaks', 'jobId', [jobId])) {
      if (!pause.end)
        await run('break.save', { ...pause, end: later(pause.start, now()) });
    }
  });

/**
 * A typed break that misses the work is a slip. The operation itself takes one, since it does no harm, and crew with no
 * signal may tap Break after a colleague has completed the job.
 */
export const saveTypedBreak = (pause: Break): Promise<void> =>
  editTogether(async (run, records) => {
    const job = await records.require('jobs', pause.jobId);
    if (missesTheWork(pause, job, now()))
      throw refuse(
        'outside_the_job',
        'That break is outside the time worked. Check its day and times.',
      );
    await run('break.save', pause);
  });
