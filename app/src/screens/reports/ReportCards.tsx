import type { Quote } from '@vanbook/core/records/billing';
import type { Period } from '@vanbook/core/rules/calendar';
import { currencySymbol, minorDigits } from '@vanbook/core/rules/currencies';
import { formatDuration } from '@vanbook/core/rules/hours';
import {
  formatConversion,
  formatQuotient,
  JOB_STANDING_LABELS,
  QUOTE_OUTCOME_LABELS,
  totalOf,
  type ReportFigures,
} from '@vanbook/core/rules/reports';
import type { ReactElement } from 'react';
import { optionsOf } from '../../components/forms';
import {
  AmountRow,
  counted,
  FigureTile,
  Section,
  Stack,
  Text,
  Tiles,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import type { StackRoutes } from '../../navigation/routes';
import { useTheme, type Tone } from '../../theme';
import { BarRow, ColumnChart, RingChart } from './Charts';

interface CardProps {
  report: ReportFigures;
}

type Records = StackRoutes['ReportRecords'];

export const OUTCOME_TONES: Record<Quote['status'], Tone> = {
  accepted: 'success',
  sent: 'info',
  draft: 'neutral',
  declined: 'danger',
  expired: 'warning',
};

function useOpenRecords(
  period: Period,
): (figure: Records['figure'], narrower?: Partial<Records>) => void {
  const navigation = useAppNavigation();
  return (figure, narrower) =>
    navigation.navigate('ReportRecords', { figure, ...period, ...narrower });
}

/** "$850", "$4.2k", "$130k". */
function roughMoney(cents: number, currency: string): string {
  const amount = Math.abs(cents) / 10 ** minorDigits(currency);
  const [unit, letter] =
    amount >= 1e6 ? [1e6, 'm'] : amount >= 1e3 ? [1e3, 'k'] : [1, ''];
  const places = letter && amount < 10 * unit ? 1 : 0;
  return `${cents < 0 ? '-' : ''}${currencySymbol(currency)}${Number((amount / unit).toFixed(places))}${letter}`;
}

function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" weight="regular" colour="muted">
      {children}
    </Text>
  );
}

export function Headlines({ report }: CardProps): ReactElement {
  const { revenueCents, jobs, quotes, completed } = report;
  const open = useOpenRecords(report.period);
  const money = useMoney();
  return (
    <Tiles>
      <FigureTile
        label="Revenue"
        value={money(revenueCents)}
        detail="Received"
        onPress={() => open('revenue')}
      />
      <FigureTile
        label="Jobs"
        tone="confirmed"
        value={String(totalOf(jobs))}
        detail={`${jobs.lost} fell through`}
        onPress={() => open('jobs')}
      />
      <FigureTile
        label="Conversion"
        tone="quoted"
        value={formatConversion(quotes)}
        detail={`${quotes.accepted} of ${counted(totalOf(quotes), 'quote')}`}
        onPress={() => open('quotes')}
      />
      <FigureTile
        label="Jobs done"
        tone="invoiced"
        value={String(completed.jobs)}
        detail={`Avg ${formatQuotient(completed.minutes, completed.jobs, formatDuration)}`}
        onPress={() => open('completed')}
      />
    </Tiles>
  );
}

export function RevenueCard({ report }: CardProps): ReactElement {
  const open = useOpenRecords(report.period);
  const { currency } = useBusiness();
  const money = useMoney();
  return (
    <Section title="Revenue">
      {report.revenue.some(({ cents }) => cents) && (
        <ColumnChart
          columns={report.revenue.map(({ label, cents, ...slice }) => ({
            key: slice.first,
            label,
            value: cents,
            caption: roughMoney(cents, currency),
            onPress: () => open('revenue', slice),
          }))}
        />
      )}
      <AmountRow total label="Total" value={money(report.revenueCents)} />
      <Footnote>
        Payments by the day they were paid, with tax, less refunds.
      </Footnote>
    </Section>
  );
}

export function StagesCard({
  report: { jobs, period },
}: CardProps): ReactElement {
  const open = useOpenRecords(period);
  const { tones } = useTheme();
  const most = Math.max(1, ...Object.values(jobs));
  return (
    <Section title="Jobs per stage">
      <Stack gap="none">
        {optionsOf(JOB_STANDING_LABELS).map(({ value: standing, label }) => (
          <BarRow
            key={standing}
            label={label}
            value={String(jobs[standing])}
            share={jobs[standing] / most}
            colour={tones[standing === 'lost' ? 'danger' : standing].solid}
            onPress={() => open('jobs', { only: standing })}
          />
        ))}
      </Stack>
      <Footnote>
        Jobs dated in the period, as they stand now. One with no date goes by
        the day of its enquiry.
      </Footnote>
    </Section>
  );
}

export function ConversionCard({
  report: { quotes, period },
}: CardProps): ReactElement {
  const open = useOpenRecords(period);
  const { tones } = useTheme();
  const outcomes = optionsOf(QUOTE_OUTCOME_LABELS)
    .map(({ value: outcome, label }) => ({
      outcome,
      label,
      value: quotes[outcome],
      colour: tones[OUTCOME_TONES[outcome]].solid,
    }))
    .filter(({ value }) => value > 0);
  return (
    <Section title="Conversion">
      <RingChart parts={outcomes}>
        <Text figures variant="title" maxFontSizeMultiplier={1.5}>
          {formatConversion(quotes)}
        </Text>
      </RingChart>
      <Stack gap="none">
        {outcomes.map(({ outcome, label, value, colour }) => (
          <BarRow
            key={outcome}
            label={label}
            value={String(value)}
            colour={colour}
            onPress={() => open('quotes', { only: outcome })}
          />
        ))}
      </Stack>
      <Footnote>
        {outcomes.length
          ? 'Of the quotes first sent in the period, the share now accepted.'
          : 'No quote was first sent in this period.'}
      </Footnote>
    </Section>
  );
}

export function MembersCard({
  report: { members, period },
}: CardProps): ReactElement {
  const open = useOpenRecords(period);
  const most = Math.max(1, ...members.map(member => member.jobs));
  return (
    <Section title="Jobs per member">
      {members.length > 0 && (
        <Stack gap="none">
          {members.map(({ id, name, colour, jobs, minutes }) => (
            <BarRow
              key={id}
              label={name}
              value={counted(jobs, 'job')}
              aside={minutes ? formatDuration(minutes) : undefined}
              share={jobs / most}
              colour={colour}
              onPress={() => open('completed', { only: id })}
            />
          ))}
        </Stack>
      )}
      <Footnote>
        {members.length
          ? 'Jobs completed in the period, and the hours from Start to Complete, less breaks.'
          : 'Nobody completed a job in this period.'}
      </Footnote>
    </Section>
  );
}
