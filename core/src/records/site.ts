import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import * as field from './fields.ts';

const litres = field.count(LIMITS.itemLitres);

export const accessSchema = z.object({
  floor: z.int().min(-9).max(200),
  lift: z.boolean(),
  parking: field.optionalText(500),
});
export type Access = z.infer<typeof accessSchema>;

/** A job has one survey, under the job's own id. */
export const surveySchema = z.object({
  id: field.id,
  jobId: field.id,
  fromAccess: accessSchema.nullable(),
  toAccess: accessSchema.nullable(),
  printWithQuote: z.boolean(),
});
export type Survey = z.infer<typeof surveySchema>;

export const surveyItemSchema = z.object({
  id: field.id,
  jobId: field.id,
  room: field.name,
  name: field.name,
  /** Of one item. */
  litres,
  count: field.count(9999),
  fragile: z.boolean(),
  dismantle: z.boolean(),
  loaded: z.boolean(),
  createdAt: field.instant,
});
export type SurveyItem = z.infer<typeof surveyItemSchema>;

/** A business's addition to the built-in list of household items, or its change to one. */
export const householdItemSchema = z.object({
  id: field.id,
  room: field.name,
  name: field.name,
  litres,
  hidden: z.boolean(),
});
export type HouseholdItem = z.infer<typeof householdItemSchema>;

export const signOffSchema = z.object({
  id: field.id,
  jobId: field.id,
  authorId: field.id.nullable(),
  name: field.name,
  /** SVG path data. */
  signature: z
    .string()
    .max(LIMITS.signatureLength, 'That signature is too long. Sign again.')
    .regex(/^M[MLQ\d\s.,-]+$/, 'Ask the customer to sign in the box.'),
  createdAt: field.instant,
});
export type SignOff = z.infer<typeof signOffSchema>;
