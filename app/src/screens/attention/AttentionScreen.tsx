import { useState, type ReactElement, type ReactNode } from 'react';
import { AssignCrewSheet } from '../../components/crew/AssignCrewSheet';
import {
  counted,
  EmptyState,
  Icon,
  MenuRow,
  Page,
  Section,
  Skeleton,
} from '../../components/ui';
import type { JobConcern } from '../../projections/attention';
import { WholeHistory } from '../reports/WholeHistory';
import { JobConcerns, OverdueInvoices } from './ConcernSections';
import { useAttention, type Warning } from './useAttention';

function Warnings({
  title,
  warnings,
}: {
  title: string;
  warnings: readonly Warning[];
}): ReactNode {
  return (
    warnings.length > 0 && (
      <Section ruled title={title}>
        {warnings.map(({ icon, urgent, ...row }) => (
          <MenuRow
            key={icon}
            leading={
              <Icon
                name={icon}
                size={22}
                tone={urgent ? 'danger' : 'warning'}
              />
            }
            {...row}
          />
        ))}
      </Section>
    )
  );
}

export function AttentionScreen(): ReactElement {
  const attention = useAttention();
  // The sheet is held here because its row leaves the list as soon as one person is assigned.
  const [assigning, setAssigning] = useState<string>();
  if (!attention)
    return (
      <Page>
        <WholeHistory>
          <Skeleton />
        </WholeHistory>
      </Page>
    );
  const { count, warnings, jobs, overdueInvoices } = attention;
  return (
    <Page subtitle={count ? `${counted(count, 'thing')} to see to` : undefined}>
      {!count && (
        <EmptyState
          icon="checkmark-done-outline"
          title="All caught up"
          message="Waiting enquiries, jobs without crew, overdue invoices and the like will show here."
        />
      )}
      <Warnings
        title="Went wrong"
        warnings={warnings.filter(({ urgent }) => urgent)}
      />
      {Object.entries(jobs).map(
        ([concern, ids]) =>
          ids.length > 0 && (
            <JobConcerns
              key={concern}
              concern={concern as JobConcern}
              ids={ids}
              onAssign={setAssigning}
            />
          ),
      )}
      {overdueInvoices > 0 && <OverdueInvoices count={overdueInvoices} />}
      <Warnings
        title="Finish setting up"
        warnings={warnings.filter(({ urgent }) => !urgent)}
      />
      {!!assigning && (
        <AssignCrewSheet
          jobId={assigning}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </Page>
  );
}
