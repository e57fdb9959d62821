import type { ReactNode } from 'react';

import { SetbackSheet } from '@/features/sync/components/SetbackSheet';
import { useFormats } from '@/services/useFormats';
import { latestFields, serverRecord } from '@/storage/local-record';

import { entryInWords } from '../entry-in-words';
import type { LocalEntry } from '../entry-summary';
import { usePricing } from '../hooks/usePricing';
import { lockReason } from '../lock-reason';

interface Props {
  local: LocalEntry;
  onEdit: () => void;
  onClose: () => void;
}

export function EntrySetbackSheet({ local, onEdit, onClose }: Props): ReactNode {
  const pricing = usePricing();
  const formats = useFormats();
  const mine = latestFields<LocalEntry['kind']>(local);
  const theirs = serverRecord<LocalEntry['kind']>(local);
  return (
    <SetbackSheet
      local={local}
      noun="entry"
      mine={mine && entryInWords(mine, pricing, formats)}
      theirs={theirs && entryInWords(theirs, pricing, formats)}
      onEdit={lockReason(local, pricing) ? undefined : onEdit}
      onClose={onClose}
    />
  );
}
