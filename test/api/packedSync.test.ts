import {
  packedPageSchema,
  readPackedPage,
  unpackRows,
} from '@vanbook/core/protocol/packedRows';
import { TABLES } from '@vanbook/core/records/tables';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { SampleFirm } from '../../dev/sample/generateFirm.ts';
import { seedFirm } from '../../dev/seedFirm.ts';
import { ok } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let firm: SampleFirm;
beforeAll(async () => {
  server = await startTestServer();
  firm = await seedFirm(server, {
    size: { customers: 8, jobs: 10, years: 0.1, plain: true },
  });
  const owner = await server.signIn(firm.logins.owner.email);
  await owner.create('template.save', {
    kind: 'quote',
    channel: 'email',
    body: 'For the owner alone',
  });
  await owner.create('customer.create', {
    name: 'Zoë "Z" 李',
    notes: 'One\nTwo \\n 🚚',
    tags: ['a\nb'],
  });
});
afterAll(() => server.stop());

test.each(['owner', 'office', 'crew'] as const)(
  'a packed page gives the %s the same rows as a plain one',
  async role => {
    const member = await server.signIn(firm.logins[role].email);
    const plain = await member.sync();
    const { changes, packed } = packedPageSchema.parse(
      readPackedPage(ok(await member.get('/sync?since=&epoch=&packed=true'))),
    );
    expect('customers' in packed).toBe(role !== 'crew');
    // The queue may send a message between the two calls.
    for (const table of TABLES.filter(name => name !== 'messages')) {
      const rows = packed[table]
        ? unpackRows(table, packed[table])
        : (changes[table] ?? []);
      expect(new Set<object>(rows)).toEqual(new Set<object>(plain[table]));
    }
  },
);
