import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { SegmentField } from '@/components/form/SegmentField';
import { SwitchField } from '@/components/form/SwitchField';
import { TitleField } from '@/components/form/TitleField';
import { Group } from '@/components/layout/Group';
import { CaseField } from '@/features/cases/components/CaseField';

import { useTaskForm } from '../hooks/useTaskForm';
import { type LocalTask, PRIORITY_LABELS } from '../task-summary';
import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';

const PRIORITIES = (['low', 'normal', 'high'] as const).map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));

export function TaskForm({ opened, caseId }: { opened: LocalTask; caseId: string }): ReactNode {
  const { control, save, remove } = useTaskForm(opened, caseId);
  const hasCase = useWatch({ control, name: 'caseId' }) !== '';
  return (
    <FormBody control={control} footer={<Button label="Save" onPress={save} />}>
      <TitleField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!remove}
      />
      <CaseField
        control={control}
        name="caseId"
        label="Case"
        hint={
          hasCase
            ? 'The whole firm sees this task.'
            : 'Only its creator and assignee see this task.'
        }
        isOptional
      />
      <AssigneeField control={control} />
      <DueDateField control={control} />
      <SegmentField control={control} name="priority" label="Priority" segments={PRIORITIES} />
      {remove && (
        <>
          <Group>
            <SwitchField control={control} name="done" label="Done" />
          </Group>
          <Button label="Delete task" variant="danger" onPress={remove} />
        </>
      )}
    </FormBody>
  );
}
