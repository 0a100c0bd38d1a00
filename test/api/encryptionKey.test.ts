import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { addCustomer } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

const WITH_KEY_FILE = {
  env: { VANBOOK_KEY: undefined, DATABASE_URL: undefined },
};
let server: TestServer;
afterEach(() => server.stop());

const keyFile = () => join(server.env.VANBOOK_CONFIG_DIR!, 'key');
const dataFiles = () =>
  readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();

test('the key is made once, apart from the data, which cannot be read without it', async () => {
  server = await startTestServer(WITH_KEY_FILE);
  const key = readFileSync(keyFile(), 'utf8');
  const owner = await server.signUp();
  await addCustomer(owner, { name: 'Wilhelmina Farthing' });
  for (const secret of ['Farthing', 'SQLite format', owner.email, key.trim()])
    expect(dataFiles().includes(secret)).toBe(false);
  for (const file of [keyFile(), join(server.dataDir, 'vanbook.db')])
    expect(statSync(file).mode.toString(8)).toBe('100600');

  await server.restart();
  expect(readFileSync(keyFile(), 'utf8')).toBe(key);
  expect((await owner.sync()).customers).toHaveLength(1);
});

test('a missing, damaged or wrong key file stops the server and harms nothing', async () => {
  server = await startTestServer(WITH_KEY_FILE);
  const owner = await server.signUp();
  await server.halt();
  const key = readFileSync(keyFile(), 'utf8').trim();
  const before = dataFiles();

  rmSync(keyFile());
  await expect(server.restart()).rejects.toThrow('its key is missing');
  expect(existsSync(keyFile())).toBe(false);
  writeFileSync(keyFile(), key.slice(1));
  await expect(server.restart()).rejects.toThrow('64 hex digits');
  writeFileSync(keyFile(), 'a'.repeat(64));
  await expect(server.restart()).rejects.toThrow('This key does not open');
  expect(dataFiles() === before).toBe(true);

  // As Notepad would save a copy.
  writeFileSync(keyFile(), `\ufeff${key.toUpperCase()}\r\n`);
  await server.restart();
  expect((await owner.sync()).businesses).toHaveLength(1);
});

test('a wrong VANBOOK_KEY is refused on either database', async () => {
  server = await startTestServer();
  const owner = await server.signUp();
  const { VANBOOK_KEY } = server.env;
  await expect(server.restart({ VANBOOK_KEY: 'a'.repeat(64) })).rejects.toThrow(
    /^This key .* Set VANBOOK_KEY/,
  );
  await server.restart({ VANBOOK_KEY });
  expect((await owner.sync()).businesses).toHaveLength(1);
});
