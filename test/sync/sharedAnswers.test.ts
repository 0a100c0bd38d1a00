import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { searchCustomers } from '../../app/src/projections/customers/customerSearch.ts';
import { jobSummary } from '../../app/src/projections/jobs/jobCards.ts';
import { jobNotes } from '../../app/src/projections/jobs/jobDetail.ts';
import { SharedAnswers } from '../../app/src/projections/SharedAnswers.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { syncedPhone } from './phones.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function phoneWithJob() {
  const owner = await server.signUp();
  const ids = await addJob(owner);
  const phone = await syncedPhone(owner);
  const { replica } = phone;
  function show(projection) {
    const answers = new SharedAnswers(replica.database);
    const outdated = vi.fn();
    const close = answers.watch(outdated);
    onTestFinished(close);
    const read = (): Promise<any> =>
      answers.read(sql => projection(replica.reader(sql), ids.jobId));
    return { outdated, close, read };
  }
  const queries = vi.spyOn(replica.database, 'query');
  return { ...phone, ...ids, show, queries };
}

test('an answer is shared only while a projection that holds it is shown', async () => {
  const { show, queries } = await phoneWithJob();
  const [first, second] = [show(jobNotes), show(jobNotes)];
  await Promise.all([first.read(), second.read()]);
  expect(queries).toHaveBeenCalledTimes(1);

  first.close();
  second.close();
  await show(jobNotes).read();
  expect(queries).toHaveBeenCalledTimes(2);
});

test('a save outdates only the answers that read its tables', async () => {
  const { show, queries, addNote, edit, jobId, customerId } =
    await phoneWithJob();
  const [card, notes] = [show(jobSummary), show(jobNotes)];
  await Promise.all([card.read(), notes.read()]);

  // Customers have a column of that name too.
  await addNote(jobId, 'Piano is out');
  expect(card.outdated).not.toHaveBeenCalled();
  expect(notes.outdated).toHaveBeenCalled();
  expect(await notes.read()).toMatchObject([{ body: 'Piano is out' }]);

  await edit('customer.update', { id: customerId, name: 'Zoë Nguyễn' });
  queries.mockClear();
  expect(card.outdated).toHaveBeenCalled();
  expect((await card.read()).customer.name).toBe('Zoë Nguyễn');
  expect(queries).toHaveBeenCalledTimes(1);
});

test('a search on screen finds the first customer in a new suburb', async () => {
  const { show, edit, customerId } = await phoneWithJob();
  const search = show(reader => searchCustomers(reader, { text: 'woy w' }, 9));
  expect(await search.read()).toEqual([]);

  await edit('address.save', {
    id: randomUUID(),
    customerId,
    line: '3 Gecko St',
    suburb: 'Woy Woy',
  });
  expect(search.outdated).toHaveBeenCalled();
  expect(await search.read()).toMatchObject([{ id: customerId }]);
});
