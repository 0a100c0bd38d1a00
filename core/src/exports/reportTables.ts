import type { DataTable, Fact } from '../documents/printable.ts';
import { formatDuration } from '../rules/hours.ts';
import {
  formatConversion,
  JOB_STANDING_LABELS,
  totalOf,
  type JobStanding,
  type ReportFigures,
} from '../rules/reports.ts';
import { decimalHours, tableOf, type Notation } from './exportTable.ts';

/** One member's part in a completed job. */
export interface Shift {
  memberName: string;
  customerName: string;
  title: string;
  startedAt: string | null;
  completedAt: string;
  minutes: number;
}

export const summaryFigures = (
  report: ReportFigures,
  write: Notation,
): Fact[] => [
  { label: 'Revenue', value: write.money(report.revenueCents) },
  { label: 'Jobs', value: String(totalOf(report.jobs)) },
  { label: 'Conversion', value: formatConversion(report.quotes) },
  { label: 'Jobs completed', value: String(report.completed.jobs) },
];

export function summaryTable(
  { revenueCents, jobs, quotes, members }: ReportFigures,
  write: Notation,
): DataTable {
  const rows = [
    ['Revenue', 'Payments received', write.money(revenueCents)],
    ...Object.entries(jobs).map(([standing, count]) => [
      'Jobs per stage',
      JOB_STANDING_LABELS[standing as JobStanding],
      count,
    ]),
    ['Conversion', 'Quotes sent', totalOf(quotes)],
    ['Conversion', 'Quotes accepted', quotes.accepted],
    ['Conversion', 'Rate', formatConversion(quotes)],
    ...members.map(member => ['Jobs per member', member.name, member.jobs]),
    ...members.map(({ name, minutes }) => [
      'Hours per member',
      name,
      decimalHours(minutes),
    ]),
  ];
  return {
    columns: [
      { heading: 'Report' },
      { heading: 'Figure' },
      { heading: 'Value', numeric: true },
    ],
    rows: rows.map(row => row.map(String)),
  };
}

export const hoursFigures = ({ members }: ReportFigures): Fact[] =>
  members
    .filter(member => member.jobs)
    .map(({ name, minutes }) => ({
      label: name,
      value: formatDuration(minutes),
    }));

export const hoursTable = (
  shifts: readonly Shift[],
  write: Notation,
): DataTable =>
  tableOf(
    shifts,
    [
      { heading: 'Member', cell: shift => shift.memberName },
      { heading: 'Customer', cell: shift => shift.customerName },
      { heading: 'Job', cell: shift => shift.title },
      { heading: 'Started', cell: shift => write.instant(shift.startedAt) },
      { heading: 'Completed', cell: shift => write.instant(shift.completedAt) },
      {
        heading: 'Hours worked',
        numeric: true,
        cell: shift => decimalHours(shift.minutes),
      },
      {
        heading: 'Minutes worked',
        numeric: true,
        only: 'csv',
        cell: shift => String(shift.minutes),
      },
    ],
    write.format,
  );
