import { dueCents, overpaidCents } from '@vanbook/core/rules/invoices';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import type { InvoiceSummary } from '../../projections/invoiceCards';
import { Badge, Card, Row, Stack, Text } from '../ui';
import { dueWords, invoiceStanding } from './standing';
import { useMoney } from './useMoney';

interface InvoiceCardProps {
  summary: InvoiceSummary;
  children?: ReactNode;
}

export function InvoiceCard({
  summary: { invoice, jobTitle, customerName },
  children,
}: InvoiceCardProps): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  const today = useToday();
  const standing = invoiceStanding(invoice, today);
  return (
    <Card
      tone={standing.tone}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    >
      <Text variant="overline" colour="muted" numberOfLines={1}>
        {invoice.number ?? 'Draft'} · {jobTitle}
      </Text>
      <Row align="flex-start">
        <Stack fill>
          <Text variant="strong" numberOfLines={2}>
            {customerName}
          </Text>
        </Stack>
        <Text figures variant="strong">
          {money(dueCents(invoice) || invoice.totalCents)}
        </Text>
      </Row>
      <Row>
        <Stack fill gap="none">
          <Text variant="small" colour="secondary">
            {dueWords(invoice, today)}
          </Text>
          {(invoice.status === 'part_paid' || overpaidCents(invoice) > 0) && (
            <Text variant="small" colour="muted">
              {money(invoice.paidCents)} paid of {money(invoice.totalCents)}
            </Text>
          )}
        </Stack>
        <Badge {...standing} />
      </Row>
      {children}
    </Card>
  );
}
