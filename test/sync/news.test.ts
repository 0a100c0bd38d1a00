import { afterAll, beforeAll, expect, test } from 'vitest';
import { newsFor } from '../../app/src/projections/device/news.ts';
import type { Client } from '../support/api.ts';
import { addJob, addQuote, moveJob } from '../support/apiBuilders.ts';
import { openTeam } from '../support/openSession.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { newPhone } from './phones.ts';

const TUESDAY = '2027-03-08T21:00:00Z';
const WEDNESDAY = '2027-03-09T21:00:00Z';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T00:00:00Z' });
});
afterAll(() => server.stop());

/** `hear` syncs, and gives the notices that it brought. */
async function listener(member: Client) {
  const pages = [];
  const phone = await newPhone(member, {
    onNews: changes => pages.push(changes),
  });
  async function hear() {
    await phone.courier.sync();
    const news = await newsFor(
      phone.replica.reader(),
      member.memberId,
      pages.splice(0).flat(),
    );
    return news.map(({ title, body }) => `${title}: ${body}`);
  }
  return { ...phone, hear, atFirstSync: await hear() };
}

const notice = (start: string) => [expect.stringMatching(`^${start}`)];

test('a first sync brings no notices', async () => {
  const [owner, office, crew] = await openTeam(server, ['office', 'crew']);
  await addJob(owner);
  await addJob(owner, { stage: 'in_progress', crew: [crew] });
  expect((await listener(office)).atFirstSync).toEqual([]);
  expect((await listener(crew)).atFirstSync).toEqual([]);
});

test('the office hear of a new enquiry, a start and a completion, once each', async () => {
  const [owner, office, crew] = await openTeam(server, ['office', 'crew']);
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const { hear } = await listener(office);

  await addJob(owner, { customer: { name: 'Nia New' } });
  expect(await hear()).toEqual(['New enquiry: Nia New · Three-bedroom move']);
  await moveJob(crew, jobId, 'in_progress');
  expect(await hear()).toEqual(notice('Job started: Test Family'));
  await moveJob(crew, jobId, 'completed');
  expect(await hear()).toEqual(notice('Job completed: Test Family'));
  await moveJob(owner, jobId, 'invoiced');
  expect(await hear()).toEqual([]);
});

test('the office hear of a quote that the crew drafted, and not of a colleague’s', async () => {
  const [owner, office, crew] = await openTeam(server, ['office', 'crew']);
  await owner.must('business.update', { crewCanQuote: true });
  const { jobId } = await addJob(owner, { crew: [crew] });
  const { hear } = await listener(office);
  const author = await listener(crew);

  await addQuote(owner, jobId);
  expect(await hear()).toEqual([]);
  await addQuote(crew, jobId);
  expect(await hear()).toEqual(notice('.* drafted a quote: Test Family'));
  expect(await author.hear()).toEqual([]);
});

test('the office hear of new damage, and of no other note', async () => {
  const [owner, crew] = await openTeam(server, ['crew']);
  const { jobId } = await addJob(owner, { stage: 'in_progress', crew: [crew] });
  const { hear } = await listener(owner);
  for (const damage of [null, 'existing', 'new'] as const)
    await crew.create('note.add', { jobId, body: 'A scratch', damage });
  expect(await hear()).toEqual(notice('New damage: Test Family'));
});

test('crew hear of being assigned, moved, cancelled and unassigned, and other crew hear nothing', async () => {
  const [owner, crew, other] = await openTeam(server, ['crew', 'crew']);
  const { jobId } = await addJob(owner, { stage: 'confirmed', start: TUESDAY });
  const { hear } = await listener(crew);
  const bystander = await listener(other);
  const booking = { jobId, memberId: crew.memberId };

  await owner.must('job.assign', booking);
  expect(await hear()).toEqual(
    notice('You are on a job: Test Family.*Tue 9 Mar'),
  );
  await owner.must('job.update', { id: jobId, instructions: 'Bring straps' });
  expect(await hear()).toEqual([]);
  await owner.must('job.update', { id: jobId, start: WEDNESDAY });
  expect(await hear()).toEqual(notice('Job moved: Test Family.*Wed 10 Mar'));
  await owner.must('job.markLost', { id: jobId, reason: '' });
  expect(await hear()).toEqual(notice('Job cancelled: Test Family'));
  await owner.must('job.reopen', { id: jobId });
  expect(await hear()).toEqual(notice('Job back on: Test Family'));
  await owner.must('job.unassign', booking);
  expect(await hear()).toEqual(
    notice('You are off a job: Test Family.*Wed 10 Mar'),
  );
  expect(await bystander.hear()).toEqual([]);
});

test('nobody hears of their own edits, from this device or another', async () => {
  const [owner, crew] = await openTeam(server, ['crew']);
  const desk = await listener(owner);
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    crew: [owner, crew],
  });
  await addJob(owner);
  expect(await desk.hear()).toEqual([]);
  await desk.edit('job.update', { id: jobId, start: TUESDAY });
  expect(await desk.hear()).toEqual([]);

  const van = await listener(crew);
  await van.move(jobId, 'in_progress');
  expect(await van.hear()).toEqual([]);
  await moveJob(crew, jobId, 'completed');
  expect(await van.hear()).toEqual([]);

  await desk.hear();
  await desk.edit('job.delete', { id: jobId });
  expect(await desk.hear()).toEqual([]);
});

test('one’s own start is no news, even when the same sync brings a colleague’s confirmation', async () => {
  const [owner, office] = await openTeam(server, ['office']);
  const { jobId, quoteId } = await addJob(owner, {
    stage: 'quoted',
    start: TUESDAY,
  });
  const { hear } = await listener(owner);
  await office.must('quote.accept', { id: quoteId });
  await moveJob(office, jobId, 'confirmed');
  await moveJob(owner, jobId, 'in_progress');
  expect(await hear()).toEqual([]);
});
