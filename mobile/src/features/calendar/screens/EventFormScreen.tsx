import { daySchema } from '@feenote/domain/api/values';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FormScreen } from '@/components/form/FormScreen';
import { TextButton } from '@/components/TextButton';
import { useOpenedRecord } from '@/services/sync/useOpenedRecord';
import { useToday } from '@/services/useNow';
import { type LocalRecord, shownFields } from '@/storage/local-record';

import { EventForm } from '../components/EventForm';
import { newEvent } from '../event-form';
import { useLogTime } from '../hooks/useLogTime';

export function EventFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; caseId?: string; day?: string }>();
  const opened = useOpenedRecord('event', params.id);
  const day = daySchema.catch(useToday()).parse(params.day);
  const [blank] = useState(() => newEvent(day, params.caseId ?? null, new Date()));
  const initial = params.id ? opened && shownFields(opened) : blank;

  return (
    <FormScreen
      title={params.id ? 'Event' : 'Add event'}
      action={opened && <LogTime opened={opened} />}
    >
      {opened && initial ? (
        <EventForm opened={opened} initial={initial} />
      ) : (
        <EmptyState
          icon="trash-outline"
          tone="quiet"
          title="This event is not available"
          message="It may have been deleted. If it is months old, look for it in the calendar."
        />
      )}
    </FormScreen>
  );
}

function LogTime({ opened }: { opened: LocalRecord<'event'> }): ReactNode {
  const logTime = useLogTime(opened);
  return logTime && <TextButton label="Log time" onPress={logTime} />;
}
