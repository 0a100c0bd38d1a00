import { readdirSync, readFileSync } from 'node:fs';
import {
  anEmail,
  BUSINESS,
  type Client,
  type Site,
} from '../../support/api.ts';
import { startServer } from '../support/outside.ts';
import { type App, Phone } from '../support/Phone.ts';
import { signIn } from '../support/signIn.ts';

let server: Site;
let owner: Client;

const findTabs = ({ screen }: App) => screen.findAllByText('More');

beforeAll(async () => {
  server = await startServer();
  owner = await server.signUp();
});

test('signing up makes a business and its owner, and shows six empty columns', async () => {
  const email = anEmail();
  const app = await signIn(new Phone(), server, email);
  const { screen, user, within } = app;

  await user.paste(await screen.findByLabelText('Business name'), 'Tūī Movers');
  await user.paste(screen.getByLabelText('Your name'), 'Hana Parata');
  await user.press(screen.getByLabelText(/^Country/));
  await user.paste(await screen.findByLabelText('Search'), 'new zea');
  await user.press(await screen.findByRole('radio', { name: /New Zealand/ }));
  await user.press(screen.getByRole('button', { name: 'Create business' }));

  await app.waitFor(() =>
    expect(screen.getAllByText('No jobs here').length).toBe(6),
  );
  for (const stage of [
    'Enquiry',
    'Quoted',
    'Confirmed',
    'In progress',
    'Completed',
    'Invoiced',
  ])
    expect(
      within(screen.getByLabelText(stage)).getByText('No jobs here'),
    ).toBeTruthy();

  const { businesses, members } = await (await server.signIn(email)).sync();
  expect(businesses).toMatchObject([{ name: 'Tūī Movers', currency: 'NZD' }]);
  expect(members).toMatchObject([{ name: 'Hana Parata', role: 'owner' }]);
});

test('a reinstall starts signed out, even when the keychain outlasts it', async () => {
  const before = new Phone();
  await findTabs(await signIn(before, server, owner.email));

  const after = new Phone();
  before.keychain.items.forEach((item, service) =>
    after.keychain.items.set(service, item),
  );
  const { screen } = await after.launch();

  expect(await screen.findByLabelText('Email')).toBeTruthy();
  expect(after.network.asked).toEqual([]);
});

test('a signed-in phone keeps its data encrypted, waits out a locked keychain, and opens with no signal', async () => {
  const phone = new Phone();
  await findTabs(await signIn(phone, server, owner.email));
  await phone.kill();

  const stored = readdirSync(phone.disk.path('databases'))
    .map(name => readFileSync(phone.disk.path('databases', name), 'latin1'))
    .join('');
  expect(stored.length).toBeGreaterThan(0);
  expect(
    ['SQLite format', BUSINESS.name].filter(words => stored.includes(words)),
  ).toEqual([]);

  phone.network.switchTo('none');
  phone.keychain.state = 'locked';
  const app = await phone.launch();
  const retry = await app.screen.findByRole('button', { name: 'Try again' });
  phone.keychain.state = 'working';
  await app.user.press(retry);
  await findTabs(app);

  const host = server.url.replace('http', '');
  expect(phone.network.asked.filter(url => !url.includes(host))).toEqual([]);
});

test("an invitation's link fills in the server and the email, and a broken one is ignored", async () => {
  const phone = new Phone();
  phone.system.initialUrl = `vanbook://sign-in?server=${encodeURIComponent(server.url)}&email=cal%2Bvan%40example.com`;

  const { screen } = await phone.launch();

  expect(await screen.findByDisplayValue('cal+van@example.com')).toBeTruthy();
  phone.system.followLink('vanbook://sign-in?server=https%3');
  expect(screen.getByDisplayValue(server.url)).toBeTruthy();
});
