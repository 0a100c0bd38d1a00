import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import * as field from './fields.ts';

export const customerSchema = z.object({
  id: field.id,
  businessId: field.id,
  name: field.name,
  /** As it was typed. */
  phone: field.optionalPhone,
  /** The phone in international form, for matching and for SMS. */
  phoneKey: z.string(),
  email: field.optionalEmail,
  tags: z.array(field.text(60).min(1)).max(LIMITS.tags),
  notes: field.longText,
  archived: z.boolean(),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Customer = z.infer<typeof customerSchema>;

export const addressSchema = z.object({
  id: field.id,
  customerId: field.id,
  label: field.shortText,
  line: field.optionalText(500),
  suburb: field.shortText,
  postcode: field.optionalText(20),
  lat: field.coordinate.nullable(),
  lng: field.coordinate.nullable(),
});
export type Address = z.infer<typeof addressSchema>;

/** Left in a merged customer's place, so that edits still queued for them find the one who was kept. */
export const customerMergeSchema = z.object({
  id: field.id,
  intoId: field.id,
});
