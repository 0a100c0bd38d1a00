import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob, moveJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { eventually } from '../support/eventually.ts';
import { givePhotos, touch } from '../support/onSite.ts';
import { aJpeg, postPhoto } from '../support/photos.ts';

let rig: BrowserRig;
let owner: Client;
let crew: Client;
let app: Visitor;
beforeAll(async () => {
  // 10:00 in Sydney.
  rig = await startBrowserRig({ now: '2027-03-09T23:00:00Z' });
  owner = await rig.server.signUp();
  await owner.must('business.update', { crewCanQuote: true });
  crew = await owner.invite('crew', { name: 'Cal Reyes' });
  app = await rig.visitAs(crew, { size: 'small', serviceWorker: true });
  await app.page.evaluate('navigator.serviceWorker.ready');
});
afterAll(() => rig.stop());
afterEach(async () => {
  await app.setOffline(false);
  expect(app.errors.splice(0)).toEqual([]);
});

const photosOf = async (jobId: string) =>
  (await owner.sync()).photos.filter(photo => photo.jobId === jobId);
const count = (item: string, clickCount = 1) =>
  app.group(item).getByRole('button').first().click({ clickCount });

async function jobWithPhotos(photos: number) {
  const { jobId } = await addJob(owner, { crew: [crew] });
  for (let n = 0; n < photos; n++) await postPhoto(crew, jobId, await aJpeg());
  await app.goto(`jobs/${jobId}`);
  await app.button(photos ? `Photo ${photos}` : 'Take photo').waitFor();
  return jobId;
}

test('a flat is surveyed, quoted, loaded and signed off with no signal, and the office gets it all', async () => {
  const { jobId } = await addJob(owner, {
    start: '2027-03-09T22:00:00Z',
    crew: [crew],
    customer: { name: 'Nora Quill' },
  });
  const vehicleId = await owner.create('vehicle.create', {
    name: 'Little van',
    capacityM3: '6',
  });
  await owner.must('job.assignVehicle', { jobId, vehicleId });
  await app.text('Nora Quill').click();
  await app.text('Little van').waitFor();
  await app.setOffline(true);

  await app.button(/^Survey/).click();
  await app.button('Living room').click();
  await count('Sofa, 3 seats');
  await count('Medium carton', 13);
  await app.button('One fewer: Medium carton').click();
  await app.page.getByRole('searchbox').fill('FRIDGE');
  await count('Fridge');
  await app.page.getByRole('searchbox').fill('Harp');
  await app.button('Add a custom item').click();
  await app.field('Volume of one').fill('0,6');
  await app.page.getByRole('switch', { name: 'Fragile' }).click();
  await app.button('Save item').click();
  await app.button('Next room').click();
  await app.button('Bedroom').click();
  await count('Queen bed');
  await app.button('Details: Queen bed').click();
  await app.page.getByRole('switch', { name: 'Dismantle' }).click();
  await app.button('Save item').click();
  await app.button('Next room').click();
  await app.button('Bedroom 2').click();
  await count('Single bed', 2);
  await app.text('18 items · 7.88 m³').waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Done').click();
  await app.text('The survey comes to 7.88 m³, and it holds 6 m³.').waitFor();
  await app.button(/^Moving from/).click();
  await app.field('Floor').fill('2');
  await app.field('Parking').fill('Rear lane');
  await app.button('Save access').click();
  await app.page.getByRole('switch', { name: 'Print with the quote' }).click();
  await app.button('Create quote').click();
  await app
    .group('Line 1')
    .getByRole('textbox', { name: 'Description' })
    .fill('Two movers and a van');
  await app
    .group('Line 1')
    .getByRole('textbox', { name: 'Unit price' })
    .fill('600');
  await app.button('Save draft').click();
  await app.text('Draft saved for the office to send').waitFor();
  expect((await owner.sync()).surveyItems).toEqual([]);

  // Only the office can send a quote and confirm a job, so the phone finds a signal between the two visits.
  await app.setOffline(false);
  await eventually(async () => (await owner.sync()).quotes).toMatchObject([
    { status: 'draft', totalCents: 66_000 },
  ]);
  const { id } = (await owner.sync()).quotes[0]!;
  await owner.must('quote.send', { id });
  await owner.must('quote.accept', { id });
  await moveJob(owner, jobId, 'confirmed');
  await app.goto('');
  await app.button('Start job').waitFor();
  await app.setOffline(true);

  await app.button('Start job').click();
  await app.button('Take a break').click();
  await app.button('Resume').click();
  await app.text('Nora Quill').click();
  await app.text('Floor 2, no lift. Parking: Rear lane').waitFor();
  await app.button(/^Load list/).click();
  await app.text('0 of 18 loaded').waitFor();
  for (const box of await app.page.getByRole('checkbox').all())
    await box.click();
  await app.text('All loaded').waitFor();
  await app.button('Note damage').click();
  await app.field('What is damaged').fill('Dent in the fridge door');
  await givePhotos(app, app.button('Take photo'));
  await app.button('Remove photo 1').waitFor();
  await app.button('Save damage note').click();
  await app.text('Say whether it was already there.').waitFor();
  await app.page.getByRole('radio', { name: 'Already there' }).click();
  await app.button('Save damage note').click();
  await app.button('Back').click();

  await app.button('Complete').click();
  await app.button('Get a signature first').click();
  await app.button('Save signature').click();
  await app.text('Ask the customer to sign in the box.').waitFor();
  const pad = app.page.getByRole('img', { name: 'Sign here' });
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const scrolled = await app.page.evaluateHandle(
    `(seen => (addEventListener('pointercancel', () => seen.push(1), true), seen))([])`,
  );
  await touch(app, pad, [
    [30, 20],
    [32, 80],
    [35, 150],
    [90, 40],
    [130, 140],
    [240, 70],
  ]);
  // A browser cancels the pointer when it takes a touch over for scrolling.
  expect(await scrolled.jsonValue()).toEqual([]);
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Save signature').click();
  await app.text('Signed by Nora Quill').waitFor();
  await app.button('Complete').click();
  await app.button('Complete job').click();
  await app.button('Complete').waitFor({ state: 'detached' });
  expect(await owner.row('jobs', jobId)).toMatchObject({ stage: 'confirmed' });

  await app.setOffline(false);
  await eventually(() => photosOf(jobId)).toHaveLength(1);
  const office = await owner.sync();
  expect(office).toMatchObject({
    jobs: [{ stage: 'completed' }],
    surveys: [
      {
        printWithQuote: true,
        fromAccess: { floor: 2, lift: false, parking: 'Rear lane' },
      },
    ],
    breaks: [{ end: expect.any(String) }],
    notes: [{ body: 'Dent in the fridge door', damage: 'existing' }],
    photos: [{ noteId: office.notes[0]!.id }],
    signOffs: [
      {
        name: 'Nora Quill',
        signature: expect.stringMatching(/^M30 20L.*L240 70$/),
      },
    ],
  });
  expect(
    office.surveyItems
      .map(item => [
        item.room,
        item.name,
        item.count,
        item.fragile,
        item.dismantle,
        item.loaded,
      ])
      .sort(),
  ).toEqual([
    ['Bedroom 2', 'Single bed', 2, false, false, true],
    ['Bedroom', 'Queen bed', 1, false, true, true],
    ['Living room', 'Fridge', 1, false, false, true],
    ['Living room', 'Harp', 1, true, false, true],
    ['Living room', 'Medium carton', 12, false, false, true],
    ['Living room', 'Sofa, 3 seats', 1, false, false, true],
  ]);
});

