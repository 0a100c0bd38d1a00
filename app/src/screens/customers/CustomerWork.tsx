import {
  dueCents,
  isOverdue,
  UNPAID_STATUSES,
} from '@vanbook/core/rules/invoices';
import { sum } from '@vanbook/core/rules/money';
import { formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  MenuRow,
  Section,
  Stack,
  StageBadge,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJobDates } from '../../hooks/useDates';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import type { CustomerRecord } from '../../projections/customers/customers';

const JOBS_AT_FIRST = 5;
const PAGE_SIZE = 25;

interface Props {
  customer: CustomerRecord;
}

/** Nothing for a customer who owes nothing. */
export function CustomerDebts({ customer }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const money = useMoney();
  const today = useToday();
  const hasHistory = useHasHistory();
  const unpaid = customer.invoices
    .filter(invoice =>
      UNPAID_STATUSES.some(status => status === invoice.status),
    )
    .sort((a, b) => (a.dueDate < b.dueDate ? -1 : 1));
  if (!unpaid.length) return null;
  return (
    <Section
      ruled
      title={hasHistory ? `Owes ${money(sum(unpaid.map(dueCents)))}` : 'Owes'}
    >
      {unpaid.map(invoice => (
        <MenuRow
          key={invoice.id}
          label={invoice.number ?? 'Draft invoice'}
          detail={
            invoice.sentAt
              ? `Due ${formatDay(invoice.dueDate)}`
              : 'Deposit paid, not sent yet'
          }
          onPress={() => navigation.push('Invoice', { invoiceId: invoice.id })}
          trailing={
            <Stack gap="xs" align="flex-end">
              {isOverdue(invoice, today) && (
                <Badge label="Overdue" tone="danger" />
              )}
              <Text figures variant="strong">
                {money(dueCents(invoice))}
              </Text>
            </Stack>
          }
        />
      ))}
    </Section>
  );
}

export function CustomerJobs({ customer: { jobs } }: Props): ReactElement {
  const navigation = useAppNavigation();
  const datesOf = useJobDates();
  const money = useMoney();
  const [shown, setShown] = useState(JOBS_AT_FIRST);
  return (
    <Section ruled={jobs.length > 0} title="Jobs">
      {jobs.length === 0 && <Text colour="muted">No jobs yet.</Text>}
      {jobs.slice(0, shown).map(job => (
        <MenuRow
          key={job.id}
          label={job.title}
          detail={datesOf(job)}
          onPress={() => navigation.push('Job', { jobId: job.id })}
          trailing={
            <Stack gap="xs" align="flex-end">
              <StageBadge stage={job.stage} lost={job.lost} />
              {job.valueCents !== undefined && (
                <Text figures variant="small" colour="secondary">
                  {money(job.valueCents)}
                </Text>
              )}
            </Stack>
          }
        />
      ))}
      {jobs.length > shown && (
        <Button
          variant="quiet"
          label="Show earlier jobs"
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
