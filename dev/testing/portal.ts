import { v7 as newId } from 'uuid';

import { accepted, directVisitor, redirectOf, visitor } from './people.ts';

/** Invites a client, who gets an e-mail address if they have none. Returns the link. */
export async function invite(admin, clientId) {
  const path = `/clients/${clientId}`;
  const { email } = await accepted(admin.get(path));
  if (!email) await accepted(admin.patch(path, { email: `${newId()}@client.example` }));
  return (await accepted(admin.post(`${path}/portal-invite`))).url;
}

/** A signed-in client. Paths start from their portal's `url`, and no redirect is followed. */
export async function enterPortal(link) {
  const reply = await directVisitor(link).post('', '');
  const url = /^.+\/portal\/[^/]+/.exec(new URL(redirectOf(reply), link).href)[0];
  const [cookie] = String(reply.headers['set-cookie']).split(';');
  const browser = directVisitor(url, { cookie });

  const [, formToken] = /name="formToken" value="([^"]+)"/.exec(await accepted(browser.get('')));
  const submit = (path, fields) =>
    browser.post(path, new URLSearchParams({ formToken, ...fields }).toString());
  return { url, cookie, formToken, get: browser.get, submit };
}

export async function openPortal(admin, clientId) {
  return enterPortal(await invite(admin, clientId));
}

/** Presses Pay, and returns the checkout page's address. */
export async function startPayment(portal, invoice) {
  return redirectOf(await portal.submit(`/invoices/${invoice.id}/pay`));
}

export async function writeAsClient(portal, body) {
  redirectOf(await portal.submit('/messages', { id: newId(), body }));
}

export function writeAsFirm(admin, clientId, body) {
  return accepted(admin.post(`/clients/${clientId}/messages`, { body }));
}

/** The mail that an address has been sent, oldest first, each with the portal `link` it holds. */
export async function mailTo(serverUrl, address) {
  const { items } = await accepted(visitor(serverUrl).get('/dev/mail'));
  return items
    .filter((mail) => mail.to === address)
    .map((mail) => ({ ...mail, link: /\S+\/portal\/invite\/\S+/.exec(mail.text)?.[0] }));
}
