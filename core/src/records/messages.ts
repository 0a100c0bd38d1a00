import { z } from 'zod';
import * as field from './fields.ts';

/** The kinds whose wording the owner can edit. */
export const TEMPLATE_KINDS = [
  'quote',
  'invoice',
  'confirmation',
  'reminder',
  'follow_up',
  'date_change',
  'cancellation',
  'receipt',
  'quote_nudge',
  'invoice_reminder',
] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export const CHANNELS = ['email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export const messageSchema = z.object({
  id: field.id,
  businessId: field.id,
  /** Shared by the channels of one message, which is shown as one entry. */
  groupId: field.id,
  /** A message is for a customer or for a member. */
  customerId: field.id.nullable(),
  memberId: field.id.nullable(),
  jobId: field.id.nullable(),
  /** The quote, invoice or payment that it is about, or a crew notice's job. */
  aboutId: field.id.nullable(),
  authorId: field.id.nullable(),
  /** Only what is logged by hand can be a phone call. */
  channel: z.enum([...CHANNELS, 'phone']),
  direction: z.enum(['out', 'in']),
  kind: z.enum([
    ...TEMPLATE_KINDS,
    'manual_log',
    'invitation',
    'crew_notice',
    'test',
  ]),
  status: z.enum(['queued', 'sent', 'failed']),
  /** The address or number at the other end: for an email that came in, its sender. */
  recipient: z.string(),
  subject: z.string(),
  body: field.longText,
  /** The start that it gives the customer, which shows what they still expect after the job has moved. */
  jobStart: field.instant.nullable(),
  sendAt: field.instant,
  /** When the queue next tries it: later than `sendAt` during a wait or a backoff. Null unless queued. */
  dueAt: field.instant.nullable(),
  sentAt: field.instant.nullable(),
  attempts: z.int(),
  providerId: z.string().nullable(),
  error: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const templateSchema = z.object({
  id: field.id,
  businessId: field.id,
  kind: z.enum(TEMPLATE_KINDS),
  channel: z.enum(CHANNELS),
  body: field.text(5000).min(1),
  enabled: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;
