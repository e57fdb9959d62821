import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import type { LocalRecord } from '@/storage/local-record';

import { ReceiptRefusal } from './ReceiptRefusal';
import { ReceiptRow } from './ReceiptRow';
import { useSavedReceipt } from '../hooks/useSavedReceipt';

/** The receipt of an expense that can no longer change. */
export function LockedReceipt({ opened }: { opened: LocalRecord<'expense'> }): ReactNode {
  const { url, waiting } = useSavedReceipt(opened);
  return (
    <>
      {waiting && <ReceiptRefusal waiting={waiting} />}
      {url !== undefined && (
        <Group>
          <ReceiptRow url={url} isWaiting={Boolean(waiting)} />
        </Group>
      )}
    </>
  );
}
