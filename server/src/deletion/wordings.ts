import type { SubjectKind } from './queries.ts';
import type { Letter } from '../mail/letter.ts';

export interface Facts {
  firm: string;
  /** Whom the request is about. */
  name: string;
  /** The day of the erasure or, for a client's request, the last day to answer it. */
  day: string;
}

export type Wording = (facts: Facts) => Omit<Letter, 'to'>;

const LAST_WORD = 'Copies in backups are gone within 21 days. Your address is not kept.';
const WHERE_TO_LOOK = 'Open Settings > Deletion requests in Feenote';

export const RECEIVED: Record<SubjectKind, Wording> = {
  user: ({ firm, day }) => ({
    subject: `Your data will be erased on ${day}`,
    paragraphs: [
      `We received your request to delete your Feenote account at ${firm}. On ${day}, your name, e-mail address, password and sign-ins will be erased, and so will your tasks and events that have no case.`,
      'The firm keeps your time and expenses without your name. Issued invoices stay as issued.',
      'Until then you can cancel, or erase at once, in Settings > Delete my data.',
    ],
    footnote: 'If you did not ask for this, cancel it and change your password.',
  }),
  client: ({ firm, day }) => ({
    subject: 'We received your request to delete your data',
    paragraphs: [
      `${firm} will answer by ${day}.`,
      'If it agrees, your contact details, messages and portal access are erased. Invoices, payments and records of work stay, because the firm must keep them.',
    ],
  }),
  firm: ({ firm, day }) => ({
    subject: `${firm} closes in Feenote on ${day}`,
    paragraphs: [
      `An admin has asked to close ${firm} in Feenote. On ${day}, everything in it will be erased: every account, yours too, and all clients, cases, tasks, events, time, expenses, receipts and invoices.`,
      'Until then an admin can download the firm’s records, or cancel, in Settings.',
    ],
  }),
};

export const CANCELLED: Record<SubjectKind, Wording> = {
  user: requestCancelled,
  client: requestCancelled,
  firm: ({ firm }) => ({
    subject: `${firm} stays open in Feenote`,
    paragraphs: ['An admin has cancelled the closing. Nothing was erased.'],
  }),
};

export const ERASED: Record<SubjectKind, Wording> = {
  user: ({ firm }) => ({
    subject: 'Your data has been erased',
    paragraphs: [
      `Your Feenote account at ${firm} is gone, with your name, e-mail address, password and sign-ins, and your tasks and events that had no case. Your phone clears its copy when it next connects.`,
      'The firm keeps your time and expenses without your name. Issued invoices stay as issued.',
    ],
    footnote: LAST_WORD,
  }),
  client: ({ firm }) => ({
    subject: 'Your data has been erased',
    paragraphs: [
      `${firm} has erased your contact details, messages and portal access from Feenote.`,
      'Any invoices, payments and records of work stay, because the firm must keep them.',
    ],
    footnote: LAST_WORD,
  }),
  firm: ({ firm }) => ({
    subject: `${firm} has been erased from Feenote`,
    paragraphs: [
      'The firm is closed. Its records and all of its accounts, yours too, are erased. Your phone clears its copy when it next connects.',
    ],
    footnote: LAST_WORD,
  }),
};

/** It names nobody, because it could still be in the queue after they are erased. */
export const colleagueLeaving: Wording = ({ day }) => ({
  subject: 'A member of your team asked to be deleted',
  paragraphs: [
    `Their account will be erased on ${day}. The firm keeps their time and expenses.`,
    `You need do nothing. ${WHERE_TO_LOOK} to see who it is.`,
  ],
});

export const clientAsked: Wording = ({ name, day }) => ({
  subject: `${name} asked to be deleted`,
  paragraphs: [`The firm must answer by ${day}.`, `${WHERE_TO_LOOK} to approve or decline.`],
});

export function reminder(isOverdue: boolean): Wording {
  return ({ name, day }) => ({
    subject: `${isOverdue ? 'Overdue' : 'Reminder'}: ${name} asked to be deleted`,
    paragraphs: [
      `The firm’s answer ${isOverdue ? 'was' : 'is'} due by ${day}.`,
      `${WHERE_TO_LOOK} to approve or decline.`,
    ],
  });
}

export function declined(reason: string): Wording {
  return ({ firm }) => ({
    subject: 'Your request to delete your data was declined',
    paragraphs: [
      `${firm} has declined your request, for this reason:`,
      reason,
      'If you disagree, you can write to the firm, complain to your data protection authority or go to court.',
    ],
  });
}

function requestCancelled({ firm }: Facts): ReturnType<Wording> {
  return {
    subject: 'Your deletion request was cancelled',
    paragraphs: [`Nothing of yours at ${firm} was erased. You can ask again at any time.`],
  };
}
