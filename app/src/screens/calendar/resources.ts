import type { IconName, Option } from '../../components/ui';
import type { CalendarEntry, Diary } from '../../projections/crew/calendar';

/** A member, a vehicle or "No crew": what the calendar can be narrowed to, or give a row. */
export interface Resource extends Option<string> {
  icon: IconName;
  holds: (entry: CalendarEntry) => boolean;
}

export const resourcesOf = ({ members, vehicles }: Diary): Resource[] => [
  {
    value: 'unassigned',
    label: 'No crew',
    icon: 'warning-outline',
    holds: entry => !!entry.unassigned,
  },
  ...members.map(({ id, name, colour }): Resource => ({
    value: id,
    label: name,
    icon: 'person-circle',
    colour,
    holds: entry => entry.crew.some(member => member.id === id),
  })),
  ...vehicles.map(({ id, name }): Resource => ({
    value: id,
    label: name,
    icon: 'van',
    holds: entry => entry.vehicles.some(vehicle => vehicle.id === id),
  })),
];
