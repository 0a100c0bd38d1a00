/** Operations that have an address of their own. `subject` is the argument that stands for `:id`. */
export const OPERATION_ROUTES = {
  'job.setStage': { path: '/jobs/:id/stage', subject: 'id' },
  'job.assign': { path: '/jobs/:id/assignments', subject: 'jobId' },
  'quote.send': { path: '/quotes/:id/send', subject: 'id' },
  'quote.accept': { path: '/quotes/:id/accept', subject: 'id' },
  'invoice.send': { path: '/invoices/:id/send', subject: 'id' },
  'payment.record': { path: '/invoices/:id/payments', subject: 'invoiceId' },
} as const;

export type RoutedType = keyof typeof OPERATION_ROUTES;
