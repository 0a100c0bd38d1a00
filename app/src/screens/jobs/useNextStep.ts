import { dueCents } from '@vanbook/core/rules/invoices';
import { reopenJob } from '../../components/jobs/reopenJob';
import { useStageMove } from '../../components/jobs/useStageMove';
import type { Action } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { JobDetail } from '../../projections/jobs/jobDetail';

/** What the office most likely does next with a job, apart from starting or completing it. */
export function useNextStep(
  { job, quote, invoice, crew, absent }: JobDetail,
  assign: () => void,
): Action | undefined {
  const navigation = useAppNavigation();
  const move = useStageMove();
  const toQuote: Action = {
    icon: 'document-text-outline',
    label: quote ? 'Open quote' : 'Create quote',
    onPress: () =>
      navigation.navigate('Quote', { jobId: job.id, quoteId: quote?.id }),
  };
  const toInvoice: Action | undefined = invoice && {
    icon: 'receipt-outline',
    label: 'Open invoice',
    onPress: () => navigation.navigate('Invoice', { invoiceId: invoice.id }),
  };

  if (job.lost)
    return {
      icon: 'refresh',
      label: 'Reopen',
      onPress: () => reopenJob(job.id),
    };
  switch (job.stage) {
    case 'enquiry':
      return quote && quote.status !== 'draft'
        ? {
            icon: 'arrow-forward',
            label: 'Move to Quoted',
            onPress: () => move(job, 'quoted'),
          }
        : toQuote;
    case 'quoted':
      return quote?.status === 'sent' || quote?.status === 'accepted'
        ? {
            icon: 'checkmark-circle-outline',
            label: 'Confirm job',
            onPress: () => move(job, 'confirmed'),
          }
        : toQuote;
    case 'confirmed':
      return crew.length && !absent.length
        ? undefined
        : { icon: 'people-outline', label: 'Assign crew', onPress: assign };
    case 'in_progress':
      return undefined;
    case 'completed':
      return invoice?.status === 'paid' ||
        (invoice?.sentAt && invoice.status !== 'void')
        ? {
            icon: 'arrow-forward',
            label: 'Move to Invoiced',
            onPress: () => move(job, 'invoiced'),
          }
        : toInvoice;
    case 'invoiced':
      return invoice && dueCents(invoice) ? toInvoice : undefined;
  }
}
