import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { BUSINESS, Client, ok, Site } from '../support/api.ts';
import { freePort } from '../support/freePort.ts';
import { Mailbox } from '../support/mail.ts';
import { vanbook } from '../support/serverProcess.ts';
import { waitFor } from '../support/waitFor.ts';

const home = mkdtempSync(join(tmpdir(), 'vanbook-home-'));
const run = (args: string, env = {}) =>
  vanbook(args.split(' '), env, home).ended;
const email = 'olive@example.com';
let server: ReturnType<typeof vanbook>;
let site: Site;
let owner: Client;

// Someone trying Vanbook on their own computer, with nothing set but a port.
beforeAll(async () => {
  const port = await freePort();
  writeFileSync(
    join(home, '.env'),
    `\ufeffPORT=${port}\r\n# Saved by Notepad\r\n`,
  );
  server = vanbook([], {}, home);
  site = new Site(await server.listening(), new Mailbox());
  expect(site.url).toBe(`http://127.0.0.1:${port}`);
  await site.post('/auth/email/request', { email });
  const code = await waitFor(
    'the code',
    () => /code for .*: (\d{6})/.exec(server.printed.stdout)?.[1],
  );
  owner = Object.assign(
    new Client(site, email),
    ok(await site.post('/auth/email/verify', { email, code })),
  );
  ok(await owner.post('/businesses', BUSINESS));
});
afterAll(async () => {
  server.child.kill('SIGKILL');
  await server.ended;
  rmSync(home, { recursive: true });
});

test('signin-code lets someone in while the server runs', async () => {
  const { status, stdout } = await run('signin-code Olive@Example.com');
  expect(status).toBe(0);
  expect(
    (await site.post('/auth/email/verify', { email, code: stdout.slice(0, 6) }))
      .status,
  ).toBe(200);
});

test('mistakes are explained with no stack, and make no files', async () => {
  const elsewhere = (name: string) => ({
    VANBOOK_DATA_DIR: join(home, name),
    VANBOOK_CONFIG_DIR: join(home, name),
  });
  const mistakes = [
    [run('restart'), /is not a command[^]*signin-code EMAIL/],
    [run(`signin-code ${email}`, elsewhere('nothing')), /no Vanbook data in/],
    [run('serve', elsewhere('second')), /another program is using that port/],
  ] as const;
  for (const [ended, explanation] of mistakes) {
    const { status, stderr } = await ended;
    expect([status, stderr]).toEqual([1, expect.stringMatching(explanation)]);
    expect(stderr).not.toContain('    at ');
  }
  expect(readdirSync(home)).not.toContain('nothing');
});

test('the server asks for a copy of the key until it is saved, and starts again after a kill', async () => {
  expect(server.printed.stdout).toContain('vanbook key saved');
  const [shown] = await Promise.all([run('key show'), run('key saved')]);
  expect(shown.stdout).toMatch(/^[\da-f]{64}\n$/);
  expect(JSON.stringify(server.printed)).not.toContain(shown.stdout.trim());

  server.child.kill('SIGKILL');
  await server.ended;
  server = vanbook([], {}, home);
  await server.listening();
  expect(ok(await owner.get('/server/status')).keySaved).toBe(true);
  expect(server.printed.stdout).not.toContain('key saved');
});

test('SIGTERM finishes the call in progress, closes sockets and exits 0', async () => {
  const socket = new WebSocket(`${site.url}/events`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: owner.sessionToken }));
  await once(socket, 'message');
  const call = request(`${site.url}/outbox`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.sessionToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');

  server.child.kill('SIGTERM');
  await sleep(300);
  const op = {
    id: randomUUID(),
    type: 'customer.create',
    args: { id: randomUUID(), name: 'Last Orders' },
  };
  const [answer] = await once(
    call.end(JSON.stringify({ ops: [op] })),
    'response',
  );
  expect(await json(answer)).toMatchObject({ results: [{ status: 200 }] });
  expect(await server.ended).toMatchObject({
    status: 0,
    stderr: '',
    stdout: expect.stringContaining('Vanbook has stopped.'),
  });
});

test('a .env file that PowerShell saved as UTF-16 is refused, not ignored', async () => {
  writeFileSync(join(home, '.env'), '\ufeffPORT=3001\r\n', 'utf16le');
  expect(await run('key new')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Save it as UTF-8'),
  });
});
