import { useCallback, useState, type ReactElement } from 'react';
import { CustomerCard } from '../../components/customers/CustomerCard';
import { OptionSheet } from '../../components/forms';
import { NoMatch } from '../../components/states/NoMatch';
import {
  Button,
  Chip,
  ChipRow,
  counted,
  EmptyState,
  Filters,
  ListPage,
  OverflowMenu,
  Page,
  PagedList,
  SearchField,
  Sheet,
  Text,
} from '../../components/ui';
import { useMe } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useHasHistory } from '../../hooks/useHasHistory';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  customerCounts,
  customerList,
  type CustomerSummary,
} from '../../projections/customers/customers';
import {
  customerTags,
  searchCustomers,
  type CustomerQuery,
} from '../../projections/customers/customerSearch';
import { syncNow } from '../../usecases/device/unsent';
import { read } from '../../usecases/edit';

const PAGE_SIZE = 30;

interface TagSheetProps {
  tag: string | undefined;
  onChoose: (tag: string | undefined) => void;
  onClose: () => void;
}

function TagSheet({ tag, ...sheet }: TagSheetProps): ReactElement | null {
  const tags = useProjection(customerTags);
  if (!tags) return null;
  return tags.length || tag ? (
    <OptionSheet
      title="Tag"
      value={tag}
      options={[
        { value: undefined, label: 'All customers' },
        ...tags.map(value => ({ value, label: value })),
      ]}
      {...sheet}
    />
  ) : (
    <Sheet title="No tags yet" onClose={sheet.onClose}>
      <Text colour="secondary">
        Edit a customer to give them a tag, such as “repeat” or “commercial”.
      </Text>
    </Sheet>
  );
}

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const [query, setQuery] = useState<CustomerQuery>({ text: '' });
  const [choosingTag, setChoosingTag] = useState(false);
  const customers = usePagedProjection(customerList, PAGE_SIZE, query);
  const counts = useProjection(customerCounts);
  const owner = useMe().role === 'owner';
  const desk = useDesk();
  const hasHistory = useHasHistory();

  const ask = (change: Partial<CustomerQuery>): void =>
    setQuery({ ...query, ...change });
  const open = useCallback(
    (customerId: string) => navigation.navigate('Customer', { customerId }),
    [navigation],
  );
  const renderCustomer = useCallback(
    (customer: CustomerSummary) => (
      <CustomerCard customer={customer} onPress={() => open(customer.id)} />
    ),
    [open],
  );
  const add = {
    label: 'Add customer',
    onPress: () => navigation.navigate('CustomerEdit'),
  };
  const bringIn = {
    label: 'Import customers',
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('ImportCustomers'),
  } as const;
  const toggle = (
    label: string,
    filter: 'hasOpenJob' | 'hasUnpaidInvoice' | 'archived',
  ): ReactElement => (
    <Chip
      label={label}
      selected={!!query[filter]}
      onPress={() => ask({ [filter]: !query[filter] })}
    />
  );

  async function openOnlyMatch(): Promise<void> {
    const [only, another] = await read(searchCustomers, query, 2);
    if (only && !another) open(only.id);
  }

  if (hasHistory && counts?.total === 0) {
    return (
      <Page width="detail">
        <EmptyState
          icon="people-outline"
          title="Add your first customer"
          message="Or bring your whole list from a spreadsheet, Jobber, Xero or Google Contacts."
          action={{ ...add, icon: 'add' }}
        >
          <Button variant="quiet" {...bringIn} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <ListPage
      subtitle={
        hasHistory && counts
          ? counted(counts.total - counts.archived, 'customer')
          : undefined
      }
      add={add}
      actions={
        <OverflowMenu
          items={[
            bringIn,
            owner && {
              label: 'Export customers',
              icon: 'share-outline',
              onPress: () =>
                navigation.navigate('Export', { dataSet: 'customers' }),
            },
          ]}
        />
      }
      toolbar={
        <Filters
          search={
            <SearchField
              label="Search customers"
              placeholder="Name, phone, email or suburb"
              autoFocus={desk}
              value={query.text}
              onChange={text => ask({ text })}
              onSubmit={openOnlyMatch}
            />
          }
        >
          <ChipRow>
            {toggle('Has open job', 'hasOpenJob')}
            {toggle('Has unpaid invoice', 'hasUnpaidInvoice')}
            <Chip
              label={query.tag ? `Tag: ${query.tag}` : 'Tag'}
              trailingIcon="chevron-down"
              selected={!!query.tag}
              onPress={() => setChoosingTag(true)}
            />
            {(!!counts?.archived || query.archived) &&
              toggle('Archived', 'archived')}
          </ChipRow>
        </Filters>
      }
    >
      <PagedList
        {...customers}
        keyOf={({ id }) => id}
        gap={8}
        renderItem={renderCustomer}
        onRefresh={syncNow}
        empty={
          <NoMatch
            tone="neutral"
            title="No customers match"
            message="Try fewer letters, or take off a filter."
            action={{
              label: 'Show everyone',
              onPress: () =>
                setQuery({
                  text: '',
                  archived: counts?.total === counts?.archived,
                }),
            }}
          />
        }
      />
      {choosingTag && (
        <TagSheet
          tag={query.tag}
          onChoose={tag => ask({ tag })}
          onClose={() => setChoosingTag(false)}
        />
      )}
    </ListPage>
  );
}
