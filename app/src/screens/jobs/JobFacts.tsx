import { formatAccess } from '@vanbook/core/documents/inventory';
import type { ReactElement } from 'react';
import { AddressRow } from '../../components/customers/AddressRow';
import { EmailRow } from '../../components/customers/EmailRow';
import { PhoneRow } from '../../components/customers/PhoneRow';
import { tradeWords } from '../../components/jobs/tradeWords';
import {
  Button,
  IconButton,
  FactRow,
  Section,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { stacked, useJobDates } from '../../hooks/useDates';
import type { JobDetail } from '../../projections/jobs/jobDetail';

interface FactsProps {
  detail: JobDetail;
  editable?: boolean;
}

export function JobCustomer({
  detail: { customer },
  editable,
}: FactsProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (!customer) return null;
  const open = (): void =>
    navigation.navigate('Customer', { customerId: customer.id });
  return (
    <Section
      title="Customer"
      action={editable && { label: 'Open customer', onPress: open }}
    >
      <PhoneRow phone={customer.phone} />
      <EmailRow email={customer.email} />
    </Section>
  );
}

export function JobPlaces({
  detail: { job, from, to, survey },
  editable,
}: FactsProps): ReactElement {
  const navigation = useAppNavigation();
  const words = tradeWords(useBusiness());
  const datesOf = useJobDates();
  const jobId = job.id;
  const toDates = (): void => navigation.navigate('JobDates', { jobId });
  return (
    <Section
      title="When and where"
      action={
        editable && {
          label: 'Edit job',
          onPress: () => navigation.navigate('JobEdit', { jobId }),
        }
      }
    >
      <FactRow
        icon="calendar-outline"
        label="Date"
        value={job.start && stacked(datesOf(job))}
        placeholder="No date yet"
        trailing={
          editable &&
          (job.start ? (
            <IconButton
              filled
              colour="action"
              icon="pencil"
              label="Change date"
              onPress={toDates}
            />
          ) : (
            <Button variant="secondary" label="Set date" onPress={toDates} />
          ))
        }
      />
      <AddressRow
        label={words.from}
        address={from}
        detail={survey?.fromAccess && formatAccess(survey.fromAccess)}
      />
      {(words.moves || to) && (
        <AddressRow
          icon="flag-outline"
          label={words.to}
          address={to}
          detail={survey?.toAccess && formatAccess(survey.toAccess)}
        />
      )}
    </Section>
  );
}

export function JobInstructions({
  detail: { job },
  editable,
}: FactsProps): ReactElement {
  const navigation = useAppNavigation();
  const change = (): void => navigation.navigate('JobEdit', { jobId: job.id });
  return (
    <Section
      title="Instructions"
      action={
        editable && {
          label: job.instructions ? 'Change' : 'Add instructions',
          onPress: change,
        }
      }
    >
      <Text
        selectable
        colour={job.instructions ? 'text' : 'muted'}
        weight={editable ? undefined : 'medium'}
      >
        {job.instructions || 'No special instructions.'}
      </Text>
    </Section>
  );
}
