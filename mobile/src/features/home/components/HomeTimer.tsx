import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlongNotice } from '@/features/timer/components/OverlongNotice';
import { TimerCard } from '@/features/timer/components/TimerCard';
import { useTimer } from '@/features/timer/hooks/useTimer';

export function HomeTimer(): ReactNode {
  const timer = useTimer();
  if (!timer) return null;
  return (
    <>
      <TimerCard timer={timer} onOpen={(screen) => router.navigate(screen)} />
      <OverlongNotice timer={timer} />
    </>
  );
}
