import { type Day, plusDays } from '@feenote/domain/days';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { BadgeProps } from '@/components/Badge';
import { CheckMark } from '@/components/CheckMark';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { Touchable } from '@/components/Touchable';
import { syncBadge } from '@/features/sync/sync-badge';
import { useAccount } from '@/services/session/useAccount';
import { type ScreenFormats, useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

import { useToggleTask } from '../hooks/useToggleTask';
import { PRIORITY_LABELS, type TaskSummary } from '../task-summary';
import { TaskSetbackSheet } from './TaskSetbackSheet';

interface Props {
  task: TaskSummary;
  today: Day;
  hidesCase?: boolean;
}

export function TaskRow(props: Props): ReactNode {
  const { task } = props;
  const { id, local } = task;
  const styles = useStyles();
  const details = useDetails(props);
  const toggle = useToggleTask();
  // An id rather than a flag, because a list reuses this row for other tasks.
  const [decidingId, setDecidingId] = useState<string | null>(null);
  const decide = local.setback && (() => setDecidingId(id));
  const openForm = (): void => router.navigate({ pathname: '/task-form', params: { id } });

  // The checkbox stands beside the row, since a screen reader cannot reach a control inside one.
  return (
    <View style={styles.task}>
      <Touchable
        style={styles.checkbox}
        role="checkbox"
        aria-checked={task.done}
        aria-label={`Done: ${task.title}`}
        onPress={decide ?? (() => toggle(task))}
      >
        <CheckMark isTicked={task.done} />
      </Touchable>
      <View style={styles.row}>
        <ListRow
          title={task.title}
          titleColor={task.done ? 'quiet' : 'text'}
          subtitle={details}
          badge={syncBadge(local) ?? priorityBadge(task)}
          onPress={decide ?? openForm}
        />
      </View>
      {decidingId === id && (
        <TaskSetbackSheet local={local} onEdit={openForm} onClose={() => setDecidingId(null)} />
      )}
    </View>
  );
}

function useDetails({ task, today, hidesCase }: Props): string[] {
  const { caseId, assigneeId, dueDate, done } = task;
  const { records, userId } = useAccount();
  const formats = useFormats();
  const caseTitle = useStore(records.cases.store, (cases) => caseId && cases.get(caseId)?.title);
  const assignee = useStore(records.team.store, (team) => team.get(assigneeId)?.name);
  const dueAndCase = joinDetails(
    !done && dueInWords(dueDate, today, formats),
    !hidesCase && caseTitle,
  );
  return compact([dueAndCase, assigneeId !== userId && assignee]);
}

/** Null for today too, which the heading above the row already says. */
function dueInWords(dueDate: Day | null, today: Day, { shortDay }: ScreenFormats): string | null {
  if (dueDate === null || dueDate === today) return null;
  const names = { [plusDays(today, -1)]: 'yesterday', [plusDays(today, 1)]: 'tomorrow' };
  return `Due ${names[dueDate] ?? shortDay(dueDate)}`;
}

function priorityBadge({ priority, done }: TaskSummary): BadgeProps | null {
  if (done || priority === 'normal') return null;
  return { label: PRIORITY_LABELS[priority], tone: priority === 'high' ? 'bad' : 'quiet' };
}

const useStyles = themedStyles(({ space }) => ({
  task: { flexDirection: 'row' },
  // Its touch area takes in the row's padding, up to the title.
  checkbox: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: space.edge,
    paddingRight: space.medium,
    marginRight: -space.edge,
  },
  row: { flex: 1 },
}));
