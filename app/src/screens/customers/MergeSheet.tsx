import { combineDetails } from '@vanbook/core/rules/customerDetails';
import { formatPhone } from '@vanbook/core/rules/contacts';
import { useState, type ReactElement } from 'react';
import {
  Button,
  counted,
  FactRow,
  Section,
  Sheet,
  toast,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import type { CustomerRecord } from '../../projections/customers/customers';
import { edit } from '../../usecases/edit';

interface MergeSheetProps {
  pair: [CustomerRecord, CustomerRecord];
  onClose: () => void;
}

/** Shows the one record that the two would become. */
export function MergeSheet({ pair, onClose }: MergeSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { country } = useBusiness();
  // Reminders and invoices go to the details that are kept, so it starts from the record that is more in use.
  const [swapped, setSwapped] = useState(() =>
    pair[0].jobs.length === pair[1].jobs.length
      ? pair[1].createdAt < pair[0].createdAt
      : pair[1].jobs.length > pair[0].jobs.length,
  );
  const [kept, merged] = swapped ? [pair[1], pair[0]] : pair;
  const { phone, email, tags, notes } = combineDetails(kept, merged, country);
  const together = (part: 'jobs' | 'invoices' | 'addresses'): number =>
    kept[part].length + merged[part].length;

  async function merge(): Promise<void> {
    const { customerId } = await edit('customer.merge', {
      id: merged.id,
      intoId: kept.id,
    });
    toast(`Merged into ${kept.name}`);
    navigation.popTo('Customer', { customerId });
  }

  return (
    <Sheet
      title="Merge these two?"
      subtitle="Nothing is lost, but it cannot be undone."
      onClose={onClose}
      footer={
        <Button
          large
          icon="git-merge-outline"
          label="Merge customers"
          onPress={merge}
        />
      }
    >
      <Section
        title="Afterwards"
        action={{
          label: 'Use the other’s details',
          onPress: () => setSwapped(!swapped),
        }}
      >
        <FactRow icon="person-outline" label="Name" value={kept.name} />
        <FactRow
          icon="call-outline"
          label="Phone"
          value={formatPhone(phone, country)}
        />
        <FactRow icon="mail-outline" label="Email" value={email} />
        {tags.length > 0 && (
          <FactRow
            icon="pricetag-outline"
            label="Tags"
            value={tags.join(', ')}
          />
        )}
        {!!notes && (
          <FactRow icon="document-text-outline" label="Notes" value={notes} />
        )}
        <FactRow
          icon="albums-outline"
          label="From both"
          value={`${counted(together('jobs'), 'job')}, ${counted(together('invoices'), 'invoice')}, ${counted(together('addresses'), 'address', 'addresses')} and all messages`}
        />
      </Section>
    </Sheet>
  );
}
