import type { RunningTimer } from '@feenote/domain/timer';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

/** This person's timer, running or paused. It changes when they act on it, not as time passes. */
export function useTimer(): RunningTimer | null {
  return useStore(useAccount().records.timer.store);
}
