import { useState, type ReactElement } from 'react';
import { AssignCrewSheet } from '../../components/crew/AssignCrewSheet';
import { WholeHistory } from '../../components/states/WholeHistory';
import {
  Columns,
  counted,
  EmptyState,
  Icon,
  MenuRow,
  OutOfSight,
  Page,
  Section,
  Skeleton,
} from '../../components/ui';
import type { JobConcern } from '../../projections/jobs/attention';
import { JobConcerns, OverdueInvoices } from './ConcernSections';
import { useAttention, type Warning } from './useAttention';

function Warnings({
  title,
  warnings,
}: {
  title: string;
  warnings: readonly Warning[];
}): ReactElement {
  return (
    <Section ruled title={title}>
      {warnings.map(({ icon, urgent, ...row }) => (
        <MenuRow
          key={icon}
          leading={
            <Icon name={icon} size={22} tone={urgent ? 'danger' : 'warning'} />
          }
          {...row}
        />
      ))}
    </Section>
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
  const urgent = warnings.filter(warning => warning.urgent);
  const setUp = warnings.filter(warning => !warning.urgent);
  const sections = [
    urgent.length > 0 && (
      <Warnings key="urgent" title="Went wrong" warnings={urgent} />
    ),
    ...Object.entries(jobs).map(
      ([concern, ids]) =>
        ids.length > 0 && (
          <JobConcerns
            key={concern}
            concern={concern as JobConcern}
            ids={ids}
            onAssign={setAssigning}
          />
        ),
    ),
    overdueInvoices > 0 && (
      <OverdueInvoices key="overdue" count={overdueInvoices} />
    ),
    setUp.length > 0 && (
      <Warnings key="setUp" title="Finish setting up" warnings={setUp} />
    ),
  ].filter(Boolean);
  const half = Math.ceil(sections.length / 2);
  return (
    <Page
      width="detail"
      subtitle={count ? `${counted(count, 'thing')} to see to` : undefined}
    >
      {!count && (
        <EmptyState
          icon="checkmark-done-outline"
          title="All caught up"
          message="Waiting enquiries, jobs without crew, overdue invoices and the like will show here."
        />
      )}
      <Columns
        even
        side={<OutOfSight when={half > 1}>{sections.slice(half)}</OutOfSight>}
      >
        {sections.slice(0, half)}
      </Columns>
      {!!assigning && (
        <AssignCrewSheet
          jobId={assigning}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </Page>
  );
}
