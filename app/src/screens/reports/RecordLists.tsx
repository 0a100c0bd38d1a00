import {
  PAYMENT_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
} from '@vanbook/core/records/labels';
import { formatDuration } from '@vanbook/core/rules/hours';
import { QUOTE_OUTCOME_LABELS } from '@vanbook/core/rules/reports';
import { formatDay, formatInstant } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { RecordCard } from '../../components/billing/RecordCard';
import { JobCard } from '../../components/jobs/JobCard';
import { Badge, EmptyState, PagedList } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import { useProjection } from '../../hooks/useProjection';
import {
  countedJobs,
  countedPayments,
  countedQuotes,
} from '../../projections/reports/reportRecords';
import {
  completedJobs,
  workedBy,
  type ReportScope,
} from '../../projections/reports/reports';
import { OUTCOME_TONES } from './ReportCards';

const PAGE_SIZE = 30;

const NOTHING = (
  <EmptyState
    icon="bar-chart-outline"
    title="Nothing in this period"
    message="Go back and choose a longer one."
  />
);

interface ListProps {
  scope: ReportScope;
  /** The stage, outcome or member that the figure counted. */
  only: string | null;
}

export function PaymentList({ scope }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  const payments = usePagedProjection(countedPayments, PAGE_SIZE, scope);
  return (
    <PagedList
      {...payments}
      keyOf={payment => payment.id}
      empty={NOTHING}
      renderItem={({ invoiceId, ...payment }) => (
        <RecordCard
          tone={payment.amountCents < 0 ? 'danger' : 'success'}
          overline={`${PAYMENT_KIND_LABELS[payment.kind]} · ${payment.number ?? 'Draft'}`}
          name={payment.customerName}
          value={money(payment.amountCents)}
          detail={`${formatDay(payment.paidOn)} · ${PAYMENT_METHOD_LABELS[payment.method]}`}
          onPress={() => navigation.navigate('Invoice', { invoiceId })}
        />
      )}
    />
  );
}

export function JobList({ scope, only }: ListProps): ReactElement {
  const cards = usePagedProjection(countedJobs, PAGE_SIZE, scope, only);
  return (
    <PagedList
      {...cards}
      keyOf={({ job }) => job.id}
      empty={NOTHING}
      renderItem={summary => <JobCard wide summary={summary} />}
    />
  );
}

export function QuoteList({ scope, only }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  return (
    <PagedList
      items={useProjection(countedQuotes, scope, only)}
      keyOf={quote => quote.id}
      empty={NOTHING}
      renderItem={({ id, jobId, status, ...quote }) => (
        <RecordCard
          tone={OUTCOME_TONES[status]}
          overline={quote.number ?? 'Draft'}
          name={quote.customerName}
          value={money(quote.totalCents)}
          detail={`Sent ${formatInstant(quote.firstSentAt, scope.zone, 'D MMM YYYY')}`}
          badge={
            <Badge
              tone={OUTCOME_TONES[status]}
              label={QUOTE_OUTCOME_LABELS[status]}
            />
          }
          onPress={() => navigation.navigate('Quote', { jobId, quoteId: id })}
        />
      )}
    />
  );
}

export function CompletedList({ scope, only }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  const jobs = useProjection(completedJobs, scope);
  return (
    <PagedList
      items={jobs && (only ? workedBy(only, jobs) : [...jobs]).reverse()}
      keyOf={job => job.id}
      empty={NOTHING}
      renderItem={job => (
        <RecordCard
          tone="completed"
          overline={job.title}
          name={job.customerName}
          value={formatDuration(job.minutes)}
          detail={`Completed ${formatInstant(job.completedAt, scope.zone)}`}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      )}
    />
  );
}
