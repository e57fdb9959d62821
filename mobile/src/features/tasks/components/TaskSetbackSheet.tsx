import type { TaskFields } from '@feenote/domain/api/tasks';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SetbackSheet } from '@/features/sync/components/SetbackSheet';
import { useAccount } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { latestFields, serverRecord } from '@/storage/local-record';

import { type LocalTask, PRIORITY_LABELS } from '../task-summary';

interface Props {
  local: LocalTask;
  onEdit: () => void;
  onClose: () => void;
}

export function TaskSetbackSheet(props: Props): ReactNode {
  const { records } = useAccount();
  const { shortDay } = useFormats();
  const cases = useStore(records.cases.store);
  const team = useStore(records.team.store);
  const mine = latestFields(props.local);
  const theirs = serverRecord(props.local);

  function inWords({ title, caseId, assigneeId, dueDate, priority, done }: TaskFields): string[] {
    return [
      title,
      caseId === null ? 'No case' : (cases.get(caseId)?.title ?? 'Another case'),
      `For ${team.get(assigneeId)?.name ?? 'a colleague'}`,
      dueDate === null ? 'No due date' : `Due ${shortDay(dueDate)}`,
      `${PRIORITY_LABELS[priority]} priority`,
      done ? 'Done' : 'Not done',
    ];
  }

  return (
    <SetbackSheet
      noun="task"
      mine={mine && inWords(mine)}
      theirs={theirs && inWords(theirs)}
      {...props}
    />
  );
}
