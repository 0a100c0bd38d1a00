import type { Address } from '@vanbook/core/records/customers';
import { jobValueCents } from '@vanbook/core/rules/invoices';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { stacked, useJobDates } from '../../hooks/useDates';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { useConnection } from '../../store/connection';
import {
  Avatars,
  Badge,
  Box,
  Card,
  Icon,
  Row,
  Stack,
  StageBadge,
  Text,
  type IconName,
} from '../ui';
import { SourceBadge } from './SourceBadge';
import { WaitingBadge } from './WaitingBadge';

interface JobCardProps {
  summary: JobSummary;
  /** For a narrow column. */
  compact?: boolean;
  /** It has a page's whole width, so at a desk its parts stand in columns. */
  wide?: boolean;
  /** In the footer, in place of the crew. */
  actions?: ReactNode;
  /** In the footer, in place of the stage. */
  badge?: ReactNode;
  children?: ReactNode;
}

const placeOf = (address: Address | undefined): string =>
  address?.suburb || address?.line || '';

/** A word joiner keeps "08:00–15:00" on one line. */
const narrow = (dates: string): string =>
  stacked(dates).replace(/–(?=\d)/, '–\u2060');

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
      numberOfLines={compact ? 4 : 2}
      style={styles.shrink}
    >
      {text}
    </Text>
  );
  if (compact) return words;
  return (
    <Row align="flex-start">
      <Box style={styles.icon}>
        <Icon name={icon} size={16} />
      </Box>
      {words}
    </Row>
  );
}

export function JobCard({
  summary,
  compact,
  wide,
  actions,
  badge,
  children,
}: JobCardProps): ReactElement {
  const { job, customer, from, to, crew, absent, quote, invoice } = summary;
  const navigation = useAppNavigation();
  const inline = useDesk() && wide;
  const datesOf = useJobDates();
  const money = useMoney();
  const waiting = useConnection(state => state.waitingJobIds.includes(job.id));
  const cents = jobValueCents(quote, invoice);
  const value = cents !== undefined && (
    <Text figures variant="label">
      {money(cents)}
    </Text>
  );
  const route = [placeOf(from), placeOf(to)].filter(Boolean).join(' to ');
  const uncrewed = !crew.length && !job.lost && job.stage === 'confirmed';

  const title = (
    <Text
      variant={compact ? 'caption' : 'overline'}
      colour="muted"
      numberOfLines={compact ? 2 : 1}
    >
      {job.title}
    </Text>
  );
  const name = (
    <Text
      variant={compact ? 'label' : 'strong'}
      numberOfLines={compact ? 4 : 3}
      style={styles.shrink}
    >
      {customer?.name}
    </Text>
  );
  const facts = (
    <>
      <Fact
        icon="calendar-outline"
        text={compact ? narrow(datesOf(job)) : datesOf(job)}
        compact={compact}
      />
      {!!route && (
        <Fact icon="location-outline" text={route} compact={compact} />
      )}
    </>
  );
  const flags = (absent.length > 0 || waiting) && (
    <Row wrap gap="xs">
      {absent.length > 0 && <Badge tone="danger" label="Needs cover" />}
      {waiting && <WaitingBadge />}
    </Row>
  );
  const source = job.stage === 'enquiry' && <SourceBadge source={job.source} />;
  const people = uncrewed ? (
    <Badge tone="warning" label="No crew" />
  ) : (
    crew.length > 0 && (
      <Avatars members={crew} {...(compact && { size: 24, most: 3 })} />
    )
  );

  return (
    <Card
      compact={compact}
      inline={inline}
      tone={job.lost ? 'danger' : job.stage}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
      actions={actions ?? (people || (compact && value) || source)}
      badge={badge ?? <StageBadge stage={job.stage} lost={job.lost} />}
    >
      {inline ? (
        <>
          <Stack fill gap="xs">
            {title}
            {name}
            {value}
          </Stack>
          <Stack fill gap="xs">
            {facts}
          </Stack>
          <Stack fill gap="xs">
            {children}
            {flags}
          </Stack>
        </>
      ) : (
        <>
          {title}
          {compact ? (
            name
          ) : (
            <Row spread align="baseline">
              {name}
              {value}
            </Row>
          )}
          {facts}
          {compact && people && value}
          {children}
          {flags}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0 },
  icon: { paddingTop: 1 },
});
