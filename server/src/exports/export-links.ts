import type { FirmContext, Parts } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { sealedLinks } from '../pages/sealed-links.ts';

const LINK_MINUTES = 10;

const links = sealedLinks<{ sessionId: string }>('firm export', LINK_MINUTES);

export function createExportLink(parts: Parts, sessionId: string): string {
  return new URL(`/firm-export?token=${links.seal(parts, { sessionId })}`, parts.publicUrl).href;
}

/** A link works only while the session that asked for it is an active admin's. */
export function openExportLink(parts: Parts, token: string): FirmContext {
  const claim = links.open(parts, token);
  const sql = `SELECT users.firmId FROM sessions JOIN users ON users.id = userId AND ended = 0
    WHERE sessions.id = :sessionId AND role = 'admin' AND active = 1`;
  const admin = claim && parts.database.get<{ firmId: string }>(sql, claim);
  if (!admin) {
    const message = 'This link no longer works. An admin can start a new download in the app.';
    throw new Refusal(410, 'link_expired', message);
  }
  return { ...parts, firmId: admin.firmId };
}