test('a photo taken offline survives a reload, and uploads at 1600 px without holding up a note', async () => {
  const jobId = await jobWithPhotos(0);
  await app.setOffline(true);
  await givePhotos(app, app.button('Take photo'));
  await app.group('Photos').getByText('Waiting').waitFor();
  await app.page.reload();
  await app.group('Photos').getByText('Waiting').waitFor();
  await app.button('Photo 1').locator('img').waitFor({ state: 'attached' });

  let letThrough = () => {};
  const held = new Promise<void>(resolve => (letThrough = resolve));
  await app.context.route(
    '**/photos',
    route => held.then(() => route.continue()),
    { times: 1 },
  );
  await app.setOffline(false);
  await app.button('Add note').click();
  await app.field('Note').fill('Keys are with the neighbour');
  await app.button('Save note').click();
  await eventually(async () =>
    (await owner.sync()).notes.map(note => note.body),
  ).toContain('Keys are with the neighbour');
  expect(await photosOf(jobId)).toEqual([]);

  letThrough();
  await eventually(() => photosOf(jobId)).toHaveLength(1);
  const { bytes } = await owner.get(
    `/photos/${(await photosOf(jobId))[0]!.id}`,
  );
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
  });
});

test('waiting photos count towards the 30, and a 31st lands in Not saved', async () => {
  const jobId = await jobWithPhotos(29);
  await app.setOffline(true);
  await postPhoto(owner, jobId, await aJpeg());
  await givePhotos(app, app.button('Take photo'));
  await app.text('30 of 30 photos').waitFor();
  expect(await app.button('Take photo').count()).toBe(0);

  await app.setOffline(false);
  await app.group('Photos').getByRole('button', { name: 'See why' }).click();
  await app.button('Save a copy').waitFor();
  await app.page.getByAltText('The photo').waitFor({ state: 'attached' });
  expect(await photosOf(jobId)).toHaveLength(30);
});

