import { z } from 'zod';

/** `GET /server/status`, for owners and office staff. */
export const serverStatusSchema = z.object({
  mailSetUp: z.boolean(),
  smsSetUp: z.boolean(),
  publicUrl: z.string(),
  /** The mailbox that enquiries are read from, if there is one. */
  intakeAddress: z.string().nullable(),
  /** Why that mailbox cannot be read, while it cannot. */
  mailboxProblem: z.string().nullable(),
  /** For owners only. False until the operator has run `vanbook key saved`. */
  keySaved: z.boolean().optional(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;
