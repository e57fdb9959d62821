import type { Client } from '@feenote/domain/api/clients';
import type { PortalInvite } from '@feenote/domain/api/portal';

import type { FirmContext } from '../context.ts';
import { createLink, LINK_DAYS, type LinkPurpose } from './links.ts';
import { getFirm } from '../firm/queries.ts';
import { queueMail } from '../mail/queue.ts';

type Wording = (firm: string, client: string) => { subject: string; text: string; label: string };

const WORDINGS: Record<LinkPurpose, Wording> = {
  invite: (firm, client) => ({
    subject: `Your client portal at ${firm}`,
    text: `${firm} has opened a client portal for ${client}. There you can see and pay your invoices, and write to the firm in private.`,
    label: 'Open your portal',
  }),
  request: (firm, client) => ({
    subject: `Your new link to the portal at ${firm}`,
    text: `Here is a new link to the client portal for ${client}. If you did not ask for it, you can ignore this e-mail.`,
    label: 'Open your portal',
  }),
  notice: (firm, client) => ({
    subject: `New message from ${firm}`,
    text: `A message for ${client} is waiting in the client portal. To keep it private, it is not in this e-mail.`,
    label: 'Read the message',
  }),
};

const FOOTNOTE = `This link signs you in, so please do not forward it. It works once, within ${LINK_DAYS} days. After that it offers you a new one.`;

/** Makes a link that signs the client in, and queues the mail that carries it. */
export function mailLink(context: FirmContext, client: Client, purpose: LinkPurpose): PortalInvite {
  if (!client.portalEnabled || !client.email) throw new Error('This client’s portal is off.');

  const link = createLink(context, client.id, purpose);
  const { subject, text, label } = WORDINGS[purpose](getFirm(context).name, client.name);
  const action = { label, url: link.url };
  const letter = { to: client.email, subject, paragraphs: [text], action, footnote: FOOTNOTE };
  queueMail(context, { clientId: client.id }, letter);
  return link;
}
