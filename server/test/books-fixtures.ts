import { connectBooks, consent } from '@feenote/dev/testing/accounting';
import { finalInvoice, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { booksProviderSchema } from '@feenote/domain/api/accounting';
import { secondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';

export const PATH = '/integrations/accounting';

/** `company` is the firm's connected books, and `invoice` is one of 198.00 that is in them. */
export function booksTest(provider) {
  return serverTest
    .extend('provider', () => provider)
    .extend('standIn', ({ server }) => paceStandIn(server, provider))
    .extend('company', async ({ standIn, admin }) => {
      await connectBooks(admin, provider);
      return standIn.companies().at(-1);
    })
    .extend('sync', ({ server, admin }) => () => {
      passSeconds(server, 1);
      return accepted(admin.post(`${PATH}/sync`));
    })
    .extend('invoice', async ({ admin, company, sync }) => {
      const invoice = await finalInvoice(admin);
      await sync();
      return { ...invoice, accountingRef: company.invoices()[0].id };
    })
    .extend('answer', ({ admin, sync }) => async (remedy) => {
      const [{ id }] = await problemsOf(admin);
      await accepted(admin.post(`${PATH}/problems/${id}`, { remedy }));
      await sync();
    });
}

export function withEachProvider(defineTests) {
  for (const provider of booksProviderSchema.options) {
    describe(provider, () => defineTests(booksTest(provider)));
  }
}

export function passSeconds(server, seconds) {
  server.clock.advanceDays(seconds / secondsInDay);
}

/** A call that takes as long as a real one, by the server's clock. */
export function takingTime(server, fate) {
  passSeconds(server, 0.25);
  return fate;
}

/** Lets every call pass and move the clock on, so that the sync never sleeps to keep its pace. */
export function paceStandIn(server, provider) {
  const standIn = server.books[provider];
  standIn.fate = () => takingTime(server, 'pass');
  return standIn;
}

/** Gives the next write of a kind of record this fate. */
export function onNextWrite(standIn, subject, fate) {
  const usual = standIn.fate;
  standIn.fate = (call) => {
    if (!call.isWrite || call.subject !== subject) return usual(call);
    standIn.fate = usual;
    return fate;
  };
}

export function consentTo({ standIn, admin, provider }, companies) {
  standIn.nextConsent = companies;
  return consent(admin, provider);
}

export function statusOf(admin) {
  return accepted(admin.get(PATH));
}

export async function integrationOf(admin) {
  const { items } = await accepted(admin.get('/integrations'));
  return items.find(({ kind }) => kind === 'accounting');
}

export async function problemsOf(admin) {
  return (await accepted(admin.get(`${PATH}/problems`))).items;
}

export function inBooks(admin, { id }) {
  return accepted(admin.get(`/invoices/${id}/accounting`));
}

export function reread(admin, { id }) {
  return accepted(admin.get(`/invoices/${id}`));
}

/** The bookkeeper enters a check. Returns its id in the books. */
export function enterCheck(company, invoice, { amount = invoice.total, ...fields } = {}) {
  const applied = [{ invoiceId: invoice.accountingRef, amount }];
  return company.addPayment({ date: today(), reference: '1042', applied, ...fields });
}

export function amountsPaidIn(company) {
  return company.payments().map(({ applied }) => sumBy(applied, ({ amount }) => amount));
}

export function namesIn(company) {
  return company.customers().map(({ name }) => name);
}

export function saying(text) {
  return expect.stringMatching(text);
}

/** Steps in between the sync and one of a provider's methods, for faults that no stand-in has. */
export function wrapBooks(server, providerId, method, wrapper) {
  const provider = server.parts.books[providerId];
  const { open } = provider;
  provider.open = (...company) => {
    const books = open(...company);
    return { ...books, [method]: (...given) => wrapper(books[method], ...given) };
  };
}
