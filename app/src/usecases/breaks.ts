import { refuse } from '@vanbook/core/engine/Refusal';
import type { Break } from '@vanbook/core/records/jobs';
import { later } from '@vanbook/core/rules/zones';
import { edit, editTogether, newId, now } from './edit';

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

/** A typed break that misses the job altogether would take nothing off its hours, so it is a slip. */
export const saveTypedBreak = (pause: Break): Promise<void> =>
  editTogether(async (run, records) => {
    const { startedAt, completedAt } = await records.require(
      'jobs',
      pause.jobId,
    );
    const finish = completedAt ?? now();
    if (
      pause.start > finish ||
      (startedAt && (pause.end ?? finish) < startedAt)
    )
      throw refuse(
        'outside_the_job',
        'That break is outside the time worked. Check its day and times.',
      );
    await run('break.save', pause);
  });
