import { Settings } from '../../server/src/config/Settings.ts';
import { Database } from '../../server/src/database/Database.ts';
import { ENTITIES } from '../../server/src/database/entities.ts';
import type { Client } from './api.ts';
import type { Env } from './serverEnv.ts';

/** Every row of every entity, apart from what a restore is meant to change: epochs, and the record of backups. */
export const storedRows = (env: Env) =>
  Database.snapshot(new Settings(env), async (_database, manager) => {
    const tables: Record<string, string[]> = {};
    for (const entity of ENTITIES) {
      const rows = await manager.find(entity);
      tables[entity.options.name] = rows
        .map(row => JSON.stringify({ ...row, epoch: undefined }))
        .sort();
    }
    delete tables.backupRecord;
    return tables;
  });

export async function servedPhotos(member: Client) {
  const bytes: Record<string, string> = {};
  for (const { id } of (await member.sync()).photos) {
    const answer = await member.get(`/photos/${id}`);
    if (answer.status === 200) bytes[id] = answer.bytes.toString('base64');
  }
  return bytes;
}
