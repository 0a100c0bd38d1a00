import type { z } from 'zod';
import * as billing from './billing.ts';
import { businessSchema, logoSchema } from './business.ts';
import * as customers from './customers.ts';
import * as jobs from './jobs.ts';
import { messageSchema, templateSchema } from './messages.ts';
import * as site from './site.ts';
import * as team from './team.ts';

/** Every table that is synced to devices. */
export const SCHEMAS = {
  businesses: businessSchema,
  logos: logoSchema,
  members: team.memberSchema,
  unavailabilities: team.unavailabilitySchema,
  vehicles: team.vehicleSchema,
  templates: templateSchema,
  priceItems: billing.priceItemSchema,
  packages: billing.packageSchema,
  householdItems: site.householdItemSchema,
  customers: customers.customerSchema,
  customerMerges: customers.customerMergeSchema,
  addresses: customers.addressSchema,
  jobs: jobs.jobSchema,
  assignments: jobs.assignmentSchema,
  vehicleAssignments: jobs.vehicleAssignmentSchema,
  notes: jobs.noteSchema,
  photos: jobs.photoSchema,
  breaks: jobs.breakSchema,
  history: jobs.historyEntrySchema,
  surveys: site.surveySchema,
  surveyItems: site.surveyItemSchema,
  signOffs: site.signOffSchema,
  quotes: billing.quoteSchema,
  invoices: billing.invoiceSchema,
  lineItems: billing.lineItemSchema,
  payments: billing.paymentSchema,
  retiredNumbers: billing.retiredNumberSchema,
  messages: messageSchema,
} as const;

export type Table = keyof typeof SCHEMAS;
type Rows = { [T in Table]: z.infer<(typeof SCHEMAS)[T]> };
export type Row<T extends Table = Table> = Rows[T];

export const TABLES = Object.keys(SCHEMAS) as Table[];

export const byTable = <V>(make: (table: Table) => V): Record<Table, V> =>
  Object.fromEntries(TABLES.map(table => [table, make(table)])) as Record<
    Table,
    V
  >;

/** The fields besides `id` by which operations find rows. Each is indexed wherever it is used. */
export const LOOKUPS = {
  unavailabilities: ['memberId'],
  customers: ['businessId', 'email', 'phoneKey'],
  addresses: ['customerId'],
  jobs: ['customerId'],
  assignments: ['jobId', 'memberId'],
  vehicleAssignments: ['jobId'],
  notes: ['jobId'],
  photos: ['jobId'],
  breaks: ['jobId'],
  history: ['jobId'],
  surveys: ['jobId'],
  surveyItems: ['jobId'],
  signOffs: ['jobId'],
  quotes: ['jobId', 'status'],
  invoices: ['jobId', 'status'],
  lineItems: ['parentId'],
  payments: ['invoiceId'],
  messages: ['jobId', 'customerId', 'memberId', 'status'],
} as const satisfies { [T in Table]?: readonly (keyof Row<T>)[] };

export type Lookup<T extends Table> =
  'id' | (T extends keyof typeof LOOKUPS ? (typeof LOOKUPS)[T][number] : never);

/** Tables that stay small however long a business runs, and so may be read whole. */
export const SETUP_TABLES = [
  'businesses',
  'logos',
  'members',
  'vehicles',
  'templates',
  'priceItems',
  'packages',
  'householdItems',
] as const satisfies readonly Table[];
export type SetupTable = (typeof SETUP_TABLES)[number];

/** What is recorded on a job apart from money and messages. It reaches the job's crew, and goes when the job does. */
export const JOB_PART_TABLES = [
  'assignments',
  'vehicleAssignments',
  'notes',
  'photos',
  'breaks',
  'history',
  'surveys',
  'surveyItems',
  'signOffs',
] as const satisfies readonly Table[];
