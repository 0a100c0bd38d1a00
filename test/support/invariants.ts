import type { Job } from '@vanbook/core/records/jobs';
import { JOB_PART_TABLES, SCHEMAS, TABLES } from '@vanbook/core/records/tables';
import { totalsOf } from '@vanbook/core/rules/money';
import moment from 'moment-timezone';
import { expect } from 'vitest';
import type { Rows } from './api.ts';

const ids = (rows: { id: string }[]) => rows.map(row => row.id).sort();

function nobodyIsDoubleBooked({
  jobs,
  assignments,
  vehicleAssignments,
  businesses,
}: Rows) {
  const endOf = ({ start, end, ongoing }: Job) => {
    if (ongoing) return Infinity;
    return end
      ? Date.parse(end)
      : +moment.tz(start, businesses[0].timezone).endOf('day');
  };
  const bookings = [
    ...assignments.map(row => ({ who: row.memberId, jobId: row.jobId })),
    ...vehicleAssignments.map(row => ({
      who: row.vehicleId,
      jobId: row.jobId,
    })),
  ].flatMap(({ who, jobId }) => {
    const job = jobs.find(({ id }) => id === jobId)!;
    return job.start && !job.lost && !job.completedAt
      ? { who, jobId, start: Date.parse(job.start), end: endOf(job) }
      : [];
  });
  const clashing = bookings.filter(a =>
    bookings.some(
      b => a !== b && a.who === b.who && a.start < b.end && b.start < a.end,
    ),
  );
  expect(clashing, 'double bookings').toEqual([]);
}

function moneyAddsUp({ quotes, invoices, lineItems, payments }: Rows) {
  const sum = (some: Rows['payments']) =>
    some.reduce((total, one) => total + one.amountCents, 0);
  for (const priced of [...quotes, ...invoices]) {
    expect(priced).toMatchObject(
      totalsOf(
        lineItems.filter(line => line.parentId === priced.id),
        priced.taxRatePct,
      ),
    );
  }
  for (const { id, paidCents, totalCents, status } of invoices) {
    expect(paidCents, 'paidCents').toBe(
      sum(payments.filter(one => one.invoiceId === id)),
    );
    expect(paidCents).toBeGreaterThanOrEqual(0);
    if (status === 'void') continue;
    expect(status === 'paid').toBe(paidCents >= totalCents);
    expect(status === 'part_paid').toBe(
      paidCents > 0 && paidCents < totalCents,
    );
  }
  expect(sum(payments.filter(one => one.kind === 'moved')), 'money moved').toBe(
    0,
  );
}

function numbersHaveNoGaps({ quotes, invoices, retiredNumbers }: Rows) {
  const given = [...quotes, ...invoices, ...retiredNumbers].map(row =>
    row.number!.split('-'),
  );
  for (const prefix of ['Q', 'INV']) {
    const numbers = given
      .filter(parts => parts[0] === prefix)
      .map(parts => Number(parts[1]))
      .sort((a, b) => a - b);
    expect(numbers, `${prefix} numbers`).toEqual(
      numbers.map((_, index) => index + 1),
    );
  }
}

function eachJobIsBilledOnce({ quotes, invoices }: Rows) {
  for (const rows of [
    quotes.filter(one => one.status === 'accepted'),
    invoices.filter(one => one.status !== 'void'),
  ]) {
    expect(new Set(rows.map(row => row.jobId)).size, 'jobs billed').toBe(
      rows.length,
    );
  }
}

function nothingIsOrphaned(rows: Rows) {
  const links: [any[], string, { id: string }[]][] = [
    [
      [...JOB_PART_TABLES, 'quotes', 'invoices', 'messages'].flatMap(
        table => rows[table],
      ),
      'jobId',
      rows.jobs,
    ],
    [
      [...rows.jobs, ...rows.addresses, ...rows.messages],
      'customerId',
      rows.customers,
    ],
    [rows.jobs, 'fromAddressId', rows.addresses],
    [rows.lineItems, 'parentId', [...rows.quotes, ...rows.invoices]],
    [rows.payments, 'invoiceId', rows.invoices],
  ];
  for (const [children, link, parents] of links) {
    const there = new Set(ids(parents));
    expect(
      children.filter(row => row[link] && !there.has(row[link])),
      `rows whose ${link} leads nowhere`,
    ).toEqual([]);
  }
}

function everyRowFitsItsSchema(rows: Rows) {
  const faults = TABLES.flatMap(table =>
    rows[table].flatMap(
      row => SCHEMAS[table].safeParse(row).error?.issues ?? [],
    ),
  );
  expect(faults).toEqual([]);
}

/** What must hold of a business, as its owner sees it, whatever has happened. */
export function checkBusiness(rows: Rows) {
  nothingIsOrphaned(rows);
  everyRowFitsItsSchema(rows);
  nobodyIsDoubleBooked(rows);
  moneyAddsUp(rows);
  numbersHaveNoGaps(rows);
  eachJobIsBilledOnce(rows);
}

export function checkCrewView(held: Rows, whole: Rows, memberId: string) {
  const theirs = whole.jobs.filter(job =>
    whole.assignments.some(
      one => one.jobId === job.id && one.memberId === memberId,
    ),
  );
  const onTheirJobs = (row: { jobId: string }) =>
    theirs.some(job => job.id === row.jobId);
  const drafts = whole.quotes.filter(
    quote =>
      whole.businesses[0].crewCanQuote &&
      onTheirJobs(quote) &&
      quote.authorId === memberId &&
      quote.status === 'draft',
  );
  expect(ids(held.jobs)).toEqual(ids(theirs));
  expect(ids(held.customers)).toEqual(
    [...new Set(theirs.map(job => job.customerId))].sort(),
  );
  expect(ids(held.notes)).toEqual(ids(whole.notes.filter(onTheirJobs)));
  expect(ids(held.quotes)).toEqual(ids(drafts));
  expect([...held.invoices, ...held.payments, ...held.messages]).toEqual([]);
}
