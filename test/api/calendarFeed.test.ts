import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-10-01T00:00:00Z' });
  owner = await server.signUp({ name: 'Kestrel\r\nEND:VCALENDAR' });
});
afterAll(() => server.stop());

const linkOf = async (member: Client): Promise<string> =>
  ok(await member.post('/calendar-feed')).url;

async function eventsAt(url: string) {
  const calendar = new ICAL.Component(ICAL.parse(ok(await server.get(url))));
  return calendar
    .getAllSubcomponents('vevent')
    .map(event => new ICAL.Event(event));
}

test("another parser reads a member's own jobs, and no prices", async () => {
  const crew = await owner.invite('crew');
  const instructions = `Gate code 12;34, then left \\ right\nEND:VEVENT\n${'王芳📦'.repeat(40)}`;
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Zoë Nguyễn' },
    start: '2027-10-02T23:00:00Z',
    end: '2027-10-03T03:00:00Z',
    instructions,
    crew: [crew],
  });
  await addJob(owner, { start: '2027-10-05T00:00:00Z', crew: [owner] });
  await addJob(owner, { crew: [crew] });
  const url = await linkOf(crew);

  const [event, ...others] = await eventsAt(url);
  expect(others).toEqual([]);
  expect([
    event!.uid,
    event!.summary,
    event!.description,
    `${event!.startDate}`,
    `${event!.endDate}`,
  ]).toEqual([
    jobId,
    'Zoë Nguyễn: Three-bedroom move',
    instructions,
    '2027-10-02T23:00:00Z',
    '2027-10-03T03:00:00Z',
  ]);
  const { body, headers } = await server.get(url);
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(body).not.toMatch(/\$|380\.00/);

  await owner.must('job.markLost', { id: jobId });
  expect(await eventsAt(url)).toEqual([]);
});

test("a job with no end lasts the business's day, and an ongoing one runs 90 days ahead", async () => {
  const crew = await owner.invite('crew');
  await addJob(owner, { start: '2027-10-04T22:00:00Z', crew: [crew] });
  await addJob(owner, {
    start: '2027-10-09T22:00:00Z',
    ongoing: true,
    crew: [crew],
  });
  const events = await eventsAt(await linkOf(crew));
  expect(
    events.map(event => `${event.startDate} ${event.endDate}`).sort(),
  ).toEqual([
    '2027-10-04T22:00:00Z 2027-10-05T13:00:00Z',
    '2027-10-10 2027-12-31',
  ]);
});

test('a link dies when it is replaced or revoked, or its member is deactivated', async () => {
  const crew = await owner.invite('crew');
  const statusOf = async (url: string) => (await server.get(url)).status;
  expect(await statusOf('/calendar-feed')).toBe(401);
  expect(ok(await crew.get('/calendar-feed'))).toEqual({ url: null });

  const first = await linkOf(crew);
  const second = await linkOf(crew);
  expect(ok(await crew.get('/calendar-feed'))).toEqual({ url: second });
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);

  ok(await crew.request('DELETE', '/calendar-feed'));
  expect(await statusOf(second)).toBe(404);

  const third = await linkOf(crew);
  await owner.must('member.update', { id: crew.memberId, active: false });
  expect(await statusOf(third)).toBe(404);
});
