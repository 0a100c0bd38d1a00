import type { DataTable, TableColumn } from '../documents/printable.ts';
import type { Business } from '../records/business.ts';
import { formatPhone, readPhone } from '../rules/contacts.ts';
import { formatMoney, plainAmount } from '../rules/money.ts';
import { dayAndClockOf, formatDay, formatInstant } from '../rules/zones.ts';

export type ExportFormat = 'csv' | 'pdf';

/** How values are written: for a spreadsheet to work with, or for a person to read. */
export interface Notation {
  format: ExportFormat;
  money(cents: number | null | undefined): string;
  day(day: string | null | undefined): string;
  instant(instant: string | null): string;
  phone(typed: string): string;
}

export interface ExportColumn<R> extends TableColumn {
  cell: (row: R) => string;
  /** A page has room for fewer columns than a spreadsheet. */
  only?: ExportFormat;
}

/** A spreadsheet takes bare digits for a number, and drops the leading zero. */
function spacedPhone(typed: string, country: string): string {
  if (!/^\+?\d+$/.test(typed)) return typed;
  const spaced = typed.startsWith('+')
    ? readPhone(typed, country)?.formatInternational()
    : formatPhone(typed, country);
  return spaced?.includes(' ')
    ? spaced
    : typed.replace(/(\d)(\d{3})$/, '$1 $2');
}

export function notationFor(
  format: ExportFormat,
  { currency, timezone, country }: Business,
): Notation {
  const forPaper = format === 'pdf';
  const amount = forPaper ? formatMoney : plainAmount;
  const moment = (at: string): string =>
    forPaper
      ? formatInstant(at, timezone, 'D MMM YYYY, HH:mm')
      : dayAndClockOf(at, timezone);
  return {
    format,
    money: cents => (typeof cents === 'number' ? amount(cents, currency) : ''),
    day: day => (day && forPaper ? formatDay(day) : (day ?? '')),
    instant: at => (at ? moment(at) : ''),
    phone: typed => (forPaper ? formatPhone : spacedPhone)(typed, country),
  };
}

export function tableOf<R>(
  rows: readonly R[],
  columns: readonly ExportColumn<R>[],
  format: ExportFormat,
): DataTable {
  const shown = columns.filter(({ only = format }) => only === format);
  return {
    columns: shown.map(({ heading, numeric }) => ({ heading, numeric })),
    rows: rows.map(row => shown.map(({ cell }) => cell(row))),
  };
}

export const decimalHours = (minutes: number): string =>
  (minutes / 60).toFixed(2);
