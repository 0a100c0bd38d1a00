import { dueCents, overpaidCents } from '@vanbook/core/rules/invoices';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import type { InvoiceSummary } from '../../projections/billing/invoiceCards';
import { Badge } from '../ui';
import { RecordCard } from './RecordCard';
import { dueWords, invoiceStanding } from './standing';

export function InvoiceCard({
  summary: { invoice, jobTitle, customerName },
}: {
  summary: InvoiceSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  const today = useToday();
  const standing = invoiceStanding(invoice, today);
  return (
    <RecordCard
      tone={standing.tone}
      overline={[invoice.number ?? 'Draft', jobTitle].join(' · ')}
      name={customerName ?? ''}
      value={money(dueCents(invoice) || invoice.totalCents)}
      detail={dueWords(invoice, today)}
      aside={
        (invoice.status === 'part_paid' || overpaidCents(invoice) > 0) &&
        `${money(invoice.paidCents)} paid of ${money(invoice.totalCents)}`
      }
      badge={<Badge {...standing} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
