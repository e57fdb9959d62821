import type { EventFields } from '@feenote/domain/api/events';
import type { ReactNode } from 'react';

import { SetbackSheet } from '@/features/sync/components/SetbackSheet';
import type { Version } from '@/features/sync/versions';
import { useFormats } from '@/services/useFormats';
import { latestFields, type LocalRecord, serverRecord } from '@/storage/local-record';

import { eventInWords } from '../event-words';
import { useCaseOf } from '../hooks/useCaseOf';

interface Props {
  local: LocalRecord<'event'>;
  onEdit: () => void;
  onClose: () => void;
}

export function EventSetbackSheet(props: Props): ReactNode {
  const mine = useVersion(latestFields(props.local));
  const theirs = useVersion(serverRecord(props.local));
  return <SetbackSheet noun="event" mine={mine} theirs={theirs} {...props} />;
}

function useVersion(event: EventFields | null): Version {
  const formats = useFormats();
  const matter = useCaseOf(event);
  return event && eventInWords(event, matter?.title ?? '', formats);
}
