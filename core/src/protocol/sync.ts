import { z } from 'zod';
import * as field from '../records/fields.ts';
import type { Table } from '../records/tables.ts';
import type { RowsByTable } from '../rules/crewScope.ts';

/** Rises when an app and a server can no longer understand each other. The server then answers 426. */
export const PROTOCOL_VERSION = 1;
/** The server puts it on every answer too, which tells its answers from a hotspot's or a proxy's. */
export const PROTOCOL_HEADER = 'x-vanbook-protocol';

/** What the app adds to an operation. Other callers may leave it out. */
export const deliverySchema = z.object({
  at: field.instant.optional(),
  deviceId: field.id.optional(),
  /** Counts a device's operations, so that `/sync` can say which of them its rows include. */
  seq: z.int().min(0).optional(),
  /** The queued operation that produced the `version` or `revision` which this one names. */
  after: field.id.nullish(),
});

export const queuedOperationSchema = deliverySchema.extend({
  id: field.id,
  type: field.text(60),
  args: z.unknown().optional(),
});
export type QueuedOperation = z.infer<typeof queuedOperationSchema>;

export const outboxAnswerSchema = z.object({
  /** Each has the status and the body's fields that the operation's own route would give. */
  results: z.array(z.looseObject({ id: z.string(), status: z.int() })),
});
export type OutboxAnswer = z.infer<typeof outboxAnswerSchema>;

export type IdsByTable = Partial<Record<Table, string[]>>;

// Rows were checked when they were written. Checking each again would double the time of a first sync.
const listsByTable = <T>() =>
  z.custom<T>(
    value =>
      typeof value === 'object' &&
      value !== null &&
      Object.values(value).every(Array.isArray),
  );

export const syncPageSchema = z.object({
  epoch: z.string(),
  /** Opaque. The next call's `since`. */
  version: z.string(),
  more: z.boolean(),
  /** This page and those that follow it replace the cached rows. Set on the first of them only. */
  reset: z.boolean(),
  changes: listsByTable<RowsByTable>(),
  removed: listsByTable<IdsByTable>(),
  /** The last operation of the device named by `deviceId` that the rows include. Left out while recent changes are still to come. */
  seq: z.int().optional(),
  /** From 0 to 1, while old rows are still to come. Current work comes first. */
  progress: z.number().optional(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** The part of an epoch that only a restore changes. */
export const restoreMarkOf = (epoch: string): string =>
  epoch.split('.')[0] ?? '';

export const helloSchema = z.object({
  token: field.text(500),
  deviceId: field.id.optional(),
});

/** What a member may see of the changes after revision `since`, up to revision `version`. */
export interface ChangeEvent
  extends
    Pick<SyncPage, 'epoch' | 'version' | 'seq'>,
    Partial<Pick<SyncPage, 'changes' | 'removed'>> {
  type: 'job-changed' | 'changed';
  /** Left out, with the rows, when there is too much to send. The device then pulls. */
  since?: string;
}

export type ServerEvent =
  ChangeEvent | { type: 'ready' } | { type: 'heartbeat' };

/** A socket that is silent for much longer than this has died. */
export const HEARTBEAT_MS = 25_000;

/** The close code of a socket whose session is not, or no longer, good. */
export const CLOSE_UNAUTHORIZED = 4401;
