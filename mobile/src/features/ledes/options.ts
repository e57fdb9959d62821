import { billingCodeSchema } from '@feenote/domain/api/ledes';
import { TIMEKEEPER_TITLES } from '@feenote/domain/ledes/timekeeper-titles';
import { type CodeName, STANDARD_CODES } from '@feenote/domain/ledes/utbms';

import { type Option, searchAmong } from '@/components/form/options';

export const CODE_LABELS: Record<CodeName, string> = {
  taskCode: 'Task code',
  activityCode: 'Activity code',
  expenseCode: 'Expense code',
};

export const TITLE_OPTIONS: Option[] = Object.entries(TIMEKEEPER_TITLES).map(([value, label]) => ({
  value,
  label,
}));

/** `L240 Dispositive Motions`, or a client's own code as it is. */
export function codeInWords(name: CodeName, code: string): string {
  return codeOptions(name).find((option) => option.value === code)?.label ?? code;
}

/** The standard codes that match, and then the text itself, where it could be a client's own. */
export function searchCodes(name: CodeName, text: string): Option[] {
  const matches = searchAmong(codeOptions(name))(text);
  const typed = billingCodeSchema.safeParse(text).data;
  if (!typed || matches.some((option) => option.value === typed)) return matches;
  return [...matches, { value: typed, label: `Use “${typed}”`, note: 'The client’s own code' }];
}

function codeOptions(name: CodeName): Option[] {
  return STANDARD_CODES[name].map(({ code, title, phase }) => ({
    value: code,
    label: `${code} ${title}`,
    note: phase,
  }));
}
