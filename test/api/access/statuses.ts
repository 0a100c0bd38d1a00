/** The columns of the access table. */
export const CALLERS = [
  'owner',
  'office',
  'assigned crew',
  'other crew',
  'deactivated',
  'another business',
  'nobody',
] as const;

export const OWNER = [200, 403, 403, 403, 401, 404, 401];
export const OFFICE = [200, 200, 403, 403, 401, 404, 401];
export const ON_THE_JOB = [200, 200, 200, 404, 401, 404, 401];

export const members = (status = 200) => [
  status,
  status,
  status,
  status,
  401,
  status,
  401,
];

export const anyone = (status = 200) => CALLERS.map(() => status);

/** It names no record of ours, so another business's owner does it to their own business. */
export const ownBusiness = (statuses: number[]) =>
  statuses.with(CALLERS.indexOf('another business'), 200);
