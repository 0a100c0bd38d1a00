import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob, type JobPlan } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { eventually } from '../support/eventually.ts';
import { sydney } from '../support/sydney.ts';

let rig: BrowserRig;
let owner: Client;
let ana: Client;
let app: Visitor;

const book = (
  name: string,
  start: string,
  end: string | null,
  plan: JobPlan = {},
) =>
  addJob(owner, {
    stage: 'confirmed',
    customer: { name },
    start: sydney(start),
    end: end && sydney(end),
    ...plan,
  });

const daysShowing = (name: string) =>
  eventually(() =>
    app
      .group(/day \d/)
      .filter({ hasText: name })
      .evaluateAll(days => days.map(day => day.getAttribute('aria-label'))),
  );

async function turn(button: string, times: number, heading: string) {
  for (let turned = 0; turned < times; turned++)
    await app.button(button).click();
  await app.button(heading).waitFor();
}

// It is Wednesday 27 January in Sydney, and still Tuesday where the browser is.
beforeAll(async () => {
  rig = await startBrowserRig({ now: sydney('01-27 07:00') });
  owner = await rig.server.signUp();
  await owner.must('business.update', { usesVehicles: true });
  ana = await owner.invite('crew', { name: 'Ana Silva' });
  const ben = await owner.invite('crew', { name: 'Ben Okafor' });
  const vehicleId = await owner.create('vehicle.create', { name: 'Big Blue' });
  await owner.create('vehicle.create', { name: 'Luton' });

  const { jobId } = await book('Morning', '01-27 08:00', '01-27 12:00', {
    crew: [ana],
  });
  await owner.must('job.assignVehicle', { jobId, vehicleId });
  await book('Overnight', '01-27 22:00', '01-28 02:00', { crew: [ben] });
  await book('Evening', '01-28 18:00', '01-29 00:00');
  await book('Interstate', '01-29 08:00', '02-02 16:00', { crew: [ana] });
  await book('Storage', '02-08 08:00', null, { ongoing: true, crew: [ben] });
  await book('Maybe', '01-30 09:00', null, { stage: 'enquiry' });
  const lost = await book('Called off', '01-28 09:00', null);
  await owner.must('job.markLost', { id: lost.jobId });
  await owner.create('unavailability.add', {
    memberId: ben.memberId,
    start: sydney('01-30 00:00'),
    end: sydney('02-01 00:00'),
  });
  app = await rig.visitAs(owner, {
    size: 'small',
    path: 'calendar',
    timezone: 'America/Los_Angeles',
  });
});
afterEach(() => expect(app.errors).toEqual([]));
afterAll(() => rig.stop());

test('22:00 to 02:00 covers two of the business’s days, and 18:00 to midnight one', async () => {
  await daysShowing('Overnight').toEqual([
    'Wednesday 27 January',
    'Thursday 28 January',
  ]);
  await daysShowing('Evening').toEqual(['Thursday 28 January']);
  await daysShowing('08:00–12:00').toEqual(['Wednesday 27 January']);
  await app.button('Wednesday 27 January, today, 2 jobs, chosen').waitFor();
});

test('unassigned and pencilled jobs, vehicles and time off are marked, and a cancelled job is left out', async () => {
  await daysShowing('No crew').toEqual([
    'Thursday 28 January',
    'Saturday 30 January',
  ]);
  await daysShowing('Pencilled in').toEqual(['Saturday 30 January']);
  await daysShowing('Big Blue').toEqual(['Wednesday 27 January']);
  await daysShowing('Time off').toEqual([
    'Saturday 30 January',
    'Sunday 31 January',
  ]);
  await daysShowing('Called off').toEqual([]);
  expect(await app.accessFaults()).toEqual([]);
});

test.each([
  ['Ben Okafor', ['Overnight']],
  ['Big Blue', ['Morning']],
  ['All crew', ['Morning', 'Overnight']],
])('the filter narrows the day to %s', async (option, names) => {
  await app.button(/^Showing /).click();
  await app.radio(option).click();
  await eventually(() =>
    app
      .group('Wednesday 27 January')
      .getByText(/^(Morning|Overnight)$/)
      .allTextContents(),
  ).toEqual(names);
});

test('29 January to 2 February shows in both weeks and both months', async () => {
  await daysShowing('Interstate').toEqual([
    'Friday 29 January',
    'Saturday 30 January',
    'Sunday 31 January',
  ]);
  await turn('Next week', 1, '1–7 Feb 2027');
  await daysShowing('Interstate').toEqual([
    'Monday 1 February',
    'Tuesday 2 February',
  ]);

  await app.restyle('desk');
  await app.radio('Month').click();
  async function expectBar(firstDay: string, days: number) {
    const square = (await app.group(firstDay).boundingBox())!;
    const bar = (await app.button(/Interstate/).boundingBox())!;
    expect((bar.x - square.x) / square.width).toBeCloseTo(0, 0);
    expect(bar.width / square.width).toBeCloseTo(days, 0);
  }
  await app.group('Sunday 28 February').waitFor({ state: 'attached' });
  await expectBar('Monday 1 February', 2);
  await turn('Previous month', 1, 'January 2027');
  await expectBar('Friday 29 January', 3);
});

test('a desk has a row for each member, which follows a change live', async () => {
  await app.radio('Team').click();
  await turn('Today', 1, '25–31 Jan 2027');
  await eventually(() => app.group('Ana Silva').innerText()).toMatch(
    /2 jobs.*Interstate.*Morning/s,
  );
  await app.group('No crew').getByText('Evening').waitFor();
  await owner.create('unavailability.add', {
    memberId: ana.memberId,
    start: sydney('01-27 09:00'),
    end: sydney('01-27 10:00'),
  });
  await app.group('Big Blue').getByText('Needs cover').waitFor();
});

test('the focus stays on its job when a colleague books an earlier one', async () => {
  await app.button(/Evening/).focus();
  const dawn = await book('Dawn', '01-28 06:00', '01-28 07:00');
  await app.button(/Dawn/).waitFor();
  expect(await app.page.locator(':focus').innerText()).toContain('Evening');
  await owner.must('job.markLost', { id: dawn.jobId });
});

test('an ongoing job shows until 90 days from today', async () => {
  await app.restyle('small');
  await app.goto('calendar?view=week&day=2027-04-26');
  await daysShowing('Storage').toEqual(['Monday 26 April', 'Tuesday 27 April']);
});

test('a new enquiry on a day says who is free then', async () => {
  await app.radio('Day').click();
  await turn('Today', 1, 'Wed 27 Jan 2027');
  await app.button('New enquiry').click();
  await app.text('1 truck and 0 people free all day').waitFor();
  expect(await app.text('that day').innerText()).toBe(
    'Until 13:00: 1 truck and 1 person\nFrom 13:00: 2 trucks and 1 person\n2 other jobs that day',
  );
  await app.button('Back').click();
  await app.button(/Morning/).click();
  await app.page.waitForURL(/\/jobs\//);
});

test('a tap on time off leads to that time off, not to adding more', async () => {
  await app.goto('calendar?view=day&day=2027-01-30');
  await app.button(/^Ben Okafor.*Time off/).click();
  await app.button('Remove time off for Ben Okafor').click();
  expect(await app.dialog.allInnerTexts()).toEqual([
    expect.stringContaining('Remove this time off?'),
  ]);
});
