import { z } from 'zod';

import { transportSchema, type TransportSettings } from './http/transport.ts';

const SECRET_KEY_ADVICE = 'Set it to 32 or more random characters: openssl rand -base64 32';
const SHORTEST_KEY = 32;
const FEWEST_DIFFERENT_CHARACTERS = 10;
const MADE_UP_TEXT =
  /change.?me|example|feenote|password|placeholder|secret|1234567|abcdefg|qwerty/i;
const REPEATED_TEXT = /(.{8}).*\1/;

const settingsSchema = z.object({
  PUBLIC_URL: z.url({
    protocol: /^https$/,
    error: 'Set it to the HTTPS address at which people reach this server.',
  }),
  SECRET_KEY: z
    .string(SECRET_KEY_ADVICE)
    .refine(looksRandom, `It is too easy to guess. ${SECRET_KEY_ADVICE}`),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Set it to your mail server, such as smtps://user:password@mail.example.com.',
  }),
  MAIL_FROM: z.email('Set it to the address that mail is sent from.'),
  STRIPE_MODE: z.enum(['live', 'test'], 'Set it to live or test.').default('live'),
  QUICKBOOKS_CLIENT_ID: z.string().trim().optional(),
  QUICKBOOKS_CLIENT_SECRET: z.string().trim().optional(),
  QUICKBOOKS_MODE: z.enum(['live', 'sandbox'], 'Set it to live or sandbox.').default('live'),
  XERO_CLIENT_ID: z.string().trim().optional(),
  XERO_CLIENT_SECRET: z.string().trim().optional(),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().default('backups'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4310),
});

export type Settings = z.infer<typeof settingsSchema>;

const checkedSchema = settingsSchema.superRefine(checkApps);

export function readSettings(): Settings {
  return parseOrExit(checkedSchema, process.env);
}

/** The operator's commands listen on no port, so only the server needs to be told about HTTPS. */
export function readServerSettings(): Settings & TransportSettings {
  return parseOrExit(z.intersection(checkedSchema, transportSchema), process.env);
}

function looksRandom(key: string): boolean {
  return (
    key.length >= SHORTEST_KEY &&
    new Set(key).size >= FEWEST_DIFFERENT_CHARACTERS &&
    !MADE_UP_TEXT.test(key) &&
    !REPEATED_TEXT.test(key)
  );
}

/** Half of an app's credentials is a slip, which would otherwise just hide that provider. */
function checkApps(settings: Settings, issues: z.RefinementCtx): void {
  for (const app of ['QUICKBOOKS', 'XERO'] as const) {
    const [id, secret] = [`${app}_CLIENT_ID`, `${app}_CLIENT_SECRET`] as const;
    if (Boolean(settings[id]) !== Boolean(settings[secret])) {
      issues.addIssue(`Set both ${id} and ${secret}, or neither.`);
    }
  }
}

/** Checks what an operator gave, and stops with the reasons rather than a stack trace. */
export function parseOrExit<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  console.error(z.prettifyError(result.error));
  process.exit(1);
}
