import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  CustomerLinks,
  type CustomerKind,
} from '../../server/src/documents/CustomerLinks.ts';
import { anEmail, type Client } from '../support/api.ts';
import {
  addJob,
  addQuote,
  usualItems,
  type JobPlan,
} from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T00:00:00Z' });
  owner = await server.signUp();
  await owner.must('business.update', { paymentInstructions: 'BSB 062-000' });
});
afterAll(() => server.stop());

const linkTo = (kind: CustomerKind, id: string) =>
  server.app.get(CustomerLinks).urlOf(owner.businessId, kind, id);

const wordsOf = (page: string) =>
  page.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

/** Opens a page, and can then post its form as a browser would. */
async function open(link: string) {
  const { body } = await server.get(link);
  const revision = /name="revision" value="(\d+)"/.exec(body)?.[1];
  return {
    words: wordsOf(body),
    hasForm: body.includes('<form'),
    answer: (fields: Record<string, string>) =>
      server.post(
        link,
        new URLSearchParams({ revision: revision!, ...fields }),
      ),
  };
}

async function sentQuote(plan: JobPlan = {}) {
  const made = await addJob(owner, { stage: 'quoted', ...plan });
  const link = linkTo('quote', made.quoteId);
  return { ...made, link, page: await open(link) };
}

const ACCEPT = { answer: 'accept', name: 'Zoë Marchetti' };

const invoicesOf = async (jobId: string) =>
  (await owner.sync()).invoices.filter(row => row.jobId === jobId);

test('the emailed link shows the quote privately, and opening it changes nothing', async () => {
  const email = anEmail();
  const { quoteId, link, page } = await sentQuote({ customer: { email } });
  const mail = await server.mail.next(email, /quote/i);
  expect(mail.html).toContain(link);
  expect(mail.attachments.map(file => file.filename)).toEqual([
    'Quote Q-0001.pdf',
  ]);
  expect(page.words).toContain('Your quote is $380.00');

  const before = await owner.row('quotes', quoteId);
  const { headers, body } = await server.get(
    `${link}?answer=accept&name=Scanner&revision=1`,
  );
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
  expect(body).not.toContain('<script');
  expect((await server.get(`${link}/pdf`)).body).toMatch(/^%PDF/);
  expect(await owner.row('quotes', quoteId)).toEqual(before);
});

test('accepting keeps who and when, and makes the invoice', async () => {
  const { quoteId, jobId, link, page } = await sentQuote();
  const { status, headers } = await page.answer(ACCEPT);
  expect([status, new URL(headers.get('location')!, link).href]).toEqual([
    303,
    link,
  ]);
  expect(await owner.row('quotes', quoteId)).toMatchObject({
    status: 'accepted',
    decidedBy: 'Zoë Marchetti',
    decidedOnline: true,
  });
  expect(await invoicesOf(jobId)).toMatchObject([{ totalCents: 38_000 }]);
  expect(await open(link)).toMatchObject({
    hasForm: false,
    words: expect.stringContaining(
      'Accepted online by Zoë Marchetti on 1 Mar 2027',
    ),
  });
});

test('customer and office accepting at once make one invoice', async () => {
  const { quoteId, jobId, page } = await sentQuote();
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, at) =>
      at % 2 ? page.answer(ACCEPT) : owner.post(`/quotes/${quoteId}/accept`),
    ),
  );
  expect(new Set(answers.map(answer => answer.status))).toEqual(
    new Set([200, 303]),
  );
  expect(await invoicesOf(jobId)).toHaveLength(1);
});

test('declining keeps the reason, and a refused answer keeps what was typed', async () => {
  const { quoteId, link, page } = await sentQuote();
  const nameless = await page.answer({ ...ACCEPT, name: '  ' });
  expect([nameless.status, wordsOf(nameless.body)]).toEqual([
    400,
    expect.stringContaining('Type your name'),
  ]);
  const reason = 'Too dear. '.repeat(300);
  expect((await page.answer({ answer: 'decline', reason })).body).toContain(
    `${reason}</textarea`,
  );
  expect((await server.post(link, new URLSearchParams(ACCEPT))).status).toBe(
    400,
  );

  await page.answer({ answer: 'decline', reason: 'We are staying put.' });
  expect(await owner.row('quotes', quoteId)).toMatchObject({
    status: 'declined',
    declineReason: 'We are staying put.',
  });
});

