import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { credentialsSchema } from './accounts.ts';
import { paragraphs } from './text.ts';
import { daySchema } from './values.ts';

/** How long a person, or a firm that is closing, can change their mind. */
export const DAYS_BEFORE_ERASURE = 7;

/** The code of the 401 that tells a phone to wipe its store. */
export const ACCOUNT_ERASED = 'account_erased';

export const deletionRequestSchema = z.object({
  id: z.string(),
  kind: z.enum(['user', 'client', 'firm']),
  /** The id of the user, the client or the firm. */
  subjectId: z.string(),
  /** Looked up when shown, so it is null once they are erased. */
  subjectName: z.string().nullable(),
  /** `erased` is gone from the tables and files. `done` is gone from the database's bytes too. */
  status: z.enum(['received', 'erased', 'done', 'cancelled', 'declined']),
  requestedAt: z.string(),
  /** Null for a client's request, which waits for an admin. */
  eraseOn: z.string().nullable(),
  /** The last day on which it may be finished. */
  dueOn: z.string(),
  isOverdue: z.boolean(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const passwordProofSchema = credentialsSchema.pick({ password: true });

/** What erasing one user, client or firm comes to. */
export const deletionOutlookSchema = z.object({
  /** The open request, if there is one. */
  request: deletionRequestSchema.nullable(),
  /** The open request's day, or else the day that one made now would get. */
  eraseOn: z.string(),
  counts: z.object({
    timeEntries: z.number(),
    expenses: z.number(),
    invoices: z.number(),
    messages: z.number(),
    /** A user's own with no case. For a client or the firm, those on its cases. */
    tasksAndEvents: z.number(),
  }),
  /** The connected services that hold copies, by name. Feenote cannot erase those. */
  alsoHeldBy: z.array(z.string()),
});
export type DeletionOutlook = z.infer<typeof deletionOutlookSchema>;

export const ownOutlookSchema = deletionOutlookSchema.extend({
  /** They must first make someone else an admin, or else close the firm. */
  isLastAdmin: z.boolean(),
  firmClosesOn: z.string().nullable(),
});
export type OwnOutlook = z.infer<typeof ownOutlookSchema>;

export const clientOutlookSchema = deletionOutlookSchema.extend({
  /** Whether the name, cases and billing records stay, because it has entries or invoices. */
  keepsRecords: z.boolean(),
});
export type ClientOutlook = z.infer<typeof clientOutlookSchema>;

/** A client's request that came by other means. Its deadline runs from the day that it came. */
export const loggedRequestSchema = z.object({ receivedOn: daySchema });

/** The reason is mailed to the client, and not kept. */
export const declineSchema = z.object({
  reason: paragraphs(LIMITS.description).min(1, 'Tell the client why.'),
});

export const exportLinkSchema = z.object({ url: z.string() });
