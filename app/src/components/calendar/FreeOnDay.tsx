import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import {
  AFTERNOON_FROM,
  freeOnDay,
  type Headcount,
} from '../../projections/crew/freeOnDay';
import { tradeWords } from '../jobs/tradeWords';
import { counted, Stack, Text } from '../ui';

interface FreeOnDayProps {
  day: string;
  /** The job that is being dated, whose own crew and vehicles count as free. */
  exceptJobId?: string;
}

/** "2 trucks and 5 people free", so that the office can answer while the caller waits. */
export function FreeOnDay({
  day,
  exceptJobId,
}: FreeOnDayProps): ReactElement | null {
  const business = useBusiness();
  const room = useProjection(
    freeOnDay,
    day,
    business.timezone,
    exceptJobId ?? null,
  );
  if (!room) return null;
  const { jobs, inAll, allDay, morning, afternoon } = room;
  const kinds = (['vehicle', 'member'] as const).filter(kind => inAll[kind]);
  const vehicle = tradeWords(business).moves ? 'truck' : 'vehicle';
  const inWords = (free: Headcount): string =>
    kinds
      .map(kind =>
        kind === 'vehicle'
          ? counted(free.vehicle, vehicle)
          : counted(free.member, 'person', 'people'),
      )
      .join(' and ');
  const halves = Object.entries({ Until: morning, From: afternoon })
    .filter(([, free]) => inWords(free) !== inWords(allDay))
    .map(([side, free]) => `${side} ${AFTERNOON_FROM}: ${inWords(free)}`);

  return (
    <Stack gap="none" aria-live="polite">
      {kinds.length > 0 && (
        <Text
          variant="label"
          tone={kinds.every(kind => allDay[kind]) ? 'success' : 'warning'}
        >
          {inWords(allDay)} free{halves.length > 0 && ' all day'}
        </Text>
      )}
      <Text variant="small" colour="muted">
        {[
          ...halves,
          `${jobs ? counted(jobs, 'other job') : 'No other jobs'} that day`,
        ].join('\n')}
      </Text>
    </Stack>
  );
}
