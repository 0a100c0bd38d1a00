import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';
import * as field from './fields.ts';
import { surveyItemSchema, surveySchema } from './site.ts';

/** Both parties and the work, as they stood when a quote or invoice was sent. */
const particularsSchema = z.object({
  seller: z.object({
    name: z.string(),
    legalName: z.string(),
    address: z.string(),
    email: z.string(),
    phone: z.string(),
    country: z.string(),
    taxRegistered: z.boolean(),
    taxName: z.string(),
    taxNumber: z.string(),
    paymentInstructions: z.string(),
  }),
  buyer: z.object({
    name: z.string(),
    address: z.string(),
    email: z.string(),
    phone: z.string(),
  }),
  work: z.object({
    title: z.string(),
    from: z.string(),
    to: z.string(),
    when: z.string(),
    supplyDate: field.day.nullable(),
  }),
  issueDate: field.day,
  /** Only on a quote that is printed with its survey. */
  survey: surveySchema
    .pick({ fromAccess: true, toAccess: true })
    .extend({
      items: z.array(
        surveyItemSchema.pick({
          room: true,
          name: true,
          litres: true,
          count: true,
          fragile: true,
          dismantle: true,
        }),
      ),
    })
    .optional(),
});
export type Particulars = z.infer<typeof particularsSchema>;

const pricedSchema = z.object({
  id: field.id,
  jobId: field.id,
  /** Null until the server has given one. */
  number: z.string().nullable(),
  taxRatePct: field.percentage,
  subtotalCents: field.cents,
  taxCents: field.cents,
  totalCents: field.cents,
  /** Rises with each change to the contents. */
  revision: z.int(),
  particulars: particularsSchema.nullable(),
  sentAt: field.instant.nullable(),
  createdAt: field.instant,
});

export const quoteSchema = pricedSchema.extend({
  status: z.enum(['draft', 'sent', 'accepted', 'declined', 'expired']),
  authorId: field.id.nullable(),
  terms: field.longText,
  validUntil: field.day,
  /** Null when the deposit is a fixed amount, or none is asked for. */
  depositPct: field.percentage.nullable(),
  depositCents: field.cents.min(0),
  firstSentAt: field.instant.nullable(),
  decidedAt: field.instant.nullable(),
  /** A member's name, or the name that the customer typed. */
  decidedBy: z.string(),
  decidedOnline: z.boolean(),
  declineReason: field.optionalText(2000),
});
export type Quote = z.infer<typeof quoteSchema>;

export const invoiceSchema = pricedSchema.extend({
  quoteId: field.id,
  status: z.enum(['draft', 'sent', 'part_paid', 'paid', 'void']),
  dueDate: field.day,
  /** Until someone chooses it, the due date follows the payment terms. */
  dueDateChosen: z.boolean(),
  paidCents: field.cents,
  /** The void invoice that this one was reissued from. */
  replacesId: field.id.nullable(),
  voidedAt: field.instant.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const lineItemSchema = z.object({
  id: field.id,
  parentType: z.enum(['quote', 'invoice']),
  parentId: field.id,
  description: field.text(LIMITS.descriptionLength).min(1),
  qty: field.quantity,
  unitPriceCents: field.cents,
  taxable: z.boolean(),
  /** Its quantity is hours, which the hours worked can replace. */
  hourly: z.boolean().default(false),
  sort: z.int(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

/** A line as an editor gives it. */
export const lineSchema = lineItemSchema.omit({
  parentType: true,
  parentId: true,
  sort: true,
});
export type Line = z.infer<typeof lineSchema>;

const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;

export const paymentSchema = z.object({
  id: field.id,
  invoiceId: field.id,
  amountCents: field.cents,
  paidOn: field.day,
  method: z.enum(PAYMENT_METHODS),
  kind: z.enum(['payment', 'correction', 'refund', 'moved']),
  /** The payment that a correction reverses. */
  correctsId: field.id.nullable(),
  createdAt: field.instant,
});
export type Payment = z.infer<typeof paymentSchema>;

/** Explains a gap in the numbers. Its id is the deleted quote's or invoice's. */
export const retiredNumberSchema = z.object({
  id: field.id,
  parentType: z.enum(['quote', 'invoice']),
  number: z.string(),
  actorName: z.string(),
  createdAt: field.instant,
});
export type RetiredNumber = z.infer<typeof retiredNumberSchema>;

export const priceItemSchema = lineSchema.omit({ qty: true });
export type PriceItem = z.infer<typeof priceItemSchema>;

export const packageSchema = z.object({
  id: field.id,
  name: field.name,
  items: z
    .array(lineSchema.omit({ id: true }))
    .min(1)
    .max(LIMITS.lines),
});
export type Package = z.infer<typeof packageSchema>;
