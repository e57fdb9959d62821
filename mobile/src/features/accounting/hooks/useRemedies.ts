import type { BooksProblem, Remedy } from '@feenote/domain/api/accounting';

import type { NoticeAction } from '@/components/feedback/ActionNotice';
import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { noContent } from '@/services/api/api';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { PROBLEMS_URL } from '../queries';

interface RemedyWords {
  label: string;
  outcome: string;
  /** For what cannot be undone. */
  question?: { title: string; message: string };
}

const WORDS: Record<Remedy, RemedyWords> = {
  retry: { label: 'Try again', outcome: 'Trying again' },
  sendAgain: {
    label: 'Send again',
    outcome: 'Sending it again',
    question: { title: 'Send it again?', message: 'It becomes a new record in your books.' },
  },
  same: {
    label: 'It’s the same',
    outcome: 'Linking the two',
    question: { title: 'Link the two?', message: 'They count as one, and nothing new is sent.' },
  },
  different: {
    label: 'It’s different',
    outcome: 'Keeping both',
    question: { title: 'Keep both?', message: 'Each counts as a record of its own.' },
  },
  done: {
    label: 'Mark as done',
    outcome: 'Marked as done',
    question: {
      title: 'Is this dealt with in your books?',
      message: 'It leaves the list, and Feenote does not remind you again.',
    },
  },
};

export function useRemedies({ id, remedies }: BooksProblem): NoticeAction[] {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  const url = `${PROBLEMS_URL}/${encodeURIComponent(id)}`;

  async function apply(remedy: Remedy): Promise<void> {
    const { label, outcome, question } = WORDS[remedy];
    if (question && !(await confirm({ ...question, confirmLabel: label }))) return;
    await change((api) => api.post(url, noContent, { remedy }));
    showToast(outcome);
  }

  return remedies.map((remedy) => ({ label: WORDS[remedy].label, onPress: () => apply(remedy) }));
}
