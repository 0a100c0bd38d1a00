import { sum } from '@vanbook/core/rules/money';
import { formatInstant } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { AddressRow } from '../../components/customers/AddressRow';
import { EmailRow } from '../../components/customers/EmailRow';
import { PhoneRow } from '../../components/customers/PhoneRow';
import { MessageLog } from '../../components/messages/MessageLog';
import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Callout,
  Card,
  DetailPage,
  OverflowMenu,
  Row,
  Section,
  Stack,
  Text,
  toast,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useMoney } from '../../hooks/useMoney';
import type { ScreenProps } from '../../navigation/routes';
import type { CustomerRecord } from '../../projections/customers/customers';
import { edit, newId } from '../../usecases/edit';
import { CustomerLoader } from './CustomerLoader';
import { CustomerDebts, CustomerJobs } from './CustomerWork';
import { removalOf } from './removalOf';

interface Props {
  customer: CustomerRecord;
}

function Heading({ customer }: Props): ReactElement {
  const { timezone } = useBusiness();
  const money = useMoney();
  const hasHistory = useHasHistory();
  const paid = sum(customer.invoices.map(invoice => invoice.paidCents));
  return (
    <Card>
      <Row gap="md">
        <Avatar name={customer.name} size={56} />
        <Stack fill gap="xs">
          <Text selectable variant="heading">
            {customer.name}
          </Text>
          <Text variant="small" colour="muted">
            Since {formatInstant(customer.createdAt, timezone, 'MMM YYYY')}
            {hasHistory && paid > 0 && ` · ${money(paid)} paid`}
          </Text>
          {customer.tags.length > 0 && (
            <Row wrap gap="xs">
              {customer.tags.map(tag => (
                <Badge key={tag} label={tag} icon="pricetag-outline" />
              ))}
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function Details({ customer }: Props): ReactElement {
  const { phone, email, addresses, notes } = customer;
  return (
    <>
      <Section title="Contact">
        <PhoneRow phone={phone} />
        <EmailRow email={email} />
        {addresses.length === 0 && <AddressRow label="Address" />}
        {addresses.map(address => (
          <AddressRow
            key={address.id}
            label={address.label || 'Address'}
            address={address}
          />
        ))}
      </Section>
      {!!notes && (
        <Section title="Notes">
          <Text selectable>{notes}</Text>
        </Section>
      )}
    </>
  );
}

function CustomerDetail({ customer }: Props): ReactElement {
  const navigation = useAppNavigation();
  const desk = useDesk();
  const hasHistory = useHasHistory();
  const { id: customerId, jobs } = customer;
  const lastJob =
    jobs.find(job => !job.lost && job.stage !== 'enquiry') ?? jobs[0];

  async function bookAgain(jobId: string): Promise<void> {
    const id = newId();
    const { quoteId } = await edit('job.bookAgain', { id, jobId });
    toast(
      quoteId
        ? 'New enquiry, with a draft of the last quote'
        : 'New enquiry, copied from the last job',
    );
    navigation.push('Job', { jobId: id });
  }

  const details = <Details customer={customer} />;
  return (
    <DetailPage
      actions={
        <>
          <Button
            variant="quiet"
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('CustomerEdit', { customerId })}
          />
          <OverflowMenu
            items={[
              {
                label: 'Merge with a duplicate',
                icon: 'git-merge-outline',
                onPress: () =>
                  navigation.navigate('MergeCustomers', { customerId }),
              },
              // Until all their jobs have arrived, the question could not say what would go.
              hasHistory &&
                removalOf(customer, () =>
                  navigation.popTo('Tabs', { screen: 'Customers' }),
                ),
            ]}
          />
        </>
      }
      header={
        <>
          {customer.archived && (
            <Callout
              tone="neutral"
              icon="archive-outline"
              title="Archived"
              message="They are left off the customer list, but a search still finds them."
              actions={[
                {
                  label: 'Unarchive',
                  onPress: () =>
                    edit('customer.update', {
                      id: customerId,
                      archived: false,
                    }),
                },
              ]}
            />
          )}
          <Heading customer={customer} />
        </>
      }
      side={desk && details}
      footer={
        <ButtonRow>
          {lastJob && (
            <Button
              large
              variant="secondary"
              icon="repeat"
              label="Book again"
              onPress={() => bookAgain(lastJob.id)}
            />
          )}
          <Button
            large
            icon="add"
            label="New job"
            onPress={() => navigation.navigate('NewEnquiry', { customerId })}
          />
        </ButtonRow>
      }
    >
      <CustomerDebts customer={customer} />
      {!desk && details}
      <CustomerJobs customer={customer} />
      <MessageLog customerId={customerId} />
    </DetailPage>
  );
}

export function CustomerScreen({
  route,
}: ScreenProps<'Customer'>): ReactElement {
  return (
    <CustomerLoader customerId={route.params.customerId}>
      {customer => <CustomerDetail customer={customer} />}
    </CustomerLoader>
  );
}
