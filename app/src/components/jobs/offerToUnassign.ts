import { Refusal } from '@vanbook/core/engine/Refusal';
import { askToConfirm } from '../ui';

const isClash = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  ['double_booked', 'unavailable'].includes(error.body.code);

/** Makes a change to a job's time. If that would double-book someone, offers to make it without them. */
export async function offerToUnassign(
  confirmLabel: string,
  change: (unassignClashes?: boolean) => Promise<unknown>,
): Promise<void> {
  try {
    await change();
  } catch (error) {
    if (!isClash(error)) throw error;
    const message = `${error.message} Whoever is not free would be taken off this job.`;
    if (
      !(await askToConfirm({
        title: 'Booking conflict',
        message,
        confirmLabel,
      }))
    )
      throw error;
    await change(true);
  }
}
