import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Locator } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { sydney } from '../support/sydney.ts';

let rig: BrowserRig;
let owner: Client;
let app: Visitor;

const wordsOf = (things: Locator) =>
  expect.poll(
    async () =>
      (await things.allInnerTexts()).map(text =>
        text.replace(/[\s\p{Co}]+/gu, ' ').trim(),
      ),
    { timeout: 20_000 },
  );
const rowsOf = (name: string | RegExp) =>
  wordsOf(app.group(name).getByRole('button'));
const headlines = () => wordsOf(app.button(/^(Revenue|Jobs|Conversion) /));

async function exportedLines() {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button('Export CSV').click(),
  ]);
  return readFileSync(await file.path(), 'utf8')
    .trim()
    .split('\r\n');
}

const pay = (invoiceId: string, amountCents: number, paidOn: string) =>
  owner.create('payment.record', {
    invoiceId,
    amountCents,
    paidOn,
    method: 'card',
  });

beforeAll(async () => {
  rig = await startBrowserRig({ now: sydney('02-28 23:00') });
  owner = await rig.server.signUp();
  const ana = await owner.invite('crew', { name: 'Ana Silva' });
  const ben = await owner.invite('crew', { name: 'Ben Okafor' });
  const february = await addJob(owner, {
    stage: 'quoted',
    customer: { name: 'Asked Early' },
  });

  // March has begun in Sydney, but not in UTC or where the browser is.
  rig.server.clock.set(sydney('03-01 00:30'));
  await owner.must('quote.accept', { id: february.quoteId });
  const complete = (name: string, start: string, crew: Client[]) =>
    addJob(owner, {
      stage: 'completed',
      customer: { name },
      start: sydney(start),
      crew,
    });
  const long = await complete('Long Move', '03-01 01:00', [ana, ben]);
  const short = await complete('Short Move', '03-02 08:00', [ana]);
  await owner.must('invoice.send', { id: long.invoiceId });
  await addJob(owner, {
    stage: 'quoted',
    customer: { name: 'Undecided' },
    quote: { validUntil: '2027-03-25' },
  });
  await addJob(owner, { customer: { name: 'Still Waiting' } });
  const lost = await addJob(owner);
  await owner.must('job.markLost', { id: lost.jobId });

  rig.server.clock.set(sydney('03-24 09:00'));
  await owner.must('job.correctTimes', {
    id: long.jobId,
    startedAt: sydney('03-01 01:00'),
    completedAt: sydney('03-01 06:40'),
  });
  await owner.create('break.save', {
    jobId: long.jobId,
    start: sydney('03-01 03:00'),
    end: sydney('03-01 03:30'),
  });
  await owner.must('job.correctTimes', {
    id: short.jobId,
    startedAt: sydney('03-02 08:00'),
    completedAt: sydney('03-02 10:00'),
  });
  await pay(long.invoiceId, 5000, '2027-02-28');
  await owner.must('payment.correct', {
    id: await pay(long.invoiceId, 1000, '2027-03-01'),
    replacement: {
      id: randomUUID(),
      amountCents: 10_000,
      paidOn: '2027-03-01',
      method: 'card',
    },
  });
  await pay(long.invoiceId, -2000, '2027-03-16');
  await pay(short.invoiceId, 7605, '2027-03-09');
  await owner.must('invoice.void', { id: short.invoiceId, money: 'move' });
  await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Next Month' },
    start: sydney('04-01 08:00'),
  });
  await addJob(owner, { customer: { name: 'Just Called' } });
  app = await rig.visitAs(owner, {
    path: 'reports',
    timezone: 'America/Los_Angeles',
  });
});
afterEach(() => expect(app.errors).toEqual([]));
afterAll(() => rig.stop());

test('the month’s figures go by the business’s days', async () => {
  await headlines().toEqual([
    'REVENUE $156.05 Received',
    'JOBS 6 1 fell through',
    'CONVERSION 75% 3 of 4 quotes',
    'JOBS DONE 2 Avg 3 h 35 min',
  ]);
  await rowsOf('Revenue').toEqual([
    '1 Mar $100',
    '8 Mar $76',
    '15 Mar -$20',
    '22 Mar $0',
    '29 Mar $0',
  ]);
  await rowsOf('Jobs per stage').toEqual([
    'Enquiry 2',
    'Quoted 1',
    'Confirmed 0',
    'In progress 0',
    'Completed 2',
    'Invoiced 0',
    'Lost or cancelled 1',
  ]);
  await rowsOf('Conversion').toEqual(['Accepted 3', 'No answer yet 1']);
  await rowsOf('Jobs per member').toEqual([
    'Ana Silva 2 jobs 7 h 10 min',
    'Ben Okafor 1 job 5 h 10 min',
  ]);
  expect(await app.accessFaults()).toEqual([]);
});

