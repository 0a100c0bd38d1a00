import { relativeDay } from '@vanbook/core/rules/dayWords';
import { dueCents } from '@vanbook/core/rules/invoices';
import { listed } from '@vanbook/core/rules/listed';
import { dayOf, daysBetween } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { invoiceName, quoteName } from '../../components/billing/standing';
import { useStageMove } from '../../components/jobs/useStageMove';
import {
  Button,
  counted,
  MenuRow,
  Section,
  Text,
  type Action,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useJobDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { findInvoices } from '../../projections/billing/invoiceCards';
import {
  concernedJobs,
  type JobConcern,
} from '../../projections/jobs/attention';
import type { JobSummary } from '../../projections/jobs/jobCards';

const FIRST_ROWS = 4;
const MORE_ROWS = 25;

const TITLES: Record<JobConcern, string> = {
  cover: 'Needs cover',
  crew: 'No crew',
  untold: 'Customer not told',
  unconfirmed: 'Accepted, not confirmed',
  stale: 'Enquiries waiting',
  expiring: 'Quotes running out',
  unfinished: 'Past, not completed',
  uninvoiced: 'Completed, not invoiced',
};

interface JobConcernsProps {
  concern: JobConcern;
  ids: readonly string[];
  onAssign: (jobId: string) => void;
}

export function JobConcerns({
  concern,
  ids,
  onAssign,
}: JobConcernsProps): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const today = useToday();
  const money = useMoney();
  const move = useStageMove();
  const datesOf = useJobDates();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const cards = useProjection(concernedJobs, concern, ids.slice(0, limit));
  const when = (instant: string): string =>
    relativeDay(dayOf(instant, timezone), today);

  function describe({
    job,
    absent,
    quote,
    invoice,
  }: JobSummary): [detail: string, fix: Action] {
    const dates = datesOf(job);
    const assign = { label: 'Assign', onPress: () => onAssign(job.id) };
    const open = {
      label: 'Open',
      onPress: () => navigation.navigate('Job', { jobId: job.id }),
    };
    const toQuote = (): void =>
      navigation.navigate('Quote', { jobId: job.id, quoteId: quote?.id });
    switch (concern) {
      case 'cover':
        return [
          `${dates}\nWithout ${listed(absent.map(member => member.name))}`,
          assign,
        ];
      case 'crew':
        return [dates, assign];
      case 'untold':
        return [job.lost ? 'Cancelled' : `Now ${dates}`, open];
      case 'unconfirmed':
        return [
          dates,
          { label: 'Confirm', onPress: () => move(job, 'confirmed') },
        ];
      case 'stale':
        return [
          `Came in ${when(job.createdAt)}`,
          { label: 'Quote', onPress: toQuote },
        ];
      case 'expiring':
        return [
          quote
            ? `${quoteName(quote)} for ${money(quote.totalCents)} ${quote.validUntil < today ? 'ran' : 'runs'} out ${relativeDay(quote.validUntil, today)}`
            : '',
          { label: 'Review', onPress: toQuote },
        ];
      case 'unfinished':
        return [
          `${dates}\n${job.startedAt ? 'Still in progress' : 'Never started'}`,
          open,
        ];
      case 'uninvoiced':
        return [
          `Completed ${when(job.completedAt ?? job.updatedAt)}`,
          {
            label: 'Invoice',
            onPress: () =>
              invoice
                ? navigation.navigate('Invoice', { invoiceId: invoice.id })
                : toQuote(),
          },
        ];
    }
  }

  return (
    <Section ruled title={`${TITLES[concern]} · ${ids.length}`}>
      {cards?.map(card => {
        const [detail, fix] = describe(card);
        const name = card.customer?.name ?? card.job.title;
        return (
          <MenuRow
            key={card.job.id}
            label={name}
            detail={detail}
            onPress={() => navigation.navigate('Job', { jobId: card.job.id })}
            actions={
              <Button
                variant="quiet"
                spokenLabel={`${fix.label}: ${name}`}
                {...fix}
              />
            }
          />
        );
      })}
      {ids.length > limit && (
        <Button
          variant="quiet"
          label={`Show ${Math.min(MORE_ROWS, ids.length - limit)} more`}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Section>
  );
}

export function OverdueInvoices({ count }: { count: number }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const money = useMoney();
  const overdue = useProjection(
    findInvoices,
    { filter: 'overdue', text: '', today },
    FIRST_ROWS,
  );
  return (
    <Section ruled title={`Overdue invoices · ${count}`}>
      {overdue?.map(({ invoice, customerName = '' }) => (
        <MenuRow
          key={invoice.id}
          label={customerName}
          detail={`${invoiceName(invoice)}\n${counted(daysBetween(invoice.dueDate, today), 'day')} late`}
          trailing={
            <Text figures variant="label" tone="danger">
              {money(dueCents(invoice))}
            </Text>
          }
          onPress={() =>
            navigation.navigate('Invoice', { invoiceId: invoice.id })
          }
        />
      ))}
      {count > FIRST_ROWS && (
        <Button
          variant="quiet"
          label={`See all ${count}`}
          onPress={() => navigation.navigate('Invoices', { filter: 'overdue' })}
        />
      )}
    </Section>
  );
}
