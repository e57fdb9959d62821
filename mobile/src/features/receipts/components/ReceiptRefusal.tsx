import type { ReactNode } from 'react';

import { ActionNotice } from '@/components/feedback/ActionNotice';
import { joinDetails, shorten } from '@/components/join-details';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

interface Props {
  waiting: WaitingReceipt;
  /** Names the expense, where the screen does not. */
  expenseTitle?: string;
}

const LONGEST_TITLE = 40;

const DISCARD: Question = {
  title: 'Discard this photo?',
  message: 'It was never uploaded, and cannot be brought back.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Says why a change to a receipt was not taken, and lets the person decide about it. */
export function ReceiptRefusal({ waiting, expenseTitle }: Props): ReactNode {
  const { receipts } = useAccount();
  const { confirm } = useDevice();
  const { expenseId, photo, refusal } = waiting;
  if (refusal === null) return null;

  async function discard(): Promise<void> {
    if (!photo || (await confirm(DISCARD))) receipts.discard(expenseId);
  }

  const title = photo ? 'Receipt not uploaded' : 'Receipt not removed';
  return (
    <ActionNotice
      tone="bad"
      icon="alert-circle-outline"
      title={joinDetails(title, expenseTitle && shorten(expenseTitle, LONGEST_TITLE))}
      message={refusal}
      actions={[
        { label: 'Try again', onPress: () => receipts.retry(expenseId) },
        { label: 'Discard my change', onPress: discard },
      ]}
    />
  );
}
