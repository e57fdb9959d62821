import { z } from 'zod';

const settingsSchema = z.object({
  PUBLIC_URL: z.url({
    protocol: /^https$/,
    error: 'Set it to the HTTPS address at which people reach this server.',
  }),
  DATA_DIR: z.string().default('data'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4310),
});

export function readSettings(): z.infer<typeof settingsSchema> {
  return parseOrExit(settingsSchema, process.env);
}

/** Checks what an operator gave, and stops with the reasons rather than a stack trace. */
export function parseOrExit<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  console.error(z.prettifyError(result.error));
  process.exit(1);
}
