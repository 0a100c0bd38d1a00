import { z } from 'zod';
import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import * as field from '../records/fields.ts';
import { assignmentSchema, vehicleAssignmentSchema } from '../records/jobs.ts';
import { unavailabilitySchema, vehicleSchema } from '../records/team.ts';
import { book, release } from './steps/bookingSteps.ts';
import { requireOrder } from './steps/jobSteps.ts';

export const assignMember = defineOperation({
  type: 'job.assign',
  args: assignmentSchema.omit({ id: true }),
  roles: OFFICE,
  apply: (context, { jobId, memberId }) =>
    book(context, jobId, { kind: 'member', id: memberId }),
});

export const unassignMember = defineOperation({
  type: 'job.unassign',
  args: assignMember.args,
  roles: OFFICE,
  apply: (context, { jobId, memberId }) =>
    release(context, jobId, { kind: 'member', id: memberId }),
});

export const assignVehicle = defineOperation({
  type: 'job.assignVehicle',
  args: vehicleAssignmentSchema.omit({ id: true }),
  roles: OFFICE,
  apply: (context, { jobId, vehicleId }) =>
    book(context, jobId, { kind: 'vehicle', id: vehicleId }),
});

export const unassignVehicle = defineOperation({
  type: 'job.unassignVehicle',
  args: assignVehicle.args,
  roles: OFFICE,
  apply: (context, { jobId, vehicleId }) =>
    release(context, jobId, { kind: 'vehicle', id: vehicleId }),
});

/** It may overlap an assignment, because people fall ill. The job then needs cover. */
export const addUnavailability = defineOperation({
  type: 'unavailability.add',
  args: unavailabilitySchema.extend({ reason: field.shortText.default('') }),
  roles: OFFICE,
  async apply({ records }, unavailability) {
    await records.require('members', unavailability.memberId);
    requireOrder(unavailability.start, unavailability.end);
    await records.insert('unavailabilities', unavailability);
  },
});

export const removeUnavailability = defineOperation({
  type: 'unavailability.remove',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply({ records }, { id }) {
    records.remove('unavailabilities', [
      await records.require('unavailabilities', id),
    ]);
  },
});

export const createVehicle = defineOperation({
  type: 'vehicle.create',
  args: vehicleSchema.omit({ active: true }).partial({ capacityM3: true }),
  roles: OFFICE,
  async apply({ records }, { id, name, capacityM3 = null }) {
    await records.insert('vehicles', { id, name, capacityM3, active: true });
  },
});

export const updateVehicle = defineOperation({
  type: 'vehicle.update',
  args: vehicleSchema.partial().extend({ id: field.id }),
  roles: OFFICE,
  async apply({ records }, { id, ...changed }) {
    records.update('vehicles', await records.require('vehicles', id), changed);
  },
});
