import { z } from 'zod';

import { newDraftSchema } from './invoices.ts';

export const exportFormatSchema = z.enum(['pdf', 'docx', 'ledes']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_EXTENSIONS: Record<ExportFormat, string> = {
  pdf: 'pdf',
  docx: 'docx',
  ledes: 'txt',
};

/** What the builder holds before anything is saved. */
export const unsavedDraftSchema = newDraftSchema.omit({ id: true });
export type UnsavedDraft = z.infer<typeof unsavedDraftSchema>;

export const previewSchema = z.object({
  /** A whole page that loads nothing and runs no script. */
  html: z.string(),
  /** Names the characters that the PDF cannot print. */
  warning: z.string().nullable(),
});
export type Preview = z.infer<typeof previewSchema>;
