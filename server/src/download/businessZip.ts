import { finished, Readable } from 'node:stream';
import { COLUMNS, decodeRows } from '@vanbook/core/records/columns';
import type { Photo } from '@vanbook/core/records/jobs';
import { TABLES, type Table } from '@vanbook/core/records/tables';
import ZipStream from 'zip-stream';
import { logFailure } from '../config/log.ts';
import type { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { quoted } from '../database/Dialect.ts';
import { PhotoFiles } from '../photos/PhotoFiles.ts';

const READ_ME = `Everything that Vanbook holds for your business. It is not encrypted, so keep it somewhere safe.

records/  A JSON file for each kind of record. Records point to each other by id: a job's customerId is a customer's id.
          Amounts are whole cents, and times are in UTC. For spreadsheets, use Export in Vanbook.
photos/   A folder for each job that has photos, named by the job's id.
`;

async function* jsonArray(
  table: Table,
  pages: AsyncIterable<object[]>,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    yield (
      separator +
      decodeRows(table, page)
        .map(row => JSON.stringify(row))
        .join(',\n')
    );
    separator = ',\n';
  }
  yield '\n]\n';
}

async function fill(
  zip: ZipStream,
  settings: Settings,
  businessId: string,
): Promise<void> {
  const add = (
    name: string,
    contents: string | Buffer | AsyncIterable<string>,
  ): Promise<void> =>
    new Promise((resolve, reject) => {
      // An entry never ends if the reader has gone away.
      const stopWatching = finished(zip, reject);
      zip.entry(
        Readable.from(contents, { objectMode: false }).on('error', reject),
        { name, store: name.endsWith('.jpg') },
        error => {
          stopWatching();
          return error ? reject(error) : resolve();
        },
      );
    });

  await add('README.txt', READ_ME);
  const photos = await Database.snapshot(
    settings,
    async (database, manager) => {
      for (const table of TABLES) {
        const sql = `SELECT ${quoted(COLUMNS[table].map(({ name }) => name))} FROM "${table}" WHERE "businessId" = ? ORDER BY "rev"`;
        const json = jsonArray(
          table,
          database.dialect.scan(manager, database.dialect.placeholders(sql), [
            businessId,
          ]),
        );
        await add(`records/${table}.json`, json).finally(() => json.return(''));
      }
      return database.sql<Photo>(
        manager,
        'SELECT "id", "jobId", "storagePath" FROM "photos" WHERE "businessId" = ?',
        [businessId],
      );
    },
  );
  const files = new PhotoFiles(settings);
  for (const { id, jobId, storagePath } of photos) {
    const jpeg = await files.read(storagePath);
    await add(
      `photos/${jobId}/${id}.${jpeg ? 'jpg' : 'missing.txt'}`,
      jpeg ?? 'The server has lost this photo’s file.\n',
    );
  }
  zip.finalize();
}

/** All of a business's records as at one moment, and its photos. It is made as fast as it is read. */
export function businessZip(settings: Settings, businessId: string): Readable {
  const zip = new ZipStream({ level: 3 });
  fill(zip, settings, businessId).catch(error => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE')
      logFailure('Preparing a download', error);
    zip.destroy();
  });
  return zip;
}
