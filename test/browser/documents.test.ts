import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anEmail, ok, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { aJpeg, postPhoto } from '../support/photos.ts';
import { pdfImageCount, pdfText } from '../support/poppler.ts';
import { downloadFile } from '../support/screenSteps.ts';

let rig: BrowserRig;
let owner: Client;

beforeAll(async () => {
  rig = await startBrowserRig();
  owner = await rig.server.signUp();
});
afterAll(() => rig.stop());

const pageSaying = (app: Visitor, hasText: string) =>
  app.page.locator('canvas', { hasText }).waitFor();

test('a quote is previewed and downloaded despite a corrupt logo, and follows the answer of a customer with no JavaScript', async () => {
  await owner.must('business.setLogo', {
    dataUri: 'data:image/png;base64,iVBORw0KGgoAAAAA',
  });
  const email = anEmail();
  const { quoteId } = await addJob(owner, {
    stage: 'quoted',
    customer: { name: '王芳', email },
  });
  const app = await rig.visitAs(owner, { path: `preview/quote/${quoteId}` });
  await pageSaying(app, '$380.00');
  const { name, bytes: pdf } = await downloadFile(app, 'Download PDF');
  expect([name, pdfText(pdf)]).toEqual([
    'Quote Q-0001.pdf',
    expect.stringContaining('王芳'),
  ]);
  expect(await app.accessFaults()).toEqual([]);

  const { text } = await rig.server.mail.next(email, /quote/i);
  const customer = await app.context.browser()!.newPage({
    javaScriptEnabled: false,
    viewport: { width: 360, height: 720 },
  });
  await customer.goto(/http\S+\/view\/quote\/[\w-]+/.exec(text!)![0]);
  await customer.getByLabel('Your full name').fill('Fang Wang');
  await customer.getByRole('button', { name: 'Accept quote' }).click();
  await customer.getByText('Quote accepted').waitFor();
  await customer.close();

  await pageSaying(app, 'Accepted online by Fang Wang');
  expect(app.errors).toEqual([]);
  await app.close();
});

test('crew get their job sheet, no quote, and a calendar link that they can turn off', async () => {
  const crew = await owner.invite('crew');
  const { jobId, quoteId } = await addJob(owner, {
    stage: 'completed',
    crew: [crew],
  });
  const noteId = await crew.create('note.add', {
    jobId,
    body: 'Scratched lid',
    damage: 'new',
  });
  ok(await postPhoto(owner, jobId, await aJpeg(), { noteId }));
  await crew.must('job.signOff', {
    id: randomUUID(),
    jobId,
    name: 'Zoë',
    signature: 'M10 10 L200 120',
  });
  const app = await rig.visitAs(crew, { path: `preview/jobSheet/${jobId}` });
  await pageSaying(app, 'Signed by Zoë');
  const { bytes: pdf } = await downloadFile(app, 'Download PDF');
  expect(pdfText(pdf)).toContain('Scratched lid');
  expect(pdfText(pdf)).not.toContain('$');
  expect(pdfImageCount(pdf)).toBe(1);

  await app.goto(`preview/quote/${quoteId}`);
  await app.text('Nothing to preview').waitFor();

  await app.goto('calendar-link');
  await app.button('Make my link').click();
  const url = await app.page.getByText(/\.ics$/).innerText();
  expect((await rig.server.get(url)).status).toBe(200);
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Turn off the link').click();
  await app.button('Turn off link').click();
  await app.button('Make my link').waitFor();
  expect((await rig.server.get(url)).status).toBe(404);
  expect(app.errors).toEqual([]);
  await app.close();
});
