import type { DataTable } from '../documents/printable.ts';
import type { Address, Customer } from '../records/customers.ts';
import type { Job } from '../records/jobs.ts';
import { SOURCE_LABELS, STAGE_LABELS } from '../records/labels.ts';
import { formatAddress } from '../rules/contacts.ts';
import { lostLabel } from '../rules/stages.ts';
import {
  decimalHours,
  tableOf,
  type ExportColumn,
  type Notation,
} from './exportTable.ts';

type Place = Pick<Address, 'line' | 'suburb' | 'postcode'>;

interface Priced {
  number: string | null;
  totalCents: number;
}

export interface ExportedJob extends Job {
  customer?: Pick<Customer, 'name' | 'phone' | 'email'>;
  from?: Place;
  to?: Place;
  crew: string[];
  minutesWorked?: number;
  quote?: Priced;
  /** The one that is not void. */
  invoice?: Priced;
  /** With what was kept on a void invoice. Absent until the job has an invoice. */
  paidCents?: number;
}

export function jobTable(
  jobs: readonly ExportedJob[],
  write: Notation,
): DataTable {
  const always: ExportColumn<ExportedJob>[] = [
    { heading: 'Customer', cell: job => job.customer?.name ?? '' },
    { heading: 'Job', cell: job => job.title },
    {
      heading: 'Stage',
      cell: job => (job.lost ? lostLabel(job) : STAGE_LABELS[job.stage]),
    },
    { heading: 'Start', cell: job => write.instant(job.start) },
    {
      heading: 'End',
      cell: job => (job.ongoing ? 'Ongoing' : write.instant(job.end)),
    },
    { heading: 'Crew', cell: job => job.crew.join(', ') },
    {
      heading: 'Value',
      numeric: true,
      cell: job => write.money((job.invoice ?? job.quote)?.totalCents),
    },
  ];
  const details: ExportColumn<ExportedJob>[] = [
    {
      heading: 'Paid',
      numeric: true,
      cell: job => write.money(job.paidCents),
    },
    {
      heading: 'Hours worked',
      numeric: true,
      cell: job => (job.minutesWorked ? decimalHours(job.minutesWorked) : ''),
    },
    { heading: 'Quote', cell: job => job.quote?.number ?? '' },
    { heading: 'Invoice', cell: job => job.invoice?.number ?? '' },
    { heading: 'Phone', cell: job => write.phone(job.customer?.phone ?? '') },
    { heading: 'Email', cell: job => job.customer?.email ?? '' },
    { heading: 'Address', cell: job => formatAddress(job.from) },
    { heading: 'To address', cell: job => formatAddress(job.to) },
    { heading: 'Source', cell: job => SOURCE_LABELS[job.source] },
    { heading: 'Enquired', cell: job => write.instant(job.createdAt) },
    { heading: 'Completed', cell: job => write.instant(job.completedAt) },
    { heading: 'Lost because', cell: job => job.lostReason },
    { heading: 'Instructions', cell: job => job.instructions },
  ];
  return tableOf(
    jobs,
    write.format === 'csv' ? [...always, ...details] : always,
    write.format,
  );
}
