import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { followThrough } from '../consequences/followThrough.ts';
import { Records } from '../engine/Records.ts';
import { answerOf, runOperation } from '../engine/runOperation.ts';
import { foundBusiness } from '../rules/newBusiness.ts';
import { buildDocument } from './buildDocument.ts';
import { reportDocument } from './report.ts';
import { toHtml } from './toHtml.ts';

const wordsOf = printable =>
  String(toHtml(printable))
    .replace(/<div\s+class="folded".*?<\/div>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');

/** A firm with one job on 10 March, quoted at 380.00 with a 20% deposit. */
async function aMove(taxRatePct = '10') {
  const nothing = async () => [];
  const records = new Records({
    find: nothing,
    all: nothing,
    jobsAround: nothing,
  });
  const clock = { now: '2027-03-01T00:00:00.000Z' };
  const { business, owner } = foundBusiness(
    {
      name: 'Kestrel',
      ownerName: 'Olive',
      currency: 'AUD',
      timezone: 'Australia/Sydney',
      country: 'AU',
      taxRatePct,
      defaultTerms: '',
      trade: 'removals',
    },
    {
      businessId: randomUUID(),
      memberId: randomUUID(),
      authUserId: 'olive',
      email: 'olive@example.com',
      intakeKey: 'key',
      ...clock,
    },
  );
  records.put('businesses', undefined, business);
  records.put('members', undefined, owner);
  const run = async (type, args) =>
    answerOf(
      await runOperation(
        records,
        { id: randomUUID(), type, args },
        { by: { memberId: owner.id }, internal: true, followThrough, ...clock },
      ),
    );
  const add = async (type, args, id = randomUUID()) =>
    run(type, { id, ...args }).then(() => id);

  await run('business.update', {
    legalName: 'Kestrel Pty Ltd',
    address: '14 Depot Rd',
    taxNumber: '51 824',
    paymentInstructions: 'BSB 062-000',
  });
  const customerId = await add('customer.create', {
    name: 'Zoë',
    email: 'zoe@example.com',
  });
  const address = line =>
    add('address.save', {
      customerId,
      line,
      label: '',
      suburb: '',
      postcode: '',
    });
  const jobId = await add('job.create', {
    customerId,
    title: 'Flat move',
    source: 'phone',
    start: '2027-03-09T21:00:00Z',
    end: '2027-03-10T03:00:00Z',
    fromAddressId: await address('4 Old St'),
    toAddressId: await address('8 New Rd'),
  });
  const quoteId = await add('quote.save', {
    jobId,
    depositPct: '20',
    items: [
      {
        id: randomUUID(),
        description: 'Movers',
        qty: '2',
        unitPriceCents: 15_000,
        taxable: true,
      },
      {
        id: randomUUID(),
        description: 'Tolls',
        qty: '1',
        unitPriceCents: 5000,
        taxable: false,
      },
    ],
  });
  const accept = async () => {
    await run('quote.send', { id: quoteId });
    const { invoiceId } = await run('quote.accept', { id: quoteId });
    const pay = amountCents =>
      add('payment.record', {
        invoiceId,
        amountCents,
        paidOn: '2027-03-01',
        method: 'cash',
      });
    return { invoiceId, pay };
  };
  const build = (kind, id, photoOf?) =>
    buildDocument(records, kind, id, clock.now, photoOf);
  const read = async (kind, id) => wordsOf(await build(kind, id));
  return {
    records,
    clock,
    run,
    add,
    accept,
    build,
    read,
    customerId,
    jobId,
    quoteId,
  };
}

test('a quote shows its deposit, and its survey only when asked', async () => {
  const { run, read, jobId, quoteId } = await aMove();
  await run('surveyItem.count', {
    jobId,
    room: 'Kitchen',
    name: 'Carton',
    litres: 100,
    by: 12,
  });
  expect(await read('quote', quoteId)).toContain(
    'Total (AUD) $380.00 Deposit to book (20%) $76.00',
  );
  expect(await read('quote', quoteId)).not.toContain('Carton');
  await run('survey.save', {
    jobId,
    printWithQuote: true,
    fromAccess: { floor: 3, lift: false, parking: '' },
  });
  expect(await read('quote', quoteId)).toContain(
    'Carton Kitchen 12 1.2 m³ Access at pick-up Floor 3, no lift',
  );
});

test('a tax invoice has all that the law asks, and later settings rewrite none of it', async () => {
  const { run, read, accept, customerId } = await aMove();
  const { invoiceId } = await accept();
  const unsent = await read('invoice', invoiceId);
  for (const words of [
    'Kestrel Pty Ltd ABN 51 824 14 Depot Rd',
    'Tax invoice INV-0001 Issued 1 Mar 2027 Date of supply 10 Mar 2027 Due 17 Mar 2027',
    'Bill to Zoë 4 Old St',
    'Movers 2 $150.00 10% $300.00 Tolls 1 $50.00 None $50.00',
    'Subtotal $350.00 GST 10% $30.00 Total (AUD) $380.00',
    'How to pay BSB 062-000',
  ]) {
    expect(unsent).toContain(words);
  }
  await run('invoice.send', { id: invoiceId });
  await run('business.update', {
    legalName: 'Other Ltd',
    taxRegistered: false,
    taxRatePct: '15',
  });
  await run('customer.update', { id: customerId, name: 'Someone else' });
  expect(await read('invoice', invoiceId)).toBe(unsent);
});

test('a business that is not registered for tax says nothing of tax', async () => {
  const { read, accept } = await aMove('0');
  const words = await read('invoice', (await accept()).invoiceId);
  expect(words).toContain('Invoice INV-0001');
  expect(words).not.toMatch(/tax|GST/i);
});

test('invoices and receipts follow the money', async () => {
  const { run, read, accept } = await aMove();
  const { invoiceId, pay } = await accept();
  expect(await read('receipt', await pay(10_000))).toMatch(
    /Amount received \$100\.00 .* Balance due \$280\.00/,
  );
  const wrong = await pay(30_000);
  expect(await read('invoice', invoiceId)).toMatch(
    /Paid in full.* Balance due \$0\.00 Overpaid \$20\.00/,
  );
  await run('payment.correct', { id: wrong });
  expect(await read('receipt', wrong)).toContain('has been reversed');
  expect(await read('invoice', invoiceId)).toMatch(
    /Balance due \$280\.00 .* Correction Cash -\$300\.00/,
  );

  const reissued = await run('invoice.void', { id: invoiceId, money: 'move' });
  expect(await read('invoice', invoiceId)).toMatch(
    /Void\..* Balance due \$0\.00 Payments/,
  );
  expect(await read('invoice', reissued.invoiceId)).toContain(
    'Replaces INV-0001',
  );
});

test('a job sheet has the times, the damage and the newest signature, and no prices', async () => {
  const { records, clock, run, add, accept, build, jobId } = await aMove();
  await accept();
  await add('job.signOff', {
    jobId,
    name: 'First try',
    signature: 'M0 0 L1 1',
  });
  for (const [stage, time] of [
    ['confirmed', '01T01:00'],
    ['in_progress', '09T21:05'],
    ['completed', '10T02:15'],
  ]) {
    clock.now = `2027-03-${time}:00.000Z`;
    const { version } = await records.require('jobs', jobId);
    await run('job.setStage', { id: jobId, stage, version });
  }
  await add('note.add', { jobId, body: 'Slow to pay' });
  const noteId = await add('note.add', {
    jobId,
    body: 'Scratched lid',
    damage: 'existing',
  });
  const photo = { jobId, noteId, storagePath: 'photo', width: 1, height: 1 };
  const held = await add('photo.add', photo);
  await add('photo.add', photo);
  await add('job.signOff', { jobId, name: 'Zoë', signature: 'M0 0 L9 9' });

  const sheet = await build('jobSheet', jobId, async id =>
    id === held ? 'data:photo' : undefined,
  );
  expect(sheet.blocks).toContainEqual({
    type: 'photos',
    dataUris: ['data:photo'],
  });
  expect(wordsOf(sheet)).toMatch(
    /Worked 5 h 10 min .* Already there .* Scratched lid .* not shown: 1 .* Signed by Zoë, 10 Mar 2027, 13:15/,
  );
  expect(wordsOf(sheet)).not.toMatch(/\$|Slow to pay|First try/);
});

test("a run sheet lists the jobs that cover the business's day, in order", async () => {
  const { run, add, build, customerId } = await aMove();
  const job = (title, start, end) =>
    add('job.create', {
      customerId,
      source: 'phone',
      title,
      start: `2027-03-${start}:00+11:00`,
      end: `2027-03-${end}:00+11:00`,
    });
  await job('Interstate', '08T08:00', '11T17:00');
  await job('Until midnight', '09T18:00', '10T00:00');
  await job('Late', '10T23:00', '11T02:00');
  await run('job.markLost', {
    id: await job('Cancelled', '10T09:00', '10T10:00'),
  });
  const { blocks } = await build('runSheet', '2027-03-10');
  expect(
    blocks.flatMap(block => (block.type === 'heading' ? block.text : [])),
  ).toEqual(['1. Interstate', '2. Flat move', '3. Late']);
});

test('a report with many columns lies on its side, and says when it is empty', async () => {
  const { records, clock } = await aMove();
  const columns = [...'ABCDEF'].map(heading => ({ heading }));
  const report = await reportDocument(
    records,
    { title: 'Jobs', period: 'March', tables: [{ columns, rows: [] }] },
    clock.now,
  );
  expect([report.landscape, wordsOf(report)]).toEqual([
    true,
    expect.stringContaining('Nothing in this period'),
  ]);
});