test('a quote being rewritten shows nothing unsent, and the old page cannot accept the new one', async () => {
  const { quoteId, jobId, link, page } = await sentQuote();
  const items = [
    { ...usualItems()[0]!, description: 'Awkward customer surcharge' },
  ];
  await owner.must('quote.save', { id: quoteId, jobId, items });
  const draft = await open(link);
  expect(draft.words).toContain('We are updating this quote');
  expect(draft.words + (await page.answer(ACCEPT)).body).not.toMatch(
    /surcharge|\$330/,
  );
  expect((await server.get(`${link}/pdf`)).status).toBe(303);

  await owner.must('quote.send', { id: quoteId });
  const stale = await page.answer(ACCEPT);
  expect([stale.status, wordsOf(stale.body)]).toEqual([
    409,
    expect.stringContaining('has changed since you opened it'),
  ]);
  expect(await invoicesOf(jobId)).toEqual([]);
  expect((await (await open(link)).answer(ACCEPT)).status).toBe(303);
});

test('the survey that is accepted is the one that was sent', async () => {
  const { quoteId, jobId, link, page } = await sentQuote();
  const count = (name: string) =>
    owner.must('surveyItem.count', {
      jobId,
      room: 'Lounge',
      name,
      litres: 1400,
      by: 1,
    });
  await owner.must('survey.save', { jobId, printWithQuote: true });
  await count('Sofa');
  expect((await open(link)).words).not.toContain('Sofa');

  await owner.must('quote.send', { id: quoteId });
  expect((await page.answer(ACCEPT)).status).toBe(409);
  const surveyed = await open(link);
  await owner.must('quote.send', { id: quoteId });
  expect((await surveyed.answer(ACCEPT)).status).toBe(303);

  await count('Piano');
  await owner.must('quote.send', { id: quoteId });
  expect((await open(link)).words).toContain('Inventory 1 item · 1.4 m³');
});

test('a quote cannot be accepted once its job is cancelled or another is accepted', async () => {
  const cancelled = await sentQuote();
  await owner.must('job.markLost', {
    id: cancelled.jobId,
    reason: 'Time waster',
  });
  const outbid = await sentQuote();
  const id = await addQuote(owner, outbid.jobId);
  await owner.must('quote.send', { id });
  await owner.must('quote.accept', { id });

  for (const { page } of [cancelled, outbid]) {
    const { status, body } = await page.answer(ACCEPT);
    expect([status, wordsOf(body)]).toEqual([
      422,
      expect.stringContaining('no longer open'),
    ]);
    expect(body).not.toContain('Time waster');
  }
});

test("customers' and staff's text stays text", async () => {
  const markup = '"><img src=x>';
  const { link, page } = await sentQuote({
    title: markup,
    customer: { name: markup },
    quote: { terms: markup },
  });
  const refused = await page.answer({
    ...ACCEPT,
    name: markup,
    revision: '99',
  });
  await page.answer({ ...ACCEPT, name: markup });
  for (const { body } of [refused, await server.get(link)]) {
    expect(body).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(body).not.toContain('<img');
  }
});

test('an invoice page gives the balance and how to pay, once the invoice is sent', async () => {
  const { invoiceId } = await addJob(owner, { stage: 'confirmed' });
  const link = linkTo('invoice', invoiceId);
  const pay = (amountCents: number) =>
    owner.create('payment.record', {
      invoiceId,
      amountCents,
      paidOn: '2027-03-01',
      method: 'cash',
    });
  expect((await open(linkTo('receipt', await pay(10_000)))).words).toContain(
    'Amount received $100.00',
  );
  expect((await server.get(link)).status).toBe(404);

  await owner.must('invoice.send', { id: invoiceId });
  expect((await open(link)).words).toMatch(/\$280\.00 to pay .* BSB 062-000/);
  await pay(28_000);
  expect((await open(link)).words).toContain('This invoice is paid');
});

test('a wrong link shows nothing of anyone', async () => {
  const { link } = await sentQuote();
  const changedAt = (at: number) =>
    link.slice(0, at) +
    (link.at(at) === 'A' ? 'B' : 'A') +
    link.slice(at).slice(1);
  const wrong = [
    changedAt(-1),
    changedAt(-30),
    changedAt(-60),
    link.slice(0, -1),
    link.replace('/quote/', '/invoice/'),
    linkTo('quote', randomUUID()),
  ];
  for (const url of wrong) {
    const form = new URLSearchParams({ ...ACCEPT, revision: '1' });
    for (const { status, body } of [
      await server.get(url),
      await server.get(`${url}/pdf`),
      await server.post(url, form),
    ]) {
      expect([status, body]).toEqual([
        404,
        expect.stringContaining('This link does not work'),
      ]);
      expect(body).not.toMatch(/Kestrel|Test Family/);
    }
  }
});

test('a quote that expires while its page is open cannot be accepted', async () => {
  const { jobId, page } = await sentQuote({
    quote: { validUntil: '2027-03-01' },
  });
  server.clock.set('2027-03-01T13:00:00Z');
  const { status, body } = await page.answer(ACCEPT);
  expect([status, wordsOf(body)]).toEqual([
    422,
    expect.stringContaining('This quote has expired'),
  ]);
  expect(await invoicesOf(jobId)).toEqual([]);
});
