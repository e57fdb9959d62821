import type { BooksProblem } from '@feenote/domain/api/accounting';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionNotice, type NoticeAction } from '@/components/feedback/ActionNotice';
import { useFormats } from '@/services/useFormats';

import { useRemedies } from '../hooks/useRemedies';

interface Props {
  problem: BooksProblem;
  /** On its record's own screen, it needs no link there. */
  isOnRecord?: boolean;
}

const LOOKS = {
  failed: { tone: 'caution', icon: 'alert-circle-outline' },
  bookkeeper: { tone: 'accent', icon: 'create-outline' },
} as const;

export function ProblemNotice({ problem, isOnRecord }: Props): ReactNode {
  const { money } = useFormats();
  const remedies = useRemedies(problem);
  return (
    <ActionNotice
      {...LOOKS[problem.kind]}
      title={problem.title}
      amount={problem.amount === null ? null : money(problem.amount)}
      message={problem.reason}
      actions={isOnRecord ? remedies : [...remedies, linkToRecord(problem)]}
    />
  );
}

function linkToRecord({ invoiceId, clientId }: BooksProblem): NoticeAction {
  if (invoiceId === null) {
    return { label: 'Open client', onPress: () => router.navigate(`/clients/${clientId}`) };
  }
  return { label: 'Open invoice', onPress: () => router.navigate(`/invoices/${invoiceId}`) };
}
