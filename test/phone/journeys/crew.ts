import type { Client } from '../../support/api.ts';
import { addJob } from '../../support/apiBuilders.ts';
import { waitFor } from '../../support/waitFor.ts';
import { aPicture } from '../fakes/Camera.ts';
import { ScriptedPushChannel } from '../fakes/ScriptedPushChannel.ts';
import { startServer } from '../support/outside.ts';
import { type App, load, Phone } from '../support/Phone.ts';
import { signIn } from '../support/signIn.ts';

const phone = new Phone();
let owner: Client;
let jobId: string;
let otherJobIds: string[];
let app: App;

async function restart() {
  app = await phone.launch();
  await app.screen.findAllByText('Okafor Family');
}

beforeAll(async () => {
  const server = await startServer();
  owner = await server.signUp();
  const crew = await owner.invite('crew');
  const start = new Date().toISOString();
  const book = async (name: string, members: Client[]) =>
    (
      await addJob(owner, {
        stage: 'confirmed',
        start,
        ongoing: true,
        customer: { name },
        crew: members,
      })
    ).jobId;
  jobId = await book('Okafor Family', [crew]);
  otherJobIds = [
    await book('Brandt Dental', [owner]),
    await book('Silva Flat', []),
  ];
  phone.notifications.permission = 'granted';
  const { screen } = await signIn(phone, server, crew.email);
  await screen.findAllByText('Okafor Family');
});

beforeEach(() => {
  phone.network.switchTo('wifi');
  phone.system.moveApp('active');
  return restart();
});

test('crew see their one job of three, and a link reaches no other', async () => {
  const { screen } = app;
  expect(screen.queryByText(/Brandt|Silva/)).toBeNull();
  expect(screen.getAllByRole('tab')).toHaveLength(2);

  for (const id of otherJobIds) {
    phone.system.followLink(`vanbook://jobs/${id}`);
    await screen.findByText('This job is not here');
    await app.press('Back');
  }
  phone.system.followLink('vanbook://customers');
  await screen.findByText('Not open to your role');

  const { sql } = load('sync/currentDevice').currentDevice().replica.reader();
  expect(await sql('SELECT id FROM jobs')).toEqual([{ id: jobId }]);
});

test('a Start with no signal raises a notification, outlasts a restart and lands on reconnecting', async () => {
  const stageOnServer = async () => (await owner.row('jobs', jobId)).stage;
  const { showing } = phone.notifications;
  phone.network.switchTo('none');
  await app.press('Start job');
  await app.screen.findByText('Complete');

  phone.system.moveApp('background');
  await waitFor('the notification', () => showing.has('unsent'));
  expect(showing.get('unsent').title).toBe('Work is waiting to upload');
  phone.system.moveApp('active');
  await waitFor('it to go', () => !showing.has('unsent'));

  await restart();
  await app.screen.findByText('Complete');
  await app.screen.findByText('1 change waiting');
  expect(await stageOnServer()).toBe('confirmed');

  phone.network.switchTo('cellular');
  await waitFor(
    'the Start',
    async () => (await stageOnServer()) === 'in_progress',
  );
});

test('with the camera denied, a hint leads to Settings and a photo comes from the library', async () => {
  const { screen } = app;
  phone.camera.answer = 'blocked';
  phone.system.followLink(`vanbook://jobs/${jobId}`);
  await app.press('Take photo');
  await app.press('Open Settings');
  expect(screen.queryByText('Take photo')).toBeNull();

  phone.camera.next = [await aPicture(2000, 1500)];
  await app.press('Add photo from library');
  await screen.findByLabelText('Photo 1');

  expect(phone.camera.opened).toEqual(['settings', 'library']);
  await app.waitFor(async () =>
    expect((await owner.sync()).photos).toMatchObject([
      { jobId, width: 1600, height: 1200 },
    ]),
  );
});

test("a push channel's message raises a notification, whose tap opens the job", async () => {
  const message = { jobId, title: 'Job moved', body: 'Now at 10:00' };
  const channel = new ScriptedPushChannel([message]);
  load('usecases/device/notices').listenForNotices(channel);

  channel.emitNext();
  await app.screen.findByLabelText('Notices, 1 new');
  await waitFor('the notification', () =>
    phone.notifications.showing.has(jobId),
  );
  expect(phone.notifications.showing.get(jobId)).toMatchObject({
    title: message.title,
    body: message.body,
  });

  phone.notifications.tap(jobId);
  await app.screen.findByText('History');
  expect(app.screen.getAllByText('Okafor Family')).not.toEqual([]);
});
