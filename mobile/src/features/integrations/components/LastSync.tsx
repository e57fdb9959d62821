import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';

import { Fact } from '@/components/layout/Fact';
import { useNow } from '@/services/useNow';

export function LastSync({ at }: { at: string | null }): ReactNode {
  const age = useNow((now) => (at ? timeSince(at, now) : 'Not yet'));
  return <Fact label="Last sync" value={age} />;
}

function timeSince(instant: string, now: Date): string {
  if (differenceInMinutes(now, instant) < 1) return 'Just now';
  return formatDistanceStrict(instant, now, { addSuffix: true });
}
