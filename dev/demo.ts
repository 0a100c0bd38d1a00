// The sample firm on a server of its own, in a temporary folder. It reads no setting from the environment or from .env.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { validate } from '@vanbook/core/engine/validate';
import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { ROLES } from '@vanbook/core/records/team';
import { wordingFor } from '@vanbook/core/rules/templates';
import { z } from 'zod';
import { newKey } from '../server/src/config/keyFile.ts';
import { startServer } from '../server/src/startServer.ts';
import { OperationRunner } from '../server/src/sync/OperationRunner.ts';
import { Inbox } from './inbox/Inbox.ts';
import { SIZES, type SampleFirm } from './sample/generateFirm.ts';
import { seedFirm } from './seedFirm.ts';

const USAGE =
  'Usage: npm run demo -- [--size demo|medium|large] [--seed NUMBER] [--port NUMBER]';

const choicesSchema = z.object({
  size: z.enum(['demo', 'medium', 'large']).default('demo'),
  seed: z.coerce.number().int().min(1).max(1_000_000).default(1),
  /** The inbox takes the next one. */
  port: z.coerce.number().int().min(1).max(65_534).default(3100),
});

/** So that the inbox opens with a quote to accept, an invoice and a text. */
function sendFirstMessages(
  runner: OperationRunner,
  { businessId, logins, jobs }: SampleFirm,
): Promise<void> {
  return runner.within(
    businessId,
    { memberId: logins.owner.memberId },
    async run => {
      const { body } = wordingFor([], 'reminder', 'sms');
      await run('message.sendTest', {
        kind: 'reminder',
        channel: 'sms',
        body,
        to: '0491 570 156',
      });
      await run('invoice.send', { id: jobs.overdue.invoiceId });
      await run('quote.send', { id: jobs.sentQuote.quoteId });
    },
  );
}

async function runDemo(dataDir: string): Promise<void> {
  const text = { type: 'string' } as const;
  const { size, seed, port } = validate(
    choicesSchema,
    parseArgs({ options: { size: text, seed: text, port: text } }).values,
  );
  // Cookies ignore ports, so on 127.0.0.1 a demo sign-in would replace the one for `npm start`.
  const inbox = new Inbox(`http://localhost:${port}`);
  const signalled = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const server = await startServer({
    env: {
      ...(await inbox.start(port + 1)),
      PORT: String(port),
      VANBOOK_PUBLIC_URL: inbox.appUrl,
      VANBOOK_DATA_DIR: dataDir,
      VANBOOK_KEY: newKey(),
      VANBOOK_SIGNUP: 'open',
      MAIL_FROM: 'Vanbook <vanbook@example.com>',
    },
  });
  console.log('Setting up Harbourline Removals.');
  const firm = await seedFirm(server, { seed, size: SIZES[size] });
  const { logins } = firm;
  inbox.logins = logins;
  await sendFirstMessages(server.app.get(OperationRunner), firm);

  console.log(`\nThe demo is running at ${inbox.appUrl}`);
  console.log(
    `Sign-in codes, emails and texts arrive at http://localhost:${port + 1}\n`,
  );
  for (const role of ROLES)
    console.log(`  ${ROLE_LABELS[role].padEnd(8)}${logins[role].email}`);
  console.log('\nCtrl-C stops it and discards its data.');
  await signalled;
  await server.stop();
  await inbox.stop();
}

const folder = await mkdtemp(join(tmpdir(), 'vanbook-demo-'));
await runDemo(folder)
  .finally(() => rm(folder, { recursive: true, force: true }))
  .catch(error => {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
  });
