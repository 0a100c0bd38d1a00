import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { aJpeg } from '../support/photos.ts';
import { answer, choose, pickDay } from '../support/screenSteps.ts';

const FRIDAY_MORNING = '2027-03-11T21:00:00Z';

let rig: BrowserRig;
let owner: Client;
let app: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-07T20:00:00Z' });
  owner = await rig.server.signUp();
  app = await rig.visitAs(owner, { size: 'small' });
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));
afterAll(() => rig.stop());

const business = () =>
  expect.poll(() => owner.row('businesses', owner.businessId));

test('time off on the day of a job leads to finding cover', async () => {
  const ill = await owner.invite('crew', { name: 'Ida Ill' });
  const spare = await owner.invite('crew', { name: 'Sid Spare' });
  await addJob(owner, {
    stage: 'confirmed',
    start: FRIDAY_MORNING,
    crew: [ill],
  });
  await app.open('time-off');
  await app.button('Add time off').click();
  await choose(app, 'Who', 'Ida Ill');
  await pickDay(app, 'First day', '12 March 2027');
  await app.field('From').fill('13:00');
  await app.field('Until').fill('09:00');
  await app.button('Save time off').click();
  await app.text('Time off must end after it starts.').waitFor();
  await app.field('Until').fill('');
  await app.button('Save time off').click();

  await app.button('Find cover').click();
  await app.checkbox(/Sid Spare.*Free/).click();
  await app.checkbox(/Ida Ill.*Unavailable/).click();
  await expect
    .poll(async () => (await owner.sync()).assignments)
    .toMatchObject([{ memberId: spare.memberId }]);
  await app.button('Done').click();
  await app.text('Needs cover').waitFor({ state: 'detached' });
});

test('a busy member’s screen counts all their coming jobs, and shows the soonest first', async () => {
  const busy = await owner.invite('crew', { name: 'Bo Busy' });
  for (let day = 8; day >= 1; day--)
    await addJob(owner, {
      stage: 'confirmed',
      customer: { name: `May ${day}` },
      start: `2027-05-0${day}T00:00:00.000Z`,
      crew: [busy],
    });
  await app.open('team');
  await app.button(/Bo Busy/).click();
  await app.text('Coming jobs · 8').waitFor();
  const shown = async () =>
    (await app.text(/^May \d$/).allTextContents()).join().replace(/\D/g, '');
  await expect.poll(shown).toBe('1234');
  await app.button('Show more jobs').click();
  await expect.poll(shown).toBe('12345678');
  expect(await app.button('Show more jobs').count()).toBe(0);

  await app.button('Deactivate').click();
  await app.dialog
    .getByText(/8 coming jobs will need cover:.*May 6\s+and 2 more/s)
    .waitFor();
  await answer(app, 'Cancel');
});

test('deactivating someone lists their coming jobs, which then need cover', async () => {
  const leaver = await owner.invite('crew', { name: 'Lee Leaver' });
  await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Fay Friday' },
    start: FRIDAY_MORNING,
    crew: [leaver],
  });
  await app.open('team');
  await app.button(/Lee Leaver/).click();
  await app.button(/Fay Friday/).waitFor();
  await app.button('Deactivate').click();
  await app.dialog
    .getByText(/1 coming job will need cover:\s+Fri 12 Mar · Fay Friday/)
    .waitFor();
  await answer(app, 'Deactivate');

  await app.button(/Fay Friday.*Needs cover/).click();
  await app.button('Find cover').waitFor();
  await expect
    .poll(async () => (await leaver.get('/sync?since=0')).status)
    .toBe(401);
  await app.button('Back').click();
  await app.button(/^Reactivate/).click();
  await expect
    .poll(() => owner.row('members', leaver.memberId))
    .toMatchObject({ active: true });
});

test('the only owner cannot step down', async () => {
  await app.open(`team/${owner.memberId}`);
  await app.text(owner.email).waitFor();
  await app.radio('Office').click();
  await app.button('Save').click();
  await app.text('A business needs an owner.').waitFor();
  await app.button('Back').click();
  await answer(app, 'Discard');
  await app.tab('Pipeline').waitFor();
  expect(await owner.row('members', owner.memberId)).toMatchObject({
    role: 'owner',
  });
});

test('the business profile takes a logo without losing what was typed', async () => {
  await app.open('settings');
  await app.button(/^Business profile/).click();
  await app.field('Business name').fill('Kestrel & Daughters');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('Add logo').click(),
  ]);
  await chooser.setFiles({
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer: await aJpeg(),
  });
  await app.button('Remove logo').waitFor();
  await app.button('Save').click();

  await business().toMatchObject({ name: 'Kestrel & Daughters' });
  expect((await owner.sync()).logos).toMatchObject([
    { dataUri: expect.stringMatching(/^data:image\/png/) },
  ]);
});

test('a cleaner sees no trucks, surveys or moves', async () => {
  await app.open('settings/business');
  await app.radio('Cleaning').click();
  await app.button('Save').click();
  await business().toMatchObject({
    trade: 'cleaning',
    usesVehicles: false,
    usesSurveys: false,
  });
  const removalsWords = () =>
    app
      .text(
        /truck|vehicle|\bvan\b|survey|load list|household|m³|moving|movers|^move$|bedroom/i,
      )
      .allInnerTexts();

  await app.open('settings');
  await app.button(/^Business profile/).waitFor();
  expect(await removalsWords()).toEqual([]);

  await app.open('enquiries/new');
  await app.field('Name').fill('Dusty Rhodes');
  await app
    .group('Address')
    .getByRole('textbox', { name: 'Suburb' })
    .fill('Glebe');
  await pickDay(app, 'Date', '15 March 2027');
  await app.text(/people free/).waitFor();
  expect(await removalsWords()).toEqual([]);

  await app.button('Save enquiry').click();
  await app.button('Assign').click();
  await app.checkbox(/Olive Owner/).waitFor();
  expect(await removalsWords()).toEqual([]);
  await app.button('Done').click();

  await app.button('Create quote').click();
  await app.group('Line 1').waitFor();
  expect(await removalsWords()).toEqual([]);
});