test.each([
  [
    /^Revenue /,
    [/^REFUND.*-\$20\.00/, /Short Move \$76\.05/, /1 Mar/, /1 Mar/, /1 Mar/],
  ],
  [/^8 Mar /, [/Short Move \$76\.05/]],
  [/^Quoted /, [/Undecided/]],
  [/^No answer yet /, [/Undecided \$380\.00 Sent 1 Mar 2027/]],
  [/^Ben Okafor /, [/Long Move 5 h 10 min/]],
])('%s opens the records behind it', async (figure, records) => {
  await app.button(figure).click();
  await wordsOf(app.button(/^(?!Back)/)).toEqual(
    records.map(record => expect.stringMatching(record)),
  );
  await app.button('Back').click();
});

test('the summary and the hours export with the same figures', async () => {
  await app.button('Export').click();
  expect(await exportedLines()).toEqual(
    expect.arrayContaining([
      'Revenue,Payments received,156.05',
      'Jobs per stage,Enquiry,2',
      'Conversion,Rate,75%',
      'Jobs per member,Ana Silva,2',
      'Hours per member,Ben Okafor,5.17',
    ]),
  );
  await app.button(/^What to export/).click();
  await app.radio('Hours worked').click();
  expect((await exportedLines()).slice(1)).toEqual([
    'Ana Silva,Long Move,Three-bedroom move,2027-03-01 01:00,2027-03-01 06:40,5.17,310',
    'Ana Silva,Short Move,Three-bedroom move,2027-03-02 08:00,2027-03-02 10:00,2.00,120',
    'Ben Okafor,Long Move,Three-bedroom move,2027-03-01 01:00,2027-03-01 06:40,5.17,310',
  ]);
  await app.button('Back').click();
});

test('the period is remembered, and an empty one divides to a dash', async () => {
  await app.radio('Custom').click();
  await app.radio('Last month').click();
  await headlines().toContain('CONVERSION 100% 1 of 1 quote');
  await app.radio('Last quarter').click();
  await app.goto('reports');
  await headlines().toEqual([
    'REVENUE $0.00 Received',
    'JOBS 0 0 fell through',
    'CONVERSION — 0 of 0 quotes',
    'JOBS DONE 0 Avg —',
  ]);
});

test('Needs attention is counted on Pipeline, and a row leaves once it is seen to', async () => {
  await app.goto('pipeline');
  await app.button(/^Needs attention \d/).click();
  await rowsOf('Enquiries waiting · 1').toEqual([
    'Still Waiting Came in 23 days ago',
    'Quote',
  ]);
  await rowsOf('Quotes running out · 1').toEqual([
    expect.stringMatching(/^Undecided .* runs out tomorrow/),
    'Review',
  ]);
  await rowsOf('Accepted, not confirmed · 1').toEqual([
    'Asked Early No date yet',
    'Confirm',
  ]);
  await rowsOf('Completed, not invoiced · 1').toEqual([
    'Short Move Completed 22 days ago',
    'Invoice',
  ]);
  await rowsOf('Overdue invoices · 1').toEqual([
    expect.stringMatching(/^Long Move .* late \$250\.00/),
  ]);
  await rowsOf('Finish setting up').toContain(
    'Add your business address An invoice must show it.',
  );

  await app.button('Assign: Next Month').click();
  await app.dialog.getByText('Ben Okafor').click();
  await app.text('No crew · 1').waitFor({ state: 'detached' });

  await addJob(owner, {
    stage: 'confirmed',
    start: '2027-01-04T22:00:00Z',
    customer: { name: 'Forgotten' },
  });
  await app.button(/^Forgotten .* Never started/).waitFor();
});

test('a reissued invoice needs attention until it is sent', async () => {
  const { invoiceId: id } = await addJob(owner, {
    stage: 'invoiced',
    customer: { name: 'Billed Twice' },
  });
  await owner.must('invoice.void', { id });
  const { invoiceId } = await owner.must('invoice.reissue', { id });
  await app.goto('attention');
  const row = app.button('Invoice: Billed Twice');
  await row.waitFor();
  await owner.must('invoice.send', { id: invoiceId });
  await row.waitFor({ state: 'detached' });
});
