import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { unsentWork } from '../../app/src/projections/device/unsent.ts';
import type { Client } from '../support/api.ts';
import { openDevice, type Options } from '../support/device.ts';
import { inOrder, rowsOn } from '../support/heldRows.ts';
import { Network } from '../support/network.ts';

/** A device that has yet to sync, behind a network that the test controls. It stops with the test. */
export async function newPhone(member: Client, options: Options = {}) {
  const network = new Network();
  const device = await openDevice(member.site.url, member, {
    ...options,
    client: { ...network.client, ...options.client },
  });
  const { courier, replica, client } = device;
  onTestFinished(() => courier.stop());
  const edit = (type, args): Promise<any> =>
    device.edit(run => run(type, args));
  return {
    device,
    network,
    courier,
    replica,
    client,
    edit,
    addNote: (jobId, body = 'Piano is out') =>
      edit('note.add', { id: randomUUID(), jobId, body }),
    async move(id, stage) {
      const { version } = await replica.reader().records.require('jobs', id);
      return edit('job.setStage', { id, stage, version });
    },
    rows: () => rowsOn(device),
    unsent: async () => (await unsentWork(replica.reader())).edits,
    /** It tries again because the message queue writes in its own time. */
    expectSameAsFresh: () =>
      expect
        .poll(
          async () => {
            await courier.sync();
            expect(await rowsOn(device)).toEqual(inOrder(await member.sync()));
            return true;
          },
          { timeout: 60_000 },
        )
        .toBe(true),
  };
}

export async function syncedPhone(member: Client, options?: Options) {
  const phone = await newPhone(member, options);
  await phone.courier.sync();
  return phone;
}
