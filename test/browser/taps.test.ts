import type { Locator } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';

let rig: BrowserRig;
let owner: Client;
let crew: Client;
let phone: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-07T20:00:00Z' });
  owner = await rig.server.signUp();
  crew = await owner.invite('crew');
  phone = await rig.visitAs(crew, { size: 'small' });
});
afterEach(() => expect(phone.errors).toEqual([]));
afterAll(() => rig.stop());

const todaysJob = (start: string, end: string) =>
  addJob(owner, {
    stage: 'confirmed',
    customer: { phone: '0491 570 006' },
    instructions: 'Park in the lane and ring the side bell. '.repeat(8),
    start,
    end,
    crew: [crew],
  });

/** Where a finger would land. Unlike a click it never scrolls, so a button that is out of sight is missed. */
async function fingerOn(target: Locator) {
  await target
    .and(target.page().locator(':not([aria-disabled=true])'))
    .waitFor();
  const { x, y, width, height } = (await target.boundingBox())!;
  return () => target.page().touchscreen.tap(x + width / 2, y + height / 2);
}
const tap = async (target: Locator) => (await fingerOn(target))();
const stageOf = async (jobId: string) => (await owner.row('jobs', jobId)).stage;

test('from home, today’s job is started in one tap and completed in two', async () => {
  const { jobId } = await todaysJob(
    '2027-03-07T21:00:00Z',
    '2027-03-07T23:00:00Z',
  );
  await tap(phone.button('Start job'));
  await expect.poll(() => stageOf(jobId)).toBe('in_progress');

  await tap(phone.button('Complete'));
  await tap(phone.button('Complete job'));
  await expect.poll(() => stageOf(jobId)).toBe('completed');
});

test('a double tap on Start, quick or slow, never completes the job', async () => {
  const { jobId } = await todaysJob(
    '2027-03-08T02:00:00Z',
    '2027-03-08T04:00:00Z',
  );
  const tapThere = await fingerOn(phone.button('Start job'));
  await tapThere();
  await tapThere();
  await expect.poll(() => stageOf(jobId)).toBe('in_progress');
  await phone.page.keyboard.press('Escape');

  await fingerOn(phone.button('Complete'));
  await tapThere();
  await phone.button('Not yet').click();
  await phone.button('Complete').waitFor();
  expect(await stageOf(jobId)).toBe('in_progress');
});

test('a job booked for another day is started only after a question', async () => {
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    start: '2027-03-11T21:00:00Z',
    crew: [crew],
  });
  await phone.open(`jobs/${jobId}`);
  await phone.group('Instructions').waitFor();
  await phone.button('Start job').click();
  await phone.text('It is booked for Fri 12 Mar 2027, 08:00.').waitFor();
  await phone.button('Not yet').click();
  await phone.button('Start job').click();
  expect(await stageOf(jobId)).toBe('confirmed');
  await phone.button('Start now').click();
  await expect.poll(() => stageOf(jobId)).toBe('in_progress');
});

test('from home, a phone enquiry is taken in two taps', async () => {
  const office = await rig.visitAs(owner, { size: 'small' });
  const { keyboard } = office.page;
  await tap(office.button('New enquiry'));
  await office.field('Phone').and(office.page.locator(':focus')).waitFor();
  await keyboard.insertText('0491 570 313');
  await keyboard.press('Tab');
  await keyboard.insertText('Quinn Caller');
  await tap(office.button('Save enquiry'));

  await expect
    .poll(async () => {
      const { jobs, customers } = await owner.sync();
      const caller = customers.find(({ name }) => name === 'Quinn Caller');
      return [
        caller?.phoneKey,
        jobs.find(job => job.customerId === caller?.id),
      ];
    })
    .toMatchObject(['+61491570313', { stage: 'enquiry', source: 'phone' }]);
  expect(office.errors).toEqual([]);
});
