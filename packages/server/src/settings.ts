import { createPrivateKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

import { OperatorError } from './OperatorError';

const text = z.string().optional();

const matching = (pattern: RegExp, example: string) =>
  z.string().regex(pattern, `must look like ${example}`);

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}`, abort: true });

const origin = address(/^https?$/, 'https://tea.example.com')
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(item));

const fingerprint = matching(
  /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i,
  'AB:CD:… (32 pairs)',
).toUpperCase();

const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must look like 127.0.0.1,10.0.0.0/8',
);

const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the text of a .p8 file');
    return z.NEVER;
  }
});

const variables = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  TEA_DATA_DIR: z
    .string()
    .default('.data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'postgres://user:password@host/tea').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: text,
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  TRUSTED_PROXIES: listOf(network).optional(),
  CORS_ORIGIN: origin.optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).default(1200),
  GOOGLE_CLIENT_ID: text,
  APPLE_BUNDLE_ID: text,
  APPLE_SERVICES_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: privateKey.optional(),
  MAP_TILE_URL: matching(
    /^https?:\/\/(\{s\}\.)?[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
    'https://tiles.example.com/{z}/{x}/{y}.png',
  ).optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  IOS_APP_ID: matching(/^[A-Z0-9]{10}\.[\w.-]+$/, 'ABCDE12345.com.example.tea').optional(),
  ANDROID_PACKAGE: matching(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'com.example.tea').optional(),
  ANDROID_CERT_SHA256: listOf(fingerprint).optional(),
});

export type Settings = z.infer<typeof variables>;

const APPLE_KEY = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const NEEDS: [keyof Settings, readonly (keyof Settings)[]][] = [
  ['APPLE_BUNDLE_ID', APPLE_KEY],
  ['APPLE_SERVICES_ID', [...APPLE_KEY, 'PUBLIC_URL']],
  ['ANDROID_CERT_SHA256', ['ANDROID_PACKAGE']],
];

const settingsSchema = variables.superRefine((settings, context) => {
  for (const [given, needed] of NEEDS) {
    for (const name of needed) {
      if (settings[given] && !settings[name]) {
        context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
      }
    }
  }
});

/** A blank variable counts as unset. Values are never echoed, since some hold passwords. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new OperatorError(['These settings are not right:', ...faults].join('\n'));
}
