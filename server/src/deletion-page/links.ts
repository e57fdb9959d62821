import type { Client } from '@feenote/domain/api/clients';
import type { Firm } from '@feenote/domain/api/firm';
import type { Formats } from '@feenote/domain/formats';

import { clientPath, userPath } from './paths.ts';
import { findAccount, listClientOfEachFirm, listClientsAt, type NamedClient } from './queries.ts';
import { getUser } from '../accounts/queries.ts';
import { fingerprint } from '../accounts/secrets.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext, Parts, UserContext } from '../context.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { Refusal } from '../http/refusal.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue.ts';
import { sealedLinks } from '../pages/sealed-links.ts';

/** Work for whoever holds a mailed link. */
interface Linked extends FirmContext {
  token: string;
  firm: Firm;
  formats: Formats;
}

export type LinkedUser = Linked & UserContext;

export interface LinkedClient extends Linked {
  client: Client;
  /** The firm's other clients at the same address, which the link serves too. */
  others: NamedClient[];
}

const LINK_MINUTES = 60;

const userLinks = sealedLinks<{ email: string; stamp: string }>('user deletion', LINK_MINUTES);
const clientLinks = sealedLinks<{ email: string; firmId: string }>('client deletion', LINK_MINUTES);

/** Queues one mail for the address's account, and one for each firm that has it as a client. */
export function mailLinks(parts: Parts, email: string): void {
  const account = findAccount(parts, email);
  if (account) {
    const { firmId, userId } = account;
    const path = userPath('confirm', userLinks.seal(parts, { email, stamp: stampOf(account) }));
    const letter = letterAbout(parts, 'your Feenote account', path);
    queueMail({ ...parts, firmId }, { userId }, { ...letter, to: email });
  }
  for (const { firmId, clientId } of listClientOfEachFirm(parts, email)) {
    const path = clientPath('confirm', clientLinks.seal(parts, { email, firmId }), clientId);
    const letter = letterAbout(parts, 'your client data', path);
    queueMail({ ...parts, firmId }, { clientId }, { ...letter, to: email });
  }
}

export function openUserLink(parts: Parts, token: string): LinkedUser {
  const claim = userLinks.open(parts, token);
  const account = claim && findAccount(parts, claim.email);
  if (!account || claim.stamp !== stampOf(account)) throw linkExpired();

  const context = linkedTo({ ...parts, firmId: account.firmId }, token);
  return { ...context, user: getUser(context, account.userId) };
}

export function openClientLink(parts: Parts, token: string, clientId: string): LinkedClient {
  const claim = clientLinks.open(parts, token);
  if (!claim) throw linkExpired();

  const context = { ...parts, firmId: claim.firmId };
  const clients = listClientsAt(context, claim.email);
  if (!clients.some(({ id }) => id === clientId)) throw linkExpired();
  const others = clients.filter(({ id }) => id !== clientId);
  return { ...linkedTo(context, token), client: getClient(context, clientId), others };
}

function linkedTo(context: FirmContext, token: string): Linked {
  return { ...context, token, firm: getFirm(context), formats: firmFormats(context) };
}

/** Changes with the password, so that a new password ends the links that were mailed before it. */
function stampOf(account: object): string {
  return fingerprint(JSON.stringify(account));
}

function letterAbout({ publicUrl }: Parts, subject: string, path: string): Omit<Letter, 'to'> {
  return {
    subject: `Confirm the deletion of ${subject}`,
    paragraphs: [
      `Someone asked to delete ${subject}. The link shows what would be erased and what would be kept. There you can confirm, or cancel an earlier request.`,
      'If it was not you, ignore this e-mail. Nothing changes unless you confirm.',
    ],
    action: { label: 'Review and confirm', url: new URL(path, publicUrl).href },
    footnote: `This link opens your data, so please do not forward it. It works for ${LINK_MINUTES} minutes.`,
  };
}

function linkExpired(): Refusal {
  return new Refusal(410, 'link_expired', 'This link no longer works. Ask for a new one.');
}
