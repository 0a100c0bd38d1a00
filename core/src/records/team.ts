import { z } from 'zod';
import * as field from './fields.ts';

export const ROLES = ['owner', 'office', 'crew'] as const;
export type Role = (typeof ROLES)[number];

export const memberSchema = z.object({
  id: field.id,
  businessId: field.id,
  /** Null until the invitation is taken up. */
  authUserId: z.string().nullable(),
  name: field.name,
  phone: field.optionalPhone,
  email: field.email,
  role: z.enum(ROLES),
  active: z.boolean(),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.'),
  invitedAt: field.instant.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const unavailabilitySchema = z.object({
  id: field.id,
  memberId: field.id,
  start: field.instant,
  end: field.instant,
  reason: field.shortText,
});
export type Unavailability = z.infer<typeof unavailabilitySchema>;

export const vehicleSchema = z.object({
  id: field.id,
  name: field.name,
  capacityM3: field.volume.nullable(),
  active: z.boolean(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
