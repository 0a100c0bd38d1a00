// What the screens of a quote and an invoice share.
import type { Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { JobHeading } from '../jobs/JobHeading';
import {
  Badge,
  Button,
  Card,
  IconButton,
  MenuRow,
  Stack,
  StageBadge,
  Text,
} from '../ui';
import type { Standing } from './standing';

interface PaperHeaderProps {
  job: Job;
  customer: Customer | undefined;
  standing: Standing;
  label: string;
  cents: number;
  detail: string;
}

export function PaperHeader({
  job,
  customer,
  standing,
  label,
  cents,
  detail,
}: PaperHeaderProps): ReactElement {
  const money = useMoney();
  return (
    <Card tone={standing.tone}>
      <JobHeading
        title={job.title}
        customerName={customer?.name}
        badge={<Badge {...standing} />}
      />
      <Stack role="group" aria-label={label} gap="none" style={styles.figure}>
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        <Text figures variant="display" maxFontSizeMultiplier={1.2}>
          {money(cents)}
        </Text>
        <Text variant="small" colour="secondary">
          {detail}
        </Text>
      </Stack>
    </Card>
  );
}

export function PreviewButton({
  onPress,
}: {
  onPress: () => unknown;
}): ReactElement {
  const action = {
    icon: 'eye-outline',
    label: 'Preview PDF',
    onPress,
  } as const;
  return useDesk() ? (
    <Button variant="secondary" {...action} />
  ) : (
    <IconButton {...action} />
  );
}

export function JobLink({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="briefcase-outline"
      label="Open job"
      trailing={<StageBadge stage={job.stage} lost={job.lost} />}
      onPress={() =>
        navigation.navigate('Job', { jobId: job.id }, { pop: true })
      }
    />
  );
}

const styles = StyleSheet.create({ figure: { marginTop: space.sm } });
