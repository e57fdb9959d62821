import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { joinDetails } from '@/components/join-details';
import { MenuSheet } from '@/components/layout/MenuSheet';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

interface Props {
  waiting: WaitingReceipt;
  /** Names the expense, where the screen does not. */
  expenseTitle?: string;
}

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
  const [isDeciding, setIsDeciding] = useState(false);
  const { expenseId, photo, refusal } = waiting;
  if (refusal === null) return null;

  async function discard(): Promise<void> {
    if (!photo || (await confirm(DISCARD))) receipts.discard(expenseId);
  }

  const title = photo ? 'Receipt not uploaded' : 'Receipt not removed';
  return (
    <>
      <Notice
        tone="bad"
        title={joinDetails(title, expenseTitle)}
        message={refusal}
        onPress={() => setIsDeciding(true)}
      />
      {isDeciding && (
        <MenuSheet
          title={title}
          items={[
            {
              icon: 'refresh-outline',
              label: 'Try again',
              action: () => receipts.retry(expenseId),
            },
            {
              icon: 'trash-outline',
              label: 'Discard my change',
              isDestructive: true,
              action: discard,
            },
          ]}
          onClose={() => setIsDeciding(false)}
        />
      )}
    </>
  );
}
