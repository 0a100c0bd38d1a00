import { latestOf, type Change } from '@vanbook/core/engine/changes';
import { preload } from '@vanbook/core/engine/preload';
import { Records } from '@vanbook/core/engine/Records';
import {
  answerOf,
  runOperation,
  succeeded,
} from '@vanbook/core/engine/runOperation';
import { remembering } from '@vanbook/core/engine/source';
import type { Run } from '@vanbook/core/operations/catalogue';
import type { Membership } from '@vanbook/core/protocol/auth';
import { v7 as uuid } from 'uuid';
import type { LocalDatabase } from '../database/LocalDatabase';
import type { Sql } from '../database/Sqlite';
import { cachedRows } from '../repositories/cachedRows';
import {
  dropIncluded,
  enqueue,
  recordVerdicts,
  selectEntries,
  type Edit,
  type OutboxEntry,
} from '../repositories/outbox';
import { readerOf, type Reader } from '../repositories/Reader';
import { clearRows, writeRows } from '../repositories/rowWrites';
import {
  editBehindVersion,
  saveLocalChanges,
  takeServerCopies,
} from '../repositories/serverCopies';
import { readState, writeState } from '../repositories/state';

function jobIdOf(changes: readonly Change[]): string | null {
  for (const change of changes) {
    const row = latestOf(change);
    if (change.table === 'jobs') return row.id;
    if ('jobId' in row) return row.jobId;
  }
  return null;
}

async function hasLocalEdits(sql: Sql): Promise<boolean> {
  const found = await sql(
    'SELECT 1 FROM outbox UNION ALL SELECT 1 FROM serverCopies LIMIT 1',
  );
  return found.length > 0;
}

async function dropCache(sql: Sql): Promise<void> {
  await clearRows(sql);
  for (const table of [
    'serverCopies',
    'gatheredPages',
    'notices',
    'formDrafts',
  ])
    await sql(`DELETE FROM ${table}`);
  await sql("DELETE FROM state WHERE name <> 'deviceId'");
}

/** One person's data on this device: the server's rows as last pulled, with their own unsent edits laid over them. */
export class Replica {
  readonly database: LocalDatabase;
  readonly memberId: string;
  readonly owner: string;
  readonly deviceId: string;

  private constructor(
    database: LocalDatabase,
    memberId: string,
    owner: string,
    deviceId: string,
  ) {
    this.database = database;
    this.memberId = memberId;
    this.owner = owner;
    this.deviceId = deviceId;
  }

  /** Another person's cache is dropped. Their outbox stays for their return. */
  static open(
    database: LocalDatabase,
    { businessId, memberId }: Membership,
  ): Promise<Replica> {
    const owner = `${businessId}/${memberId}`;
    return database.transaction(async sql => {
      const deviceId = (await readState(sql, 'deviceId')) ?? uuid();
      if ((await readState(sql, 'owner')) !== owner) {
        await dropCache(sql);
        await writeState(sql, 'owner', owner);
        await writeState(sql, 'deviceId', deviceId);
      }
      return new Replica(database, memberId, owner, deviceId);
    });
  }

  reader(sql: Sql = this.database.query): Reader {
    return readerOf(sql, this.owner);
  }

  /** Saves the edits' rows, their outbox entries and the server's copies in one transaction. A refusal saves none of them. */
  edit<T>(
    at: string,
    work: (run: Run, records: Records) => Promise<T>,
  ): Promise<{ answer: T; edits: Edit[] }> {
    const save = async (sql: Sql): Promise<{ answer: T; edits: Edit[] }> => {
      const records = new Records(remembering(cachedRows(sql)));
      const versionedBy = new Map<string, string>();
      const edits: Edit[] = [];
      const run: Run = async (type, given) => {
        const args = given as Edit['args'];
        const subject = String(args.id);
        const namesVersion = (args.version ?? args.revision) !== undefined;
        const after = namesVersion
          ? (versionedBy.get(subject) ??
            (await editBehindVersion(sql, subject)))
          : undefined;
        const edit: Edit = { id: uuid(), type, args, at, after };

        const own = new Records(records);
        const outcome = await runOperation(own, edit, {
          by: { memberId: this.memberId },
          now: at,
        });
        if (succeeded(outcome)) {
          for (const id of Object.keys(outcome.versions))
            versionedBy.set(id, edit.id);
          for (const change of own.changes()) records.write(change);
          await enqueue(sql, this.owner, edit, jobIdOf(own.changes()));
          edits.push(edit);
        }
        return answerOf<never>(outcome);
      };
      const answer = await work(run, records);
      await saveLocalChanges(sql, records.changes(), versionedBy);
      return { answer, edits };
    };
    return this.database.transaction(save, { durable: true });
  }

  /** Records the server's verdicts. A refused edit is undone. */
  settle(entries: readonly OutboxEntry[]): Promise<void> {
    return this.database.transaction(async sql => {
      await recordVerdicts(sql, entries);
      const seq = (await readState(sql, 'cursor'))?.seq ?? 0;
      if (entries.some(entry => entry.refusal)) await this.rebase(sql, seq);
      else await dropIncluded(sql, this.owner, seq);
    });
  }

  /**
   * Undoes the local edits, then runs again those after `seq`. `underneath` makes the writes that undo them, and may
   * change the server's rows with that.
   */
  async rebase(
    sql: Sql,
    seq: number,
    underneath = (undoing: Change[]): Promise<void> => writeRows(sql, undoing),
  ): Promise<void> {
    if (!(await hasLocalEdits(sql))) return underneath([]);
    const undoing = await takeServerCopies(sql);
    await dropIncluded(sql, this.owner, seq);
    await underneath(undoing);

    const edits = await selectEntries(
      sql,
      this.owner,
      "seq > ? AND verdict IS NOT 'refused'",
      [seq],
    );
    if (!edits.length) return;
    const records = new Records(remembering(cachedRows(sql)));
    const refused = edits.some(edit => edit.after)
      ? await selectEntries(sql, this.owner, "verdict = 'refused'")
      : [];
    const produced = new Map<string | undefined, Record<string, number>>(
      refused.map(({ id }) => [id, {}]),
    );
    const versionedBy = new Map<string, string>();
    await preload(records, edits);
    for (const edit of edits) {
      // An edit that no longer applies here stays queued. Only the server's verdict removes it.
      const outcome = await runOperation(records, edit, {
        by: { memberId: this.memberId },
        now: edit.at,
        earlierVersions: produced.get(edit.after),
      });
      const versions = succeeded(outcome) ? outcome.versions : {};
      produced.set(edit.id, versions);
      for (const id of Object.keys(versions)) versionedBy.set(id, edit.id);
    }
    await saveLocalChanges(sql, records.changes(), versionedBy);
  }

  /** Erases the cache, and with `unsentToo` all else that this person has on the device. */
  async erase({ unsentToo }: { unsentToo: boolean }): Promise<void> {
    await this.database.transaction(async sql => {
      await dropCache(sql);
      const tables = unsentToo
        ? ['rescuedRows', 'outbox', 'photoUploads']
        : ['rescuedRows'];
      for (const table of tables)
        await sql(`DELETE FROM ${table} WHERE owner = ?`, [this.owner]);
    });
    // Deleted rows would otherwise linger in the file's free pages and in its log.
    await this.database.query('VACUUM');
    await this.database.query('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}
