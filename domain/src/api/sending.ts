import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { exportFormatSchema } from './documents.ts';
import { emailSchema, paragraphs } from './text.ts';
import { idSchema } from './values.ts';

export const sendingFieldsSchema = z.object({
  to: emailSchema,
  message: paragraphs(LIMITS.description).min(1, 'Write a message.'),
  formats: z
    .array(exportFormatSchema)
    .min(1, 'Attach at least one file.')
    .max(LIMITS.filesInMail, `Attach at most ${LIMITS.filesInMail} files.`),
});
export type SendingFields = z.infer<typeof sendingFieldsSchema>;

export const newSendingSchema = sendingFieldsSchema.extend({ id: idSchema }).partial();
export type NewSending = z.infer<typeof newSendingSchema>;
