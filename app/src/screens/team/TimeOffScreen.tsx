import { formatTimeOff } from '@vanbook/core/rules/dayWords';
import { startOfDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { AssignCrewSheet } from '../../components/crew/AssignCrewSheet';
import {
  askToConfirm,
  Avatar,
  Callout,
  Card,
  EmptyState,
  IconButton,
  ListPage,
  PagedList,
  Row,
  Stack,
  Text,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useJobDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { timeOff, type TimeOff } from '../../projections/crew/team';
import { edit } from '../../usecases/edit';
import { TimeOffSheet } from './TimeOffSheet';

async function remove({ id, member }: TimeOff): Promise<void> {
  const message = `${member?.name} can then be booked for that time.`;
  if (
    await askToConfirm({
      title: 'Remove this time off?',
      message,
      confirmLabel: 'Remove',
      danger: true,
    })
  ) {
    await edit('unavailability.remove', { id });
  }
}

export function TimeOffScreen({ route }: ScreenProps<'TimeOff'>): ReactElement {
  const { timezone } = useBusiness();
  const today = useToday();
  const datesOf = useJobDates();
  const spells = useProjection(timeOff, startOfDay(today, timezone), timezone);
  const [adding, setAdding] = useState(!!route.params?.memberId);
  const [coveringId, setCoveringId] = useState<string>();

  const renderSpell = (spell: TimeOff): ReactElement => (
    <Card>
      <Stack gap="sm">
        <Row gap="md">
          {spell.member && (
            <Avatar name={spell.member.name} colour={spell.member.colour} />
          )}
          <Stack fill gap="none">
            <Text variant="strong">{spell.member?.name}</Text>
            <Text variant="small" colour="secondary">
              {formatTimeOff(spell, timezone, today)}
            </Text>
            {!!spell.reason && (
              <Text variant="small" colour="muted">
                {spell.reason}
              </Text>
            )}
          </Stack>
          <IconButton
            icon="trash-outline"
            label={`Remove time off for ${spell.member?.name}`}
            onPress={() => remove(spell)}
          />
        </Row>
        {spell.toCover.map(({ job, customer }) => (
          <Callout
            key={job.id}
            tone="danger"
            title="Needs cover"
            message={`${customer?.name}\n${datesOf(job)}`}
            actions={[
              { label: 'Find cover', onPress: () => setCoveringId(job.id) },
            ]}
          />
        ))}
      </Stack>
    </Card>
  );

  return (
    <ListPage add={{ label: 'Add time off', onPress: () => setAdding(true) }}>
      <PagedList
        items={spells}
        keyOf={spell => spell.id}
        renderItem={renderSpell}
        empty={
          <EmptyState
            icon="airplane-outline"
            title="Everyone is available"
            message="Record leave or a sick day, and nobody can be booked for it."
          />
        }
      />
      {adding && (
        <TimeOffSheet
          memberId={route.params?.memberId}
          onClose={() => setAdding(false)}
        />
      )}
      {coveringId && (
        <AssignCrewSheet
          jobId={coveringId}
          onClose={() => setCoveringId(undefined)}
        />
      )}
    </ListPage>
  );
}
