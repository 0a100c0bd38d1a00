import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, test } from 'vitest';
import { ok, type Client } from '../support/api.ts';
import { addJob, usualItems } from '../support/apiBuilders.ts';
import {
  DATABASES,
  startBundleRig,
  type BundleRig,
} from '../support/bundledServer.ts';
import { aJpeg, postPhoto } from '../support/photos.ts';
import { servedPhotos } from '../support/storedRows.ts';
import { waitFor } from '../support/waitFor.ts';

const KILLS = 50;
const WRITERS = 3;

let rig: BundleRig;
beforeAll(async () => {
  rig = await startBundleRig();
});
afterAll(() => rig.stop());

/** Writes without a pause, as a device would: what was acknowledged is never sent again, and what was not, is. */
function writer(
  owner: Client,
  { customerId, invoiceId }: { customerId: string; invoiceId: string },
  jpeg: Buffer,
  ids: string[],
) {
  const unsent: (() => Promise<unknown>)[] = [];
  const addWork = () => {
    const id = randomUUID();
    const ops = [
      { type: 'job.create', args: { id, customerId, title: 'Move' } },
      { type: 'quote.save', args: { id, jobId: id, items: usualItems() } },
      {
        type: 'payment.record',
        args: {
          id,
          invoiceId,
          amountCents: 1,
          paidOn: '2027-03-01',
          method: 'cash',
        },
      },
    ].map(op => ({ ...op, id: randomUUID() }));
    ids.push(id);
    unsent.push(
      async () =>
        (await owner.ops(ops)).forEach(result =>
          ok({ ...result, body: result }),
        ),
      async () => ok(await postPhoto(owner, id, jpeg, { id })),
    );
  };
  const flush = async () => {
    for (; unsent[0]; unsent.shift()) await unsent[0]();
  };
  const write = async () => {
    for (; ; addWork()) await flush();
  };
  return {
    flush,
    // `fetch` throws a TypeError when its connection is cut.
    writeUntilCut: () =>
      write().catch(error =>
        error instanceof TypeError ? undefined : Promise.reject(error),
      ),
  };
}

test.concurrent.for(DATABASES)(
  `killed ${KILLS} times during writes on %s, the server loses and doubles nothing`,
  { timeout: 1_200_000 },
  async (database, { expect }) => {
    const site = await (await rig.install(database)).serve();
    const owner = await site.signUp();
    const first = await addJob(owner, { stage: 'confirmed' });
    const jpeg = await aJpeg();
    const ids: string[] = [];
    const writers = Array.from({ length: WRITERS }, () =>
      writer(owner, first, jpeg, ids),
    );

    for (let kill = 0; kill < KILLS; kill++) {
      const begun = ids.length;
      const killing = waitFor(
        'writes to be acknowledged',
        () => ids.length > begun + WRITERS,
        60,
      )
        .then(() => sleep((kill * 37) % 100))
        .then(() => site.kill());
      await Promise.all([killing, ...writers.map(one => one.writeUntilCut())]);
      await site.serve();
    }
    for (const one of writers) await one.flush();

    const held = await owner.sync();
    const idsOf = (rows: { id: string }[]) =>
      rows
        .map(({ id }) => id)
        .filter(id => !Object.values(first).includes(id))
        .sort();
    for (const rows of [held.jobs, held.quotes, held.payments, held.photos])
      expect(idsOf(rows)).toEqual(ids.toSorted());
    expect(held.invoices).toMatchObject([{ paidCents: ids.length }]);
    expect(
      held.history.filter(({ text }) => text.startsWith('Payment')),
    ).toHaveLength(ids.length);
    expect(
      held.quotes
        .map(({ number }) => Number(number!.slice(2)))
        .sort((a, b) => a - b),
    ).toEqual(held.quotes.map((_, index) => index + 1));
    expect(Object.values(await servedPhotos(owner))).toEqual(
      ids.map(() => jpeg.toString('base64')),
    );
  },
);
