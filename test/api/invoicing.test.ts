import { randomUUID } from 'node:crypto';
import {
  dueCents,
  overpaidCents,
  UNPAID_STATUSES,
} from '@vanbook/core/rules/invoices';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob, moveJob, usualItems } from '../support/apiBuilders.ts';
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

const money = (amountCents, paidOn = '2027-02-20') => ({
  amountCents,
  paidOn,
  method: 'transfer' as const,
});
const pay = (invoiceId, ...amount) =>
  owner.create('payment.record', { invoiceId, ...money(...amount) });
const ledger = async () =>
  (await owner.sync()).payments
    .map(one => `${one.paidOn} ${one.kind} ${one.amountCents}`)
    .sort();

async function withDeposit() {
  const job = await addJob(owner, { stage: 'confirmed' });
  return { ...job, paymentId: await pay(job.invoiceId, 10_000) };
}

async function balanceOf(id) {
  const invoice = await owner.row('invoices', id);
  return {
    status: invoice.status,
    due: dueCents(invoice),
    over: overpaidCents(invoice),
  };
}

test('100.00 of 380.00 is part paid, which counts as unpaid', async () => {
  const { invoiceId } = await withDeposit();
  const balance = await balanceOf(invoiceId);
  expect(balance).toEqual({ status: 'part_paid', due: 28_000, over: 0 });
  expect(UNPAID_STATUSES).toContain(balance.status);
});

test('400.00 on 380.00 is paid, with 20.00 over', async () => {
  const { invoiceId } = await withDeposit();
  await pay(invoiceId, 30_000);
  expect(await balanceOf(invoiceId)).toEqual({
    status: 'paid',
    due: 0,
    over: 2000,
  });
});

test('payments made at once all count, and one repeated under its key counts once', async () => {
  const { invoiceId } = await addJob(owner, { stage: 'confirmed' });
  const post = headers =>
    owner.post(`/invoices/${invoiceId}/payments`, money(1000), headers);
  await Promise.all(
    Array.from({ length: 10 }, () => [
      post({}),
      post({ 'idempotency-key': 'till-7' }),
    ]).flat(),
  );
  expect((await owner.row('invoices', invoiceId)).paidCents).toBe(11_000);
  expect(await ledger()).toHaveLength(11);
});

test('lines stay editable after a deposit, until the invoice is sent', async () => {
  const { invoiceId: id } = await withDeposit();
  await owner.must('invoice.save', { id, items: usualItems().slice(1) });
  expect(await balanceOf(id)).toEqual({ status: 'paid', due: 0, over: 5000 });
  await owner.must('invoice.save', {
    id,
    items: usualItems(),
    dueDate: '2027-03-31',
  });
  expect((await owner.post(`/invoices/${id}/send`)).status).toBe(200);
  expect(
    await owner.op('invoice.save', { id, items: usualItems() }),
  ).toMatchObject({ status: 422, code: 'invoice_sent' });
  expect(await owner.row('invoices', id)).toMatchObject({
    status: 'part_paid',
    totalCents: 38_000,
    dueDate: '2027-03-31',
  });
});

test('an invoice is not sent to a customer with no email', async () => {
  const { invoiceId, customerId } = await withDeposit();
  await owner.must('customer.update', { id: customerId, email: null });
  expect((await owner.post(`/invoices/${invoiceId}/send`)).status).toBe(422);
  expect((await owner.row('invoices', invoiceId)).sentAt).toBeNull();
});

test('a correction reverses a payment on its own date, once', async () => {
  const { invoiceId } = await withDeposit();
  const id = await pay(invoiceId, 28_000, '2027-02-25');
  await owner.must('payment.correct', { id });
  expect(await owner.op('payment.correct', { id })).toMatchObject({
    status: 422,
    code: 'already_corrected',
  });
  expect((await owner.op('payment.sendReceipt', { id })).status).toBe(422);
  expect(await balanceOf(invoiceId)).toMatchObject({
    status: 'part_paid',
    due: 28_000,
  });
  expect(await ledger()).toEqual([
    '2027-02-20 payment 10000',
    '2027-02-25 correction -28000',
    '2027-02-25 payment 28000',
  ]);
});

test('a partly refunded payment can be replaced, but the sum cannot fall below zero', async () => {
  const { invoiceId, paymentId: id } = await withDeposit();
  await pay(invoiceId, -4000, '2027-02-28');
  expect(
    await owner.post(`/invoices/${invoiceId}/payments`, money(-6001)),
  ).toMatchObject({ status: 422, body: { code: 'below_zero' } });
  expect(
    (await owner.post(`/invoices/${invoiceId}/payments`, money(0))).status,
  ).toBe(422);
  expect((await owner.op('payment.correct', { id })).status).toBe(422);
  await owner.must('payment.correct', {
    id,
    replacement: { id: randomUUID(), ...money(9000) },
  });
  expect(await ledger()).toEqual([
    '2027-02-20 correction -10000',
    '2027-02-20 payment 10000',
    '2027-02-20 payment 9000',
    '2027-02-28 refund -4000',
  ]);
});

