import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { email } from '@rqa/domain/schemas/common';
import { z } from 'zod';

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const problem = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(problem).int(problem).min(least, problem).max(most, problem);
}

const folder = z.string().overwrite((path) => resolve(path));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  "must list the proxies' addresses or ranges, such as 127.0.0.1, 10.0.0.0/8 or loopback",
);

const PUBLIC_URL_PROBLEM = 'must look like https://quotes.example.com, with no path';

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: PUBLIC_URL_PROBLEM })
      .regex(/^https?:\/\/[^/?#@]+(\/app)?\/?$/i, PUBLIC_URL_PROBLEM)
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: folder.prefault('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    ADMIN_EMAIL: email.optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: z.string().regex(/.@./, 'must hold an e-mail address').optional(),
    TIME_ZONE: z.string().refine(isTimeZone, 'must be a time zone such as Asia/Kolkata').optional(),
    RATE_LIMIT: wholeNumber(1, 1e12).default(1200),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .pipe(z.array(proxyAddress))
      .optional(),
    WEB_DIR: folder.prefault(fileURLToPath(new URL('../web', import.meta.url))),
    DESK_DIR: folder.prefault(fileURLToPath(new URL('../desk', import.meta.url))),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

export type Settings = z.output<typeof settingsSchema>;

/** An empty value counts as unset. Problems never repeat the value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}
