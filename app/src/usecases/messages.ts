import { Refusal } from '@vanbook/core/engine/Refusal';
import type { ArgsOf } from '@vanbook/core/operations/catalogue';
import type { Job } from '@vanbook/core/records/jobs';
import type { Message } from '@vanbook/core/records/messages';
import { edit, editTogether } from './edit';

/** Queues again those that can still go, and says how many. If none can, it throws the first one's reason. */
export const retryMessages = (messages: readonly Message[]): Promise<number> =>
  editTogether(async run => {
    const refusals: Refusal[] = [];
    for (const { id } of messages) {
      await run('message.retry', { id }).catch(error => {
        if (!(error instanceof Refusal)) throw error;
        refusals.push(error);
      });
    }
    if (refusals[0] && refusals.length === messages.length) throw refusals[0];
    return messages.length - refusals.length;
  });

export const cancelMessages = (messages: readonly Message[]): Promise<void> =>
  editTogether(async run => {
    for (const { id } of messages) await run('message.cancel', { id });
  });

export const tellCustomer = (
  { id, start, lost }: Job,
  how: { byPhone?: boolean } = {},
): Promise<void> =>
  edit('job.tellCustomer', { ...how, id, start: lost ? null : start });

export const saveMessageSettings = (
  templates: readonly ArgsOf<'template.save'>[],
  timing: ArgsOf<'business.update'> | undefined,
): Promise<void> =>
  editTogether(async run => {
    for (const template of templates) await run('template.save', template);
    if (timing) await run('business.update', timing);
  });
