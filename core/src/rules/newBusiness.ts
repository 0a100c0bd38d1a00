import type { z } from 'zod';
import { businessSchema, type Business } from '../records/business.ts';
import * as field from '../records/fields.ts';
import type { Member } from '../records/team.ts';

/** Each is dark enough for white initials. */
export const MEMBER_COLOURS = [
  '#1D4ED8',
  '#B45309',
  '#7E22CE',
  '#0F766E',
  '#BE185D',
  '#4D7C0F',
  '#C2410C',
  '#0369A1',
  '#A21CAF',
  '#475569',
  '#4338CA',
  '#9F1239',
] as const;

export const newBusinessSchema = businessSchema
  .pick({
    name: true,
    currency: true,
    timezone: true,
    country: true,
    taxRatePct: true,
  })
  .extend({
    ownerName: field.name,
    defaultTerms: field.longText.default(''),
    trade: businessSchema.shape.trade.default('removals'),
  });
export type NewBusiness = z.infer<typeof newBusinessSchema>;

type TaxWords = Pick<Business, 'taxName' | 'taxedTaxType' | 'untaxedTaxType'>;

const TAX_WORDS: Record<string, TaxWords> = {
  AU: {
    taxName: 'GST',
    taxedTaxType: 'GST on Income',
    untaxedTaxType: 'GST Free Income',
  },
  NZ: {
    taxName: 'GST',
    taxedTaxType: '15% GST on Income',
    untaxedTaxType: 'No GST',
  },
  GB: {
    taxName: 'VAT',
    taxedTaxType: '20% (VAT on Income)',
    untaxedTaxType: 'No VAT',
  },
};
const OTHER_TAX_WORDS: TaxWords = {
  taxName: 'Tax',
  taxedTaxType: 'Tax on Sales',
  untaxedTaxType: 'Tax Exempt',
};

/** What only the server can choose. */
interface Founding {
  businessId: string;
  memberId: string;
  authUserId: string;
  email: string;
  intakeKey: string;
  now: string;
}

/** The two rows that a business begins with. */
export function foundBusiness(
  { ownerName, ...given }: NewBusiness,
  { businessId, memberId, authUserId, email, intakeKey, now }: Founding,
): { business: Business; owner: Member } {
  return {
    business: {
      ...given,
      ...(TAX_WORDS[given.country] ?? OTHER_TAX_WORDS),
      id: businessId,
      reminderHoursBefore: 24,
      followUpHoursAfter: 24,
      crewCanQuote: false,
      intakeKey,
      usesVehicles: given.trade === 'removals',
      usesSurveys: given.trade === 'removals',
      volumeUnit: ['US', 'GB', 'CA'].includes(given.country) ? 'ft3' : 'm3',
      legalName: '',
      address: '',
      email,
      phone: '',
      taxRegistered: given.taxRatePct !== '0',
      taxNumber: '',
      paymentInstructions: '',
      paymentTermsDays: 7,
      quoteValidDays: 30,
      firstQuoteNumber: 1,
      firstInvoiceNumber: 1,
      lastQuoteNumber: 0,
      lastInvoiceNumber: 0,
      minimumMinutes: 0,
      roundingMinutes: 15,
      quoteNudgeDays: null,
      invoiceReminderDays: null,
      accountCode: '200',
      createdAt: now,
    },
    owner: {
      id: memberId,
      businessId,
      authUserId,
      name: ownerName,
      phone: '',
      email,
      role: 'owner',
      active: true,
      colour: MEMBER_COLOURS[0],
      invitedAt: null,
    },
  };
}
