import type { Job } from '../records/jobs.ts';
import type { Table } from '../records/tables.ts';
import type { Unavailability } from '../records/team.ts';

export interface RefusalBody {
  code: string;
  /** In words that a user can act on. */
  message: string;
  /** The argument at fault, as a dotted path. */
  field?: string;
  /** The server's copy after a stale edit, or the job in the way of a booking. */
  job?: Job;
  unavailability?: Unavailability;
  /** Who or what is double-booked. */
  memberId?: string;
  vehicleId?: string;
}

/** A verdict against an edit, with its HTTP status. Trying the same edit again changes nothing. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export const refuse = (
  code: string,
  message: string,
  field?: string,
): Refusal => new Refusal(422, { code, message, field });

export const forbidden = (
  message = 'Your role does not allow this. Ask the owner.',
): Refusal => new Refusal(403, { code: 'forbidden', message });

const NOUNS: Partial<Record<Table, string>> = {
  addresses: 'address',
  customers: 'customer',
  invoices: 'invoice',
  jobs: 'job',
  members: 'team member',
  messages: 'message',
  payments: 'payment',
  photos: 'photo',
  quotes: 'quote',
  vehicles: 'vehicle',
};

/** The same for a row that is not there and one that the caller may not see. */
export const notFound = (table: Table): Refusal =>
  new Refusal(404, {
    code: 'not_found',
    message: `That ${NOUNS[table] ?? 'record'} has been deleted, or is not yours to see.`,
  });
