import { vehicleSchema, type Vehicle } from '@vanbook/core/records/team';
import {
  litresOf,
  VOLUME_UNIT_LABELS,
  volumeIn,
} from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import {
  DecimalField,
  FormSheet,
  TextField,
  useAppForm,
} from '../../components/forms';
import { typedVolume } from '../../components/site/typedVolume';
import { askToConfirm, Button, counted } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { openBookings } from '../../projections/crew/vehicles';
import { edit, newId, read } from '../../usecases/edit';

const MOST_LITRES = 1_000_000;

async function askToRetire({ id, name }: Vehicle): Promise<boolean> {
  const booked = await read(openBookings, id);
  return askToConfirm({
    title: `Retire ${name}?`,
    message: booked
      ? `It is still booked on ${counted(booked, 'job')}, where it stays until you change the truck. It takes no new bookings.`
      : 'It stays on past jobs, and takes no new bookings.',
    confirmLabel: 'Retire vehicle',
    danger: true,
  });
}

/** Adds a vehicle, unless it is given one to change. */
export function VehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle?: Vehicle;
  onClose: () => void;
}): ReactElement {
  const { volumeUnit } = useBusiness();
  const form = useAppForm({
    schema: vehicleSchema.pick({ name: true }).extend({
      capacityM3: typedVolume(volumeUnit, MOST_LITRES)
        .transform(litres => String(litres / 1000))
        .nullable(),
    }),
    defaults: {
      name: vehicle?.name ?? '',
      capacityM3: vehicle?.capacityM3
        ? volumeIn(litresOf(vehicle.capacityM3, 'm3'), volumeUnit)
        : null,
    },
    async onSubmit(typed, changed) {
      await (vehicle
        ? edit('vehicle.update', { ...changed, id: vehicle.id })
        : edit('vehicle.create', { ...typed, id: newId() }));
      onClose();
    },
  });

  const toggleRetired = (saved: Vehicle): Promise<void> =>
    form.submitWith(async (_, changed) => {
      if (saved.active && !(await askToRetire(saved))) return;
      await edit('vehicle.update', {
        ...changed,
        id: saved.id,
        active: !saved.active,
      });
      onClose();
    });

  return (
    <FormSheet
      form={form}
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      submitLabel="Save vehicle"
      secondary={
        vehicle && (
          <Button
            large
            variant="secondary"
            danger={vehicle.active}
            label={vehicle.active ? 'Retire' : 'Bring back'}
            onPress={() => toggleRetired(vehicle)}
          />
        )
      }
      onClose={onClose}
    >
      <TextField
        autoFocus={!vehicle}
        form={form}
        name="name"
        label="Name"
        hint="What the crew call it, or its number plate."
      />
      <DecimalField
        optional
        form={form}
        name="capacityM3"
        label="Capacity"
        unit={VOLUME_UNIT_LABELS[volumeUnit]}
        hint="You are warned when a survey comes to more."
      />
    </FormSheet>
  );
}
