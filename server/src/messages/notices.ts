import type { Client } from '@feenote/domain/api/clients';
import { subDays } from 'date-fns/subDays';

import { hasUnreadAnnouncedSince, type Side } from './queries.ts';
import type { FirmContext } from '../context.ts';
import { queueMailToAdmins } from '../mail/queue.ts';
import { mailLink } from '../portal/mail-link.ts';

/** One notice stands for all that follows it, until the thread is read or a day has passed. */
export function needsAnnouncing(context: FirmContext, side: Side): boolean {
  return !hasUnreadAnnouncedSince(context, side, subDays(context.clock(), 1));
}

/** It is not given the message, whose text may be privileged and stays out of mail. */
export function announceMessage(
  context: FirmContext,
  sender: Side['sender'],
  client: Client,
): void {
  if (sender === 'firm') mailLink(context, client, 'notice');
  else tellAdmins(context, client);
}

function tellAdmins(context: FirmContext, client: Client): void {
  const notice = {
    subject: `New message from ${client.name}`,
    paragraphs: [
      `${client.name} wrote to the firm in the client portal.`,
      'Open Messages in Feenote to read it and reply.',
    ],
  };
  queueMailToAdmins(context, { clientId: client.id }, notice);
}
