import type { Vehicle } from '@vanbook/core/records/team';
import { capacityLitres, formatVolume } from '@vanbook/core/rules/volumes';
import { useState, type ReactElement } from 'react';
import {
  EmptyState,
  MenuRow,
  Page,
  Section,
  Skeleton,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import { allVehicles } from '../../projections/crew/vehicles';
import { VehicleSheet } from './VehicleSheet';

interface FleetProps {
  title: string;
  vehicles?: Vehicle[];
  onOpen: (vehicle: Vehicle) => void;
}

function Fleet({ title, vehicles, onOpen }: FleetProps): ReactElement | null {
  const { volumeUnit } = useBusiness();
  if (!vehicles?.length) return null;
  return (
    <Section ruled title={title}>
      {vehicles.map(vehicle => {
        const litres = capacityLitres([vehicle]);
        return (
          <MenuRow
            key={vehicle.id}
            icon="van"
            label={vehicle.name}
            detail={
              litres === undefined
                ? 'Capacity not set'
                : `Holds ${formatVolume(litres, volumeUnit)}`
            }
            onPress={() => onOpen(vehicle)}
          />
        );
      })}
    </Section>
  );
}

export function VehiclesScreen(): ReactElement {
  const vehicles = useProjection(allVehicles);
  const [open, setOpen] = useState<Vehicle | 'new'>();
  const add = { label: 'Add vehicle', onPress: () => setOpen('new') };
  return (
    <Page width="form" add={!!vehicles?.length && add}>
      {!vehicles && <Skeleton />}
      {vehicles?.length === 0 && (
        <EmptyState
          icon="van"
          title="No vehicles yet"
          message="Add your trucks and vans to book them with the crew, and to see which are free."
          action={add}
        />
      )}
      <Fleet
        title="On the road"
        vehicles={vehicles?.filter(vehicle => vehicle.active)}
        onOpen={setOpen}
      />
      <Fleet
        title="Retired"
        vehicles={vehicles?.filter(vehicle => !vehicle.active)}
        onOpen={setOpen}
      />
      {open && (
        <VehicleSheet
          vehicle={open === 'new' ? undefined : open}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Page>
  );
}
