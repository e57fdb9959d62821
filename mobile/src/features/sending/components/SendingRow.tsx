import type { Sending } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';
import type { Tone } from '@/theme/colors';

const STANDINGS: Record<Sending['status'], { words: string; tone: Tone }> = {
  waiting: { words: 'Waiting to send', tone: 'caution' },
  sent: { words: 'Sent', tone: 'quiet' },
  failed: { words: 'Not sent', tone: 'bad' },
};

export function SendingRow({ sending }: { sending: Sending }): ReactNode {
  const { dayAndTime } = useFormats();
  const { to, reason, fileNames } = sending;
  const { words, tone } = STANDINGS[sending.status];
  const when = dayAndTime(sending.sentAt ?? sending.createdAt);
  return (
    <ListRow
      leading={<IconTile icon="mail-outline" tone={tone} />}
      title={sending.status === 'waiting' ? words : `${words} ${when}`}
      subtitle={reason ? `${reason}\n${to}` : joinDetails(to, fileNames.join(', '))}
    />
  );
}
