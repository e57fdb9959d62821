import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useLikelyCaseId } from '@/features/cases/hooks/useRecentCases';
import { EntryGate } from '@/features/entries/components/EntryGate';
import { useOpenedRecord } from '@/services/sync/useOpenedRecord';
import { useToday } from '@/services/useNow';
import { shownFields } from '@/storage/local-record';

import { TimeForm } from '../components/TimeForm';
import { BLANK_TIME, timeSpentAt } from '../time-form';

export function TimeFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; caseId?: string; eventId?: string }>();
  const opened = useOpenedRecord('timeEntry', params.id);
  const caseId = useLikelyCaseId(params.caseId);
  const date = useToday();
  const event = useOpenedRecord('event', params.eventId);
  const eventFields = event && shownFields(event);
  const suggested = eventFields ? timeSpentAt(eventFields, date) : { ...BLANK_TIME, caseId, date };
  return (
    <FormScreen title={params.id ? 'Time entry' : 'Add time'}>
      <EntryGate opened={opened}>
        {(entry) => <TimeForm opened={entry} initial={shownFields(entry) ?? suggested} />}
      </EntryGate>
    </FormScreen>
  );
}
