import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob, addManyCustomers } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';

let rig: BrowserRig;
let owner: Client;
beforeAll(async () => {
  rig = await startBrowserRig();
  owner = await rig.server.signUp();
  const { jobId } = await addJob(owner, { customer: { name: 'Lena Longago' } });
  await owner.must('job.markLost', { id: jobId });
  await addManyCustomers(owner);
});
afterAll(() => rig.stop());

/** Holds back every page but the first, until what it gives is called. */
async function holdOlderPages(app: Visitor) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.context.route(/\/sync\?since=\d+\./, async route => {
    await released;
    await route.continue();
  });
  return release;
}

test('a search says that older records are still arriving, and finds them when they have', async () => {
  const app = await rig.visit({ size: 'small' });
  const release = await holdOlderPages(app);
  await app.signIn(owner.email);
  await app.button('Find a job').click();
  await app.page.getByRole('searchbox').fill('longago');
  await app.text('Older records are still arriving').waitFor();

  release();
  await app.button(/Lena Longago/).waitFor();
  await expect.poll(() => app.text('Loading older records').count()).toBe(0);
  expect(app.errors).toEqual([]);
});

test('after a change of role, a strip shows the reload until it is over', async () => {
  const office = await owner.invite('office');
  const app = await rig.visitAs(office, { size: 'small' });
  await app.tab('Customers').click();
  await app.text('4,501 customers').waitFor();
  const release = await holdOlderPages(app);
  await owner.must('member.update', { id: office.memberId, role: 'owner' });
  const strip = app.text('Reloading records').first();
  await strip.waitFor();

  release();
  await strip.waitFor({ state: 'detached' });
  await app.text('4,501 customers').waitFor();
  expect(app.errors).toEqual([]);
});
