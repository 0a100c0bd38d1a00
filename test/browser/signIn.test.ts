import { afterAll, beforeAll, expect, test } from 'vitest';
import { anEmail } from '../support/api.ts';
import { addCustomer } from '../support/apiBuilders.ts';
import { startBrowserRig, type BrowserRig } from '../support/browser.ts';

let rig: BrowserRig;
beforeAll(async () => {
  rig = await startBrowserRig();
});
afterAll(() => rig.stop());

test('a newcomer creates a business, with guesses from where they are', async () => {
  const email = anEmail('newcomer');
  const app = await rig.visit({ timezone: 'Europe/London' });
  await app.field('Email').fill('not an address');
  await app.page.keyboard.press('Enter');
  await app.text('Enter an email address like').waitFor();
  expect(await app.accessFaults()).toEqual([]);

  await app.signIn(email);
  await app.button('Country: United Kingdom').waitFor();
  await app.button('Currency: GBP (£)').waitFor();
  expect(await app.field('Tax rate').inputValue()).toBe('20');

  await app.button(/^Country/).click();
  await app.page.getByRole('searchbox').fill('zeal');
  await app.page.keyboard.press('Enter');
  await app.field('Business name').fill('Tūī Movers');
  await app.field('Tax rate').fill('12,5');
  await app.button('Create business').click();
  await app.text('Your name cannot be empty').waitFor();
  expect(await app.text('Check the marked field').count()).toBe(0);
  expect(await app.accessFaults()).toEqual([]);
  await app.field('Your name').fill('Hana Parata');
  await app.page.keyboard.press('Enter');
  await app.page.getByRole('tab', { name: 'More' }).click();
  await app.text('Owner at Tūī Movers').waitFor();

  const { businesses } = await (await rig.server.signIn(email)).sync();
  expect(businesses).toMatchObject([
    {
      country: 'NZ',
      currency: 'NZD',
      timezone: 'Pacific/Auckland',
      taxRatePct: '12.5',
    },
  ]);
  expect(app.errors).toEqual([]);
  await app.close();
});

test('an invitation fills in the email, a wrong code says so, and two invitations give a choice', async () => {
  const email = anEmail('wanted+twice');
  for (const name of ['North Vans', 'South Vans']) {
    const owner = await rig.server.signUp({ name });
    await owner.create('member.invite', { name: 'Wen', email, role: 'crew' });
  }
  const app = await rig.visit({
    path: `sign-in?${new URLSearchParams({ email })}`,
  });
  await expect.poll(() => app.field('Email').inputValue()).toBe(email);
  await app.button('Email me a code').click();
  const code = await rig.server.mail.code(email);
  await app
    .field('Six-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await app.page.getByRole('alert').waitFor();
  await app
    .field('Six-digit code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await app.button(/South Vans/).click();
  await app.page.getByRole('tab', { name: 'More' }).click();
  await app.text('Crew at South Vans').waitFor();
  expect(app.errors).toEqual([]);
  await app.close();
});

test('one device signs another out, and Back leads home from a link', async () => {
  const owner = await rig.server.signUp();
  const lost = await rig.visitAs(owner);
  const desk = await rig.visitAs(owner, {
    size: 'desk',
    scheme: 'dark',
    path: 'devices',
  });
  await desk.text('This device').waitFor();
  expect(await desk.accessFaults()).toEqual([]);
  await desk.button(/^Sign out Chrome/).click();
  await desk.button('Sign it out').click();
  await lost.text('This device has been signed out.').waitFor();

  await desk.button('Back').click();
  await expect.poll(() => desk.page.url()).not.toContain('devices');
  expect([...lost.errors, ...desk.errors]).toEqual([]);
  await Promise.all([lost.close(), desk.close()]);
});

test('a link lights its own part of the side bar, and a wrong one says so', async () => {
  const owner = await rig.server.signUp();
  const app = await rig.visitAs(owner, {
    size: 'desk',
    path: `customers/${await addCustomer(owner)}`,
  });
  await app.page
    .locator('[aria-current=page]', { hasText: 'Customers' })
    .waitFor();
  await app.goto('no-such-page');
  await app.text('There is no page at that address.').waitFor();
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a sign-out with no connection is finished when there is one', async () => {
  const owner = await rig.server.signUp();
  const sessions = async () =>
    (await owner.get('/auth/devices')).body.devices.length;
  const app = await rig.visitAs(owner, { path: 'more' });
  await app.setOffline(true);
  await app.button('Sign out').click();
  await app.dialog.getByRole('button', { name: 'Sign out' }).click();
  await app.field('Email').waitFor();
  expect(await sessions()).toBe(2);

  await app.setOffline(false);
  await expect
    .poll(() => app.context.cookies(), { timeout: 30_000 })
    .toEqual([]);
  expect(await sessions()).toBe(1);
  await app.signIn(owner.email);
  await app.page.getByTestId('signed-in').waitFor();
  expect(await sessions()).toBe(2);
  expect(app.errors).toEqual([]);
  await app.close();
});

test('on plain HTTP away from localhost, it explains that HTTPS is needed', async () => {
  const app = await rig.visit();
  // The name is never looked up: the test server answers every request for it.
  await app.context.route('http://office.test/**', async route => {
    const url = route
      .request()
      .url()
      .replace('http://office.test', rig.server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await app.page.goto('http://office.test/app/');
  await app.text('Vanbook needs HTTPS here').waitFor();
  expect(await app.field('Email').count()).toBe(0);
  await app.context.unrouteAll({ behavior: 'wait' });
  await app.close();
});

test('with no mail set up, the code is in the terminal; with no zone to go by, nothing is guessed', async () => {
  await rig.server.restart({ SMTP_URL: undefined });
  const app = await rig.visit({ timezone: 'UTC' });
  await app.field('Email').fill(anEmail('trying'));
  await app.button('Email me a code').click();
  await app.text('Your code is in the server’s terminal').waitFor();
  const [code] = rig.server.logs
    .findLast(line => /code/.test(line))!
    .match(/\b\d{6}\b/)!;
  await app.field('Six-digit code').fill(code);
  await app.field('Business name').fill('Nowhere Vans');
  await app.field('Your name').fill('Noor');
  await app.field('Tax rate').fill('0');
  await app.page.keyboard.press('Enter');
  await app.text('Choose a country').waitFor();
  await app.text('Check the marked field above.').waitFor();
  expect(app.errors).toEqual([]);
  await app.close();
});
