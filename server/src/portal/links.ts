import type { PortalInvite } from '@feenote/domain/api/portal';
import { addDays } from 'date-fns/addDays';

import { fingerprint, newToken } from '../accounts/secrets.ts';
import type { FirmContext, Parts } from '../context.ts';
import { Refusal } from '../http/refusal.ts';

export const LINK_DAYS = 7;

/** An admin invited the client, the client asked for it, or it came with a message's notice. */
export type LinkPurpose = 'invite' | 'request' | 'notice';

export interface PortalLink {
  tokenHash: string;
  firmId: string;
  clientId: string;
  purpose: LinkPurpose;
  isUsable: 0 | 1;
}

export function createLink(
  { database, clock, publicUrl, firmId }: FirmContext,
  clientId: string,
  purpose: LinkPurpose,
): PortalInvite {
  const token = newToken();
  const createdAt = clock().toISOString();
  const expiresAt = addDays(createdAt, LINK_DAYS).toISOString();
  database.run(
    `INSERT INTO portal_links (tokenHash, firmId, clientId, purpose, createdAt, expiresAt)
     VALUES (:tokenHash, :firmId, :clientId, :purpose, :createdAt, :expiresAt)`,
    { tokenHash: fingerprint(token), firmId, clientId, purpose, createdAt, expiresAt },
  );
  return { url: new URL(`/portal/invite/${token}`, publicUrl).href, expiresAt };
}

export function getLink({ database, clock }: Parts, token: string): PortalLink {
  const link = database.get<PortalLink>(
    `SELECT tokenHash, firmId, clientId, purpose, spentAt IS NULL AND expiresAt > :now AS isUsable
     FROM portal_links WHERE tokenHash = :tokenHash`,
    { tokenHash: fingerprint(token), now: clock().toISOString() },
  );
  if (!link) throw portalClosed();
  return link;
}

export function spendLink({ database, clock }: Parts, { tokenHash }: PortalLink): void {
  database.run('UPDATE portal_links SET spentAt = :now WHERE tokenHash = :tokenHash', {
    tokenHash,
    now: clock().toISOString(),
  });
}

export function countLinksSince(
  { database, firmId }: FirmContext,
  links: Pick<PortalLink, 'clientId' | 'purpose'>,
  since: Date,
): number {
  return database.one<{ count: number }>(
    `SELECT count(*) AS count FROM portal_links
     WHERE firmId = :firmId AND clientId = :clientId AND purpose = :purpose AND createdAt > :since`,
    { ...links, firmId, since: since.toISOString() },
  ).count;
}

export function deleteLinks({ database, firmId }: FirmContext, clientId: string): void {
  const sql = 'DELETE FROM portal_links WHERE firmId = :firmId AND clientId = :clientId';
  database.run(sql, { firmId, clientId });
}

/** The same for an address that never worked, so that it tells a stranger nothing. */
export function portalClosed(): Refusal {
  return new Refusal(
    404,
    'portal_closed',
    'This link no longer works. Ask the firm for a new one.',
  );
}
