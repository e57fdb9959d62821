import type { VNode } from 'preact';

import type { ReceivedMail } from '../stand-ins/mailbox.ts';

export function MailList({ received }: { received: ReceivedMail[] }): VNode {
  if (received.length === 0) return <p class="quiet">No mail since the server started.</p>;
  const rows = received.map(({ subject, to, attachments }, position) => (
    <div key={position} class="control">
      <div>
        <strong>{subject}</strong>
        <p class="quiet">{to}</p>
        {attachments.map(({ filename }) => (
          <p key={filename} class="quiet">
            <a href={`/dev/mail/${position}/${filename}`}>{filename}</a>
          </p>
        ))}
      </div>
      <a class="button plain" href={`/dev/mail/${position}`}>
        Open
      </a>
    </div>
  ));
  return <>{rows.toReversed()}</>;
}
