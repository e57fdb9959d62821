import { type BatchContext, requestIdFor } from './context.ts';
import {
  type CustomerLink,
  findCustomerLink,
  isCustomerLinked,
  noteCustomerAttempt,
  saveCustomerLink,
  wasCustomerAttempted,
} from './links.ts';
import { fingerprint } from '../../accounts/secrets.ts';
import { findClientBasics, isClientErased } from '../../clients/queries.ts';
import type { Finding } from '../problems/causes.ts';
import { clientInDoubt } from '../problems/client-findings.ts';
import { answerTo } from '../problems/findings.ts';
import { BooksError, keepRefusal } from '../providers/books-error.ts';
import type { BooksCustomer, OurCustomer } from '../providers/records.ts';
import { wakeInvoicesOf } from '../queue/batches.ts';

type Placement = { customerId: string } | { doubt: Finding };

/** Links a client to its customer, which it makes if need be. Returns any doubt that stops it. */
export async function placeCustomer(
  context: BatchContext,
  clientId: string,
  ours: OurCustomer,
): Promise<Finding[]> {
  const fromEarlierTry =
    wasCustomerAttempted(context, clientId) &&
    (await context.company.findMarkedCustomer(ours.marker));
  if (fromEarlierTry) {
    linkCustomer(context, clientId, { customerId: fromEarlierTry.id, digest: null });
    return [];
  }

  const placement = await underFreeName(ours, (named) => findOrCreate(context, clientId, named));
  if ('doubt' in placement) return [placement.doubt];

  const digest = digestOf({ ...ours, marker: clientId });
  linkCustomer(context, clientId, { ...placement, digest });
  return [];
}

export function linkCustomer(context: BatchContext, clientId: string, link: CustomerLink): void {
  context.database.transaction(() => {
    saveCustomerLink(context, clientId, link);
    wakeInvoicesOf(context, clientId);
  });
}

/** Sends a linked client's details, if they have changed. */
export async function updateCustomer(context: BatchContext, ours: OurCustomer): Promise<void> {
  const link = findCustomerLink(context, ours.marker);
  const digest = digestOf(ours);
  if (!link || link.digest === digest) return;
  // What the books keep of an erased client is the firm's to decide, so no blanks are sent there.
  if (isClientErased(context, ours.marker)) return;
  await underFreeName(ours, (named) => context.company.updateCustomer(link.customerId, named));
  saveCustomerLink(context, ours.marker, { ...link, digest });
}

/** Where a vendor or a namesake has the client's name, tries again with its code added. */
async function underFreeName<Result>(
  ours: OurCustomer,
  work: (named: OurCustomer) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(ours);
  } catch (error) {
    if (!keepRefusal(error).details.isTaken) throw error;
    return work({ ...ours, name: `${ours.name} (${ours.code})` });
  }
}

async function findOrCreate(
  context: BatchContext,
  clientId: string,
  ours: OurCustomer,
): Promise<Placement> {
  const [namesake] = await context.company.findCustomers(ours);
  if (namesake) return judgeNamesake(context, { ...ours, marker: clientId }, namesake);

  noteCustomerAttempt(context, clientId);
  const made = await context.company.createCustomer(ours, requestIdFor(context, ours));
  return { customerId: made.id };
}

function judgeNamesake(context: BatchContext, ours: OurCustomer, theirs: BooksCustomer): Placement {
  if (theirs.marker === ours.marker) return { customerId: theirs.id };

  const doubt = clientInDoubt(context, theirs);
  const answer = answerTo(context, ours.marker, doubt);
  if (answer === 'different' || isAnotherClients(context, theirs)) {
    const message = `Another customer in ${context.booksName} has this name. Rename one of them.`;
    throw new BooksError('person', message, { isTaken: true });
  }
  const sharesEmail = ours.email && ours.email.toLowerCase() === theirs.email?.toLowerCase();
  return answer === 'same' || sharesEmail ? { customerId: theirs.id } : { doubt };
}

function isAnotherClients(context: BatchContext, { id, marker }: BooksCustomer): boolean {
  if (isCustomerLinked(context, id)) return true;
  return marker !== null && findClientBasics(context, marker) !== null;
}

export function digestOf(ours: OurCustomer): string {
  return fingerprint(JSON.stringify(ours));
}
