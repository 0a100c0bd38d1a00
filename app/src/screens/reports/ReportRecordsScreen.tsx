import { formatDuration } from '@vanbook/core/rules/hours';
import {
  formatPeriod,
  JOB_STANDING_LABELS,
  QUOTE_OUTCOME_LABELS,
  totalOf,
  type ReportFigures,
} from '@vanbook/core/rules/reports';
import type { ReactElement } from 'react';
import { periodSchema } from '../../components/calendar/PeriodFields';
import { optionsOf } from '../../components/forms';
import { WholeHistory } from '../../components/states/WholeHistory';
import {
  AmountRow,
  counted,
  EmptyState,
  ListPage,
  Page,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import {
  reportFigures,
  type ReportScope,
} from '../../projections/reports/reports';
import { CompletedList, JobList, PaymentList, QuoteList } from './RecordLists';

type Figure = StackRoutes['ReportRecords']['figure'];

const LISTS = [
  { figure: 'revenue', title: 'Payments', List: PaymentList },
  { figure: 'jobs', title: 'Jobs', List: JobList },
  { figure: 'quotes', title: 'Quotes sent', List: QuoteList },
  { figure: 'completed', title: 'Jobs done', List: CompletedList },
] as const;

interface Total {
  label: string;
  value: string;
}

function countAmong<K extends string>(
  counts: Record<K, number>,
  labels: Record<K, string>,
  only: string | null,
): Total {
  const one = optionsOf(labels).find(({ value }) => value === only);
  return {
    label: one?.label ?? 'Total',
    value: String(one ? counts[one.value] : totalOf(counts)),
  };
}

function workOf(
  { members, completed }: ReportFigures,
  only: string | null,
): Total {
  const member = members.find(({ id }) => id === only);
  const { jobs, minutes } = member ?? completed;
  return {
    label: `${member?.name ?? 'Total'}, ${counted(jobs, 'job')}`,
    value: formatDuration(minutes),
  };
}

/** The figure that the records add up to. */
function FigureTotal({
  figure,
  scope,
  only,
}: {
  figure: Figure;
  scope: ReportScope;
  only: string | null;
}): ReactElement {
  const money = useMoney();
  const report = useProjection(reportFigures, scope);
  if (!report) return <AmountRow total label="Total" value="…" />;
  const totals: Record<Figure, Total> = {
    revenue: { label: 'Total', value: money(report.revenueCents) },
    jobs: countAmong(report.jobs, JOB_STANDING_LABELS, only),
    quotes: countAmong(report.quotes, QUOTE_OUTCOME_LABELS, only),
    completed: workOf(report, only),
  };
  return <AmountRow total {...totals[figure]} />;
}

export function ReportRecordsScreen({
  route: { params },
  navigation,
}: ScreenProps<'ReportRecords'>): ReactElement {
  const zone = useBusiness().timezone;
  const today = useToday();
  const hasHistory = useHasHistory();
  const period = periodSchema.safeParse(params).data;
  const list = LISTS.find(({ figure }) => figure === params.figure);
  if (!period || !list)
    return (
      <Page>
        <EmptyState
          icon="link-outline"
          title="This link is incomplete"
          message="Choose a figure in Reports to see the records behind it."
          action={{
            label: 'Open Reports',
            onPress: () => navigation.replace('Reports'),
          }}
        />
      </Page>
    );
  const subject = { scope: { period, zone, today }, only: params.only ?? null };
  return (
    <ListPage
      title={list.title}
      subtitle={formatPeriod(period)}
      scroll={!hasHistory}
      toolbar={hasHistory && <FigureTotal figure={list.figure} {...subject} />}
    >
      <WholeHistory>
        <list.List {...subject} />
      </WholeHistory>
    </ListPage>
  );
}
