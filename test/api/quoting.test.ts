import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import {
  addJob,
  addQuote,
  moveJob,
  usualItems,
} from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set('2027-03-01T00:00:00Z');
  owner = await server.signUp();
});
afterAll(() => server.stop());

const line = (qty, unitPriceCents, taxable = true) => ({
  id: randomUUID(),
  description: 'Work',
  qty,
  unitPriceCents,
  taxable,
});

test('the server works out the totals, whatever the caller says', async () => {
  const { jobId } = await addJob(owner);
  const id = await addQuote(owner, jobId, {
    items: [line('2.05', 12_950), line('1', -548), line('1', 5000, false)],
    totalCents: 1,
  });
  expect(await owner.row('quotes', id)).toMatchObject({
    subtotalCents: 31_000,
    taxCents: 2600,
    totalCents: 33_600,
  });
});

test('a quote that cannot be right is refused whole, and takes no number', async () => {
  const { jobId } = await addJob(owner);
  const save = fields =>
    owner.op('quote.save', { id: randomUUID(), jobId, ...fields });
  const twice = line('1', 100);
  expect(
    await save({ items: [line('1', 100), line('1', -200)] }),
  ).toMatchObject({ status: 422, code: 'negative_total' });
  expect(await save({ items: [line('1.0005', 100)] })).toMatchObject({
    status: 400,
    field: 'items.0.qty',
  });
  expect(await save({ items: [line('1', 10.5)] })).toMatchObject({
    status: 400,
    field: 'items.0.unitPriceCents',
  });
  expect(
    await save({ items: [line('9999999', 999_999_999_999)] }),
  ).toMatchObject({ status: 422, code: 'too_large' });
  expect(await save({ items: [twice, twice] })).toMatchObject({ status: 422 });
  expect(await save({ items: [twice], depositCents: 111 })).toMatchObject({
    status: 422,
    field: 'depositCents',
  });
  expect(await owner.sync()).toMatchObject({
    quotes: [],
    lineItems: [],
    businesses: [{ lastQuoteNumber: 0 }],
  });
});

test('a deposit is a percentage that follows the total, or an amount', async () => {
  const { jobId } = await addJob(owner);
  const id = await addQuote(owner, jobId, { depositPct: '20' });
  await owner.must('quote.save', { id, jobId, items: [line('1', 10_000)] });
  expect((await owner.row('quotes', id)).depositCents).toBe(2200);
  await owner.must('quote.save', {
    id,
    jobId,
    items: usualItems(),
    depositCents: 5000,
  });
  expect(await owner.row('quotes', id)).toMatchObject({
    depositPct: null,
    depositCents: 5000,
  });
});

test('later settings rewrite neither a sent quote nor its tax rate on the invoice', async () => {
  const { quoteId, customerId } = await addJob(owner, { stage: 'quoted' });
  await owner.must('business.update', {
    taxRatePct: '15',
    name: 'Osprey Removals',
  });
  await owner.must('customer.update', { id: customerId, name: 'Someone Else' });
  const { invoiceId } = await owner.must('quote.accept', { id: quoteId });
  await owner.must('invoice.send', { id: invoiceId });
  await owner.must('business.update', { name: 'Heron Removals' });
  expect(await owner.sync()).toMatchObject({
    quotes: [
      {
        totalCents: 38_000,
        particulars: {
          seller: { name: 'Kestrel Removals' },
          buyer: { name: 'Test Family' },
        },
      },
    ],
    invoices: [
      {
        taxRatePct: '10',
        totalCents: 38_000,
        particulars: { seller: { name: 'Osprey Removals' } },
      },
    ],
  });
});

test('sending needs an email, then logs the message and moves the job to quoted', async () => {
  const { jobId, customerId } = await addJob(owner, {
    customer: { email: '' },
  });
  const id = await addQuote(owner, jobId);
  expect(await owner.post(`/quotes/${id}/send`)).toMatchObject({
    status: 422,
    body: { message: 'Add an email first.' },
  });
  expect(await owner.sync()).toMatchObject({
    jobs: [{ stage: 'enquiry' }],
    messages: [],
  });

  await owner.must('customer.update', {
    id: customerId,
    email: 'family@example.com',
  });
  expect((await owner.post(`/quotes/${id}/send`)).status).toBe(200);
  expect(await owner.sync()).toMatchObject({
    jobs: [{ stage: 'quoted' }],
    quotes: [{ status: 'sent' }],
    messages: [{ kind: 'quote', jobId }],
  });
});

