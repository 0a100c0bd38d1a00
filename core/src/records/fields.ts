import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';

// PostgreSQL cannot store NUL, and no database can store half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const YEARS = /^(19[7-9]|2[01]\d)\d-/;
const OUT_OF_RANGE = 'Choose a date between 1970 and 2199.';

export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine(
      value => !UNSTORABLE.test(value),
      'This text holds a character that cannot be saved.',
    );

/** Text that may be empty. Null from a caller clears it. */
export const optionalText = (max: number) =>
  text(max)
    .nullable()
    .transform(value => value ?? '');

export const id = z.guid().toLowerCase();
export const name = text(LIMITS.nameLength).min(1);
export const shortText = optionalText(LIMITS.nameLength);
export const longText = optionalText(LIMITS.textLength);

export const instant = z
  .string()
  // ISO 8601 lets the seconds be left out, and zod does not.
  .overwrite(value => value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ offset: true, abort: true }))
  .transform(value => new Date(value).toISOString())
  .refine(value => YEARS.test(value), OUT_OF_RANGE);

export const day = z.iso.date({ abort: true }).regex(YEARS, OUT_OF_RANGE);

const AMOUNT_TOO_LARGE = 'That amount is too large.';
export const cents = z
  .int()
  .min(-LIMITS.cents, AMOUNT_TOO_LARGE)
  .max(LIMITS.cents, AMOUNT_TOO_LARGE);

export const count = (max: number) => z.int().min(0).max(max);

const decimal = (pattern: RegExp, message: string) =>
  z
    .union([z.string(), z.number()], message)
    .transform(value => String(value).trim())
    .refine(value => pattern.test(value), { message, abort: true })
    // Below a millionth, a number is written with an exponent.
    .transform(value =>
      Math.abs(Number(value)) < 1e-6 ? '0' : String(Number(value)),
    );

export const quantity = decimal(
  /^-?\d{1,7}(\.\d{1,3})?$/,
  'Enter a quantity with up to three decimals.',
);

export const percentage = decimal(
  /^(\d{1,2}(\.\d{1,3})?|100(\.0{1,3})?)$/,
  'Enter a percentage from 0 to 100, with up to three decimals.',
);

export const volume = decimal(
  /^\d{1,4}(\.\d{1,3})?$/,
  'Enter a volume with up to three decimals.',
);

export const coordinate = decimal(
  /^-?\d{1,3}(\.\d{1,15})?$/,
  'Enter a coordinate in decimal degrees.',
);

const emailFormat = z.email({ pattern: z.regexes.html5Email });
const BAD_EMAIL = 'Enter an email address like name@example.com.';

export const isEmail = (value: string): boolean =>
  emailFormat.safeParse(value).success && /@.+\./.test(value);

export const email = text(254).toLowerCase().refine(isEmail, BAD_EMAIL);

export const optionalEmail = optionalText(254)
  .transform(value => value.toLowerCase())
  .refine(value => value === '' || isEmail(value), BAD_EMAIL);

export const optionalPhone = optionalText(40).refine(
  value => value === '' || /(\d\D*){3}/.test(value),
  'Enter a phone number, with its digits.',
);
