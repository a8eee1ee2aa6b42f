import { resolve } from 'node:path';

import { z } from 'zod';

import { InputError } from './errors';

export type Mode = 'serve' | 'demo';

export const DATA_FOLDERS: Record<Mode, string> = { serve: 'kvadrat-data', demo: 'kvadrat-demo' };

const wholeNumber = z.coerce.number().int();

const flags = z.object({
  data: z.string().transform((folder) => resolve(folder)),
  port: wholeNumber.min(0).max(65_535).default(4000),
  host: z.string().default('127.0.0.1'),
  rateLimit: wholeNumber.positive().default(600),
});
export type Flags = z.input<typeof flags>;

const environment = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
    MAP_TILES_URL: z
      .string()
      .regex(/^https?:\/\/[^{}/]+\/.*\{z\}/, 'must be a URL with {z}, {x} and {y}'),
    MAP_TILES_CREDIT: z.string(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']),
  })
  .partial()
  .refine((set) => !set.SMTP_URL || set.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Settings = z.infer<typeof flags> & z.infer<typeof environment>;

function parse<T>(schema: z.ZodType<T>, input: object, nameOf: (key: string) => string): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Values are left out of the message: they may hold passwords.
  const lines = result.error.issues.map(
    ({ path, message }) => `${nameOf(String(path[0]))}: ${message}`,
  );
  throw new InputError(['These settings are not valid:', ...lines].join('\n  '));
}

export function readSettings(given: Flags, variables: NodeJS.ProcessEnv): Settings {
  const nonEmpty = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  return {
    ...parse(flags, given, (key) => `--${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`),
    ...parse(environment, nonEmpty, (key) => key),
  };
}
