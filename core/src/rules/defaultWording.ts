import type { TemplateKind } from '../records/messages.ts';

interface Wording {
  subject: string;
  email: string;
  /** Kept within the SMS alphabet. A kind that carries a document has none. */
  sms?: string;
}

const letter = (...paragraphs: string[]): string =>
  ['Hello {customer},', ...paragraphs, 'Kind regards,\n{business}'].join(
    '\n\n',
  );

/** Subjects cannot be edited, and may also use the document's {number}. */
export const DEFAULT_WORDING: Record<TemplateKind, Wording> = {
  quote: {
    subject: 'Quote {number} from {business}',
    email: letter(
      'Thank you for your enquiry. Your quote comes to {total}, and a copy is attached.',
      'If you have a question, or would like anything changed, just reply to this email.',
    ),
  },
  invoice: {
    subject: 'Invoice {number} from {business}',
    email: letter(
      'Thank you for choosing us. Your invoice for {total} is attached.',
      'If anything on it is unclear, just reply to this email.',
    ),
  },
  receipt: {
    subject: 'Receipt for your payment to {business}',
    email: letter(
      'Thank you. We have received your payment of {total}, and your receipt is attached.',
    ),
  },
  confirmation: {
    subject: 'Your booking with {business} is confirmed',
    email: letter(
      'Your booking is confirmed for {date} at {time}. We will come to {address}.',
      'If anything changes before then, just reply to this email.',
    ),
    sms: 'Hi {customer}, your booking with {business} is confirmed for {date} at {time}.',
  },
  reminder: {
    subject: 'Reminder: {business} on {date}',
    email: letter(
      'This is a reminder that we are coming to {address} on {date} at {time}.',
      'If there is anything we should know about parking or getting in, just reply to this email.',
    ),
    sms: 'Hi {customer}, a reminder that {business} will be with you on {date} at {time}.',
  },
  follow_up: {
    subject: 'Thank you from {business}',
    email: letter(
      'Thank you for choosing us. We hope that everything went well.',
      'If anything was not right, reply to this email and we will look into it. If you were happy, we would be grateful if you told a friend.',
    ),
    sms: 'Hi {customer}, thank you for choosing {business}. If anything was not right, please call us and we will look into it.',
  },
  date_change: {
    subject: 'Your booking with {business} is now on {date}',
    email: letter(
      'Your booking has changed. We will now come to {address} on {date} at {time}.',
      'If that does not suit, just reply to this email.',
    ),
    sms: 'Hi {customer}, your booking with {business} is now on {date} at {time}.',
  },
  cancellation: {
    subject: 'Your booking with {business} is cancelled',
    email: letter(
      'Your booking for {date} has been cancelled.',
      'If you did not expect this, or would like another date, just reply to this email.',
    ),
    sms: 'Hi {customer}, your booking with {business} for {date} has been cancelled.',
  },
  quote_nudge: {
    subject: 'Any questions about quote {number}?',
    email: letter(
      'We recently sent you a quote for {total}, and wanted to make sure that it reached you.',
      'If you would like to go ahead, or have a question, just reply to this email.',
    ),
    sms: 'Hi {customer}, have you had a chance to look at your quote for {total} from {business}? It is in your email.',
  },
  invoice_reminder: {
    subject: 'Invoice {number} from {business} is overdue',
    email: letter(
      'Our records show that {total} is still to be paid on your invoice, which is now overdue.',
      'If you have paid in the last few days, thank you, and please ignore this email.',
    ),
    sms: 'Hi {customer}, {total} is overdue on your invoice from {business}. If you have just paid, thank you.',
  },
};
