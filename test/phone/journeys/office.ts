import { randomUUID } from 'node:crypto';
import type { Client } from '../../support/api.ts';
import { addCustomer, addJob } from '../../support/apiBuilders.ts';
import { waitFor } from '../../support/waitFor.ts';
import { aPicture } from '../fakes/Camera.ts';
import { SCREEN } from '../fakes/System.ts';
import { nativeFaults } from '../support/nativeFaults.ts';
import { node, os, startServer } from '../support/outside.ts';
import { type App, load, Phone } from '../support/Phone.ts';
import { signIn } from '../support/signIn.ts';
import { VISITS } from './screenVisits.ts';

const phone = new Phone();
const photoId = randomUUID();
let owner: Client;
let job: Awaited<ReturnType<typeof addJob>>;
let app: App;

const faultsOnShow = () =>
  [app.screen.toJSON()!].flat().flatMap(root => nativeFaults(root));

async function restart() {
  app = await phone.launch();
  await app.screen.findByLabelText('Stage');
}

async function nextShared() {
  await waitFor('the share sheet', () => phone.sheets.shared.length);
  return phone.sheets.shared.pop()!;
}

beforeAll(async () => {
  const server = await startServer();
  owner = await server.signUp();
  await owner.must('business.update', {
    usesSurveys: true,
    usesVehicles: true,
  });
  const start = new Date().toISOString();
  job = await addJob(owner, {
    stage: 'confirmed',
    start,
    customer: { name: 'Zoë Nguyễn', phone: '0491 570 156' },
  });
  await owner.create('payment.record', {
    invoiceId: job.invoiceId,
    amountCents: 10_000,
    paidOn: start.slice(0, 10),
    method: 'card',
  });
  for (const name of ['Brandt Dental', 'Lee, Sam'])
    await addCustomer(owner, { name });
  const upload = new node.FormData();
  upload.append('id', photoId);
  upload.append('jobId', job.jobId);
  upload.append('file', new node.Blob([await aPicture(40, 30)]));
  expect(await owner.post('/photos', upload)).toMatchObject({ status: 200 });
  const { screen } = await signIn(phone, server, owner.email);
  await screen.findByLabelText('Stage');
});

beforeEach(() => {
  phone.system.moveApp('active');
  return restart();
});

test('every screen mounts, with nothing in it that only a browser has', async () => {
  const { screen } = app;
  const { SCREENS } = load('navigation/screenList');
  const { ScreenFrame } = load('navigation/ScreenFrame');
  const errors = jest.spyOn(console, 'error');
  const ids = { ...job, id: job.quoteId, memberId: owner.memberId, photoId };
  expect(Object.keys(VISITS).sort()).toEqual(Object.keys(SCREENS).sort());

  const faults = [];
  for (const [name, [shows, params]] of Object.entries(VISITS)) {
    const { path, tabIcon } = SCREENS[name];
    const values: Record<string, unknown> = { ...ids, ...params };
    phone.system.followLink(
      `vanbook://${path.replace(/:(\w+)\??/g, (_: string, key: string) => values[key])}`,
    );
    const { navigation } = await app.waitFor(() => {
      const frame = screen
        .UNSAFE_getAllByType(ScreenFrame)
        .find(({ props }) => props.navigation.isFocused());
      if (
        frame?.props.route.name !== name ||
        !screen.queryAllByText(shows, { exact: false }).length
      )
        throw new Error(`${name} does not show "${shows}".`);
      return frame.props;
    });
    faults.push(...faultsOnShow().map(fault => `${name}: ${fault}`));
    if (!tabIcon) await app.act(async () => navigation.goBack());
  }

  expect(faults).toEqual([]);
  expect(errors.mock.calls).toEqual([]);
  errors.mockRestore();
});

test('the Assign Crew sheet opens, hides the job from screen readers, assigns and closes', async () => {
  const { screen, user } = app;
  phone.system.followLink(`vanbook://jobs/${job.jobId}`);
  await app.press('Assign');
  await user.press(
    await screen.findByRole('checkbox', { name: /Olive Owner/ }),
  );
  await screen.findByText('On this job');
  expect(faultsOnShow()).toEqual([]);
  expect(screen.queryByText('Photos')).toBeNull();

  if (os === 'android') phone.system.pressBack();
  else await app.press('Done');
  await screen.findByText('Change crew');
  expect(screen.queryByText('On this job')).toBeNull();
  await app.waitFor(async () =>
    expect((await owner.sync()).assignments).toMatchObject([
      { jobId: job.jobId, memberId: owner.memberId },
    ]),
  );
});

test('Preview PDF shows the quote and shares it', async () => {
  phone.system.followLink(`vanbook://jobs/${job.jobId}/quote/${job.quoteId}`);
  await app.press('Preview PDF');
  await app.waitFor(() => app.screen.UNSAFE_getByType('RNPDFPdfView' as any));
  await app.press('Share PDF');

  const { name, type, bytes } = await nextShared();
  expect([name, type]).toEqual([
    expect.stringMatching(/^Quote .+\.pdf$/),
    'application/pdf',
  ]);
  expect(String(bytes)).toMatch(/Zoë Nguyễn.*Two movers and a van.*380\.00/s);
});

test('three customers reach the share sheet as a CSV with a header and three rows', async () => {
  phone.system.followLink('vanbook://export');
  await app.press('Export CSV');

  const { name, type, bytes } = await nextShared();
  expect([name, type]).toEqual(['Customers All time.csv', 'text/csv']);
  expect(String(bytes).trim().split('\r\n')).toEqual(
    ['Name,', 'Brandt Dental,', '"Lee, Sam",', 'Zoë Nguyễn,'].map(cell =>
      expect.stringContaining(cell),
    ),
  );
});

test('the whole app makes room for the keyboard, and the tabs give way to it', async () => {
  const { screen } = app;
  const room = screen
    .UNSAFE_getByProps({ behavior: 'padding' })
    .find(({ type }) => typeof type === 'string');
  room.props.onLayout({
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, ...SCREEN } },
  });

  phone.system.moveKeyboard(300);
  await app.waitFor(() =>
    expect(room.props.style).toContainEqual({ paddingBottom: 300 }),
  );
  expect(screen.queryByText('More')).toBeNull();
  phone.system.moveKeyboard(0);
  await screen.findByText('More');
});

test('a half-typed enquiry outlasts the app being killed during a call', async () => {
  await app.press('New enquiry');
  await app.user.paste(await app.screen.findByLabelText('Phone'), '0491 57');
  await app.user.paste(app.screen.getByLabelText('Name'), 'Priya Ra');
  phone.system.moveApp('background');
  // Waits its turn behind the write that leaving the screen began.
  await load('sync/currentDevice')
    .currentDevice()
    .replica.database.transaction(async () => {});
  await phone.kill();

  phone.system.moveApp('active');
  await restart();
  await app.press('New enquiry');
  expect(await app.screen.findByDisplayValue('Priya Ra')).toBeTruthy();
  expect(app.screen.getByDisplayValue('0491 57')).toBeTruthy();
});
