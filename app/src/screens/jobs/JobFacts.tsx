import { formatAccess } from '@vanbook/core/documents/inventory';
import type { Address } from '@vanbook/core/records/customers';
import type { Access } from '@vanbook/core/records/site';
import { formatJobDates } from '@vanbook/core/rules/calendar';
import { formatAddress } from '@vanbook/core/rules/contacts';
import type { ReactElement } from 'react';
import { PhoneRow } from '../../components/customers/PhoneRow';
import { tradeWords } from '../../components/jobs/tradeWords';
import {
  Button,
  IconButton,
  InfoRow,
  Section,
  Text,
  type IconName,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobDetail } from '../../projections/jobDetail';
import { email, openInMaps } from '../../services/outsideApps';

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
      <InfoRow
        icon="mail-outline"
        label="Email"
        value={customer.email}
        trailing={
          !!customer.email && (
            <IconButton
              filled
              colour="action"
              icon="mail"
              label="Write an email"
              onPress={() => email(customer.email)}
            />
          )
        }
      />
    </Section>
  );
}

function Place({
  icon,
  label,
  address,
  access,
}: {
  icon: IconName;
  label: string;
  address?: Address;
  access?: Access | null;
}): ReactElement {
  const written = formatAddress(address);
  return (
    <InfoRow
      icon={icon}
      label={label}
      value={written}
      trailing={
        address && (
          <IconButton
            filled
            colour="action"
            icon="navigate"
            label={`Open in maps: ${written}`}
            onPress={() => openInMaps(written)}
          />
        )
      }
    >
      {access && (
        <Text variant="small" colour="secondary">
          {formatAccess(access)}
        </Text>
      )}
    </InfoRow>
  );
}

export function JobPlaces({
  detail: { job, from, to, survey },
  editable,
}: FactsProps): ReactElement {
  const navigation = useAppNavigation();
  const business = useBusiness();
  const words = tradeWords(business);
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
      <InfoRow
        icon="calendar-outline"
        label="Date"
        value={formatJobDates(job, business.timezone)}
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
      <Place
        icon="location-outline"
        label={words.from}
        address={from}
        access={survey?.fromAccess}
      />
      {(words.moves || to) && (
        <Place
          icon="flag-outline"
          label={words.to}
          address={to}
          access={survey?.toAccess}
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
