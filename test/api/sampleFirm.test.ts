import { SCHEMAS, TABLES } from '@vanbook/core/records/tables';
import { bookedOn, clashesWith } from '@vanbook/core/rules/availability';
import { invoiceStatus, isOverdue } from '@vanbook/core/rules/invoices';
import { totalsOf } from '@vanbook/core/rules/money';
import { particularsOf } from '@vanbook/core/rules/particulars';
import { dayOf, formatInstant } from '@vanbook/core/rules/zones';
import { expect, test } from 'vitest';
import { ZONE } from '../../dev/sample/firm.ts';
import {
  generateFirm,
  SIZES,
  type Recipe,
} from '../../dev/sample/generateFirm.ts';
import { MemoryRows } from '../../dev/sample/MemoryRows.ts';

async function generate(recipe: Recipe) {
  const rows = new MemoryRows();
  const firm = await generateFirm(recipe, {
    saveRows: async (_businessId, changes) =>
      changes.forEach(change => rows.apply(change)),
    savePhoto: async () => 'photo',
  });
  return { ...firm, rows };
}

const distinct = (values: unknown[]) => new Set(values).size;

// In Sydney: just after midnight on the day that the clocks go forward, and late on a winter's night.
test.each(['2027-10-02T14:05:00.000Z', '2027-06-15T13:50:00.000Z'])(
  'at %s it has work in every state',
  async now => {
    const { rows, jobs, logins } = await generate({
      seed: 1,
      now,
      size: { customers: 60, jobs: 70, years: 0.1 },
    });
    const today = dayOf(now, ZONE);
    const all = await rows.all('jobs');
    expect([all.length, (await rows.all('customers')).length]).toEqual([
      70, 60,
    ]);
    expect([
      distinct(all.map(job => job.stage)),
      distinct(all.map(job => job.source)),
    ]).toEqual([6, 4]);
    for (const [table, statuses] of [
      ['quotes', 5],
      ['invoices', 5],
      ['messages', 3],
    ] as const)
      expect(distinct((await rows.all(table)).map(row => row.status))).toBe(
        statuses,
      );
    expect(isOverdue(rows.get('invoices', jobs.overdue.invoiceId), today)).toBe(
      true,
    );

    const { id, stage, start } = rows.get('jobs', jobs.today.jobId);
    expect([stage, dayOf(start!, ZONE)]).toEqual(['confirmed', today]);
    expect((await bookedOn(rows, [id])).map(booked => booked.id)).toContain(
      logins.crew.memberId,
    );

    const done = [jobs.completed.jobId];
    const [signed] = await rows.find('signOffs', 'jobId', done);
    const notes = await rows.find('notes', 'jobId', done);
    expect(notes.find(note => note.damage)!.createdAt < signed.createdAt).toBe(
      true,
    );
  },
);

test('the closed jobs that it copies obey the rules as played ones do', async () => {
  const size = { customers: 150, jobs: 240, years: 4, plain: true };
  const { rows, businessId } = await generate({
    seed: 2,
    now: '2027-03-01T00:00:00.000Z',
    size,
  });
  for (const table of TABLES) {
    const stored = await rows.all(table);
    expect(stored.map(row => SCHEMAS[table].parse(row))).toEqual(stored);
  }
  const business = rows.get('businesses', businessId);
  const invoices = await rows.all('invoices');
  expect([
    distinct(invoices.map(invoice => invoice.number)),
    business.lastInvoiceNumber,
  ]).toEqual([invoices.length, invoices.length]);

  for (const invoice of invoices.filter(({ sentAt }) => sentAt)) {
    const job = rows.get('jobs', invoice.jobId);
    const payments = await rows.find('payments', 'invoiceId', [invoice.id]);
    expect(invoice).toMatchObject({
      ...totalsOf(await rows.find('lineItems', 'parentId', [invoice.id]), '10'),
      paidCents: payments.reduce(
        (sum, { amountCents }) => sum + amountCents,
        0,
      ),
      status: invoiceStatus(invoice),
      particulars: await particularsOf(rows, business, job, invoice.sentAt!),
    });
    expect(
      await clashesWith(rows, await bookedOn(rows, [job.id]), job, ZONE),
    ).toEqual([]);
    const reminder = (await rows.find('messages', 'jobId', [job.id])).find(
      ({ kind }) => kind === 'reminder',
    );
    expect(reminder?.body).toContain(
      formatInstant(job.start!, ZONE, 'dddd D MMMM YYYY'),
    );
  }
});

test('a seed always gives the same rows', async () => {
  const textOf = async (seed: number) =>
    JSON.stringify(
      (
        await generate({
          seed,
          now: '2027-03-01T00:00:00.000Z',
          size: SIZES.small,
        })
      ).rows.takeUnsaved(),
    );
  expect(await textOf(3)).toBe(await textOf(3));
  expect(await textOf(3)).not.toBe(await textOf(4));
});
