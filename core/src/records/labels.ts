import type { Invoice, Payment, Quote } from './billing.ts';
import type { Trade } from './business.ts';
import type { Source, Stage } from './jobs.ts';
import type { Role } from './team.ts';

export const STAGE_LABELS: Record<Stage, string> = {
  enquiry: 'Enquiry',
  quoted: 'Quoted',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  completed: 'Completed',
  invoiced: 'Invoiced',
};

export const SOURCE_LABELS: Record<Source, string> = {
  web: 'Web',
  phone: 'Phone',
  email: 'Email',
  manual: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  office: 'Office',
  crew: 'Crew',
};

export const TRADE_LABELS: Record<Trade, string> = {
  removals: 'Removals',
  cleaning: 'Cleaning',
  trades: 'Trades',
  landscaping: 'Landscaping',
  painting: 'Painting',
  other: 'Something else',
};

export const QUOTE_STATUS_LABELS: Record<Quote['status'], string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
};

export const INVOICE_STATUS_LABELS: Record<Invoice['status'], string> = {
  draft: 'Draft',
  sent: 'Sent',
  part_paid: 'Part paid',
  paid: 'Paid',
  void: 'Void',
};

export const PAYMENT_METHOD_LABELS: Record<Payment['method'], string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

export const PAYMENT_KIND_LABELS: Record<Payment['kind'], string> = {
  payment: 'Payment',
  correction: 'Correction',
  refund: 'Refund',
  moved: 'Moved between invoices',
};
