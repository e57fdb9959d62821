import { TASK_CODES } from './task-codes.ts';

export type CodeName = 'taskCode' | 'activityCode' | 'expenseCode';

interface StandardCode {
  code: string;
  title: string;
  phase?: string;
}

const ACTIVITY_CODES = {
  A101: 'Plan and prepare for',
  A102: 'Research',
  A103: 'Draft/revise',
  A104: 'Review/analyze',
  A105: 'Communicate (in firm)',
  A106: 'Communicate (with client)',
  A107: 'Communicate (other outside counsel)',
  A108: 'Communicate (other external)',
  A109: 'Appear for/attend',
  A110: 'Manage data/files',
  A111: 'Other',
};

const EXPENSE_CODES = {
  E101: 'Copying',
  E102: 'Outside printing',
  E103: 'Word processing',
  E104: 'Facsimile',
  E105: 'Telephone',
  E106: 'Online research',
  E107: 'Delivery services/messengers',
  E108: 'Postage',
  E109: 'Local travel',
  E110: 'Out-of-town travel',
  E111: 'Meals',
  E112: 'Court fees',
  E113: 'Subpoena fees',
  E114: 'Witness fees',
  E115: 'Deposition transcripts',
  E116: 'Trial transcripts',
  E117: 'Trial exhibits',
  E118: 'Litigation support vendors',
  E119: 'Experts',
  E120: 'Private investigators',
  E121: 'Arbitrators/mediators',
  E122: 'Local counsel',
  E123: 'Other professionals',
  E124: 'Other',
};

export const STANDARD_CODES: Record<CodeName, StandardCode[]> = {
  taskCode: Object.entries(TASK_CODES).flatMap(([phase, titles]) => listCodes(titles, phase)),
  activityCode: listCodes(ACTIVITY_CODES),
  expenseCode: listCodes(EXPENSE_CODES),
};

/** The codes that each kind of invoice line takes. LEDES needs the first. */
export const CODES_OF_LINE = {
  time: ['taskCode', 'activityCode'],
  flat: ['taskCode'],
  expense: ['expenseCode'],
} as const satisfies Record<string, CodeName[]>;

function listCodes(titles: Record<string, string>, phase?: string): StandardCode[] {
  return Object.entries(titles).map(([code, title]) => ({ code, title, phase }));
}
