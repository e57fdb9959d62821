import { isOverlong, minutesToLog, type RunningTimer } from '@feenote/domain/timer';
import { type ReactNode, useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TimeForm } from '@/features/time/components/TimeForm';
import { BLANK_TIME } from '@/features/time/time-form';
import { useNow } from '@/services/useNow';
import { blankRecord } from '@/storage/local-record';

import { DiscardTimerButton } from '../components/DiscardTimerButton';
import { NoTimer } from '../components/NoTimer';
import { OverlongNotice } from '../components/OverlongNotice';
import { useTimer } from '../hooks/useTimer';
import { useTimerActions } from '../hooks/useTimerActions';
import { useTimerCase } from '../hooks/useTimerCase';

/** The time form, filled in from the timer, which stays until the entry is saved. */
export function TimerFormScreen(): ReactNode {
  // As it stood on opening, so that the form stays in view while it closes after a save.
  const [timer] = useState(useTimer());
  return (
    <FormScreen title="Add time">{timer ? <TimerForm timer={timer} /> : <NoTimer />}</FormScreen>
  );
}

function TimerForm({ timer }: { timer: RunningTimer }): ReactNode {
  const { clear } = useTimerActions();
  const caseId = useTimerCase(timer)?.id ?? '';
  const minutes = useNow((now) => (isOverlong(timer, now) ? 0 : minutesToLog(timer, now)));
  const { entryId, date, description } = timer;
  return (
    <TimeForm
      opened={blankRecord('timeEntry', entryId)}
      initial={{ ...BLANK_TIME, caseId, date, minutes, description }}
      notice={<OverlongNotice timer={timer} />}
      renderDiscard={(close) => <DiscardTimerButton onDiscarded={close} />}
      onSaved={clear}
    />
  );
}
