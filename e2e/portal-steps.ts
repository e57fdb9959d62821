import { randomUUID } from 'node:crypto';

import { addClient, finalInvoice } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { newFirm } from '@feenote/dev/testing/people';

import { SERVER_URL } from './addresses.ts';

/** A new firm that takes cards, and a client who owes it 198.00 unless told otherwise. */
export async function billedClient({ total, ...fields } = {}) {
  const { admin } = await newFirm(SERVER_URL);
  await connectStripe(admin);
  const client = await addClient(admin, { email: `${randomUUID()}@client.example`, ...fields });
  return { admin, client, invoice: await finalInvoice(admin, { clientId: client.id, total }) };
}

export function press(page, name) {
  return page.getByRole('button', { name }).click();
}

export async function enter(page, link) {
  await page.goto(link);
  await press(page, 'Open your portal');
  await page.getByRole('navigation').waitFor();
}

export async function payAtCheckout(page) {
  await press(page, 'by card');
  await page.getByRole('button', { name: 'Decline' }).waitFor();
  await press(page, /^Pay( \$|$)/);
}

export async function write(page, text) {
  await page.getByLabel('Your message').fill(text);
  await press(page, 'Send');
}
