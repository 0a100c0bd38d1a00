import { formatInstant } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { InvoiceCard } from '../../components/billing/InvoiceCard';
import { optionsOf } from '../../components/forms';
import { NoMatch } from '../../components/states/NoMatch';
import {
  EmptyState,
  Filters,
  ListPage,
  MenuRow,
  PagedList,
  SearchField,
  Section,
  Segmented,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import { usePagedProjection } from '../../hooks/usePagedProjection';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  findInvoices,
  retiredInvoiceNumbers,
  type InvoiceFilter,
  type InvoiceSummary,
} from '../../projections/billing/invoiceCards';
import { syncNow } from '../../usecases/device/unsent';
import { Outstanding } from './Outstanding';

const PAGE_SIZE = 20;

const FILTERS = optionsOf<InvoiceFilter>({
  unpaid: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
  all: 'All',
});

const WHEN_EMPTY: Record<InvoiceFilter, { title: string; message: string }> = {
  unpaid: {
    title: 'Nothing is owed',
    message:
      'Invoices wait here from when you send them until they are paid. Drafts are under All.',
  },
  overdue: {
    title: 'Nothing is overdue',
    message: 'Invoices come here when their due date passes.',
  },
  paid: {
    title: 'No paid invoices yet',
    message: 'Open an invoice to record a payment.',
  },
  all: {
    title: 'No invoices yet',
    message: 'A quote becomes an invoice when it is accepted.',
  },
};

/** Explains the gaps in the numbers. */
function RetiredNumbers({ text }: { text: string }): ReactElement | null {
  const { timezone } = useBusiness();
  const retired = useProjection(retiredInvoiceNumbers, text, PAGE_SIZE);
  if (!retired?.length) return null;
  return (
    <Section ruled title="Deleted drafts">
      {retired.map(({ id, number, actorName, createdAt }) => (
        <MenuRow
          key={id}
          label={number}
          detail={`Deleted by ${actorName} on ${formatInstant(createdAt, timezone, 'D MMM YYYY')}`}
        />
      ))}
    </Section>
  );
}

const renderInvoice = (summary: InvoiceSummary): ReactElement => (
  <InvoiceCard summary={summary} />
);

export function InvoicesScreen({
  route,
  navigation,
}: ScreenProps<'Invoices'>): ReactElement {
  const filter =
    FILTERS.find(({ value }) => value === route.params?.filter)?.value ??
    'unpaid';
  const [text, setText] = useState('');
  const cards = usePagedProjection(findInvoices, PAGE_SIZE, {
    filter,
    text,
    today: useToday(),
  });
  const show = (chosen: InvoiceFilter): void =>
    navigation.setParams({ filter: chosen });

  return (
    <ListPage
      toolbar={
        <Filters
          search={
            <SearchField
              label="Search invoices"
              placeholder="Customer or invoice number"
              value={text}
              onChange={setText}
            />
          }
        >
          <Segmented
            label="Show"
            options={FILTERS}
            value={filter}
            onChange={show}
          />
        </Filters>
      }
    >
      <PagedList
        {...cards}
        keyOf={({ invoice }) => invoice.id}
        renderItem={renderInvoice}
        onRefresh={syncNow}
        header={!text && filter !== 'paid' && <Outstanding onFilter={show} />}
        footer={
          filter === 'all' &&
          cards.items &&
          !cards.onEndReached && <RetiredNumbers text={text} />
        }
        empty={
          text ? (
            <NoMatch
              message="Try part of a name, or an invoice’s number."
              action={
                filter !== 'all' && {
                  label: 'Search all invoices',
                  onPress: () => show('all'),
                }
              }
            />
          ) : (
            <EmptyState icon="receipt-outline" {...WHEN_EMPTY[filter]} />
          )
        }
      />
    </ListPage>
  );
}
