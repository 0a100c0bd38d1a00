// A reset is gathered aside and swapped in when it is whole, so that lost signal never leaves half a schedule.
import type { PackedPage } from '@vanbook/core/protocol/packedRows';
import { backupIncludes } from '@vanbook/core/protocol/restoredEpoch';
import { restoreMarkOf } from '@vanbook/core/protocol/sync';
import type { Sql } from '../database/Sqlite';
import { forEachGathered } from '../repositories/gatheredPages';
import { applyRows, clearRows, writeRows } from '../repositories/rowWrites';
import { writeState, type Cursor } from '../repositories/state';
import type { Replica } from './Replica';
import { reportLostNumbers, rescue, unlikeTheServers } from './rescue';

export async function gatherReset(
  sql: Sql,
  replica: Replica,
  cursor: Cursor,
  page: PackedPage,
): Promise<void> {
  const { epoch, version, changes, removed, packed, seq = 0 } = page;
  if (page.reset) await sql('DELETE FROM gatheredPages');
  await sql('INSERT INTO gatheredPages (page) VALUES (?)', [
    JSON.stringify({ changes, removed, packed }),
  ]);
  await writeState(
    sql,
    'gathering',
    page.more ? { epoch, version, progress: page.progress } : undefined,
  );
  if (page.more) return;

  const mayHoldMore =
    restoreMarkOf(epoch) !== restoreMarkOf(cursor.epoch) &&
    !backupIncludes(epoch, cursor);
  const unlike = mayHoldMore && (await unlikeTheServers(sql, replica));
  await replica.rebase(sql, seq, async undoing => {
    await writeRows(sql, undoing);
    if (unlike) await rescue(sql, replica, unlike, undoing.length > 0);
    await clearRows(sql);
    await forEachGathered(sql, gathered => applyRows(sql, gathered));
    if (unlike) await reportLostNumbers(sql, replica);
  });
  await sql('DELETE FROM gatheredPages');
  await writeState(sql, 'cursor', { epoch, version, seq });
}
