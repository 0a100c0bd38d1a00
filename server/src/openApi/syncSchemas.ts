import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import {
  queuedOperationSchema,
  syncPageSchema,
} from '@vanbook/core/protocol/sync';
import { id } from '@vanbook/core/records/fields';
import { SCHEMAS, TABLES } from '@vanbook/core/records/tables';
import { LIMITS } from '@vanbook/core/rules/limits';
import { z } from 'zod';

// The server checks these in parts, so that each operation gets its own verdict. Here they are put together.

const operation = z.union(
  OPERATIONS.filter(({ internal }) => !internal).map(({ type, args, roles }) =>
    queuedOperationSchema
      .extend({ type: z.literal(type), args })
      .meta({ title: type, description: `For: ${roles.join(', ')}.` }),
  ),
);

export const BATCH = z.object({
  ops: z.array(operation).max(LIMITS.operationsPerBatch),
});

export const PAGE = syncPageSchema.extend({
  changes: z.object(
    Object.fromEntries(
      TABLES.map(table => [table, z.array(SCHEMAS[table]).optional()]),
    ),
  ),
  removed: z.partialRecord(z.enum(TABLES), z.array(id)),
});

export const REFUSAL = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  job: SCHEMAS.jobs.optional(),
  unavailability: SCHEMAS.unavailabilities.optional(),
  memberId: id.optional(),
  vehicleId: id.optional(),
});
