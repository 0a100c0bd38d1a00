import type { Customer } from '@vanbook/core/records/customers';
import { askServerStatus } from '../../usecases/server/serverStatus';
import { toast } from '../ui';

/** Tells of a sending, and never of an email that cannot have gone. */
export async function saySent(
  paper: 'Quote' | 'Invoice' | 'Receipt',
  customer: Customer | undefined,
): Promise<void> {
  const status = await askServerStatus().catch(() => undefined);
  if (status?.mailSetUp) return toast(`${paper} sent to ${customer?.email}`);
  toast(
    status
      ? `${paper} logged, but not emailed. Share its PDF yourself.`
      : `${paper} waiting. It goes once the server can be reached.`,
    { tone: 'warning' },
  );
}