test('sending again moves neither the job nor an accepted quote backwards', async () => {
  const { quoteId } = await addJob(owner, { stage: 'confirmed' });
  await owner.must('quote.send', { id: quoteId });
  expect(await owner.sync()).toMatchObject({
    jobs: [{ stage: 'confirmed' }],
    quotes: [{ status: 'accepted' }],
  });
});

test('one quote accepted twenty times at once makes one draft invoice with its lines, and leaves the job quoted', async () => {
  const { quoteId } = await addJob(owner, { stage: 'quoted' });
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => owner.post(`/quotes/${quoteId}/accept`)),
  );
  const { invoices, lineItems, jobs } = await owner.sync();
  const linesOf = id =>
    lineItems
      .filter(one => one.parentId === id)
      .map(one => [
        one.sort,
        one.description,
        one.qty,
        one.unitPriceCents,
        one.taxable,
      ])
      .sort();

  expect(invoices).toMatchObject([
    { status: 'draft', number: 'INV-0001', totalCents: 38_000 },
  ]);
  expect(answers.map(({ body }) => body)).toEqual(
    Array(20).fill({ invoiceId: invoices[0].id }),
  );
  expect(linesOf(invoices[0].id)).toEqual(linesOf(quoteId));
  expect(jobs[0].stage).toBe('quoted');
});

test('twenty quotes accepted at once take twenty numbers in a row', async () => {
  const made = await Promise.all(
    Array.from({ length: 20 }, () => addJob(owner, { stage: 'quoted' })),
  );
  await Promise.all(
    made.map(({ quoteId }) => owner.post(`/quotes/${quoteId}/accept`)),
  );
  const { invoices } = await owner.sync();
  expect(invoices.map(one => one.number).sort()).toEqual(
    made.map((_, index) => `INV-${String(index + 1).padStart(4, '0')}`),
  );
});

test('a deleted draft invoice keeps its number on record, and nothing reuses it', async () => {
  await owner.must('business.update', { firstInvoiceNumber: 500 });
  const { jobId } = await addJob(owner, { stage: 'confirmed' });
  await owner.must('job.delete', { id: jobId });
  await owner.must('business.update', { firstInvoiceNumber: 1 });
  await addJob(owner, { stage: 'confirmed' });
  const { invoices, retiredNumbers } = await owner.sync();
  expect(invoices).toMatchObject([{ number: 'INV-0501' }]);
  expect(retiredNumbers.map(one => one.number).sort()).toEqual([
    'INV-0500',
    'Q-0001',
  ]);
});

