import type { Context } from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { addMessage } from '../operations/steps/messageSteps.ts';
import type { Job } from '../records/jobs.ts';
import {
  CHANNELS,
  type Message,
  type TemplateKind,
} from '../records/messages.ts';
import { NO_CONTACT } from '../rules/messageFacts.ts';
import type { Timing } from '../rules/messageTiming.ts';
import { wordingFor } from '../rules/templates.ts';

interface Plan extends Timing {
  aboutId?: string;
}

/** One job's messages of one kind. */
interface Schedule {
  job: Job;
  kind: TemplateKind;
  /** The channels of the message that the queue has yet to touch. */
  waiting: Message[];
  /** Those of messages that it has sent or tried to send. */
  tried: Message[];
}

export async function scheduleOf(
  { records }: Context,
  job: Job,
  kind: TemplateKind,
): Promise<Schedule> {
  const onJob = await records.find('messages', 'jobId', [job.id]);
  const messages = onJob.filter(message => message.kind === kind);
  const wasTried = ({ groupId }: Message): boolean =>
    messages.some(
      other =>
        other.groupId === groupId &&
        (other.attempts > 0 ||
          (other.status !== 'queued' && other.error !== NO_CONTACT)),
    );
  return {
    job,
    kind,
    waiting: messages.filter(message => !wasTried(message)),
    tried: messages.filter(wasTried),
  };
}

export const stillQueued = (messages: readonly Message[]): Message[] =>
  messages.filter(message => message.status === 'queued');

export function cancel(
  { records }: Context,
  { waiting, tried }: Schedule,
): void {
  records.remove('messages', [...waiting, ...stillQueued(tried)]);
}

/** Leaves one message waiting as planned, on each channel that is switched on. Rows that can be kept are kept. */
export async function arrange(
  context: Context,
  { job, kind, waiting }: Schedule,
  plan: Plan,
): Promise<void> {
  const { records } = context;
  const templates = await records.all('templates');
  const groupId = waiting[0]?.groupId;
  for (const channel of CHANNELS) {
    if (!wordingFor(templates, kind, channel).enabled) continue;
    const row = waiting.find(message => message.channel === channel);
    if (!row) {
      addMessage(context, {
        ...plan,
        ...(groupId && { groupId, id: deriveId(groupId, channel) }),
        kind,
        channel,
        jobId: job.id,
        customerId: job.customerId,
        authorId: null,
      });
    } else if (
      row.sendAt !== plan.sendAt ||
      row.aboutId !== (plan.aboutId ?? null)
    ) {
      records.update('messages', row, {
        ...plan,
        status: 'queued',
        error: null,
      });
    }
  }
}