test('a payment cannot be edited by recording it again', async () => {
  const { invoiceId, paymentId: id } = await withDeposit();
  expect(
    (await owner.op('payment.record', { id, invoiceId, ...money(1) })).status,
  ).toBe(422);
  expect(await ledger()).toEqual(['2027-02-20 payment 10000']);
});

test('a void invoice takes no payment, and only Reissue makes another, which takes over the money', async () => {
  const { invoiceId: id, quoteId } = await withDeposit();
  expect((await owner.op('invoice.reissue', { id })).status).toBe(422);
  await owner.must('invoice.void', { id });
  expect(
    await owner.post(`/invoices/${id}/payments`, money(100)),
  ).toMatchObject({ status: 422, body: { code: 'invoice_void' } });
  expect((await owner.must('quote.accept', { id: quoteId })).invoiceId).toBe(
    id,
  );

  const { invoiceId } = await owner.must('invoice.reissue', { id });
  expect(await owner.must('invoice.reissue', { id })).toMatchObject({
    invoiceId,
  });
  expect(await owner.row('invoices', invoiceId)).toMatchObject({
    replacesId: id,
    number: 'INV-0002',
    totalCents: 38_000,
    paidCents: 10_000,
  });
  expect(await owner.row('invoices', id)).toMatchObject({
    status: 'void',
    paidCents: 0,
  });
  expect((await owner.sync()).invoices).toHaveLength(2);
});

test.each(
  ['invoice.void', 'job.markLost'].flatMap(type => [
    [type, 'keep', 10_000, 0, []],
    [type, 'refund', 0, 0, ['2027-03-01 refund -10000']],
    [
      type,
      'move',
      0,
      10_000,
      ['2027-03-01 moved -10000', '2027-03-01 moved 10000'],
    ],
  ]),
)('%s can %s what was paid', async (type, choice, left, moved, entries) => {
  const { invoiceId, jobId } = await withDeposit();
  const { invoiceId: toInvoiceId } = await addJob(owner, {
    stage: 'confirmed',
  });
  await owner.must(type, {
    id: type === 'invoice.void' ? invoiceId : jobId,
    money: choice,
    toInvoiceId,
  });
  expect(await owner.row('invoices', invoiceId)).toMatchObject({
    status: 'void',
    paidCents: left,
  });
  expect((await owner.row('invoices', toInvoiceId)).paidCents).toBe(moved);
  expect(await ledger()).toEqual(['2027-02-20 payment 10000', ...entries]);
});

test('a wrong clock cannot date a refund before its invoice', async () => {
  server.clock.set('2027-04-10T00:00:00Z');
  const { invoiceId: id } = await withDeposit();
  await owner.op(
    'invoice.void',
    { id, money: 'refund' },
    { at: '2001-01-01T00:00:00Z' },
  );
  expect(await ledger()).toContain('2027-04-10 refund -10000');
});

test('four hours quoted and 5 h 10 min worked bill as 5.25, on the hourly line only', async () => {
  const crew = await owner.invite('crew');
  const [movers, tolls] = usualItems();
  const { jobId, invoiceId: id } = await addJob(owner, {
    stage: 'in_progress',
    crew: [crew],
    quote: { items: [{ ...movers, qty: '4', hourly: true }, tolls] },
  });
  expect(await owner.op('invoice.applyHours', { id })).toMatchObject({
    status: 422,
    code: 'not_completed',
  });

  server.clock.set('2027-03-01T08:00:00Z');
  await crew.create('break.save', {
    jobId,
    start: '2027-03-01T03:00:00Z',
    end: '2027-03-01T03:30:00Z',
  });
  await moveJob(crew, jobId, 'completed');
  const correct = completedAt =>
    crew.op('job.correctTimes', {
      id: jobId,
      startedAt: '2027-03-01T01:00:00Z',
      completedAt,
    });
  expect(await correct('2027-03-01T00:30:00Z')).toMatchObject({
    status: 422,
    code: 'end_before_start',
  });
  expect(await correct('2027-03-02T06:40:00Z')).toMatchObject({
    status: 422,
    code: 'in_the_future',
    field: 'completedAt',
  });
  await correct('2027-03-01T06:40:00Z');

  await owner.must('invoice.applyHours', { id });
  const { lineItems, invoices } = await owner.sync();
  expect(
    lineItems
      .filter(one => one.parentId === id)
      .map(one => one.qty)
      .sort(),
  ).toEqual(['1', '5.25']);
  expect(invoices[0].totalCents).toBe(91_625);
});

test('the history says who moved the job and its money, and crew see none of the money', async () => {
  const crew = await owner.invite('crew', { name: 'Cal' });
  const { jobId } = await withDeposit();
  await owner.must('job.assign', { jobId, memberId: crew.memberId });
  await moveJob(crew, jobId, 'in_progress');
  const toldTo = async member =>
    (await member.sync()).history.map(one => `${one.actorName}: ${one.text}`);
  expect(await toldTo(owner)).toEqual(
    expect.arrayContaining([
      'Olive Owner: Payment: $100.00 on INV-0001',
      'Olive Owner: Cal assigned',
    ]),
  );
  expect(await toldTo(crew)).toContain('Cal: Moved to In progress');
  expect(String(await toldTo(crew))).not.toMatch(/\$|INV|Q-/);
});
