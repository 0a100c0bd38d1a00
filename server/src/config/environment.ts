import { isEmail } from '@vanbook/core/records/fields';
import { z } from 'zod';
import { StartupError } from './StartupError.ts';

export type Environment = Record<string, string | undefined>;

export const KEY_FORMAT = /^[0-9a-f]{64}$/i;

const url = (protocol: RegExp, example: string): z.ZodString =>
  z
    .string()
    .refine(
      value => URL.canParse(value) && protocol.test(value),
      `must be an address like ${example}. Write any @, /, # or ? in a password as %40, %2F, %23 or %3F`,
    );

const list = z
  .string()
  .transform(value => value.split(/[\s,;]+/).filter(Boolean));
const PORT = 'must be a number from 0 to 65535';

const schema = z
  .object({
    HOST: z.string(),
    PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65_535, PORT),
    VANBOOK_PUBLIC_URL: z
      .string()
      .refine(
        value => URL.canParse(value) && /^https?:\/\/[^/?#@]+\/?$/i.test(value),
        {
          message:
            'must be an address with no path, like https://jobs.example.com',
          abort: true,
        },
      )
      .transform(value => new URL(value).origin),
    VANBOOK_TRUSTED_PROXIES: list.refine(
      entries =>
        entries.every(
          entry =>
            z
              .union([
                z.literal('none'),
                z.ipv4(),
                z.ipv6(),
                z.cidrv4(),
                z.cidrv6(),
              ])
              .safeParse(entry).success,
        ),
      'must be "none", or a list of addresses or ranges like 10.0.0.0/8',
    ),
    VANBOOK_DATA_DIR: z.string(),
    VANBOOK_CONFIG_DIR: z.string(),
    VANBOOK_BACKUP_DIR: z.string(),
    VANBOOK_KEY: z
      .string()
      .regex(KEY_FORMAT, 'must be 64 hex digits')
      .toLowerCase(),
    VANBOOK_SIGNUP: z
      .string()
      .toLowerCase()
      .pipe(list)
      .refine(
        entries => entries.join() === 'open' || entries.every(isEmail),
        'must be "open", or a list of email addresses',
      ),
    DATABASE_URL: url(
      /^postgres(ql)?:\/\//,
      'postgres://user:password@host/vanbook',
    ),
    SMTP_URL: url(/^smtps?:\/\/./, 'smtp://user:password@host:587'),
    MAIL_FROM: z
      .string()
      .includes(
        '@',
        'must be an address like Smith Removals <jobs@example.com>',
      ),
    SMS_URL: url(
      /^https?:\/\//,
      'https://gateway.example.com/send?to={to}&text={text}',
    ),
    SMS_BODY: z.string(),
    SMS_HEADERS: z.string(),
    IMAP_URL: url(/^imaps?:\/\/./, 'imaps://user:password@host'),
    VANBOOK_INTAKE_ADDRESS: z
      .string()
      .toLowerCase()
      .refine(isEmail, 'must be an email address'),
  })
  .partial();

/** The settings that were given, checked. A blank one counts as not given. No message repeats a value: it may be a secret. */
export function readEnvironment(env: Environment): z.infer<typeof schema> {
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues
      .map(({ path, message }) => `${String(path[0])} ${message}.`)
      .join('\n'),
  );
}
