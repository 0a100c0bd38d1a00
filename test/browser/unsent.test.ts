import { afterAll, beforeAll, expect, test } from 'vitest';
import { addJob } from '../support/apiBuilders.ts';
import { startBrowserRig, type BrowserRig } from '../support/browser.ts';
import { answer, reloadAfterTyping } from '../support/screenSteps.ts';

let rig: BrowserRig;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-09T21:00:00Z' });
});
afterAll(() => rig.stop());

test('unsent work is guarded, and a refused edit can be copied, applied again or discarded', async () => {
  const owner = await rig.server.signUp();
  const crew = await owner.invite('crew');
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    start: '2027-03-09T22:00:00Z',
    end: '2027-03-10T02:00:00Z',
    crew: [crew],
  });
  const stage = async () => (await owner.row('jobs', jobId)).stage;
  const app = await rig.visitAs(crew, { path: `jobs/${jobId}` });

  await app.setOffline(true);
  await app.button('Start job').click();
  await app.text('Waiting to upload').waitFor();
  await app.button('Add note').click();
  await app.field('Note').fill('The lift is out.');
  await app.button('Save note').click();
  await app.button(/2 changes waiting/).click();
  await app.text('Stage: In progress').waitFor();
  await app.text('The lift is out.').waitFor();
  await app.button('Back').click();
  await app.button('Back').click();
  await app.tab('More').click();
  await app.button('Sign out').click();
  await app.text('has not saved 2 changes').waitFor();
  await app.button('Stay signed in').click();

  const warning = app.page.waitForEvent('dialog');
  await app.page.close({ runBeforeUnload: true });
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).dismiss();

  await owner.must('job.update', { id: jobId, end: '2027-03-10T03:00:00Z' });
  await app.setOffline(false);
  await app.button('Review').click();
  await app.text(/Someone else changed .* confirmed for Wed 10 Mar/).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Copy').click();
  await expect
    .poll(() => app.page.evaluate('navigator.clipboard.readText()'))
    .toContain('Stage: In progress');
  expect(await stage()).toBe('confirmed');
  await app.button('Apply again').click();
  await app.text('Everything is sent').waitFor();
  expect(await stage()).toBe('in_progress');

  await app.goto(`jobs/${jobId}`);
  await app.setOffline(true);
  await app.button('Complete').click();
  await app.dialog.getByRole('button', { name: /complete/i }).click();
  await app.button(/1 change waiting/).click();
  await owner.must('job.update', { id: jobId, end: '2027-03-10T04:00:00Z' });
  await app.setOffline(false);
  await app.button('Discard').click();
  await answer(app, 'Discard');
  await app.text('Everything is sent').waitFor();
  expect(await stage()).toBe('in_progress');
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a half-typed form survives a reload, and is not left without a question', async () => {
  const app = await rig.visitAs(await rig.server.signUp(), { size: 'desk' });
  const link = (name: string) => app.page.getByRole('link', { name });
  const phone = app.field(/^Phone/);
  await app.button('New enquiry').click();
  await reloadAfterTyping(app, '0491 570', async () => {
    await phone.fill('0491 570');
    await app.page.goBack();
    await app.button('Keep editing').click();
  });
  await expect.poll(() => phone.inputValue()).toBe('0491 570');

  await link('Messages').click();
  await app.button('Discard').click();
  await expect.poll(() => app.page.url()).toMatch(/\/app\/messages/);
  await link('Pipeline').click();
  await app.button('New enquiry').click();
  expect(await app.accessFaults()).toEqual([]);
  expect(await phone.inputValue()).toBe('');
  expect(app.errors).toEqual([]);
  await app.close();
});
