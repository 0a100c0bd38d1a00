import { z } from 'zod';
import { isCountry } from '../rules/contacts.ts';
import { isCurrency } from '../rules/currencies.ts';
import { LIMITS } from '../rules/limits.ts';
import { isZone } from '../rules/zones.ts';
import * as field from './fields.ts';

const TRADES = [
  'removals',
  'cleaning',
  'trades',
  'landscaping',
  'painting',
  'other',
] as const;
export type Trade = (typeof TRADES)[number];

export const businessSchema = z.object({
  id: field.id,
  name: field.name,
  currency: z
    .string()
    .toUpperCase()
    .refine(isCurrency, 'Choose a currency, such as AUD.'),
  timezone: z
    .string()
    .refine(isZone, 'Choose a time zone, such as Australia/Sydney.'),
  country: z
    .string()
    .toUpperCase()
    .refine(isCountry, 'Choose a country, such as AU.'),
  taxRatePct: field.percentage,
  defaultTerms: field.longText,
  reminderHoursBefore: field.count(24 * 30),
  followUpHoursAfter: field.count(24 * 90),
  crewCanQuote: z.boolean(),
  intakeKey: z.string(),

  trade: z.enum(TRADES),
  usesVehicles: z.boolean(),
  usesSurveys: z.boolean(),
  volumeUnit: z.enum(['m3', 'ft3']),

  legalName: field.shortText,
  address: field.optionalText(500),
  /** Where customers' replies go. */
  email: field.optionalEmail,
  phone: field.optionalPhone,
  taxRegistered: z.boolean(),
  taxName: field.text(20).min(1),
  taxNumber: field.optionalText(40),
  paymentInstructions: field.optionalText(2000),
  paymentTermsDays: field.count(365),
  quoteValidDays: field.count(365).min(1),

  firstQuoteNumber: field.count(999_999_999).min(1),
  firstInvoiceNumber: field.count(999_999_999).min(1),
  /** The highest numbers that the server has given, or 0. */
  lastQuoteNumber: z.int(),
  lastInvoiceNumber: z.int(),

  minimumMinutes: field.count(24 * 60),
  roundingMinutes: field.count(60).min(1),
  /** Days to wait before chasing. Null while chasing is off. */
  quoteNudgeDays: field.count(90).min(1).nullable(),
  invoiceReminderDays: field.count(90).min(1).nullable(),

  accountCode: field.optionalText(40),
  taxedTaxType: field.optionalText(80),
  untaxedTaxType: field.optionalText(80),
  createdAt: field.instant,
});
export type Business = z.infer<typeof businessSchema>;

/** Apart from the business, whose row travels again with every new number. Its id is the business's. */
export const logoSchema = z.object({
  id: field.id,
  dataUri: z
    .string()
    .max(LIMITS.logoLength, 'That logo is too large. Choose a smaller image.')
    .regex(
      /^data:image\/(png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)[A-Za-z0-9+/]+=*$/,
      'A logo must be a PNG or JPEG image.',
    ),
});
