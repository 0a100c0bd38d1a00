import { refuse } from '@vanbook/core/engine/Refusal';
import {
  IMPORT_LIMITS,
  importAnswerSchema,
  type ImportAnswer,
  type ImportChoices,
} from '@vanbook/core/protocol/imports';
import type { PickedFile } from '../../services/filePicker';
import { currentDevice } from '../../sync/currentDevice';

const TIMEOUT_MS = 10 * 60_000;

/** With `dryRun`, the server only says what the file would do. */
export async function importCustomers(
  { bytes }: PickedFile,
  { columns, sheet, dryRun }: ImportChoices & { dryRun: boolean },
): Promise<ImportAnswer> {
  if (bytes.length > IMPORT_LIMITS.megabytes * 1e6) {
    throw refuse(
      'too_big',
      `A file can be up to ${IMPORT_LIMITS.megabytes} MB. Split this one, and import each part.`,
    );
  }
  return currentDevice().client.call(importAnswerSchema, {
    method: 'POST',
    url: '/imports/customers',
    params: { dryRun, sheet, columns: columns?.join(',') },
    headers: { 'Content-Type': 'application/octet-stream' },
    // axios sends the whole buffer behind a view, so it gets one that holds only the file.
    data: bytes.slice().buffer,
    timeout: TIMEOUT_MS,
  });
}
