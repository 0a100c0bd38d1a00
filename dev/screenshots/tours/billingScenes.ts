import type { FeaturedJobs } from '../../sample/showcase.ts';
import { MENU, onPhone, type, type Scene, type Scenes } from '../steps.ts';

export const quotePath = (job: { jobId: string; quoteId: string }): string =>
  `jobs/${job.jobId}/quote/${job.quoteId}`;

export const invoicePath = ({ invoiceId }: { invoiceId: string }): string =>
  `invoices/${invoiceId}`;

const preview = (kind: string, id: string): Scene => [
  `preview/${kind}/${id}`,
  app => app.button('Download PDF').click({ trial: true, timeout: 90_000 }),
];

export function billingScenes(jobs: FeaturedJobs): Scenes {
  const draft = quotePath(jobs.draftQuote);
  const sent = quotePath(jobs.sentQuote);
  const partPaid = invoicePath(jobs.partPaid);
  return {
    'quote-new': [`jobs/${jobs.phoneEnquiry.jobId}/quote`],
    'add-email': [`jobs/${jobs.phoneEnquiry.jobId}/quote`, 'Add email'],
    'quote-draft': [draft],
    'quote-errors': [draft, type('Qty', 'two'), 'Save draft'],
    'quote-prices': [draft, 'Price list'],
    'quote-package': [draft, 'Save as package'],
    'quote-delete': [draft, MENU, 'Delete draft'],
    'quote-sent': [sent],
    'quote-accept': [sent, 'Mark accepted'],
    'quote-decline': [sent, 'Mark declined'],
    'quote-extend': [quotePath(jobs.expiredQuote), 'Extend'],
    'quote-declined': [quotePath(jobs.declinedQuote)],
    'quote-accepted': [quotePath(jobs.acceptedQuote)],
    invoices: ['invoices'],
    debts: ['invoices', onPhone('Debts by age')],
    'invoice-draft': [invoicePath(jobs.completed)],
    'invoice-edit': [`${invoicePath(jobs.completed)}/edit`],
    'invoice-part-paid': [partPaid],
    'invoice-overdue': [invoicePath(jobs.overdue)],
    'invoice-overpaid': [invoicePath(jobs.overpaid)],
    'invoice-void': [invoicePath(jobs.voidInvoice)],
    payment: [partPaid, 'Record payment'],
    refund: [partPaid, MENU, 'Record refund'],
    correction: [partPaid, /^Actions for/, 'Correct payment'],
    'cross-out': [partPaid, /^Actions for/, 'Entered by mistake'],
    'invoice-send': [invoicePath(jobs.completed), 'Send by email'],
    void: [partPaid, MENU, 'Void'],
    prices: ['prices'],
    price: ['prices', 'Add price', 'Save price'],
    package: ['prices', /^Studio move/],
    'job-sheet': preview('jobSheet', jobs.completed.jobId),
    'run-sheet': preview('runSheet', '2027-03-10'),
  };
}
