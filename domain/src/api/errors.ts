import { z } from 'zod';

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show a person. */
  message: z.string(),
  /** A message for each field at fault, by its path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