test('the viewer swipes, zooms, answers to keys and deletes', async () => {
  const jobId = await jobWithPhotos(3);
  await app.button('Photo 1').click();
  await app.dialog.getByText(/Cal Reyes · Wed 10 Mar 2027/).waitFor();
  const picture = app.dialog.locator('img');
  await touch(app, app.dialog, [
    [300, 360],
    [250, 360],
    [150, 360],
    [60, 360],
  ]);
  await app.text('Photo 2 of 3').waitFor();
  await app.page.keyboard.press('ArrowRight');
  await app.text('Photo 3 of 3').waitFor();
  await touch(
    app,
    app.dialog,
    [
      [160, 360],
      [130, 360],
      [100, 360],
      [70, 360],
      [40, 360],
    ],
    [
      [200, 360],
      [230, 360],
      [260, 360],
      [290, 360],
      [320, 360],
    ],
  );
  await eventually(
    async () => (await picture.boundingBox())!.width,
  ).toBeGreaterThan(500);
  expect(await app.accessFaults()).toEqual([]);

  await app.button('Delete photo').click();
  await app.button('Delete').click();
  await app.text('Photo 2 of 2').waitFor();
  await eventually(() => photosOf(jobId)).toHaveLength(2);
  await app.button('Close').click();
  await app.text('2 of 30 photos').waitFor();
});

test('the crew correct their start, their finish and a forgotten break', async () => {
  const { jobId } = await addJob(owner, { stage: 'completed', crew: [crew] });
  const saveTimes = async (start: string, finish: string) => {
    await app.field('Start time').fill(start);
    await app.field('Finish time').fill(finish);
    await app.button('Save times').click();
  };
  await app.goto(`jobs/${jobId}/hours`);
  await app.button(/^Started/).click();
  await saveTimes('6:00', '23:00');
  await app.text('That time has not come yet.').waitFor();
  await saveTimes('6:00', '9:40');
  await app.text('3 h 40 min').waitFor();
  await app.button('Add a break').click();
  await saveTimes('1:00', '1:30');
  await app.text('That break is outside the time worked.').waitFor();
  await saveTimes('8:00', '8:30');
  await app.text('3 h 10 min').waitFor();
  await eventually(() => owner.row('jobs', jobId)).toMatchObject({
    startedAt: '2027-03-09T19:00:00.000Z',
    completedAt: '2027-03-09T22:40:00.000Z',
  });
});

test('the office correct a finish past the start of someone’s next job, by taking them off', async () => {
  const firm = await rig.server.signUp();
  const { jobId: id } = await addJob(firm, {
    stage: 'completed',
    start: '2027-03-09T19:00:00Z',
    crew: [firm],
  });
  await firm.must('job.correctTimes', {
    id,
    startedAt: '2027-03-09T19:00:00Z',
    completedAt: '2027-03-09T20:00:00Z',
  });
  const next = await addJob(firm, {
    title: 'Piano move',
    start: '2027-03-09T21:00:00Z',
    crew: [firm],
  });
  const office = await rig.visitAs(firm, {
    size: 'desk',
    path: `jobs/${id}/hours`,
  });
  await office.button(/^Finished/).click();
  await office.field('Finish time').fill('9:00');
  await office.button('Save times').click();
  await office.text(/already booked on “Piano move”/).waitFor();
  await office.button('Save and unassign').click();
  await office.text('3 h').waitFor();
  await eventually(async () => (await firm.sync()).assignments).toMatchObject([
    { jobId: next.jobId },
  ]);
  await office.close();
});

test('a firm that works in cubic feet keeps its vehicles and its household list in them', async () => {
  const firm = await rig.server.signUp();
  await firm.must('business.update', { volumeUnit: 'ft3' });
  const desk = await rig.visitAs(firm, {
    size: 'desk',
    path: 'settings/vehicles',
  });
  await desk.button('Add vehicle').click();
  await desk.field('Name').fill('Luton');
  await desk.field('Capacity').fill('600');
  await desk.button('Save vehicle').click();
  await desk.text('Holds 600 ft³').click();
  await desk.button('Retire').click();
  await desk.button('Retire vehicle').click();
  await eventually(async () => (await firm.sync()).vehicles).toMatchObject([
    { name: 'Luton', capacityM3: '16.99', active: false },
  ]);

  await desk.goto('settings/household-items');
  await desk.button(/^Armchair/).click();
  await desk.field('Name').fill('Easy chair');
  await desk.button('Save item').click();
  await eventually(
    async () => (await firm.sync()).householdItems,
  ).toMatchObject([{ name: 'Easy chair', litres: 500 }]);
  expect(desk.errors).toEqual([]);
  await desk.close();
});
