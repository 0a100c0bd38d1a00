import type { z } from 'zod';
import { Refusal } from './Refusal.ts';

const FORMATS: Record<string, string> = {
  date: 'a real date, like 2027-03-31',
  datetime: 'a date and time, like 2027-03-31T22:00:00Z',
  guid: 'a UUID',
};

const TYPES: Record<string, string> = {
  array: 'a list',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  object: 'a set of fields',
  string: 'text',
};

const LABELS: Record<string, string> = {
  body: 'The text',
  ownerName: 'Your name',
  qty: 'Quantity',
};

/** "unitPriceCents" reads "Unit price". */
export function labelOf(path: readonly PropertyKey[] = []): string {
  const key = path.filter(part => typeof part === 'string').pop() ?? 'this';
  const words = key
    .replace(/Cents$|Pct$/, '')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return LABELS[key] ?? words.replace(/^./, letter => letter.toUpperCase());
}

function problemOf(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined || issue.input === null
        ? 'is needed'
        : `must be ${TYPES[issue.expected] ?? issue.expected}`;
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? 'cannot be empty'
        : `must be at least ${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'string') {
        return `can be at most ${issue.maximum} characters long`;
      }
      return issue.origin === 'array'
        ? `can have at most ${issue.maximum} entries`
        : `must be at most ${issue.maximum}`;
    case 'invalid_format':
      return `must be ${FORMATS[issue.format] ?? 'in the right form'}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    default:
      return 'is not valid';
  }
}

/** Words zod's complaints for a person, where a field has no message of its own. Forms use it too. */
export const plainWords: z.core.$ZodErrorMap = issue =>
  `${labelOf(issue.path)} ${problemOf(issue)}.`;

/** The checked value, or a 400 that names the first field at fault. */
export function validate<S extends z.ZodType>(
  schema: S,
  value: unknown,
): z.output<S> {
  // Zod is slower, and leaves more garbage, when it is given options.
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { error } = schema.safeParse(value, { error: plainWords });
  const issue = error?.issues[0] as z.core.$ZodIssue;
  throw new Refusal(400, {
    code: 'invalid',
    message: issue.message,
    field: issue.path.join('.') || undefined,
  });
}
