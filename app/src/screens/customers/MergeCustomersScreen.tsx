import { useState, type ReactElement } from 'react';
import { CustomerCard } from '../../components/customers/CustomerCard';
import {
  EmptyState,
  ListPage,
  PagedList,
  SearchField,
  Text,
} from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  customerList,
  customerRecord,
  possibleDuplicates,
  type CustomerRecord,
} from '../../projections/customers/customers';
import { CustomerLoader } from './CustomerLoader';
import { MergeSheet } from './MergeSheet';

const MOST_FOUND = 50;

function DuplicateChooser({
  customer,
}: {
  customer: CustomerRecord;
}): ReactElement {
  const { id, name, phone, email } = customer;
  const [text, setText] = useState('');
  const [otherId, setOtherId] = useState('');
  const likely = useProjection(possibleDuplicates, { id, name, phone, email });
  const found = useProjection(customerList, { text }, MOST_FOUND);
  const other = useProjection(customerRecord, otherId);
  return (
    <ListPage
      subtitle={`Who is the same as ${name}?`}
      toolbar={
        <SearchField
          label="Search for the duplicate"
          placeholder="Name, phone, email or suburb"
          value={text}
          onChange={setText}
        />
      }
    >
      <PagedList
        items={text ? found?.filter(one => one.id !== id) : likely}
        keyOf={one => one.id}
        gap={8}
        topWhen={text}
        header={
          !text &&
          !!likely?.length && (
            <Text variant="overline" colour="muted">
              Same name, phone or email
            </Text>
          )
        }
        renderItem={one => (
          <CustomerCard customer={one} onPress={() => setOtherId(one.id)} />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={text ? 'Nobody else matches' : 'Search for the duplicate'}
            message={
              text
                ? 'Try fewer letters.'
                : 'Nobody else has the same name, phone or email.'
            }
          />
        }
      />
      {!!otherId && other && other.id !== id && (
        <MergeSheet pair={[customer, other]} onClose={() => setOtherId('')} />
      )}
    </ListPage>
  );
}

export function MergeCustomersScreen({
  route,
}: ScreenProps<'MergeCustomers'>): ReactElement {
  return (
    <CustomerLoader customerId={route.params.customerId}>
      {customer => <DuplicateChooser customer={customer} />}
    </CustomerLoader>
  );
}
