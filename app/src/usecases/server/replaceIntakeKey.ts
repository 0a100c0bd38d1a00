import { businessSchema } from '@vanbook/core/records/business';
import { currentDevice } from '../../sync/currentDevice';
import { syncNow } from '../device/unsent';

/** Only the server can choose a key, so this needs a connection. */
export async function replaceIntakeKey(): Promise<void> {
  await currentDevice().client.call(businessSchema.pick({ intakeKey: true }), {
    method: 'POST',
    url: '/intake/key',
    data: {},
  });
  await syncNow();
}
