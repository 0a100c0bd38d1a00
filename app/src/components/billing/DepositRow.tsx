import type { Invoice, Quote } from '@vanbook/core/records/billing';
import { depositDueCents } from '@vanbook/core/rules/invoices';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { AmountRow } from '../ui';

/** Nothing where no deposit was asked for. */
export function DepositRow({
  quote,
  invoice,
}: {
  quote: Quote | undefined;
  invoice: Invoice;
}): ReactElement | null {
  const money = useMoney();
  if (!quote?.depositCents || invoice.status === 'void') return null;
  const due = depositDueCents(quote, invoice);
  return due ? (
    <AmountRow label="Deposit due" tone="warning" value={money(due)} />
  ) : (
    <AmountRow
      label="Deposit received"
      tone="success"
      value={money(Math.min(quote.depositCents, invoice.paidCents))}
    />
  );
}
