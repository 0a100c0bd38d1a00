import type { Table } from '@vanbook/core/records/tables';
import { sum } from '@vanbook/core/rules/money';
import { totalOf } from '@vanbook/core/rules/reports';
import type { ReactElement } from 'react';
import { askToConfirm, Callout, counted } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { discardRescued, exportRescued } from '../../usecases/server/backups';

type Counts = Partial<Record<Table, number>>;

const NAMED = [
  'customers',
  'jobs',
  'quotes',
  'invoices',
  'payments',
  'notes',
] as const;

function summaryOf(counts: Counts): string {
  const named = NAMED.map(table => ({
    count: counts[table] ?? 0,
    noun: table.slice(0, -1),
  }));
  const total = totalOf(counts);
  const others = total - sum(named.map(({ count }) => count));
  return [
    ...named,
    { count: others, noun: others < total ? 'other record' : 'record' },
  ]
    .flatMap(({ count, noun }) => (count ? counted(count, noun) : []))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

async function discard(): Promise<void> {
  const sure = await askToConfirm({
    title: 'Discard these records?',
    message:
      'This device may hold the only copy. Export them first, if you have not.',
    confirmLabel: 'Discard records',
    danger: true,
  });
  if (sure) await discardRescued();
}

export function RescuedRecords({ counts }: { counts: Counts }): ReactElement {
  const business = useBusiness();
  return (
    <Callout
      tone="warning"
      title="Some records are missing from the server"
      message={`The server was restored from a backup that lacks ${summaryOf(counts)}, or the latest changes to them. This device has kept a copy. Export it, and enter again what you still need.`}
      actions={[
        {
          label: 'Export CSV',
          icon: 'share-outline',
          onPress: () => exportRescued(business),
        },
        { label: 'Discard', onPress: discard },
      ]}
    />
  );
}
