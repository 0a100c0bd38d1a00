// What a person does on the screens, where it takes more than one tap.
import { readFile } from 'node:fs/promises';
import type { Visitor } from './browser.ts';
import { waitFor } from './waitFor.ts';

export async function fromMenu(
  app: Visitor,
  item: string,
  menu = 'More actions',
) {
  await app.button(menu).click();
  await app.page.getByRole('menuitem', { name: item }).click();
}

/** Presses a button of the sheet or dialog on top. */
export const answer = (app: Visitor, name: string) =>
  app.dialog.getByRole('button', { name, exact: true }).click();

export async function choose(app: Visitor, label: string, option: string) {
  await app.button(new RegExp(`^${label}:`)).click();
  await app.dialog.getByRole('radio', { name: option, exact: true }).click();
}

/** `day` is written like "9 March 2027". */
export async function pickDay(app: Visitor, label: string, day: string) {
  await app.button(new RegExp(`^${label}:`)).click();
  await app.button(new RegExp(`day ${day}`)).click();
}

export async function downloadFile(app: Visitor, button: string) {
  const [file] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 90_000 }),
    app.button(button).click({ timeout: 90_000 }),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

export const download = async (app: Visitor, button: string) =>
  (await downloadFile(app, button)).bytes;

/** Nothing on screen shows when a draft is kept, so this listens for the database to commit one that holds the text. */
const listenForDraft = (text: string) => `{
  const post = Worker.prototype.postMessage;
  let written = false;
  Worker.prototype.postMessage = function (message, ...rest) {
    const sent = JSON.stringify(message);
    written ||= sent.includes('formDrafts') && sent.includes(${JSON.stringify(text)});
    if (written && sent.includes('COMMIT'))
      this.addEventListener('message', ({ data }) => (window.draftKept ||= data.id === message.id));
    post.call(this, message, ...rest);
  };
}`;

/** Reloads the page once the device has kept what `type` puts in a form, which includes the text. */
export async function reloadAfterTyping(
  app: Visitor,
  text: string,
  type: () => Promise<void>,
) {
  await app.page.evaluate(`${listenForDraft(text)}; undefined`);
  await type();
  await waitFor('the draft to be kept', () =>
    app.page.evaluate('window.draftKept || undefined'),
  );
  await app.page.reload();
}

/** From a browser in Sydney, the currency, zone and 10% tax are already filled in. */
export async function createBusiness(app: Visitor, email: string) {
  await app.signIn(email);
  await app.field('Business name').fill('Kestrel Removals');
  await app.field('Your name').fill('Olive Owner');
  await app.button('Create business').click();
}

export async function typeLine(
  app: Visitor,
  line: number,
  description: string,
  qty: string,
  price: string,
) {
  const fields = app.group(`Line ${line}`);
  await fields.getByRole('textbox', { name: 'Description' }).fill(description);
  await fields.getByRole('textbox', { name: 'Qty' }).fill(qty);
  await fields.getByRole('textbox', { name: 'Unit price' }).fill(price);
}

export const toggleOnLine = (
  app: Visitor,
  line: number,
  name: 'Taxable' | 'Hourly',
) => app.group(`Line ${line}`).getByRole('checkbox', { name }).click();

/** 2 × 150.00 taxable and 1 × 50.00 not. */
export async function typeUsualLines(app: Visitor) {
  await typeLine(app, 1, 'Two movers and a van', '2', '150.00');
  await app.button('Add line').click();
  await typeLine(app, 2, 'Tolls', '1', '50.00');
  await toggleOnLine(app, 2, 'Taxable');
}

/** With no amount, it takes the one that is offered. */
export async function recordPayment(app: Visitor, amount?: string) {
  await app.button('Record payment').click();
  if (amount) await app.field('Amount').fill(amount);
  await app.button('Save payment').click();
  await app.dialog.waitFor({ state: 'detached' });
}

export const amountDue = (app: Visitor, amount: string) =>
  app.group('Amount due').getByText(amount, { exact: true }).waitFor();

/** A job's card in a column of the Pipeline. */
export const cardIn = (app: Visitor, stage: string, customer: string) =>
  app.group(stage).getByRole('button', { name: customer });
