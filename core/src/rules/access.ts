// The one filter of rows and columns that decides what a member may see.
import { getOrMake, type RecordSource } from '../engine/source.ts';
import type { Quote } from '../records/billing.ts';
import type { Job } from '../records/jobs.ts';
import type { Row, Table } from '../records/tables.ts';
import type { Role } from '../records/team.ts';

export interface Viewer {
  id: string | null;
  role: Role;
}

/** The crew members who may see a row. */
export type Audience = 'everyone' | readonly string[];

type AudienceRule<R> = (
  source: RecordSource,
  rows: readonly R[],
) => Promise<(row: R) => Audience>;

const NOBODY: Audience = [];

async function crewByJob(
  source: RecordSource,
  jobIds: string[],
): Promise<(jobId: string) => string[]> {
  const crews = new Map<string, string[]>();
  for (const row of await source.find('assignments', 'jobId', jobIds)) {
    getOrMake(crews, row.jobId, (): string[] => []).push(row.memberId);
  }
  return jobId => crews.get(jobId) ?? [];
}

const crewMayQuote = async (source: RecordSource): Promise<boolean> =>
  (await source.all('businesses')).some(business => business.crewCanQuote);

const everyone: AudienceRule<unknown> = async () => () => 'everyone';
const nobody: AudienceRule<unknown> = async () => () => NOBODY;

const thoseWhoQuote: AudienceRule<unknown> = async source =>
  (await crewMayQuote(source)) ? () => 'everyone' : () => NOBODY;

const crewOf =
  <R>(jobIdOf: (row: R) => string): AudienceRule<R> =>
  async (source, rows) => {
    const crew = await crewByJob(source, rows.map(jobIdOf));
    return row => crew(jobIdOf(row));
  };

const crewOfItsJob = crewOf((row: { jobId: string }) => row.jobId);

const crewOfCustomer =
  <R>(
    customerIdOf: (row: R) => string,
    needs: (job: Job, row: R) => boolean,
  ): AudienceRule<R> =>
  async (source, rows) => {
    const jobs = await source.find(
      'jobs',
      'customerId',
      rows.map(customerIdOf),
    );
    const crew = await crewByJob(
      source,
      jobs.map(job => job.id),
    );
    const byCustomer = new Map<string, Job[]>();
    for (const job of jobs) {
      getOrMake(byCustomer, job.customerId, (): Job[] => []).push(job);
    }
    return row =>
      (byCustomer.get(customerIdOf(row)) ?? [])
        .filter(job => needs(job, row))
        .flatMap(job => crew(job.id));
  };

const authorOfDraft: AudienceRule<Quote> = async (source, quotes) => {
  if (!(await crewMayQuote(source))) return () => NOBODY;
  const crew = await crewByJob(
    source,
    quotes.map(quote => quote.jobId),
  );
  return quote =>
    quote.status === 'draft'
      ? crew(quote.jobId).filter(id => id === quote.authorId)
      : NOBODY;
};

const AUDIENCES: { [T in Table]: AudienceRule<Row<T>> } = {
  businesses: everyone,
  logos: everyone,
  members: everyone,
  vehicles: everyone,
  householdItems: everyone,
  unavailabilities: async () => row => [row.memberId],
  priceItems: thoseWhoQuote,
  packages: thoseWhoQuote,

  jobs: crewOf(job => job.id),
  customers: crewOfCustomer(
    customer => customer.id,
    () => true,
  ),
  addresses: crewOfCustomer(
    address => address.customerId,
    (job, { id }) => job.fromAddressId === id || job.toAddressId === id,
  ),
  assignments: crewOfItsJob,
  vehicleAssignments: crewOfItsJob,
  notes: crewOfItsJob,
  photos: crewOfItsJob,
  breaks: crewOfItsJob,
  surveys: crewOfItsJob,
  surveyItems: crewOfItsJob,
  signOffs: crewOfItsJob,
  async history(source, entries) {
    const crew = await crewOfItsJob(source, entries);
    return entry => (entry.kind === 'money' ? NOBODY : crew(entry));
  },

  quotes: authorOfDraft,
  async lineItems(source, lines) {
    const quotes = await source.find(
      'quotes',
      'id',
      lines.map(line => line.parentId),
    );
    const author = await authorOfDraft(source, quotes);
    const byQuote = new Map(quotes.map(quote => [quote.id, author(quote)]));
    return line =>
      (line.parentType === 'quote' && byQuote.get(line.parentId)) || NOBODY;
  },

  customerMerges: nobody,
  invoices: nobody,
  messages: nobody,
  payments: nobody,
  retiredNumbers: nobody,
  templates: nobody,
};

/** Reads what it needs for all the rows at once, then answers for any one of them. */
export const audiencesOf = <T extends Table>(
  source: RecordSource,
  table: T,
  rows: readonly Row<T>[],
): Promise<(row: Row<T>) => Audience> => AUDIENCES[table](source, rows);

export function maySee(
  viewer: Viewer,
  table: Table,
  audience: Audience,
): boolean {
  if (viewer.role === 'owner') return true;
  if (viewer.role === 'office') return table !== 'templates';
  return audience === 'everyone' || audience.some(id => id === viewer.id);
}

type Blanks = {
  [T in Table]?: (row: Row<T>, viewer: Viewer) => Partial<Row<T>>;
};

const HIDDEN_FROM_CREW: Blanks = {
  businesses: business => ({
    intakeKey: '',
    paymentInstructions: '',
    firstQuoteNumber: 1,
    firstInvoiceNumber: 1,
    lastQuoteNumber: 0,
    lastInvoiceNumber: 0,
    accountCode: '',
    ...(business.crewCanQuote ? {} : { defaultTerms: '' }),
  }),
  members: (member, viewer) =>
    member.id === viewer.id
      ? {}
      : { authUserId: null, email: '', phone: '', invitedAt: null },
  customers: () => ({ notes: '', tags: [] }),
  jobs: () => ({ lostReason: '', crewChanges: [] }),
};

const HIDDEN: Record<Role, Blanks> = {
  owner: {},
  office: { businesses: () => ({ intakeKey: '' }) },
  crew: HIDDEN_FROM_CREW,
};

/** A row that the viewer may see, with the columns that they may not left blank. */
export function columnsFor<T extends Table>(
  viewer: Viewer,
  table: T,
  row: Row<T>,
): Row<T> {
  const hide = HIDDEN[viewer.role][table];
  return hide ? { ...row, ...hide(row, viewer) } : row;
}

/** Every row and column of the table is the viewer's to see, so `visibleRows` would change nothing. */
export const seesAllOf = (viewer: Viewer, table: Table): boolean =>
  maySee(viewer, table, NOBODY) && !HIDDEN[viewer.role][table];

export async function visibleRows<T extends Table>(
  source: RecordSource,
  viewer: Viewer,
  table: T,
  rows: readonly Row<T>[],
): Promise<Row<T>[]> {
  const audience =
    viewer.role === 'crew' && rows.length
      ? await audiencesOf(source, table, rows)
      : () => NOBODY;
  return rows
    .filter(row => maySee(viewer, table, audience(row)))
    .map(row => columnsFor(viewer, table, row));
}
