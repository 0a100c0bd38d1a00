import { z } from 'zod';

export const IMPORT_LIMITS = { rows: 50_000, columns: 500, megabytes: 40 };

/** What a column of a customer file can hold. */
export const COLUMN_USE_LABELS = {
  skip: 'Leave out',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  line: 'Street',
  suburb: 'Suburb',
  postcode: 'Postcode',
  address: 'Whole address',
  label: 'Address label',
  tags: 'Tags',
  notes: 'Notes',
  extra: 'Notes, with its heading',
  archived: 'Archived',
  line2: 'Second address: street',
  suburb2: 'Second address: suburb',
  postcode2: 'Second address: postcode',
  address2: 'Second address: whole',
  label2: 'Second address: label',
  otherAddresses: 'Other addresses',
  lat: 'Latitude',
  lng: 'Longitude',
  id: 'Vanbook ID',
} as const;
export type ColumnUse = keyof typeof COLUMN_USE_LABELS;

const columnUse = z.enum(Object.keys(COLUMN_USE_LABELS) as ColumnUse[]);

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** What each column holds, in order. Left out, the headings decide. */
  columns: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(columnUse))
    .optional(),
  /** Of a workbook. Left out, it is the one that looks most like a list of customers. */
  sheet: z.string().optional(),
});
export type ImportChoices = Omit<z.infer<typeof importQuerySchema>, 'dryRun'>;

const outcome = z.enum(['added', 'updated', 'unchanged', 'skipped']);

export const importAnswerSchema = z.object({
  dryRun: z.boolean(),
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(
    z.object({ heading: z.string(), example: z.string(), use: columnUse }),
  ),
  /** Of rows. */
  counts: z.record(outcome, z.int()),
  /** The first rows, as they were read. */
  rows: z.array(
    z.object({
      row: z.int(),
      outcome,
      /** The name of the customer whom it matched. */
      matches: z.string().optional(),
      name: z.string(),
      phone: z.string(),
      email: z.string(),
      tags: z.array(z.string()),
      notes: z.string(),
      archived: z.boolean(),
      addresses: z.array(
        z.object({
          label: z.string(),
          line: z.string(),
          suburb: z.string(),
          postcode: z.string(),
        }),
      ),
    }),
  ),
  /** Rows are numbered as a spreadsheet shows them. */
  problems: z.array(z.object({ row: z.int(), message: z.string() })),
});
export type ImportAnswer = z.infer<typeof importAnswerSchema>;
export type ImportColumn = ImportAnswer['columns'][number];

export const NO_NAME_COLUMN =
  'No column of names was found. Head one “Name”, or choose which column holds them.';

export const hasNames = (columns: readonly ImportColumn[]): boolean =>
  columns.some(({ use }) =>
    ['name', 'firstName', 'lastName', 'company'].includes(use),
  );
