import type { Address } from '@vanbook/core/records/customers';
import { formatJobDates } from '@vanbook/core/rules/calendar';
import { shortDayPattern } from '@vanbook/core/rules/dayWords';
import { jobValueCents } from '@vanbook/core/rules/invoices';
import { dayOf } from '@vanbook/core/rules/zones';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobSummary } from '../../projections/jobCards';
import { useConnection } from '../../store/connection';
import { now } from '../../usecases/edit';
import { useMoney } from '../billing/useMoney';
import {
  Avatars,
  Badge,
  Card,
  Icon,
  Row,
  StageBadge,
  Text,
  type IconName,
} from '../ui';
import { WaitingBadge } from './WaitingBadge';

interface JobCardProps {
  summary: JobSummary;
  /** For a narrow column. */
  compact?: boolean;
  /** In the footer, in place of the crew. */
  actions?: ReactNode;
  /** In the footer, in place of the stage. */
  badge?: ReactNode;
  children?: ReactNode;
}

const placeOf = (address: Address | undefined): string =>
  address?.suburb || address?.line || '';

function Fact({
  icon,
  text,
  compact,
}: {
  icon: IconName;
  text: string;
  compact?: boolean;
}): ReactElement {
  const words = (
    <Text
      variant={compact ? 'caption' : 'small'}
      colour="secondary"
      numberOfLines={2}
      style={styles.shrink}
    >
      {text}
    </Text>
  );
  if (compact) return words;
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={16} />
      </View>
      {words}
    </Row>
  );
}

export function JobCard({
  summary,
  compact,
  actions,
  badge,
  children,
}: JobCardProps): ReactElement {
  const { job, customer, from, to, crew, absent, quote, invoice } = summary;
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const money = useMoney();
  const waiting = useConnection(state => state.waitingJobIds.includes(job.id));
  const cents = jobValueCents(quote, invoice);
  const value = cents !== undefined && (
    <Text figures variant="label">
      {money(cents)}
    </Text>
  );
  const dates =
    job.start &&
    formatJobDates(
      job,
      timezone,
      shortDayPattern(dayOf(job.start, timezone), dayOf(now(), timezone)),
    );
  const route = [placeOf(from), placeOf(to)].filter(Boolean).join(' to ');
  const uncrewed = !crew.length && !job.lost && job.stage === 'confirmed';

  return (
    <Card
      compact={compact}
      tone={job.lost ? 'danger' : job.stage}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
      actions={
        actions ??
        (uncrewed ? (
          <Badge tone="warning" label="No crew" />
        ) : (
          crew.length > 0 && <Avatars members={crew} most={compact ? 3 : 4} />
        ))
      }
      badge={badge ?? <StageBadge stage={job.stage} lost={job.lost} />}
    >
      <Text
        variant={compact ? 'caption' : 'overline'}
        colour="muted"
        numberOfLines={1}
      >
        {job.title}
      </Text>
      <Row spread align="baseline">
        <Text
          variant={compact ? 'label' : 'strong'}
          numberOfLines={2}
          style={styles.shrink}
        >
          {customer?.name}
        </Text>
        {!compact && value}
      </Row>
      <Fact
        icon="calendar-outline"
        text={dates || 'No date yet'}
        compact={compact}
      />
      {!!route && (
        <Fact icon="location-outline" text={route} compact={compact} />
      )}
      {compact && value}
      {children}
      {(absent.length > 0 || waiting) && (
        <Row wrap gap="xs">
          {absent.length > 0 && <Badge tone="danger" label="Needs cover" />}
          {waiting && <WaitingBadge />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  icon: { paddingTop: 1 },
});
