import { dueCents, overpaidCents } from '@vanbook/core/rules/invoices';
import { sum } from '@vanbook/core/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { jobPapers } from '../../projections/billing/billing';
import { space } from '../../theme';
import { AmountRow, Badge, MenuRow, Section, Stack, Text } from '../ui';
import { DepositRow } from './DepositRow';
import {
  invoiceName,
  invoiceStanding,
  quoteName,
  quoteStanding,
} from './standing';

/** A job's quotes, invoices and balance. Crew who may quote see their own drafts. */
export function JobBilling({ jobId }: { jobId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const money = useMoney();
  const today = useToday();
  const { crewCanQuote } = useBusiness();
  const isCrew = useMe().role === 'crew';
  const papers = useProjection(jobPapers, jobId);
  if (!papers || !(isCrew ? crewCanQuote : papers.quotes.length)) return null;

  const { job, quotes, invoices } = papers;
  const accepted = quotes.find(quote => quote.status === 'accepted');
  // A cancelled job's draft will never be sent, so nothing is owed on it.
  const live = invoices.find(
    ({ status }) => status !== 'void' && !(job.lost && status === 'draft'),
  );
  const paid = sum(invoices.map(invoice => invoice.paidCents));
  return (
    <Section
      ruled={quotes.length > 0}
      title={invoices.length ? 'Quote and invoice' : 'Quotes'}
      action={
        !accepted &&
        !job.lost && {
          icon: 'add',
          label: quotes.length ? 'Another quote' : 'Create quote',
          onPress: () => navigation.navigate('Quote', { jobId }),
        }
      }
    >
      {!quotes.length && (
        <Text colour="muted">Draft one here, and the office will send it.</Text>
      )}
      {quotes.map(quote => (
        <MenuRow
          key={quote.id}
          label={quoteName(quote)}
          detail={money(quote.totalCents)}
          trailing={<Badge {...quoteStanding(quote, today)} />}
          onPress={() =>
            navigation.navigate('Quote', { jobId, quoteId: quote.id })
          }
        />
      ))}
      {invoices.map(invoice => (
        <MenuRow
          key={invoice.id}
          label={invoiceName(invoice)}
          detail={money(invoice.totalCents)}
          trailing={<Badge {...invoiceStanding(invoice, today)} />}
          onPress={() =>
            navigation.navigate('Invoice', { invoiceId: invoice.id })
          }
        />
      ))}
      {!live && !job.lost && invoices.length > 0 && (
        <Text variant="small" tone="warning" style={styles.balance}>
          Nothing will be billed until you open the last invoice and reissue it.
        </Text>
      )}
      {!live && paid > 0 && (
        <Stack style={styles.balance}>
          <AmountRow label="Paid, and not refunded" value={money(paid)} />
        </Stack>
      )}
      {live && (
        <Stack gap="sm" style={styles.balance}>
          <DepositRow quote={accepted} invoice={live} />
          {overpaidCents(live) > 0 && (
            <AmountRow
              label="Overpaid"
              tone="warning"
              value={money(overpaidCents(live))}
            />
          )}
          <AmountRow total label="Balance" value={money(dueCents(live))} />
        </Stack>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ balance: { padding: space.md } });
