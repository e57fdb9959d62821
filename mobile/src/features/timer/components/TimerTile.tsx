import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/layout/ActionTile';
import { useLikelyCaseId } from '@/features/cases/hooks/useRecentCases';

import { useTimer } from '../hooks/useTimer';
import { useTimerActions } from '../hooks/useTimerActions';

/** The quick action that starts a timer on the last case, or opens the one that there is. */
export function TimerTile(): ReactNode {
  const timer = useTimer();
  const { start } = useTimerActions();
  const caseId = useLikelyCaseId() || null;
  return (
    <ActionTile
      icon="stopwatch-outline"
      label={timer ? 'Open timer' : 'Start timer'}
      onPress={() => (timer ? router.navigate('/timer') : start(caseId))}
    />
  );
}
