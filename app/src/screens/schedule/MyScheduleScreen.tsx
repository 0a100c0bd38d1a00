import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement } from 'react';
import { RunSheetButton } from '../../components/calendar/RunSheetButton';
import { NotificationOffer } from '../../components/notices/NotificationOffer';
import {
  EmptyState,
  ListPage,
  PagedList,
  Stack,
  Text,
} from '../../components/ui';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { schedule } from '../../projections/crew/schedule';
import { syncNow } from '../../usecases/device/unsent';
import { ScheduledJob } from './ScheduledJob';

export function MyScheduleScreen(): ReactElement {
  const today = useToday();
  const entries = useProjection(
    schedule,
    useMe().id,
    today,
    useBusiness().timezone,
  );
  const freeToday = !!entries?.length && entries[0]?.group !== 'Today';
  return (
    <ListPage
      width={entries?.length === 0 ? 'detail' : 'form'}
      actions={
        entries?.[0]?.group === 'Today' && <RunSheetButton day={today} />
      }
      subtitle={`${dayName(today)}${freeToday ? ' · nothing on today' : ''}`}
    >
      <PagedList
        items={entries}
        keyOf={({ group, card }) => `${group} ${card.job.id}`}
        kindOf={({ continued, due }) => `${continued} ${due}`}
        onRefresh={syncNow}
        renderItem={(entry, index) => (
          <Stack gap="sm">
            {entries?.[index - 1]?.group !== entry.group && (
              <Text role="heading" aria-level={2} variant="strong">
                {entry.group}
              </Text>
            )}
            <ScheduledJob {...entry} />
            {index === 0 && <NotificationOffer />}
          </Stack>
        )}
        empty={
          <EmptyState
            icon="today-outline"
            title="No jobs yet"
            message="Jobs that you are assigned to are listed here, even with no signal."
          />
        }
      />
    </ListPage>
  );
}
