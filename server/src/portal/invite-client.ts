import type { PortalInvite } from '@feenote/domain/api/portal';
import { LIMITS } from '@feenote/domain/limits';
import { subHours } from 'date-fns/subHours';

import { countLinksSince, type LinkPurpose } from './links.ts';
import { mailLink } from './mail-link.ts';
import { logActivity } from '../activity/queries.ts';
import { getClient } from '../clients/queries.ts';
import { enablePortal } from '../clients/save-client.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { tooOften } from '../http/refusal.ts';

export function inviteClient(context: UserContext, clientId: string): PortalInvite {
  return context.database.transaction(() => {
    enablePortal(context, clientId);
    logActivity(context, 'invited', 'client', clientId);
    return mailWithinLimit(context, clientId, 'invite');
  });
}

/** Anyone may ask, so the link goes to the client's address and is not returned. */
export function mailFreshLink(context: FirmContext, clientId: string): void {
  context.database.transaction(() => mailWithinLimit(context, clientId, 'request'));
}

function mailWithinLimit(
  context: FirmContext,
  clientId: string,
  purpose: LinkPurpose,
): PortalInvite {
  const sent = countLinksSince(context, { clientId, purpose }, subHours(context.clock(), 1));
  if (sent >= LIMITS.portalLinksInHour) {
    const message = `${sent} links were mailed in the last hour. Use one of those, or try again later.`;
    throw tooOften('too_many_links', message);
  }
  return mailLink(context, getClient(context, clientId), purpose);
}
