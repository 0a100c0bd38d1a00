import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useJobDates } from '../../hooks/useDates';
import { useProjection } from '../../hooks/useProjection';
import {
  bookingChoices,
  type BookingChoice,
} from '../../projections/crew/bookingChoices';
import { edit } from '../../usecases/edit';
import { TruckWarning } from '../site/TruckWarning';
import { Button, messageOf, Section, Sheet, Skeleton } from '../ui';
import { BookingRow } from './BookingRow';

function toggleBooking(
  jobId: string,
  { kind, id, assigned }: BookingChoice,
): Promise<void> {
  return kind === 'member'
    ? edit(assigned ? 'job.unassign' : 'job.assign', { jobId, memberId: id })
    : edit(assigned ? 'job.unassignVehicle' : 'job.assignVehicle', {
        jobId,
        vehicleId: id,
      });
}

export function AssignCrewSheet({
  jobId,
  vehiclesFirst,
  onClose,
}: {
  jobId: string;
  vehiclesFirst?: boolean;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { timezone, usesVehicles } = useBusiness();
  const isOwner = useMe().role === 'owner';
  const datesOf = useJobDates();
  const found = useProjection(bookingChoices, jobId, timezone);
  const [refused, setRefused] = useState<{ id: string; message: string }>();

  async function toggle(choice: BookingChoice): Promise<void> {
    setRefused(undefined);
    await toggleBooking(jobId, choice).catch(error =>
      setRefused({ id: choice.id, message: messageOf(error) }),
    );
  }

  function leaveFor(screen: 'InviteMember' | 'Vehicles'): void {
    onClose();
    navigation.navigate(screen);
  }

  const rowsOf = (kind: BookingChoice['kind']): ReactElement[] =>
    (found?.choices ?? [])
      .filter(choice => choice.kind === kind)
      .map(choice => (
        <BookingRow
          key={choice.id}
          choice={choice}
          conflict={refused?.id === choice.id ? refused.message : undefined}
          onToggle={() => toggle(choice)}
        />
      ));
  const vehicles = rowsOf('vehicle');
  const hasVehicle = found?.choices.some(
    ({ kind, assigned }) => kind === 'vehicle' && assigned,
  );
  const fleet = (usesVehicles || hasVehicle) && (
    <Section
      ruled
      title="Vehicles"
      action={
        !vehicles.length && {
          label: 'Add vehicle',
          onPress: () => leaveFor('Vehicles'),
        }
      }
    >
      {vehicles}
    </Section>
  );

  return (
    <Sheet
      tall
      title="Assign crew"
      subtitle={
        found
          ? `${found.customerName ?? found.job.title}\n${found.job.start ? datesOf(found.job) : 'No date yet, so everyone is free'}`
          : undefined
      }
      onClose={onClose}
      footer={
        <>
          <TruckWarning jobId={jobId} />
          <Button large label="Done" onPress={onClose} />
        </>
      }
    >
      {found ? (
        <>
          {vehiclesFirst && fleet}
          <Section
            ruled
            title="People"
            action={
              isOwner && {
                label: 'Invite',
                onPress: () => leaveFor('InviteMember'),
              }
            }
          >
            {rowsOf('member')}
          </Section>
          {!vehiclesFirst && fleet}
        </>
      ) : (
        <Skeleton />
      )}
    </Sheet>
  );
}
