import { formatDuration, hoursToApply } from '@vanbook/core/rules/hours';
import { overpaidCents } from '@vanbook/core/rules/invoices';
import { formatInstant } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { SendNotices } from '../../components/billing/SendNotices';
import { OvernightWarning } from '../../components/site/OvernightWarning';
import { Callout, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import type { InvoiceDetail } from '../../projections/billing/billing';
import { edit } from '../../usecases/edit';

export function InvoiceNotices({
  detail,
  onRefund,
}: {
  detail: InvoiceDetail;
  onRefund: () => void;
}): ReactElement {
  const { invoice, invoices, customer, minutes = 0 } = detail;
  const navigation = useAppNavigation();
  const business = useBusiness();
  const money = useMoney();

  if (invoice.voidedAt) {
    const reissue = invoices.find(other => other.replacesId === invoice.id);
    return (
      <Callout
        tone="neutral"
        title={`Voided on ${formatInstant(invoice.voidedAt, business.timezone, 'D MMM YYYY')}`}
        message={
          invoice.paidCents
            ? `The ${money(invoice.paidCents)} paid was kept.`
            : 'It takes no payments.'
        }
        actions={[
          reissue && {
            label: `Reissued as ${reissue.number ?? 'a draft'}`,
            onPress: () =>
              navigation.push('Invoice', { invoiceId: reissue.id }),
          },
        ]}
      />
    );
  }

  async function applyHours(): Promise<void> {
    await edit('invoice.applyHours', {
      id: invoice.id,
      revision: invoice.revision,
    });
    toast('Hours applied');
  }

  const hours = hoursToApply(detail, business);
  return (
    <>
      {overpaidCents(invoice) > 0 && (
        <Callout
          tone="warning"
          title={`Overpaid by ${money(overpaidCents(invoice))}`}
          actions={[{ label: 'Record refund', onPress: onRefund }]}
        />
      )}
      {!!hours && detail.overnight && (
        <OvernightWarning
          action={{
            label: 'Check the hours',
            onPress: () =>
              navigation.navigate('Hours', { jobId: invoice.jobId }),
          }}
        />
      )}
      {!!hours && (
        <Callout
          icon="time-outline"
          title={`${formatDuration(minutes)} worked`}
          message={`With your minimum and rounding, hourly lines come to ${hours} h.`}
          actions={[{ label: 'Apply hours worked', onPress: applyHours }]}
        />
      )}
      {(!invoice.sentAt || invoice.status !== 'paid') && (
        <SendNotices customer={customer} sent={invoice} />
      )}
    </>
  );
}
