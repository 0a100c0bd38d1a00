import { openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { readPreference, writePreference } from '../services/preferences';
import { readSecret, writeSecret } from '../services/secureStore';
import type { Sqlite, SqlValue } from './Sqlite';

const KEY = 'cache-key';
const KEY_MADE = 'cache-key-made';

/** The key is made once. A keychain that has stopped giving it is an error to retry, since a new key would lose unsent work. */
async function makeKey(): Promise<string> {
  if (await readPreference(KEY_MADE)) {
    throw new Error(
      'The key to this phone’s data could not be read. Unlock the phone and try again.',
    );
  }
  const key = `${uuid()}${uuid()}`.replace(/-/g, '');
  await writeSecret(KEY, key);
  return key;
}

async function encryptionKey(): Promise<string> {
  const key = (await readSecret(KEY)) ?? (await makeKey());
  if (!(await readPreference(KEY_MADE))) await writePreference(KEY_MADE, 'yes');
  // SQLCipher takes anything else for a passphrase, and hashes it 256,000 times at every start.
  return `x'${key}'`;
}

export async function openSqlite(): Promise<Sqlite> {
  const name = 'vanbook.db';
  // SQLite in a browser has no encryption.
  const db = await openAsync(
    Platform.OS === 'web'
      ? { name }
      : { name, encryptionKey: await encryptionKey() },
  );
  return {
    execute: async <R>(sql: string, parameters?: readonly SqlValue[]) =>
      (await db.execute(sql, parameters?.length ? [...parameters] : undefined))
        .rows as R[],
    close: () => db.closeAsync(),
  };
}
