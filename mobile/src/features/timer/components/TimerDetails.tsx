import type { RunningTimer } from '@feenote/domain/timer';
import { type ReactNode, useState } from 'react';

import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { PickerButton } from '@/components/form/PickerButton';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useCaseOptions } from '@/features/cases/hooks/useCaseOptions';

import { useTimerActions } from '../hooks/useTimerActions';
import { useTimerCase } from '../hooks/useTimerCase';

/** What the time is for. Each change is stored with the timer at once. */
export function TimerDetails({ timer }: { timer: RunningTimer }): ReactNode {
  const { edit } = useTimerActions();
  const { optionOf, search, emptyMessage } = useCaseOptions();
  const matter = useTimerCase(timer);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerButton
        label="Case"
        placeholder="Choose a case"
        chosen={matter && optionOf(matter.id)}
        onPress={() => setIsPicking(true)}
      />
      <Field label="Description">
        <Input
          aria-label="Description"
          placeholder="What are you working on?"
          value={timer.description}
          onChangeText={(description) => edit({ description })}
          multiline
        />
      </Field>
      {isPicking && (
        <PickerSheet
          title="Case"
          source={search}
          chosenValue={timer.caseId}
          emptyMessage={emptyMessage}
          onPick={(caseId) => edit({ caseId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
