import { router } from 'expo-router';

import { useHandOverRecord } from '@/services/sync/useOpenedRecord';
import { type LocalRecord, shownFields } from '@/storage/local-record';

import { useCaseOf } from './useCaseOf';

/** Opens the time form on a saved event. Null where its case takes no more time. */
export function useLogTime(local: LocalRecord<'event'>): (() => void) | null {
  const handOver = useHandOverRecord();
  const event = shownFields(local);
  const matter = useCaseOf(event);
  if (!event || (event.caseId && matter?.status !== 'open')) return null;
  return () => {
    handOver(local);
    router.push({ pathname: '/time-form', params: { eventId: local.id } });
  };
}
