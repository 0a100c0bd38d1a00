import { z } from 'zod';
import * as field from '../records/fields.ts';
import { ROLES } from '../records/team.ts';

export const codeRequestSchema = z.object({ email: field.email });

/** Where the code went: `terminal` when the server has no mail set up and the caller is local. */
export const codeSentSchema = z.object({
  delivery: z.enum(['email', 'terminal']),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

export const verifyRequestSchema = z.object({
  email: field.email,
  code: field.text(20).min(1),
  /** Shown in the list of devices. */
  deviceName: field.text(100).optional(),
  /** A browser asks for its refresh token as an HttpOnly cookie, and is then never told it. */
  cookie: z.boolean().optional(),
});

/** Without a token, the cookie is used. */
export const refreshRequestSchema = z.object({
  refreshToken: field.text(500).optional(),
});

export const membershipSchema = z.object({
  businessId: field.id,
  memberId: field.id,
});
export type Membership = z.infer<typeof membershipSchema>;

const invitationSchema = membershipSchema.extend({
  businessName: z.string(),
  role: z.enum(ROLES),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const signedInSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string().optional(),
  authUserId: z.string(),
  businessId: z.string().nullable(),
  memberId: z.string().nullable(),
  /** To choose from, for someone who has more than one and no business yet. */
  invitations: z.array(invitationSchema),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const devicesSchema = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      createdAt: z.string(),
      lastSeenAt: z.string(),
      current: z.boolean(),
    }),
  ),
});
export type Devices = z.infer<typeof devicesSchema>;

/** The codes of a 401 on which a device drops its cache. Any other 401 has the code `unauthorized`. */
export const REVOKED_CODES = ['signed_out', 'deactivated'] as const;
