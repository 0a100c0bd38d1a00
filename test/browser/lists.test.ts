import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/api.ts';
import { addCustomer } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { postCustomerFile } from '../support/imports.ts';

let rig: BrowserRig;
beforeAll(async () => {
  rig = await startBrowserRig();
});
afterAll(() => rig.stop());

const NAMES = Array.from({ length: 70 }, (_, at) => `Person ${100 + 2 * at}`);

async function customerList() {
  const owner = await rig.server.signUp();
  ok(await postCustomerFile(owner, ['Name', ...NAMES].join('\n')));
  return { owner, app: await rig.visitAs(owner, { path: 'customers' }) };
}

const focusedName = async (app: Visitor) =>
  /Person \d+/.exec(await app.page.locator(':focus').innerText())?.[0];

test('Tab goes through every row in order, past each page and after an insert', async () => {
  const { owner, app } = await customerList();
  await app.button(/Person 100/).focus();
  await addCustomer(owner, { name: 'Person 103' });
  await app.button(/Person 103/).waitFor();

  for (const name of [...NAMES, 'Person 103'].sort()) {
    await app.button(new RegExp(name)).waitFor();
    if (name !== NAMES[0]) await app.page.keyboard.press('Tab');
    expect(await focusedName(app)).toBe(name);
  }

  await app.page.getByRole('searchbox').fill('person 1');
  await expect
    .poll(async () => (await app.button(/Person 100/).boundingBox())!.y)
    .toBeGreaterThan(0);
  expect(await app.button(/Person/).count()).toBeLessThan(30);
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a tab or a tick answers to Enter and to the space bar', async () => {
  const { app } = await customerList();
  await app.checkbox('Has open job').press('Space');
  await app.text('No customers match').waitFor();
  await app.checkbox('Has open job').press('Enter');
  await app.button(/Person 100/).waitFor();
  await app.tab('Calendar').press('Enter');
  await app.button('Previous week').waitFor();
  await app.close();
});
