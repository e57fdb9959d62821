import { z } from 'zod';

const firstStepSchema = z.enum(['letterhead', 'rate', 'colleague', 'time', 'invoice']);
export type FirstStep = z.infer<typeof firstStepSchema>;

/** What stands between a new firm and its first invoice. */
export const firstStepsSchema = z.object({
  hasInvoiced: z.boolean(),
  steps: z.array(firstStepSchema),
  /** A case with billable time that comes to nothing, because nobody had set a rate. */
  unpricedCaseId: z.string().nullable(),
});
export type FirstSteps = z.infer<typeof firstStepsSchema>;