test('only a sent quote can be accepted, and only one for a job', async () => {
  const { jobId, quoteId } = await addJob(owner, { stage: 'quoted' });
  const id = await addQuote(owner, jobId);
  expect(await owner.op('quote.accept', { id })).toMatchObject({
    status: 422,
    code: 'quote_draft',
  });
  await owner.must('quote.send', { id });
  await owner.must('quote.decline', { id });
  expect(await owner.op('quote.accept', { id })).toMatchObject({
    status: 422,
    code: 'quote_declined',
  });
  await owner.must('quote.send', { id });
  const answers = await Promise.all(
    [id, quoteId].map(one => owner.post(`/quotes/${one}/accept`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  await expect(moveJob(owner, jobId, 'confirmed')).rejects.toThrow(
    'needs_start',
  );
});

test('a sent quote expires when its last day ends in the business’s zone, and can be extended', async () => {
  const quote = { validUntil: '2027-03-10' };
  const [inTime, late] = [
    await addJob(owner, { stage: 'quoted', quote }),
    await addJob(owner, { stage: 'quoted', quote }),
  ];
  const draftId = await addQuote(owner, late.jobId, quote);
  server.clock.set('2027-03-10T23:50:00+11:00');
  await owner.must('quote.accept', { id: inTime.quoteId });

  server.clock.set('2027-03-11T00:00:00+11:00');
  expect(
    await owner.op(
      'quote.accept',
      { id: late.quoteId },
      { at: '2027-03-09T00:00:00Z' },
    ),
  ).toMatchObject({ status: 422, code: 'quote_expired' });
  await expect
    .poll(() => owner.row('quotes', late.quoteId))
    .toMatchObject({ status: 'expired' });
  expect((await owner.row('quotes', inTime.quoteId)).status).toBe('accepted');
  expect((await owner.row('quotes', draftId)).status).toBe('draft');

  expect(
    (await owner.op('quote.extend', { id: late.quoteId, ...quote })).status,
  ).toBe(422);
  await owner.must('quote.extend', {
    id: late.quoteId,
    validUntil: '2027-03-11',
  });
  await owner.must('quote.accept', { id: late.quoteId });
});

test('changing a sent quote makes it a draft, and saving it unchanged does not', async () => {
  const items = usualItems();
  const { jobId, quoteId: id } = await addJob(owner, {
    stage: 'quoted',
    quote: { items },
  });
  await owner.must('quote.save', { id, jobId, items });
  expect(await owner.row('quotes', id)).toMatchObject({
    status: 'sent',
    revision: 1,
  });
  await owner.must('quote.save', { id, jobId, items: items.slice(1) });
  expect(await owner.row('quotes', id)).toMatchObject({
    status: 'draft',
    revision: 2,
    number: 'Q-0001',
    totalCents: 5000,
  });
});

test('saving, sending or accepting what someone has since changed is refused', async () => {
  const { jobId, quoteId: id } = await addJob(owner, { stage: 'quoted' });
  const stale = { status: 409, code: 'stale_revision' };
  await owner.must('quote.save', {
    id,
    jobId,
    revision: 1,
    items: [line('1', 900)],
  });
  await owner.must('quote.send', { id, revision: 2 });
  for (const type of ['quote.save', 'quote.send', 'quote.accept']) {
    expect(
      await owner.op(type, { id, jobId, revision: 1, items: [] }),
    ).toMatchObject(stale);
  }
  const { invoiceId } = await owner.must('quote.accept', { id, revision: 2 });
  await owner.must('invoice.save', {
    id: invoiceId,
    revision: 1,
    items: usualItems(),
  });
  for (const type of ['invoice.save', 'invoice.send']) {
    expect(
      await owner.op(type, { id: invoiceId, revision: 1, items: usualItems() }),
    ).toMatchObject(stale);
  }
});

test('an accepted quote cannot change', async () => {
  const { jobId, quoteId: id } = await addJob(owner, { stage: 'confirmed' });
  for (const type of ['quote.save', 'quote.decline', 'quote.delete']) {
    expect((await owner.op(type, { id, jobId, items: [] })).status).toBe(422);
  }
});

test('a save that arrives after its quote was deleted does not bring it back', async () => {
  const { jobId } = await addJob(owner);
  const id = await addQuote(owner, jobId);
  await owner.must('quote.delete', { id });
  expect(
    (await owner.op('quote.save', { id, jobId, revision: 1, items: [] }))
      .status,
  ).toBe(404);
  expect((await owner.op('quote.save', { id, jobId, items: [] })).status).toBe(
    404,
  );
});

test('a quote is not sent once its last valid day has passed, unless it was accepted', async () => {
  server.clock.set('2027-03-10T12:58:00Z');
  const quote = { validUntil: '2027-03-10' };
  const sent = await addJob(owner, { stage: 'quoted', quote });
  const accepted = await addJob(owner, { stage: 'confirmed', quote });
  const { jobId } = await addJob(owner);
  const draftId = await addQuote(owner, jobId, quote);
  server.clock.advance({ minutes: 2 });

  for (const id of [draftId, sent.quoteId])
    expect(await owner.post(`/quotes/${id}/send`, {})).toMatchObject({
      status: 422,
      body: { code: 'in_the_past', field: 'validUntil' },
    });
  expect((await owner.row('jobs', jobId)).stage).toBe('enquiry');
  await owner.must('quote.send', { id: accepted.quoteId });
});
