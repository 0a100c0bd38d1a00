import type { Vehicle } from '@vanbook/core/records/team';
import type { Reader } from '../../repositories/Reader';
import { OPEN_JOB } from '../conditions';

export const allVehicles = ({
  rows,
}: Pick<Reader, 'rows'>): Promise<Vehicle[]> =>
  rows('vehicles', 'TRUE ORDER BY name');

export const bookedVehicles = (
  { rows }: Reader,
  jobId: string,
): Promise<Vehicle[]> =>
  rows(
    'vehicles',
    'id IN (SELECT vehicleId FROM vehicleAssignments WHERE jobId = ?) ORDER BY name',
    [jobId],
  );

/** How many jobs that are still to be done have the vehicle booked. */
export async function openBookings(
  { sql }: Reader,
  vehicleId: string,
): Promise<number> {
  const [found] = await sql<{ count: number }>(
    `SELECT COUNT(*) AS count FROM jobs CROSS JOIN vehicleAssignments ON jobs.id = jobId
     WHERE vehicleId = ? AND ${OPEN_JOB}`,
    [vehicleId],
  );
  return found?.count ?? 0;
}
