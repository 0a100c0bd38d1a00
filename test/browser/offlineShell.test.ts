import { afterAll, beforeAll, expect, test } from 'vitest';
import { addJob } from '../support/apiBuilders.ts';
import { startBrowserRig, type BrowserRig } from '../support/browser.ts';
import { answer } from '../support/screenSteps.ts';
import { waitFor } from '../support/waitFor.ts';

let rig: BrowserRig;
beforeAll(async () => {
  rig = await startBrowserRig();
});
afterAll(() => rig.stop());

test('the app reloads offline, in the theme that was chosen', async () => {
  const owner = await rig.server.signUp({ name: 'Heron Vans' });
  const app = await rig.visitAs(owner, { path: 'more', serviceWorker: true });
  const dark = app.page.getByRole('radio', { name: 'Dark' });
  await dark.click();
  await app.page.evaluate('navigator.serviceWorker.ready');

  await rig.server.halt();
  try {
    await app.text("Can't reach the server").waitFor();
    await app.setOffline(true);
    await app.page.reload();
    await app.text('Owner at Heron Vans').waitFor();
    await app.text('You’re offline').waitFor();
    expect(await dark.isChecked()).toBe(true);
    expect(await app.accessFaults()).toEqual([]);
  } finally {
    await rig.server.restart();
  }
  await app.setOffline(false);
  await app.text('You can keep working').waitFor({ state: 'detached' });
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a second tab takes over, and hands back, with the data whole', async () => {
  const owner = await rig.server.signUp({ name: 'Ibis Vans' });
  const app = await rig.visitAs(owner, { path: 'more' });
  // With sync cut off, whatever shows has come from the device's own database.
  await app.context.route('**/sync?*', route => route.abort());
  const second = await app.context.newPage();
  await second.goto(app.page.url());

  for (const [taking, giving] of [
    [second, app.page],
    [app.page, second],
  ] as const) {
    await taking.getByRole('button', { name: 'Use it here' }).click();
    await taking.getByText('Owner at Ibis Vans').waitFor();
    await giving.getByText('Open in another tab').waitFor();
  }
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a phone whose clock is an hour slow takes no hour off a job that it completes after reopening offline', async () => {
  const owner = await rig.server.signUp();
  const { jobId } = await addJob(owner, {
    stage: 'in_progress',
    start: rig.server.clock.now(),
  });
  rig.server.clock.advance({ hours: 1 });
  const app = await rig.visitAs(owner, {
    path: `jobs/${jobId}`,
    serviceWorker: true,
  });
  await app.button('Complete').waitFor();
  await app.page.evaluate('navigator.serviceWorker.ready');
  await app.setOffline(true);
  await app.page.reload();
  await app.button('Complete').click();
  await answer(app, 'Complete job');
  await app.button('Open invoice').waitFor();
  await app.setOffline(false);

  const { startedAt, completedAt } = await waitFor('completion', async () => {
    const job = await owner.row('jobs', jobId);
    return job.completedAt ? job : undefined;
  });
  expect(Date.parse(completedAt!) - Date.parse(startedAt!)).toBeGreaterThan(
    59 * 60_000,
  );
  await app.close();
});
