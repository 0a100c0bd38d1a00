import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import * as field from './fields.ts';

export const STAGES = [
  'enquiry',
  'quoted',
  'confirmed',
  'in_progress',
  'completed',
  'invoiced',
] as const;
export type Stage = (typeof STAGES)[number];

export const SOURCES = ['web', 'phone', 'email', 'manual'] as const;
export type Source = (typeof SOURCES)[number];

export const jobSchema = z.object({
  id: field.id,
  businessId: field.id,
  customerId: field.id,
  title: field.name,
  stage: z.enum(STAGES),
  lost: z.boolean(),
  lostAt: field.instant.nullable(),
  lostReason: field.optionalText(1000),
  source: z.enum(SOURCES),
  fromAddressId: field.id.nullable(),
  toAddressId: field.id.nullable(),
  start: field.instant.nullable(),
  end: field.instant.nullable(),
  ongoing: z.boolean(),
  /** Completion ended this ongoing job, so stepping back makes it ongoing again. */
  wasOngoing: z.boolean(),
  /** It has reached Invoiced, so it cannot be deleted even after a step back. */
  wasInvoiced: z.boolean(),
  instructions: field.longText,
  startedAt: field.instant.nullable(),
  completedAt: field.instant.nullable(),
  /** Who was taken off it, or put on it late. Hours are shared out by this, and notes still taken from those who left. */
  crewChanges: z.array(
    z.object({ memberId: field.id, at: field.instant, joined: z.boolean() }),
  ),
  createdAt: field.instant,
  updatedAt: field.instant,
  /** Rises with each change of stage, lost or dates. */
  version: z.int(),
});
export type Job = z.infer<typeof jobSchema>;

export const assignmentSchema = z.object({
  id: field.id,
  jobId: field.id,
  memberId: field.id,
});

export const vehicleAssignmentSchema = z.object({
  id: field.id,
  jobId: field.id,
  vehicleId: field.id,
});

export const noteSchema = z.object({
  id: field.id,
  jobId: field.id,
  /** Null when the customer wrote it. */
  authorId: field.id.nullable(),
  body: field.text(LIMITS.textLength).min(1),
  damage: z.enum(['existing', 'new']).nullable(),
  createdAt: field.instant,
});
export type Note = z.infer<typeof noteSchema>;

export const photoSchema = z.object({
  id: field.id,
  jobId: field.id,
  authorId: field.id.nullable(),
  /** The damage note that it illustrates. */
  noteId: field.id.nullable(),
  storagePath: z.string(),
  width: z.int().min(1),
  height: z.int().min(1),
  createdAt: field.instant,
});
export type Photo = z.infer<typeof photoSchema>;

export const breakSchema = z.object({
  id: field.id,
  jobId: field.id,
  start: field.instant,
  /** Null while the crew are still on it. */
  end: field.instant.nullable(),
});
export type Break = z.infer<typeof breakSchema>;

export const historyEntrySchema = z.object({
  id: field.id,
  jobId: field.id,
  actorId: field.id.nullable(),
  actorName: z.string(),
  kind: z.enum(['stage', 'dates', 'crew', 'money']),
  text: z.string(),
  createdAt: field.instant,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
