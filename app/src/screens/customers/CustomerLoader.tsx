import type { ReactElement } from 'react';
import { NotHere } from '../../components/states/NotHere';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useProjection } from '../../hooks/useProjection';
import {
  customerRecord,
  type CustomerRecord,
} from '../../projections/customers/customers';

interface CustomerLoaderProps {
  customerId: string;
  children: (customer: CustomerRecord) => ReactElement;
}

/** The loading and deleted states of a screen about one customer. */
export function CustomerLoader({
  customerId,
  children,
}: CustomerLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const customer = useProjection(customerRecord, customerId);
  const hasHistory = useHasHistory();
  if (customer) return children(customer);
  return (
    <NotHere
      noun="customer"
      found={customer}
      icon="person-outline"
      message={
        hasHistory
          ? 'They may have been deleted.'
          : 'Older customers are still arriving on this device.'
      }
      action={{
        label: 'See all customers',
        onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }),
      }}
    />
  );
}
