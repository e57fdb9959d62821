import { accepted, directVisitor, redirectOf } from './people.ts';

const PATH = '/integrations/accounting';

/** Goes through the provider's consent page, and returns the address that leads back to the app. */
export async function consent(admin, provider, answer = 'allow') {
  const { authorizeUrl } = await accepted(admin.post(`${PATH}/connect`, { provider }));
  return followCallback(await answerConsent(authorizeUrl, answer));
}

/** Presses Allow or Deny, and returns the callback's address without opening it. */
export async function answerConsent(authorizeUrl, answer = 'allow') {
  return redirectOf(await directVisitor(authorizeUrl).post('', { answer }));
}

export async function followCallback(callbackUrl) {
  return redirectOf(await directVisitor(callbackUrl).get(''));
}

/** Connects, and confirms the set-up as offered, with a tax code and every invoice in reach. */
export async function connectBooks(admin, provider, setupOverrides = {}) {
  await consent(admin, provider);
  const form = await accepted(admin.get(`${PATH}/setup`));
  const setup = {
    feesAccountId: form.incomeAccounts[0].id,
    expensesAccountId: form.incomeAccounts[0].id,
    depositAccountId: form.depositAccounts[0].id,
    ...form.values,
    taxCodeId: form.values.taxCodeId ?? form.taxCodes.find((code) => code.percent > 0)?.id ?? null,
    syncFrom: '2000-01-01',
  };
  return accepted(admin.post(`${PATH}/setup`, { ...setup, ...setupOverrides }));
}

/** Closes the firm's books through this day, as its bookkeeper would. Null reopens them. */
export function closeBooks(admin, day) {
  return accepted(admin.post(`/dev/firms/${admin.firmId}/books/close`, { day }));
}

/** Disconnects Feenote at the provider's end. */
export function revokeBooks(admin) {
  return accepted(admin.post(`/dev/firms/${admin.firmId}/books/revoke`));
}
